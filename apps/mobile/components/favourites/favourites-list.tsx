import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { EmptyPanel } from '@/components/ui/empty-panel';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Waiting } from '@/components/ui/waiting';
import type { FavouritesView } from '@/lib/offers/use-favourites';
import { SPACE } from '@/lib/theme/metrics';

import { FavouriteRow, type RowActions } from './favourite-row';

export function FavouritesList({
  favourites,
  ...actions
}: RowActions & { favourites: FavouritesView }): ReactNode {
  const { offers, loadMore, loadingMore } = favourites;
  return (
    <>
      <View style={styles.gutter}>{offers.length > 0 && <OfflineNotice />}</View>
      <FlatList
        data={offers}
        renderItem={({ item }) => <FavouriteRow offer={item} {...actions} />}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<NoRows {...favourites} />}
        ListFooterComponent={loadingMore ? <Waiting /> : null}
        onEndReached={loadMore}
      />
    </>
  );
}

function NoRows({ state, retry }: FavouritesView): ReactNode {
  const { t } = useTranslation();
  if (state === 'loading') return <Waiting />;
  if (state === 'ready') {
    return (
      <EmptyPanel
        icon="star-outline"
        heading={t('favourites.empty')}
        help={t('favourites.emptyHelp')}
      />
    );
  }
  return (
    <EmptyPanel icon="cloud-offline-outline" heading={t('favourites.notLoaded')}>
      <ActionButton label={t('common.retry')} onPress={retry} />
    </EmptyPanel>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.md },
  content: { gap: 12, padding: SPACE.md, paddingTop: SPACE.sm },
});
