import type { SwipeAction } from '@tolotra/shared';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { swipeOnRelease, TAP_SLOP_DP } from './swipe-rule';

export const RETURN_SPRING = { damping: 23, stiffness: 220, mass: 1 };
const SLOWEST_TAP_MS = 1500;

export type CardEvent = 'touch' | 'release' | 'tap' | SwipeAction;

interface Options {
  enabled: boolean;
  /** Moved with the finger, on the UI thread. */
  x: SharedValue<number>;
  /** A worklet, which starts the card's movement at a swipe without waiting for React. */
  throwCard: (action: SwipeAction) => void;
  onEvent: (event: CardEvent) => void;
}

/** The deck and the tutorial share this, so that practice feels like the real thing. */
export function useCardGesture({ enabled, x, throwCard, onEvent }: Options): ComposedGesture {
  const startX = useSharedValue(0);
  const latest = useRef(onEvent);
  useLayoutEffect(() => {
    latest.current = onEvent;
  });
  const report = useCallback((event: CardEvent) => latest.current(event), []);

  /* eslint-disable react-hooks/refs -- `report` only runs from a gesture, never during render. */
  return useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId(enabled ? 'card-drag' : 'idle-card-drag')
      .enabled(enabled)
      .maxPointers(1)
      .activeOffsetX([-TAP_SLOP_DP, TAP_SLOP_DP])
      .onBegin(() => scheduleOnRN(report, 'touch'))
      .onStart(() => startX.set(x.get()))
      .onUpdate(({ translationX }) => x.set(startX.get() + translationX))
      .onEnd(({ translationX, velocityX }, wasReleased) => {
        const action = wasReleased ? swipeOnRelease(translationX, velocityX) : null;
        if (action === null) return x.set(withSpring(0, RETURN_SPRING));
        throwCard(action);
        scheduleOnRN(report, action);
      })
      .onFinalize(() => scheduleOnRN(report, 'release'));
    const tap = Gesture.Tap()
      .enabled(enabled)
      .maxDistance(TAP_SLOP_DP)
      .maxDuration(SLOWEST_TAP_MS)
      .onEnd((_event, wasTap) => wasTap && scheduleOnRN(report, 'tap'));
    return Gesture.Race(drag, tap);
  }, [enabled, x, startX, throwCard, report]);
  /* eslint-enable react-hooks/refs */
}
