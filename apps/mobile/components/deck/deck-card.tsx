import type { ScoredOffer, SwipeAction } from '@tolotra/shared';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { OfferCard } from '@/components/offer/offer-card';
import { directionOf } from '@/lib/deck/swipe-rule';
import { RETURN_SPRING, useCardGesture, type CardEvent } from '@/lib/deck/use-card-gesture';
import { moveFocus } from '@/lib/device/move-focus';
import { CORNER } from '@/lib/theme/metrics';

import { CardLayer } from './card-layer';
import { SwipeWords } from './swipe-words';

export const LEAVE_MS = 280;
const PROMOTE_MS = 220;
const READER_ACTIONS = ['like', 'pass', 'favourite'] as const;

export type DeckEvent = CardEvent | 'favourite';

interface Props {
  offer: ScoredOffer;
  height: number;
  /** A swipe action means that the card is leaving that way. */
  place: 'top' | 'behind' | SwipeAction;
  /** The top card's position, for the buttons to follow. */
  lean: SharedValue<number>;
  takesFocus: boolean;
  onEvent: (offer: ScoredOffer, event: DeckEvent) => void;
}

/** One card from its arrival to its exit. It is never remounted as it moves up the stack. */
export const DeckCard = memo(function DeckCard({
  offer,
  height,
  place,
  lean,
  takesFocus,
  onEvent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const face = useRef<View>(null);
  const isTop = place === 'top';
  const offScreenDp = useWindowDimensions().width + height / 4;
  const x = useSharedValue(0);
  const depth = useSharedValue(isTop ? 0 : 2);
  const isThrown = useSharedValue(false);

  const throwCard = useCallback(
    (action: SwipeAction) => {
      'worklet';
      if (isThrown.get()) return;
      isThrown.set(true);
      x.set(
        withTiming(directionOf(action) * offScreenDp, {
          duration: LEAVE_MS,
          easing: Easing.out(Easing.quad),
        }),
      );
    },
    [x, isThrown, offScreenDp],
  );
  const gesture = useCardGesture({
    enabled: isTop,
    x,
    throwCard,
    onEvent: (event) => onEvent(offer, event),
  });

  useEffect(() => {
    if (place === 'like' || place === 'pass') return throwCard(place);
    depth.set(withTiming(place === 'top' ? 0 : 1, { duration: PROMOTE_MS }));
    // Undone while it was still leaving.
    if (isThrown.get()) {
      isThrown.set(false);
      x.set(withSpring(0, RETURN_SPRING));
    }
  }, [place, depth, isThrown, x, throwCard]);

  useAnimatedReaction(
    () => (isThrown.get() ? 0 : x.get()),
    (now, before) => {
      if (before !== null && now !== before) lean.set(now);
    },
  );

  useEffect(() => (takesFocus && face.current ? moveFocus(face.current) : undefined), [takesFocus]);

  const words = useMemo(() => <SwipeWords x={x} />, [x]);
  // What a screen reader's or a keyboard's activation does. A touch goes through the gesture.
  const activation = Platform.select<object>({
    web: {
      tabIndex: isTop ? 0 : -1,
      onKeyDown: ({ key }: { key: string }) =>
        (key === 'Enter' || key === ' ') && onEvent(offer, 'tap'),
      onClick: ({ detail }: { detail: number }) => detail === 0 && onEvent(offer, 'tap'),
    },
    default: {
      accessibilityActions: [
        { name: 'activate', label: t('deck.openDetail') },
        ...READER_ACTIONS.map((name) => ({ name, label: t(`offer.${name}`) })),
      ],
    },
  });

  return (
    <CardLayer x={x} depth={depth} aria-hidden={!isTop} pointerEvents={isTop ? 'auto' : 'none'}>
      <GestureDetector gesture={gesture}>
        <View
          ref={face}
          accessible
          role="button"
          collapsable={false}
          testID={isTop ? 'offer-card' : 'other-card'}
          style={styles.face}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onEvent(offer, READER_ACTIONS.find((name) => name === actionName) ?? 'tap')
          }
          {...activation}
        >
          <OfferCard offer={offer} height={height} overlay={words} />
        </View>
      </GestureDetector>
    </CardLayer>
  );
});

const styles = StyleSheet.create({ face: { flex: 1, borderRadius: CORNER.card } });
