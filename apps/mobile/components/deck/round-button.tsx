import { memo, type ReactNode } from 'react';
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

interface FaceProps {
  label: string;
  labelShown: boolean;
  icon: IconName;
  colour: ColourRole;
  size: number;
  /** From 0 to 1, as the card leans toward what this button does. */
  lit?: DerivedValue<number>;
}

/** Memoised, since the row is drawn again several times in each swipe. */
const Face = memo(function Face({
  label,
  labelShown,
  icon,
  colour,
  size,
  lit,
}: FaceProps): ReactNode {
  const palette = usePalette();
  const glow = useAnimatedStyle(() => ({
    opacity: Math.min(1, (lit?.get() ?? 0) * 1.5),
    transform: [{ scale: 1 + (lit?.get() ?? 0) * 0.14 }],
  }));
  return (
    <>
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
    </>
  );
});

export function RoundButton({
  face,
  ...touchable
}: TouchableProps & { face: FaceProps }): ReactNode {
  return (
    <Touchable aria-label={face.label} style={styles.button} {...touchable}>
      <Face {...face} />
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
