import { FontDisplay, useFonts } from 'expo-font';
import { Platform, useWindowDimensions, type TextStyle } from 'react-native';

import regular from '@/generated/text-400.ttf';
import semiBold from '@/generated/text-600.ttf';
import extraBold from '@/generated/text-800.ttf';

import { BROWSER_TEXT_SCALE } from './browser-text-scale';

const FONTS = {
  Jakarta400: { uri: regular, display: FontDisplay.SWAP },
  Jakarta600: { uri: semiBold, display: FontDisplay.SWAP },
  Jakarta800: { uri: extraBold, display: FontDisplay.SWAP },
};

const VARIANTS = {
  slogan: ['Jakarta800', 28, 36],
  heading: ['Jakarta800', 24, 30],
  subheading: ['Jakarta800', 20, 26],
  title: ['Jakarta800', 17, 23],
  input: ['Jakarta600', 16, 22],
  strong: ['Jakarta600', 15, 22],
  body: ['Jakarta400', 15, 24],
  support: ['Jakarta400', 14, 21],
  label: ['Jakarta600', 13, 18],
  small: ['Jakarta600', 12, 16],
} as const;

export type TextVariant = keyof typeof VARIANTS;

export const MAX_TEXT_SCALE = 2;

/** Give the text or input the same `maxScale` as its `maxFontSizeMultiplier`. */
export function textStyle(
  variant: TextVariant,
  maxScale: number = MAX_TEXT_SCALE,
): TextStyle & { fontSize: number; lineHeight: number } {
  const [font, size, lineHeight] = VARIANTS[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
  };
}

/** How much the user has enlarged text, for layouts that must change with it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, MAX_TEXT_SCALE);
}

/** True once text can be drawn. A browser draws at once, and swaps the font in when it arrives. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null || Platform.OS === 'web';
}
