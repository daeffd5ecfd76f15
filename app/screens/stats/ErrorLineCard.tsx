import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AttemptSummary } from '@quiz/core/history/History';
import { errorLine } from '@quiz/core/history/stats';
import { MAX_ERRORS_TO_PASS } from '@quiz/core/quiz/attempt';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';
import { ErrorLine } from './ErrorLine';

const ATTEMPTS_PER_PAGE = 12;
const OVERVIEW_POINTS = 24;
const DAY: Intl.DateTimeFormatOptions = { dateStyle: 'medium' };

/** A long history is read a page at a time, or whole with neighbouring attempts averaged. */
export function ErrorLineCard({ attempts }: { attempts: readonly AttemptSummary[] }): ReactNode {
  const t = useTranslation();
  const [pagesBack, setPagesBack] = useState(0);
  const [overview, setOverview] = useState(false);
  const size = attempts.length;
  const to = overview ? size : Math.max(size - pagesBack * ATTEMPTS_PER_PAGE, Math.min(size, ATTEMPTS_PER_PAGE));
  const from = overview ? 0 : Math.max(0, to - ATTEMPTS_PER_PAGE);
  const { run, points } = errorLine(attempts.slice(from, to), OVERVIEW_POINTS);
  const days = new Set([attempts[from], attempts[to - 1]].map((attempt) => t.dateTime(attempt?.finishedAt ?? 0, DAY)));
  return (
    <Card>
      <View style={styles.spread}>
        <AppText kind="section" level={2} style={styles.shrink}>
          {t('stats.line')}
        </AppText>
        {size > ATTEMPTS_PER_PAGE ? (
          <Button
            look="link"
            label={t(overview ? 'stats.detail' : 'stats.overview')}
            onPress={() => setOverview(!overview)}
          />
        ) : null}
      </View>
      <ErrorLine points={points} />
      <View style={styles.pager}>
        {size > ATTEMPTS_PER_PAGE ? (
          <IconButton
            icon="chevron-back"
            label={t('stats.older')}
            disabled={from === 0}
            onPress={() => setPagesBack(pagesBack + 1)}
          />
        ) : null}
        <View style={styles.range}>
          <AppText kind="label" color="text" centered>
            {[...days].join(' – ')}
          </AppText>
          {size > 1 ? (
            <AppText kind="note" centered>
              {t('stats.range', { from: from + 1, to, size })}
            </AppText>
          ) : null}
        </View>
        {size > ATTEMPTS_PER_PAGE ? (
          <IconButton
            icon="chevron-forward"
            label={t('stats.newer')}
            disabled={to === size}
            onPress={() => setPagesBack(pagesBack - 1)}
          />
        ) : null}
      </View>
      <AppText kind="note" centered>
        {run > 1 ? t('stats.averaged', { run }) : t('stats.passLine', { errors: MAX_ERRORS_TO_PASS })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
