import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { BRAND } from '@/lib/theme/palette';

import { AppText } from './app-text';

const APP_NAME = 'Tolotra';

interface Props {
  size?: number;
  /** On the gradient band, as opposed to the page. */
  onBand?: boolean;
}

/** Two offer cards, the top one mid-swipe and marked with a T, beside the name. */
export function Logo({ size = 36, onBand = false }: Props): ReactNode {
  const box = (
    left: number,
    top: number,
    width: number,
    height: number,
    corner: number,
  ): ViewStyle => ({
    position: 'absolute',
    left: left * size,
    top: top * size,
    width: width * size,
    height: height * size,
    borderRadius: corner * size,
  });
  const [card, letter] = onBand ? [BRAND.white, BRAND.blue] : [BRAND.blue, BRAND.white];
  return (
    <View
      accessible
      role="img"
      aria-label={APP_NAME}
      style={{ flexDirection: 'row', alignItems: 'center', gap: size * 0.25 }}
    >
      <View style={{ width: size, height: size }}>
        <View
          style={[
            box(0.06, 0.12, 0.62, 0.8, 0.15),
            { backgroundColor: BRAND.sky, transform: [{ rotate: '-12deg' }] },
          ]}
        />
        <View
          style={[
            box(0.28, 0.06, 0.66, 0.86, 0.16),
            { backgroundColor: card, transform: [{ rotate: '10deg' }] },
          ]}
        >
          <View style={[box(0.13, 0.2, 0.4, 0.12, 0.06), { backgroundColor: letter }]} />
          <View style={[box(0.27, 0.2, 0.12, 0.46, 0.06), { backgroundColor: letter }]} />
        </View>
      </View>
      <AppText variant="subheading" maxScale={1} style={onBand && { color: BRAND.white }}>
        {APP_NAME}
      </AppText>
    </View>
  );
}
