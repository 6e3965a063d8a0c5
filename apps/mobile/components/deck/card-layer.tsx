import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { tiltDegrees } from '@/lib/deck/swipe-rule';
import { MOVING_LAYER, STACKING } from '@/lib/theme/layers';

/** How much of the card behind shows under the top one. */
export const PEEK_DP = 10;
const SHRINK_PER_DEPTH = 0.06;

interface Props extends ViewProps {
  x: DerivedValue<number>;
  /** 0 on top, 1 behind, 2 out of sight. */
  depth: DerivedValue<number>;
}

/** Places one card in the stack. */
export function CardLayer({ x, depth, ...view }: Props): ReactNode {
  const placed = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 - depth.get()),
    transform: [
      { translateX: x.get() },
      { translateY: Math.min(1, depth.get()) * PEEK_DP },
      { rotate: `${tiltDegrees(x.get())}deg` },
      { scale: 1 - depth.get() * SHRINK_PER_DEPTH },
    ],
  }));
  return <Animated.View style={[styles.layer, placed]} {...view} />;
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    ...STACKING.card,
    ...MOVING_LAYER,
    bottom: PEEK_DP,
    transformOrigin: 'bottom',
  },
});
