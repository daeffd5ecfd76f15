import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AttemptSummary } from '@quiz/core/history/History';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../hooks/useTranslation';
import { describeOutcome } from '../../i18n/describeOutcome';

export function AttemptRow({ attempt }: { attempt: AttemptSummary }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id, mode, finishedAt, passed, wrongIds, synced, refusal } = attempt;
  const { label, tone } = describeOutcome(passed, wrongIds.length, t);
  const delivery = refusal ? t('sync.refused') : t('sync.notYet');
  return (
    <Row
      edge={tone}
      title={t(`mode.${mode}`)}
      note={synced ? t.dateTime(finishedAt) : `${t.dateTime(finishedAt)} · ${delivery}`}
      onPress={() => navigation.navigate('Results', { attemptId: id })}
    >
      <Tag tone={tone} label={label} />
    </Row>
  );
}
