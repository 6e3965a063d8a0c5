import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toProblem } from '@/lib/api/problem';

import { Notice } from './notice';

interface Props {
  /** What a request threw. Nothing shows without it. */
  error: Error | null;
  /** What did not happen, as a sentence. The cause follows it. */
  outcome: string;
  onRetry?: () => void;
  maxScale?: number;
}

export function ProblemNotice({ error, outcome, onRetry, maxScale }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const cause = t(toProblem(error).kind === 'offline' ? 'common.noNetwork' : 'common.serverError');
  return (
    <Notice
      tone="negative"
      message={`${outcome} ${cause}`}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      maxScale={maxScale}
    />
  );
}
