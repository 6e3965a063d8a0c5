import type { SwipeAction } from '@tolotra/shared';
import { useCallback, useEffect, useReducer } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { COMMIT_DP, directionOf } from '@/lib/deck/swipe-rule';
import { RETURN_SPRING, useCardGesture } from '@/lib/deck/use-card-gesture';

import { practise, UNPRACTISED, type Practice, type PracticeButton } from './practice';
import { useShow, type Show } from './use-show';

const SETTLE_MS = { answered: 1600, unanswered: 700 };
const GLIMPSE_MS = 280;

export interface Rehearsal extends Show, Practice {
  playing: boolean;
  cardX: DerivedValue<number>;
  glimpse: DerivedValue<number>;
  gesture: ComposedGesture;
  press: (button: PracticeButton) => void;
}

/** Shares one card between the show and the user, who takes it over by touching it. */
export function useRehearsal(watched: boolean, still: boolean): Rehearsal {
  const [practice, dispatch] = useReducer(practise, UNPRACTISED);
  const { left, turn, made, answer } = practice;
  const showHasCard = turn === 'show' && left.length > 0;
  const playing = showHasCard && watched && !still;
  const { pose, presence } = useShow(left, playing, showHasCard);
  const dragX = useSharedValue(0);
  const opened = useSharedValue(0);

  const throwCard = useCallback(
    (action: SwipeAction) => {
      'worklet';
      const outX = directionOf(action) * Math.max(Math.abs(dragX.get()), COMMIT_DP * 1.4);
      dragX.set(
        withSequence(
          withTiming(outX, { duration: 160 }),
          withDelay(220, withSpring(0, RETURN_SPRING)),
        ),
      );
    },
    [dragX],
  );
  const gesture = useCardGesture({ enabled: true, x: dragX, throwCard, onEvent: dispatch });

  // A timer, since with reduced motion an animation's own callback may never come.
  useEffect(() => {
    if (turn !== 'settling') return;
    const timer = setTimeout(
      () => dispatch('settled'),
      SETTLE_MS[answer ? 'answered' : 'unanswered'],
    );
    return () => clearTimeout(timer);
  }, [turn, made, answer]);

  useEffect(
    () => opened.set(withTiming(made === 'detail' ? 1 : 0, { duration: GLIMPSE_MS })),
    [made, opened],
  );

  return {
    ...practice,
    pose,
    presence,
    playing,
    gesture,
    press(button) {
      if (button !== 'favourite') throwCard(button);
      dispatch({ button });
    },
    cardX: useDerivedValue(() => dragX.get() + pose.get().cardX * presence.get()),
    glimpse: useDerivedValue(() => Math.max(opened.get(), pose.get().glimpse * presence.get())),
  };
}
