import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BAR_TEXT_SCALE } from '@/components/ui/action-bar';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

const SLOP_DP = 12;
const REMOVE_DISTANCE_DP = 100;
const SLIDE_MS = 160;

interface Props {
  onRemove: () => void;
  /** `isMoving` is for presses: with a mouse, the end of a drag is also a click. */
  children: (isMoving: () => boolean) => ReactNode;
}

/** A row that a sideways swipe removes, in either direction. */
export function SwipeAway({ onRemove, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const uncovered = useAnimatedStyle(() => ({
    opacity: offset.get() === 0 ? 0 : 1,
    alignItems: offset.get() > 0 ? 'flex-start' : 'flex-end',
  }));

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP_DP, SLOP_DP])
    .failOffsetY([-SLOP_DP, SLOP_DP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, released) => {
      const removes = released && Math.abs(translationX) >= REMOVE_DISTANCE_DP;
      offset.set(
        withTiming(
          removes ? Math.sign(translationX) * width : 0,
          { duration: SLIDE_MS },
          (done) => {
            if (done && removes) scheduleOnRN(onRemove);
          },
        ),
      );
    });

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.under, uncovered]}>
        <View style={styles.mark}>
          <Icon name="trash-outline" size={24} colour="negative" />
          <AppText variant="label" colour="negative" maxScale={BAR_TEXT_SCALE}>
            {t('favourites.removing')}
          </AppText>
        </View>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={sliding}>{children(() => offset.get() !== 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = stylesByScheme((palette) => ({
  under: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.card,
    backgroundColor: palette.negativeTint,
  },
  mark: { alignItems: 'center', gap: SPACE.xs },
}));
