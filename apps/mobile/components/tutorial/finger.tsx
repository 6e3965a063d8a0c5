import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { MOVING_LAYER, STACKING } from '@/lib/theme/layers';
import { CORNER } from '@/lib/theme/metrics';
import { BRAND, SPOTLIGHT } from '@/lib/theme/palette';
import type { Show } from '@/lib/tutorial/use-show';

import { FINGERTIP_DP, Hand, HAND_DP, HandShadow } from './hand';

const RIPPLE_DP = 76;
const TOUCH_DP = 34;
const ARROW_DP = 40;
const RESTING_DEGREES = -10;
/** Room under the fingertip for the hand when it is lifted and turned. */
const HAND_REACH_DP = HAND_DP.height + 9;
/** On a card of this height the hand has its drawn size. */
const USUAL_CARD_DP = 360;

interface Props extends Show {
  cardHeight: number;
  /** For reduced motion: arrows stand in for the movement. */
  still: boolean;
}

/** The last child of the card stage, above every card. */
export function Finger({ pose, presence, cardHeight, still }: Props): ReactNode {
  const size = Math.max(0.94, Math.min(1.15, cardHeight / USUAL_CARD_DP));
  const restingY = Math.min(cardHeight * 0.64, cardHeight - HAND_REACH_DP * size);
  const tip = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [{ translateX: pose.get().handX }, { translateY: pose.get().handY }],
  }));
  const hand = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${RESTING_DEGREES + pose.get().handDegrees}deg` },
      { scale: size * (0.96 + 0.1 * pose.get().lift) },
    ],
  }));
  // The shadow closes in and darkens as the hand comes down, which is what shows its height.
  const shadow = useAnimatedStyle(() => ({
    opacity: 0.34 - 0.14 * pose.get().lift,
    transform: [{ translateX: 1 + 7 * pose.get().lift }, { translateY: 2 + 9 * pose.get().lift }],
  }));
  const touch = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - 3 * pose.get().lift) }));
  const ripple = useAnimatedStyle(() => ({
    opacity: 1 - pose.get().ripple,
    transform: [{ scale: 0.3 + 0.7 * Math.sqrt(pose.get().ripple) }],
  }));

  return (
    <View
      testID="tutorial-finger-layer"
      aria-hidden
      collapsable={false}
      pointerEvents="none"
      style={styles.layer}
    >
      <Animated.View style={[styles.tip, { top: restingY }, tip]}>
        {still && (
          <>
            <View style={[styles.arrow, { left: -48 - ARROW_DP, backgroundColor: SPOTLIGHT.pass }]}>
              <Icon name="arrow-back" size={24} colour={BRAND.navy} />
            </View>
            <View style={[styles.arrow, { left: 60, backgroundColor: SPOTLIGHT.like }]}>
              <Icon name="arrow-forward" size={24} colour={BRAND.navy} />
            </View>
          </>
        )}
        <Animated.View style={[styles.ripple, ripple]} />
        <Animated.View style={[styles.touch, !still && touch]} />
        <Animated.View style={[styles.hand, hand]}>
          <Animated.View needsOffscreenAlphaCompositing style={[styles.shadow, shadow]}>
            <View style={styles.shadowShapes}>
              <HandShadow />
            </View>
          </Animated.View>
          <View testID="tutorial-finger" collapsable={false} style={StyleSheet.absoluteFill}>
            <Hand />
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

function aroundTip(size: number): ViewStyle {
  return {
    position: 'absolute',
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    borderRadius: CORNER.pill,
  };
}

// Android cuts a translucent group off at its own edges, so the shadow's has room for its blur.
const BLUR_ROOM_DP = 16;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...STACKING.finger, shadowColor: 'transparent' },
  tip: { ...MOVING_LAYER, position: 'absolute', left: '50%', marginLeft: -10 },
  ripple: {
    ...aroundTip(RIPPLE_DP),
    ...MOVING_LAYER,
    borderWidth: 3,
    borderColor: BRAND.band[1],
    backgroundColor: `${BRAND.band[1]}33`,
  },
  touch: { ...aroundTip(TOUCH_DP), ...MOVING_LAYER, backgroundColor: `${BRAND.band[1]}88` },
  arrow: {
    ...aroundTip(ARROW_DP),
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: BRAND.navy,
  },
  hand: {
    ...HAND_DP,
    ...MOVING_LAYER,
    position: 'absolute',
    left: -FINGERTIP_DP.x,
    top: -FINGERTIP_DP.y,
    transformOrigin: [FINGERTIP_DP.x, FINGERTIP_DP.y, 0],
  },
  shadow: { ...StyleSheet.absoluteFill, ...MOVING_LAYER, margin: -BLUR_ROOM_DP },
  shadowShapes: { margin: BLUR_ROOM_DP },
});
