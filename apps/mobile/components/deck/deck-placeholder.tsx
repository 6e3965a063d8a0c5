import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { EmptyPanel } from '@/components/ui/empty-panel';
import { Waiting } from '@/components/ui/waiting';
import { useConnection } from '@/lib/api/connection';
import type { DeckState } from '@/lib/deck/use-deck';

/** Under this height, the help would push a button out of sight. */
const HELP_FITS_DP = 400;

export interface DeckExits {
  onWiden: () => void;
  onSeeFavourites: () => void;
}

interface Props extends DeckExits {
  state: Exclude<DeckState, 'cards'>;
  height: number;
  onRetry: () => void;
}

/** Why there is no card, and what to do about it. */
export function DeckPlaceholder({
  state,
  height,
  onRetry,
  onWiden,
  onSeeFavourites,
}: Props): ReactNode {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const favourites = (
    <ActionButton kind="quiet" label={t('deck.seeFavourites')} onPress={onSeeFavourites} />
  );
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      {state === 'loading' && (
        <>
          <Waiting />
          <AppText variant="support" colour="secondary" centred>
            {t('deck.loading')}
          </AppText>
        </>
      )}
      {state === 'failed' && (
        <EmptyPanel
          icon="alert-circle-outline"
          heading={t('deck.failed')}
          help={t(online ? 'common.serverError' : 'common.noNetwork')}
        >
          {/* Offline, the banner above has the Retry button. */}
          {online ? <ActionButton label={t('common.retry')} onPress={onRetry} /> : favourites}
        </EmptyPanel>
      )}
      {state === 'out_of_saved' && (
        <EmptyPanel
          icon="cloud-offline-outline"
          heading={t('deck.outOfSaved')}
          help={t('deck.outOfSavedHelp')}
        >
          {favourites}
        </EmptyPanel>
      )}
      {state === 'empty' && (
        <EmptyPanel
          icon="checkmark-done"
          heading={t('deck.empty')}
          help={height < HELP_FITS_DP ? undefined : t('deck.emptyHelp')}
        >
          <ActionButton label={t('deck.widen')} onPress={onWiden} />
          {favourites}
        </EmptyPanel>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
