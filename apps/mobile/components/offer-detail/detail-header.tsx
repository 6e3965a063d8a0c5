import type { ScoredOffer } from '@tolotra/shared';
import { SECTOR_LABELS } from '@tolotra/shared/vocabulary/sector-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanyTile } from '@/components/offer/company-tile';
import { OfferFacts } from '@/components/offer/offer-facts';
import { ScorePill } from '@/components/offer/score-pill';
import { SkillPills } from '@/components/offer/skill-pills';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { useLanguage } from '@/lib/i18n/i18n';
import { useOfferDates } from '@/lib/offers/use-offer-dates';
import { SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { useHasLargeText } from '@/lib/theme/use-has-large-text';

const LONG_TITLE_CHARS = 50;

export function DetailHeader({ offer }: { offer: ScoredOffer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sectorNames = SECTOR_LABELS[useLanguage()];
  const { date } = useOfferDates();
  const isCrowded = useHasLargeText() || offer.title.length > LONG_TITLE_CHARS;
  const notes = [
    offer.sector && t('detail.sector', { sector: sectorNames[offer.sector] }),
    t('detail.source', { source: offer.source.name }),
    t('detail.posted', { date: date(offer.postedAt) }),
    offer.expiresAt && t('detail.deadline', { date: date(offer.expiresAt) }),
  ].filter(Boolean);

  return (
    <Panel>
      <View style={styles.top}>
        <CompanyTile offer={offer} />
        <ScorePill score={offer.score} />
      </View>
      <View style={styles.lines}>
        <AppText
          selectable
          variant={isCrowded ? 'title' : 'subheading'}
          role="heading"
          aria-level={1}
        >
          {offer.title}
        </AppText>
        <AppText selectable colour="secondary">
          {offer.company || t('offer.noCompany')}
        </AppText>
      </View>
      <OfferFacts offer={offer} />
      {offer.skills.length > 0 && (
        <View style={styles.skills}>
          <AppText variant="label" colour="secondary">
            {t('detail.skills')}
          </AppText>
          <SkillPills skills={offer.skills} />
        </View>
      )}
      <View style={[styles.lines, styles.notes]}>
        {notes.map((note) => (
          <AppText key={note} variant="support" colour="secondary">
            {note}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = stylesByScheme((palette) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  lines: { gap: SPACE.xs },
  skills: { gap: SPACE.sm },
  notes: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.outline },
}));
