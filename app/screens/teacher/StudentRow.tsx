import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentSummary } from '@quiz/core/accounts/replies';
import type { SheetSummary } from '@quiz/core/sheets/sheet';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { space } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { describeDay } from '../../i18n/describeDay';
import { describeOutcome } from '../../i18n/describeOutcome';
import { SimulationMarks } from './SimulationMarks';

interface Props {
  student: StudentSummary;
  latestSheet: SheetSummary | undefined;
}

export const StudentRow = memo(function StudentRow({ student, latestSheet }: Props): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id, displayName, username, category, lastSimulations } = student;
  const exam = latestSheet && {
    ...describeOutcome(latestSheet.passed, latestSheet.errors, t),
    date: describeDay(latestSheet.date, t, 'medium'),
  };
  return (
    <Row
      title={displayName}
      note={`${t('home.category', { category })} · ${username}`}
      onPress={() => navigation.navigate('Student', { studentId: id })}
    >
      <View style={styles.results}>
        <SimulationMarks simulations={lastSimulations} />
        {exam ? <Tag tone={exam.tone} label={t('students.exam', { date: exam.date, outcome: exam.label })} /> : null}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  results: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
