import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { panelSurface } from '@/components/ui/panel';
import type { CardOffer } from '@/lib/offers/card-offer';
import { useOfferDates } from '@/lib/offers/use-offer-dates';
import { SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { useTextScale } from '@/lib/theme/typography';

import { CompanyTile } from './company-tile';
import { OfferFacts } from './offer-facts';
import { ScorePill } from './score-pill';
import { SkillPills } from './skill-pills';

const SHOWN_SKILLS = 3;
const OPENING_CHARS = 700;
const LONG_TITLE_CHARS = 48;
/** The height that a card needs for everything but its description, at normal text size. */
const ROOMY_DP = 320;
const TIGHT_DP = 285;
const ONE_LINE_DP = 232;

interface Props {
  offer: CardOffer;
  height: number;
  /** Shown in place of the score, on a card that is not a real offer. */
  badge?: ReactNode;
  /** Drawn over the part under the title, so that it can never hide the title or the score. */
  overlay?: ReactNode;
}

/** A card cannot scroll, so its text grows only as far as its height allows. Detail has no such limit. */
export const OfferCard = memo(function OfferCard({
  offer,
  height,
  badge,
  overlay,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { card } = usePalette();
  const { age } = useOfferDates();
  const maxScale = Math.max(1, Math.min(useTextScale(), height / TIGHT_DP, 1.6));
  const isRoomy = height >= ROOMY_DP * maxScale;
  const isTight = height < TIGHT_DP;
  const company = offer.company || t('offer.noCompany');

  return (
    <View style={styles.card}>
      <View style={styles.strip} />
      <View style={[styles.header, !isRoomy && styles.closer]}>
        <View style={styles.top}>
          <CompanyTile offer={offer} size={isRoomy ? 44 : 28} />
          {badge ?? <ScorePill score={offer.score} maxScale={maxScale} />}
        </View>
        <View>
          <AppText
            variant={isRoomy && offer.title.length < LONG_TITLE_CHARS ? 'subheading' : 'title'}
            numberOfLines={isRoomy ? 3 : height < ONE_LINE_DP ? 1 : 2}
            maxScale={maxScale}
          >
            {offer.title}
          </AppText>
          {!isTight && (
            <AppText variant="support" colour="secondary" numberOfLines={1} maxScale={maxScale}>
              {company}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.lower}>
        <View style={[styles.body, !isRoomy && styles.closer]}>
          <OfferFacts offer={offer} maxScale={maxScale} />
          <SkillPills skills={offer.skills} limit={SHOWN_SKILLS} maxScale={maxScale} />
          <AppText
            variant="support"
            colour={offer.description ? 'text' : 'secondary'}
            maxScale={maxScale}
          >
            {offer.description.slice(0, OPENING_CHARS).replace(/\n+/g, '\n') ||
              t('deck.noDescription')}
          </AppText>
          <LinearGradient colors={[`${card}00`, card]} style={styles.fade} />
        </View>
        {!isTight && (
          <View style={styles.footer}>
            <AppText
              variant="small"
              colour="secondary"
              numberOfLines={1}
              maxScale={maxScale}
              style={styles.source}
            >
              {offer.source.name}
            </AppText>
            <AppText variant="small" colour="secondary" maxScale={maxScale}>
              {age(offer.postedAt)}
            </AppText>
          </View>
        )}
        {overlay}
      </View>
    </View>
  );
});

const useStyles = stylesByScheme((palette) => ({
  card: { ...panelSurface(palette), flex: 1, overflow: 'hidden' },
  strip: { height: 3, backgroundColor: palette.decoration },
  header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, gap: 12 },
  closer: { paddingTop: SPACE.sm, gap: 6 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  lower: { flex: 1 },
  body: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACE.md, paddingTop: 12, gap: 12 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 24 },
  footer: {
    flexDirection: 'row',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.outline,
  },
  source: { flex: 1 },
}));
