import { useColorScheme } from 'react-native';

const LIGHT = {
  page: '#f4f7fb',
  card: '#ffffff',
  recessed: '#eef2f7',
  outline: '#d4dce8',
  fieldOutline: '#7c8ba1',
  title: '#1a2744',
  text: '#334155',
  secondary: '#56657a',
  action: '#3568b8',
  onAction: '#ffffff',
  actionTint: '#ebf0f8',
  decoration: '#4a7fd4',
  positive: '#166534',
  positiveTint: '#e8f0eb',
  caution: '#92400e',
  cautionTint: '#f4ece7',
  negative: '#b91c1c',
  negativeTint: '#f8e8e8',
  scrim: 'rgba(8, 13, 24, 0.6)',
  dimmed: '#0c1426',
};

export type Palette = typeof LIGHT;
export type ColourRole = keyof Palette;

const DARK: Palette = {
  page: '#080d18',
  card: '#1a2332',
  recessed: '#111827',
  outline: '#2a3548',
  fieldOutline: '#6b7d96',
  title: '#f0f4f8',
  text: '#c8d4e3',
  secondary: '#8b9cb3',
  action: '#6b9ae8',
  onAction: '#080d18',
  actionTint: '#222f44',
  decoration: '#4a7fd4',
  positive: '#86efac',
  positiveTint: '#1f3136',
  caution: '#fcd34d',
  cautionTint: '#2c2e2d',
  negative: '#fca5a5',
  negativeTint: '#2e2b38',
  scrim: 'rgba(0, 0, 0, 0.72)',
  dimmed: '#020409',
};

export const PALETTES = { light: LIGHT, dark: DARK };
export type Scheme = keyof typeof PALETTES;

/** The same in both schemes. */
export const BRAND = {
  band: ['#3568b8', '#4a7fd4', '#1a2744'],
  tile: ['#4a7fd4', '#1a2744'],
  blue: '#3568b8',
  sky: '#9dbdf5',
  navy: '#1a2744',
  white: '#ffffff',
} as const;

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** The tutorial dims the page in both schemes, so its own colours are the same in both. */
export const SPOTLIGHT = {
  title: '#ffffff',
  text: '#c8d4e3',
  muted: '#74839b',
  faint: 'rgba(255, 255, 255, 0.16)',
  like: '#86efac',
  pass: '#fca5a5',
  detail: BRAND.sky,
  favourite: BRAND.sky,
  praise: '#c8d4e3',
  ready: '#c8d4e3',
} as const;

export const HAND = {
  skin: '#cd9163',
  line: '#6b3d1f',
  nail: '#f3d5bd',
  sleeve: BRAND.blue,
  cuff: BRAND.sky,
  rim: BRAND.white,
  shadow: '#08101f',
} as const;
