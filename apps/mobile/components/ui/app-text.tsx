import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette, type ColourRole } from '@/lib/theme/palette';
import { MAX_TEXT_SCALE, textStyle, type TextVariant } from '@/lib/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourRole;
  centred?: boolean;
  /** Only for text in a frame that cannot grow, such as the tab bar. */
  maxScale?: number;
  ref?: Ref<Text>;
}

const TITLES: TextVariant[] = ['slogan', 'heading', 'subheading', 'title', 'strong'];

export function AppText({
  variant = 'body',
  colour,
  centred,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...text
}: Props): ReactNode {
  const color = usePalette()[colour ?? (TITLES.includes(variant) ? 'title' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle(variant, maxScale), { color }, centred && { textAlign: 'center' }, style]}
      {...text}
    />
  );
}
