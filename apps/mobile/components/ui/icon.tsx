import createIconSet from '@expo/vector-icons/createIconSet';
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import glyphs from '@/generated/icon-glyphs.json';
import font from '@/generated/icons.ttf';
import { usePalette, type ColourRole } from '@/lib/theme/palette';

/** Write a name whole, in quotes: the build keeps only the glyphs that it finds so. */
export type IconName = keyof typeof Ionicons.glyphMap;

const Glyph = createIconSet<string, 'TolotraIcons'>(glyphs, 'TolotraIcons', font);

interface Props {
  name: IconName;
  size?: number;
  /** A role of the palette, or a hex colour on a surface that is the same in both schemes. */
  colour?: ColourRole | `#${string}`;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, colour = 'text' }: Props): ReactNode {
  const palette: Record<string, string> = usePalette();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Glyph name={name} size={size} color={palette[colour] ?? colour} />
    </View>
  );
}
