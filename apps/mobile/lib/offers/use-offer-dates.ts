import { useTranslation } from 'react-i18next';

const DAY_MS = 86_400_000;
// Offers are dated in Madagascar, which is UTC+3 all year.
const MADAGASCAR_OFFSET_MS = 3 * 3_600_000;

const dayNumber = (ms: number): number => Math.floor((ms + MADAGASCAR_OFFSET_MS) / DAY_MS);

/** No runtime has Malagasy dates, so the words come from the translations. */
export function useOfferDates(): Record<'age' | 'date', (iso: string) => string> {
  const { t } = useTranslation();
  return {
    age(iso) {
      const days = dayNumber(Date.now()) - dayNumber(Date.parse(iso));
      if (days <= 0) return t('offer.today');
      return days === 1 ? t('offer.yesterday') : t('offer.daysAgo', { days });
    },
    date(iso) {
      const day = new Date(Date.parse(iso) + MADAGASCAR_OFFSET_MS);
      const month = t('offer.months').split(',')[day.getUTCMonth()] ?? '';
      return t('offer.date', { day: day.getUTCDate(), month, year: day.getUTCFullYear() });
    },
  };
}
