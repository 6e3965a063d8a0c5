import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOVING_LAYER } from '@/lib/theme/layers';
import { LESSONS, type Lesson } from '@/lib/tutorial/timeline';
import { useLessonStyle } from '@/lib/tutorial/use-lesson-style';
import type { Rehearsal } from '@/lib/tutorial/use-rehearsal';

import { LessonMark } from './lesson-mark';

function StepDot({ lesson, rehearsal }: { lesson: Lesson; rehearsal: Rehearsal }): ReactNode {
  const shown = useLessonStyle(lesson, rehearsal);
  if (!rehearsal.left.includes(lesson)) return <LessonMark lesson={lesson} state="done" />;
  return (
    <View>
      <LessonMark lesson={lesson} state="waiting" />
      <Animated.View style={[styles.current, shown]}>
        <LessonMark lesson={lesson} state="current" />
      </Animated.View>
    </View>
  );
}

export function StepDots({ rehearsal }: { rehearsal: Rehearsal }): ReactNode {
  return (
    <View aria-hidden style={styles.dots}>
      {LESSONS.map((lesson) => (
        <StepDot key={lesson} lesson={lesson} rehearsal={rehearsal} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  current: { ...StyleSheet.absoluteFill, ...MOVING_LAYER },
});
