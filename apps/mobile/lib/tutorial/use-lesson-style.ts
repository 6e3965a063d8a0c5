import type { ViewStyle } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import type { Subject } from './practice';
import type { Rehearsal } from './use-rehearsal';

/** Shows a caption or a dot while its subject is being shown, or answers what the user did. */
export function useLessonStyle(
  subject: Subject,
  { pose, answer, playing }: Rehearsal,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    if (subject !== (answer ?? pose.get().lesson)) return { opacity: 0 };
    // The clock may have stopped in the middle of a fade.
    return { opacity: playing ? pose.get().caption : 1 };
  });
}
