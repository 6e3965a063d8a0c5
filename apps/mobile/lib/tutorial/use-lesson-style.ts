import type { ViewStyle } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import type { Lesson } from './timeline';
import type { Rehearsal } from './use-rehearsal';

export type Subject = Lesson | 'ready';

/** Shows a caption or a dot while its subject is being shown, or has just been done by the user. */
export function useLessonStyle(
  subject: Subject,
  { pose, left, made, playing }: Rehearsal,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const pinned = left.length === 0 ? 'ready' : made;
  return useAnimatedStyle<ViewStyle>(() => {
    if (subject !== (pinned ?? pose.get().lesson)) return { opacity: 0 };
    // The clock may have stopped in the middle of a fade.
    return { opacity: playing ? pose.get().caption : 1 };
  });
}
