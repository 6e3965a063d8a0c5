import { StyleSheet } from 'react-native';

import { PALETTES, useScheme, type Palette } from './palette';

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function stylesByScheme<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
