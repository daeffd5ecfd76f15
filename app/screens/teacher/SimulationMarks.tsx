import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SimulationSummary } from '@quiz/core/accounts/replies';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { space } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';

/** The errors of each of the last simulations, oldest first. */
export function SimulationMarks({ simulations }: { simulations: readonly SimulationSummary[] }): ReactNode {
  const t = useTranslation();
  if (simulations.length === 0) return <AppText kind="note">{t('students.noSimulations')}</AppText>;
  return (
    <View style={styles.marks}>
      <AppText kind="note">{t('students.simulationErrors')}</AppText>
      {[...simulations].reverse().map(({ id, errors, passed }) => (
        <Tag key={id} tone={passed ? 'success' : 'danger'} label={String(errors)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
