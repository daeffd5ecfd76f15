import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AttemptSummary } from '@quiz/core/history/History';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { AttemptRow } from './AttemptRow';

const SHOWN = 3;

export function LatestAttempts({ attempts }: { attempts: readonly AttemptSummary[] }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  if (attempts.length === 0) return null;
  const latest = attempts.slice(-SHOWN).reverse();
  return (
    <Section title={t('home.latest')} link={{ label: t('home.all'), onPress: () => navigation.navigate('Attempts') }}>
      {latest.map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} />
      ))}
    </Section>
  );
}
