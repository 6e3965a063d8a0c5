import type { ScoredOffer } from '@tolotra/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { CardLayer } from '@/components/deck/card-layer';
import { SwipeWords } from '@/components/deck/swipe-words';
import { OfferCard } from '@/components/offer/offer-card';
import { panelSurface } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { useExampleOffer } from '@/lib/tutorial/use-example-offer';
import { CORNER } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

import { DetailGlimpse } from './detail-glimpse';

interface Props {
  /** The user's first card. Without one, an example stands in. */
  offer: ScoredOffer | undefined;
  height: number;
  x: DerivedValue<number>;
  glimpse: DerivedValue<number>;
  gesture: ComposedGesture;
}

/** The deck's own card and movement, with no way to record anything. */
export function PracticeCard({ offer, height, x, glimpse, gesture }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const example = useExampleOffer();
  const shown = offer ?? example;
  const zero = useSharedValue(0);
  const one = useSharedValue(1);
  const overlay = useMemo(
    () => (
      <>
        <SwipeWords x={x} />
        <DetailGlimpse breakdown={shown.breakdown} open={glimpse} />
      </>
    ),
    [x, glimpse, shown],
  );

  return (
    <>
      <CardLayer testID="card-layer" aria-hidden x={zero} depth={one}>
        <View style={styles.next} />
      </CardLayer>
      <CardLayer testID="card-layer" aria-hidden x={x} depth={zero}>
        <GestureDetector gesture={gesture}>
          <View testID="offer-card" collapsable={false} style={styles.lit}>
            <OfferCard
              offer={shown}
              height={height}
              overlay={overlay}
              badge={
                offer ? undefined : (
                  <Pill tone="caution" label={t('tutorial.example.label')} maxScale={1.3} />
                )
              }
            />
          </View>
        </GestureDetector>
      </CardLayer>
    </>
  );
}

const useStyles = stylesByScheme((palette) => ({
  lit: { flex: 1, borderRadius: CORNER.card, boxShadow: `0 0 22px ${palette.decoration}77` },
  next: { ...panelSurface(palette), flex: 1, opacity: 0.22 },
}));
