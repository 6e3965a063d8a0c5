import type { FavouriteOffer } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FavouritesList } from '@/components/favourites/favourites-list';
import { OfferDetail } from '@/components/offer-detail/offer-detail';
import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { Notice } from '@/components/ui/notice';
import { TabPage } from '@/components/ui/tab-page';
import { useFavourites } from '@/lib/offers/use-favourites';
import { useOfferActions } from '@/lib/offers/use-offer-actions';
import { SPACE } from '@/lib/theme/metrics';

export function FavouritesTab({ visible }: { visible: boolean }): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavourites(visible);
  const { saveFavourite, removeFavourite } = useOfferActions();
  const [opened, setOpened] = useState<FavouriteOffer | null>(null);
  const [removed, setRemoved] = useState<FavouriteOffer | null>(null);
  // Undo has no timer: it stays until the user moves on.
  if (removed && (opened || !visible)) setRemoved(null);

  function remove(offer: FavouriteOffer): void {
    removeFavourite(offer);
    setRemoved(offer);
  }

  function putBack(offer: FavouriteOffer): void {
    saveFavourite(offer, offer.favouritedAt);
    setRemoved(null);
  }

  return (
    <View style={styles.fill}>
      {/* The list stays under Detail, so that it keeps its scroll position. */}
      <View aria-hidden={opened !== null} style={[styles.fill, opened && styles.covered]}>
        <TabPage heading={t('common.tabs.favourites')}>
          <FavouritesList favourites={favourites} onOpen={setOpened} onRemove={remove} />
          {removed && (
            <View key={removed.id} style={styles.undo}>
              <Notice
                icon="trash-outline"
                message={t('favourites.removed')}
                action={{ label: t('common.undo'), onPress: () => putBack(removed) }}
                maxScale={BAR_TEXT_SCALE}
              />
            </View>
          )}
        </TabPage>
      </View>
      {opened && (
        <View style={StyleSheet.absoluteFill}>
          <OfferDetail
            offer={favourites.offers.find(({ id }) => id === opened.id) ?? opened}
            visible={visible}
            onClose={() => setOpened(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser's Tab key would still reach what is only covered, and `display: none` would make the
  // list forget its rows' heights.
  covered: Platform.OS === 'web' ? { visibility: 'hidden' } : {},
  undo: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
