import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { CORNER } from '@/lib/theme/metrics';
import { BRAND, SPOTLIGHT } from '@/lib/theme/palette';
import type { Lesson } from '@/lib/tutorial/timeline';

const ICONS = { like: 'arrow-forward', pass: 'arrow-back', detail: 'radio-button-on' } as const;

interface Props {
  lesson: Lesson;
  state: 'waiting' | 'current' | 'done';
}

/** A step's dot: its gesture as a sign, and a tick once the user has made it. */
export function LessonMark({ lesson, state }: Props): ReactNode {
  const isWaiting = state === 'waiting';
  return (
    <View
      testID={state === 'done' ? `tutorial-done-${lesson}` : undefined}
      style={[
        styles.mark,
        {
          backgroundColor: isWaiting
            ? SPOTLIGHT.faint
            : SPOTLIGHT[state === 'done' ? 'title' : lesson],
        },
      ]}
    >
      <Icon
        name={state === 'done' ? 'checkmark' : ICONS[lesson]}
        size={16}
        colour={isWaiting ? SPOTLIGHT.text : BRAND.navy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
});
