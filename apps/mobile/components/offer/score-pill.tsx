import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';

const STRONG_SCORE = 70;

export function ScorePill({ score, maxScale }: { score: number; maxScale?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      label={t('offer.match', { score })}
      tone={score >= STRONG_SCORE ? 'positive' : 'action'}
      maxScale={maxScale}
      style={{ flexShrink: 1 }}
    />
  );
}
