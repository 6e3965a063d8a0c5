import { Platform, type ViewStyle } from 'react-native';

/** Asks a browser to move a view without painting it again. Phones do so by themselves. */
export const MOVING_LAYER = (
  Platform.OS === 'web' ? { willChange: 'transform, opacity' } : {}
) as ViewStyle;

/** Stacking inside the deck. Android orders views by elevation first, and by zIndex after. */
export const STACKING = {
  card: { zIndex: 1, elevation: 0 },
  finger: { zIndex: 100, elevation: 100 },
} as const;
