import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { MOVING_LAYER } from '@/lib/theme/layers';
import { SPACE } from '@/lib/theme/metrics';
import { SPOTLIGHT } from '@/lib/theme/palette';
import { LESSONS, type Lesson, type Pose } from '@/lib/tutorial/timeline';

import { LessonMark } from './lesson-mark';

type Subject = Lesson | 'ready';

interface Shared {
  pose: DerivedValue<Pose>;
  /** What to show in place of the show's own lesson, after a gesture of the user's. */
  pinned: Subject | null;
  /** True while the clock stands still, perhaps in the middle of a fade. */
  held: boolean;
}

function useShownStyle(
  subject: Subject,
  { pose, pinned, held }: Shared,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    if (subject !== (pinned ?? pose.get().lesson)) return { opacity: 0 };
    return { opacity: held ? 1 : pose.get().caption };
  }, [pose, subject, pinned, held]);
}

function Dot({ lesson, done, ...shared }: Shared & { lesson: Lesson; done: boolean }): ReactNode {
  const shown = useShownStyle(lesson, shared);
  return (
    <View>
      <LessonMark lesson={lesson} state={done ? 'done' : 'waiting'} />
      {!done && (
        <Animated.View style={[StyleSheet.absoluteFill, MOVING_LAYER, shown]}>
          <LessonMark lesson={lesson} state="current" />
        </Animated.View>
      )}
    </View>
  );
}

function Caption({
  subject,
  maxScale,
  ...shared
}: Shared & { subject: Subject; maxScale: number }): ReactNode {
  const { t } = useTranslation();
  const shown = useShownStyle(subject, shared);
  return (
    <Animated.View testID={`tutorial-caption-${subject}`} style={[styles.caption, shown]}>
      <AppText variant="subheading" centred maxScale={maxScale} style={styles.gesture}>
        {t(`tutorial.${subject}.gesture`)}
      </AppText>
      <AppText
        variant="strong"
        centred
        maxScale={maxScale}
        style={{ color: SPOTLIGHT[subject === 'ready' ? 'text' : subject] }}
      >
        {t(`tutorial.${subject}.result`)}
      </AppText>
    </Animated.View>
  );
}

export function MovingCaptions({
  left,
  maxScale,
  ...shared
}: Shared & { left: readonly Lesson[]; maxScale: number }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.dots}>
        {LESSONS.map((lesson) => (
          <Dot key={lesson} lesson={lesson} done={!left.includes(lesson)} {...shared} />
        ))}
      </View>
      <View style={styles.captions}>
        {[...LESSONS, 'ready' as const].map((subject) => (
          <Caption key={subject} subject={subject} maxScale={maxScale} {...shared} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  // The captions lie on one another, and the tallest sets the height, so the card never jumps.
  captions: { flexDirection: 'row' },
  caption: { ...MOVING_LAYER, width: '100%', marginRight: '-100%', justifyContent: 'center' },
  gesture: { color: SPOTLIGHT.title },
});
