import type { FavouriteOffer } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanyTile } from '@/components/offer/company-tile';
import { ScorePill } from '@/components/offer/score-pill';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { panelSurface } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { SPACE, TOUCH_TARGET_DP } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';
import { useHasLargeText } from '@/lib/theme/use-has-large-text';

import { SwipeAway } from './swipe-away';

export interface RowActions {
  onOpen: (offer: FavouriteOffer) => void;
  onRemove: (offer: FavouriteOffer) => void;
}

export function FavouriteRow({
  offer,
  onOpen,
  onRemove,
}: RowActions & { offer: FavouriteOffer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const expired = offer.status === 'expired';
  return (
    <SwipeAway onRemove={() => onRemove(offer)}>
      {(isMoving) => (
        <View style={styles.card}>
          <Touchable style={styles.body} onPress={() => isMoving() || onOpen(offer)}>
            <AppText variant="strong" numberOfLines={3} style={styles.title}>
              {offer.title}
            </AppText>
            <View style={styles.employer}>
              {!hasLargeText && <CompanyTile offer={offer} size={32} />}
              <AppText variant="support" colour="secondary" numberOfLines={2} style={styles.words}>
                {[offer.company || t('offer.noCompany'), offer.city].filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <View style={styles.pills}>
              <ScorePill score={offer.score} />
              <Pill
                tone={expired ? 'caution' : 'neutral'}
                icon={expired ? 'time-outline' : undefined}
                label={t(`favourites.status.${offer.status}`)}
              />
            </View>
          </Touchable>
          <IconButton
            icon="star"
            colour="action"
            label={t('favourites.remove', { title: offer.title })}
            style={styles.remove}
            onPress={() => isMoving() || onRemove(offer)}
          />
        </View>
      )}
    </SwipeAway>
  );
}

const useStyles = stylesByScheme((palette) => ({
  card: panelSurface(palette),
  body: { gap: SPACE.sm, padding: SPACE.md },
  employer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { paddingRight: TOUCH_TARGET_DP - SPACE.md },
  words: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  remove: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
