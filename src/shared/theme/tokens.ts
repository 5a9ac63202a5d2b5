const darkPalette = {
  deep: '#070A1F',
  canvas: '#0B1029',
  card: '#161C3C',
  raised: '#232A52',
  text: '#E6E9FF',
  quiet: '#A9B1D1',
  brand: '#AFC5FF',
  'brand-deep': '#6E9BFF',
  'on-brand': '#06194A',
  video: '#FF7A85',
  audio: '#FFC24D',
  free: '#3DE58F',
  offline: '#98A0BE',
  'on-lamp': '#0B1029',
} as const;

export type ColorToken = keyof typeof darkPalette;
export type Palette = Record<ColorToken, `#${string}`>;
export type ColorScheme = 'light' | 'dark';

const lightPalette: Palette = {
  deep: '#E6EAFA',
  canvas: '#F2F4FD',
  card: '#FFFFFF',
  raised: '#E2E7FA',
  text: '#12173A',
  quiet: '#515A80',
  brand: '#2451C6',
  'brand-deep': '#1A3C9C',
  'on-brand': '#FFFFFF',
  video: '#BE1E35',
  audio: '#855400',
  free: '#06703F',
  offline: '#586080',
  'on-lamp': '#FFFFFF',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** PostScript names. iOS resolves a font by this name, and Android by a file of this name. */
export const fontFamilies = {
  body: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  heading: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
} as const;
