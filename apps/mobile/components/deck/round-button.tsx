import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { panelSurface } from '@/components/ui/panel';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { MOVING_LAYER } from '@/lib/theme/layers';
import { CORNER, SPACE } from '@/lib/theme/metrics';
import { usePalette, type ColourRole } from '@/lib/theme/palette';

export const LARGE_BUTTON_DP = 56;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  labelShown: boolean;
  icon: IconName;
  colour: ColourRole;
  size: number;
  /** From 0 to 1, as the card leans toward what this button does. */
  lit?: DerivedValue<number>;
}

export function RoundButton({
  label,
  labelShown,
  icon,
  colour,
  size,
  lit,
  ...touchable
}: Props): ReactNode {
  const palette = usePalette();
  const glow = useAnimatedStyle(() => ({
    opacity: Math.min(1, (lit?.get() ?? 0) * 1.5),
    transform: [{ scale: 1 + (lit?.get() ?? 0) * 0.14 }],
  }));
  return (
    <Touchable aria-label={label} style={styles.button} {...touchable}>
      <View style={styles.slot}>
        <View style={[panelSurface(palette), styles.disc, { width: size, height: size }]}>
          <Icon name={icon} size={size / 2} colour={colour} />
        </View>
        {lit && (
          <Animated.View
            style={[
              styles.disc,
              styles.glow,
              { backgroundColor: palette[colour], borderColor: palette.card },
              glow,
            ]}
          >
            <Icon name={icon} size={size / 2} colour="card" />
          </Animated.View>
        )}
      </View>
      {labelShown && (
        <AppText variant="small" colour="secondary" maxScale={1.15} centred>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs },
  slot: {
    width: LARGE_BUTTON_DP,
    height: LARGE_BUTTON_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  glow: { ...StyleSheet.absoluteFill, ...MOVING_LAYER, borderWidth: 2 },
});
