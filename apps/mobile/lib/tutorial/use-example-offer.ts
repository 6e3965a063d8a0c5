import { PART_MAX_POINTS, type ScoredOffer } from '@tolotra/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardOffer } from '@/lib/offers/card-offer';

/** What the tutorial plays on when there is no card. It has no id, so it cannot be recorded. */
export function useExampleOffer(): CardOffer & Pick<ScoredOffer, 'breakdown'> {
  const { t } = useTranslation();
  const [postedAt] = useState(() => new Date().toISOString());
  return useMemo(
    () => ({
      title: t('tutorial.example.title'),
      company: t('tutorial.example.company'),
      description: t('tutorial.example.description'),
      source: { name: '' },
      city: 'Antananarivo',
      remote: false,
      contractType: 'cdi',
      skills: [],
      score: 0,
      breakdown: PART_MAX_POINTS,
      postedAt,
    }),
    [t, postedAt],
  );
}
