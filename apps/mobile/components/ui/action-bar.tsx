import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';
import { stylesByScheme } from '@/lib/theme/styles-by-scheme';

/** The ceiling for text in a pinned bar, which would otherwise leave a small phone no room to scroll. */
export const BAR_TEXT_SCALE = 1.3;

/** The buttons pinned beneath a scrolling page. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = stylesByScheme((palette) => ({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
