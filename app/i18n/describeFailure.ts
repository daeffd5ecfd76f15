import type { Failure } from '../services/api/failure';
import type { Translator } from './translator';

export function describeFailure(failure: Failure, t: Translator): string {
  if (failure.kind !== 'refused') return t(`failure.${failure.kind}`);
  const key = `failure.${failure.code}`;
  if (t.has(key)) return t(key);
  return failure.status >= 500 ? t('failure.server') : t('failure.refused', { reason: failure.message });
}
