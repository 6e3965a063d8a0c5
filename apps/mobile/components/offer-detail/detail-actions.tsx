import type { ScoredOffer, SwipeAction } from '@tolotra/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { openWebPage } from '@/lib/device/open-web-page';
import { SPACE } from '@/lib/theme/metrics';

const CHOICES = ['pass', 'like'] as const;
const CHOICE_ICONS = { pass: 'close', like: 'heart' } as const;

interface Props {
  offer: ScoredOffer;
  onSwipe: (action: SwipeAction) => void;
}

export function DetailActions({ offer, onSwipe }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(true);
  const expired = offer.status === 'expired';

  return (
    <ActionBar>
      {offer.swipe ? (
        <Pill
          icon={CHOICE_ICONS[offer.swipe]}
          tone={offer.swipe === 'like' ? 'positive' : 'neutral'}
          label={t(`detail.recorded.${offer.swipe}`)}
          maxScale={BAR_TEXT_SCALE}
          style={styles.recorded}
        />
      ) : (
        <View style={styles.choices}>
          {CHOICES.map((action) => (
            <ActionButton
              key={action}
              kind="quiet"
              icon={CHOICE_ICONS[action]}
              label={t(`offer.${action}`)}
              maxScale={BAR_TEXT_SCALE}
              style={styles.choice}
              onPress={() => onSwipe(action)}
            />
          ))}
        </View>
      )}
      {expired && <Notice tone="caution" message={t('detail.expired')} maxScale={BAR_TEXT_SCALE} />}
      {!opened && (
        <Notice tone="negative" message={t('detail.notOpened')} maxScale={BAR_TEXT_SCALE} />
      )}
      <ActionButton
        icon="open-outline"
        label={t('detail.openOriginal')}
        disabled={expired}
        maxScale={BAR_TEXT_SCALE}
        onPress={() => {
          setOpened(true);
          void openWebPage(offer.url).then(setOpened);
        }}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  recorded: { alignSelf: 'center' },
  choices: { flexDirection: 'row', gap: SPACE.sm },
  choice: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
});
