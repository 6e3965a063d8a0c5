import type { ScoredOffer } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Deck } from '@/components/deck/deck';
import type { DeckExits } from '@/components/deck/deck-placeholder';
import { OfferDetail } from '@/components/offer-detail/offer-detail';
import { Tutorial } from '@/components/tutorial/tutorial';
import { Logo } from '@/components/ui/logo';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { TabPage } from '@/components/ui/tab-page';
import { useConnection } from '@/lib/api/connection';
import { useDeck } from '@/lib/deck/use-deck';
import { useForeground } from '@/lib/device/use-foreground';
import { SPACE } from '@/lib/theme/metrics';

interface Props extends DeckExits {
  visible: boolean;
  teaching: boolean;
  onTaught: () => void;
}

export function FeedTab({ visible, teaching, onTaught, ...exits }: Props): ReactNode {
  const { t } = useTranslation();
  const watched = useForeground() && visible;
  const online = useConnection((connection) => connection.online);
  const deck = useDeck(watched);
  const [opened, setOpened] = useState<ScoredOffer | null>(null);
  const [wasCovered, setWasCovered] = useState(false);
  if ((teaching || opened) && !wasCovered) setWasCovered(true);

  if (teaching) return <Tutorial offer={deck.cards[0]} watched={watched} onDone={onTaught} />;
  if (opened)
    return <OfferDetail offer={opened} visible={visible} onClose={() => setOpened(null)} />;
  return (
    <TabPage>
      {/* The banner takes the logo's place, so that the card does not jump under the finger. */}
      <View style={styles.header}>
        <View
          role="heading"
          aria-level={1}
          aria-label={t('common.tabs.feed')}
          style={!online && styles.behindBanner}
        >
          <Logo size={32} />
        </View>
        <OfflineNotice />
      </View>
      <Deck deck={deck} uncovered={wasCovered} onOpen={setOpened} {...exits} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  behindBanner: { position: 'absolute', opacity: 0 },
});
