import type { ReactNode } from 'react';
import { describeFailure } from '../i18n/describeFailure';
import { useTranslation } from '../hooks/useTranslation';
import type { Failure } from '../services/api/failure';
import { Notice } from './Notice';

interface Props {
  failure: Failure | null;
  onRetry?: () => void;
}

/** Says why something failed. A refusal reads as its `failure.<code>` entry in the dictionary. */
export function FailureNotice({ failure, onRetry }: Props): ReactNode {
  const t = useTranslation();
  if (!failure) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" title={describeFailure(failure, t)} action={action} />;
}
