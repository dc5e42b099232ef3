import type { TextStyle } from 'react-native';

const DARK_PALETTE = {
  background: '#140d08',
  bar: '#1a110b',
  card: '#231810',
  raised: '#30231a',
  border: '#43332a',
  text: '#f3eadc',
  secondary: '#bcae9a',
  accent: '#f0a63c',
  onAccent: '#1a1006',
  onScrim: '#ffffff',
  water: '#4fd1d9',
  open: '#5ddc8c',
  closed: '#ff8a80',
  tideClosed: '#7db7ff',
  full: '#d0a2ff',
  unknown: '#bcae9a',
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

const LIGHT_PALETTE: Palette = {
  background: '#faf4e8',
  bar: '#fffaf1',
  card: '#ffffff',
  raised: '#f3e9d7',
  border: '#dfd0b8',
  text: '#241608',
  secondary: '#66543f',
  accent: '#9a4d00',
  onAccent: '#ffffff',
  onScrim: '#ffffff',
  water: '#086a78',
  open: '#146c36',
  closed: '#b3261e',
  tideClosed: '#1558b0',
  full: '#7035b8',
  unknown: '#66543f',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** Translucent layers, identical in both themes. */
export const OVERLAYS = {
  /** Gives `onScrim` text a contrast of 4.5:1 over a white pixel. */
  scrim: '#07182b9e',
  scrimEdge: '#07182b00',
  overcast: '#6b737bb8',
  backdrop: '#00000099',
} as const;

/** Black in both themes, to match the letterboxing of the native video view. */
export const PLAYER_BACKGROUND = '#000000';

/** The colours of the physical beach flags. */
export const FLAG_COLORS = {
  red: '#e0322b',
  yellow: '#f5c400',
  green: '#1f9d4d',
  purple: '#9046cf',
} as const;

export const FLOATING_SHADOW = '0 2px 8px #00000040';

interface TextVariantDefinition {
  style: TextStyle & { fontSize: number };
  /** Keeps a long word on one line at 320 pt, and a bar that does not scroll compact. */
  maxFontScale?: number;
}

const TEXT_VARIANTS = {
  caption: { style: { fontSize: 12, lineHeight: 16, fontWeight: '600' } },
  overline: {
    style: {
      fontSize: 12,
      lineHeight: 16,
      fontWeight: '600',
      letterSpacing: 0.5,
      textTransform: 'uppercase',
    },
  },
  secondary: { style: { fontSize: 13, lineHeight: 18 } },
  banner: { style: { fontSize: 14, lineHeight: 19, fontWeight: '600' }, maxFontScale: 2 },
  body: { style: { fontSize: 15, lineHeight: 21 }, maxFontScale: 3.1 },
  rowTitle: { style: { fontSize: 16, lineHeight: 21, fontWeight: '600' }, maxFontScale: 2.9 },
  header: { style: { fontSize: 17, lineHeight: 22, fontWeight: '600' }, maxFontScale: 1.5 },
  section: { style: { fontSize: 20, lineHeight: 25, fontWeight: '700' }, maxFontScale: 2.5 },
  title: { style: { fontSize: 28, lineHeight: 34, fontWeight: '700' }, maxFontScale: 1.8 },
  figure: { style: { fontSize: 34, lineHeight: 41, fontWeight: '700' }, maxFontScale: 2 },
  temperature: { style: { fontSize: 68, lineHeight: 78, fontWeight: '300' }, maxFontScale: 1.5 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export const TYPOGRAPHY: Record<TextVariant, TextVariantDefinition> = TEXT_VARIANTS;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { tile: 10, card: 14, sheet: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
