import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { LESSON_MS, poseAt, type Lesson, type Pose } from './timeline';

const HAND_OVER_MS = 160;
// The clock runs on rather than repeating, so that only the very first caption skips its fade.
const LONGEST_SHOW_MS = 24 * 3_600_000;

export interface Show {
  pose: DerivedValue<Pose>;
  /** 1 while the show has the card, 0 while the user has it. */
  presence: DerivedValue<number>;
}

/** The one clock, on the UI thread. Everything that moves is worked out from its pose. */
export function useShow(lessons: readonly Lesson[], playing: boolean, present: boolean): Show {
  const clockMs = useSharedValue(0);
  const playlist = useSharedValue(lessons);
  const presence = useSharedValue(1);

  useEffect(() => {
    if (!playing) return;
    // After a pause the lesson starts again; after a success, the first one that is left.
    const isSameList = playlist.get().length === lessons.length;
    const fromMs = isSameList ? clockMs.get() - (clockMs.get() % LESSON_MS) : 0;
    playlist.set(lessons);
    clockMs.set(fromMs);
    clockMs.set(
      withTiming(fromMs + LONGEST_SHOW_MS, { duration: LONGEST_SHOW_MS, easing: Easing.linear }),
    );
    return () => cancelAnimation(clockMs);
  }, [playing, lessons, clockMs, playlist]);

  useEffect(() => {
    presence.set(withTiming(present ? 1 : 0, { duration: HAND_OVER_MS }));
    return () => cancelAnimation(presence);
  }, [present, presence]);

  return { pose: useDerivedValue(() => poseAt(playlist.get(), clockMs.get())), presence };
}
