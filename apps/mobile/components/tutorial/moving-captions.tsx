import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { MOVING_LAYER } from '@/lib/theme/layers';
import { SPOTLIGHT } from '@/lib/theme/palette';
import { SUBJECTS, type Subject } from '@/lib/tutorial/practice';
import { useLessonStyle } from '@/lib/tutorial/use-lesson-style';
import type { Rehearsal } from '@/lib/tutorial/use-rehearsal';

interface Props {
  rehearsal: Rehearsal;
  maxScale: number;
}

function Caption({ subject, rehearsal, maxScale }: Props & { subject: Subject }): ReactNode {
  const { t } = useTranslation();
  const shown = useLessonStyle(subject, rehearsal);
  return (
    <Animated.View testID={`tutorial-caption-${subject}`} style={[styles.caption, shown]}>
      <AppText variant="subheading" centred maxScale={maxScale} style={styles.gesture}>
        {t(`tutorial.${subject}.gesture`)}
      </AppText>
      <AppText variant="strong" centred maxScale={maxScale} style={{ color: SPOTLIGHT[subject] }}>
        {t(`tutorial.${subject}.result`)}
      </AppText>
    </Animated.View>
  );
}

export function MovingCaptions(props: Props): ReactNode {
  return (
    <View style={styles.captions}>
      {SUBJECTS.map((subject) => (
        <Caption key={subject} subject={subject} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The captions lie on one another, and the tallest sets the height, so the card never jumps.
  captions: { flexDirection: 'row' },
  caption: { ...MOVING_LAYER, width: '100%', marginRight: '-100%', justifyContent: 'center' },
  gesture: { color: SPOTLIGHT.title },
});
