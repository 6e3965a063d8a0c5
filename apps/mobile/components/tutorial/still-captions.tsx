import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACE } from '@/lib/theme/metrics';
import { SPOTLIGHT } from '@/lib/theme/palette';
import { LESSONS, type Lesson } from '@/lib/tutorial/timeline';

import { LessonMark } from './lesson-mark';

/** For reduced motion: all three at once. */
export function StillCaptions({
  left,
  maxScale,
}: {
  left: readonly Lesson[];
  maxScale: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {LESSONS.map((lesson) => (
        <View key={lesson} testID={`tutorial-caption-${lesson}`} style={styles.row}>
          <LessonMark lesson={lesson} state={left.includes(lesson) ? 'current' : 'done'} />
          <AppText variant="label" maxScale={maxScale} style={styles.words}>
            {[t(`tutorial.${lesson}.gesture`), t(`tutorial.${lesson}.result`)].join(' ')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs, alignSelf: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flexShrink: 1, color: SPOTLIGHT.title },
});
