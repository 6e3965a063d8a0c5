import type { SwipeAction } from '@tolotra/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { directionOf, leanToward } from '@/lib/deck/swipe-rule';
import { MOVING_LAYER } from '@/lib/theme/layers';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { usePalette } from '@/lib/theme/palette';

export const SWIPE_LOOKS = {
  like: { icon: 'heart', colour: 'positive' },
  pass: { icon: 'close', colour: 'negative' },
} as const;

function SwipeWord({ action, x }: { action: SwipeAction; x: DerivedValue<number> }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, colour } = SWIPE_LOOKS[action];
  const shown = useAnimatedStyle(() => ({
    opacity: Math.min(1, leanToward(action, x.get()) * 2),
  }));
  // The word sits on the side of the card that stays on screen.
  const side = action === 'like' ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[styles.veil, { alignItems: side, backgroundColor: `${palette.card}e0` }, shown]}
    >
      <View
        style={[
          styles.stamp,
          {
            backgroundColor: palette[`${colour}Tint`],
            borderColor: palette[colour],
            transform: [{ rotate: `${-8 * directionOf(action)}deg` }],
          },
        ]}
      >
        <Icon name={icon} size={22} colour={colour} />
        <AppText variant="subheading" colour={colour} maxScale={1}>
          {t(`offer.${action}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** The word that says what letting go would do. */
export function SwipeWords({ x }: { x: DerivedValue<number> }): ReactNode {
  return (
    <>
      <SwipeWord action="like" x={x} />
      <SwipeWord action="pass" x={x} />
    </>
  );
}

const styles = StyleSheet.create({
  veil: {
    ...StyleSheet.absoluteFill,
    ...MOVING_LAYER,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    pointerEvents: 'none',
  },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderWidth: 3,
    borderRadius: CORNER.field,
  },
});
