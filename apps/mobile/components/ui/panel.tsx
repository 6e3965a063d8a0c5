import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_SHADOW, CORNER, SPACE } from '@/lib/theme/metrics';
import type { Palette } from '@/lib/theme/palette';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

/** The outlined card's surface, for parts that are not a plain View. */
export function panelSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: CORNER.card,
    boxShadow: CARD_SHADOW,
  };
}

export function Panel({ style, ...view }: ViewProps): ReactNode {
  return <View style={[useStyles().panel, style]} {...view} />;
}

const useStyles = stylesByScheme((palette) => ({
  panel: { ...panelSurface(palette), padding: SPACE.md, gap: SPACE.md },
}));
