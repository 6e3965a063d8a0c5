import type { ScoredOffer } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { TabPage } from '@/components/ui/tab-page';
import { useBackButton } from '@/lib/device/use-back-button';
import { useLiveOffer } from '@/lib/offers/use-live-offer';
import { useOfferActions } from '@/lib/offers/use-offer-actions';
import { SPACE } from '@/lib/theme/metrics';

import { DetailActions } from './detail-actions';
import { DetailHeader } from './detail-header';
import { MatchBreakdown } from './match-breakdown';

interface Props {
  offer: ScoredOffer;
  onClose: () => void;
  /** False while its tab is hidden, when Back belongs to another screen. */
  visible: boolean;
}

export function OfferDetail({ offer: opened, onClose, visible }: Props): ReactNode {
  const { t } = useTranslation();
  const offer = useLiveOffer(opened);
  const { swipe, saveFavourite, removeFavourite } = useOfferActions();
  useBackButton(visible, onClose);

  return (
    <TabPage>
      <View style={styles.top}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onClose} />
        <ActionButton
          kind="link"
          icon={offer.favourite ? 'star' : 'star-outline'}
          label={t('offer.favourite')}
          // A browser's screen reader reads the first, and a phone's the second.
          aria-pressed={offer.favourite}
          accessibilityState={{ selected: offer.favourite }}
          maxScale={BAR_TEXT_SCALE}
          onPress={() => (offer.favourite ? removeFavourite(offer) : saveFavourite(offer))}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <DetailHeader offer={offer} />
        <Section heading={t('detail.why')}>
          <MatchBreakdown offer={offer} />
        </Section>
        <Section heading={t('detail.description')}>
          <AppText selectable colour={offer.description ? 'text' : 'secondary'}>
            {offer.description || t('detail.noDescription')}
          </AppText>
        </Section>
      </ScrollView>
      <DetailActions
        offer={offer}
        onSwipe={(action) => {
          swipe(offer, action);
          onClose();
        }}
      />
    </TabPage>
  );
}

function Section({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  return (
    <Panel>
      <AppText variant="title" role="heading" aria-level={2}>
        {heading}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  content: { gap: 12, padding: SPACE.md, paddingTop: 0 },
});
