import type { GenreSlot } from './genres';

export const colors = {
  ground: '#000000',
  card: '#1a1a1a',
  sheet: '#181818',
  poster: '#121212',
  chip: '#222222',
  divider: '#222222',
  track: '#333333',
  scrim: 'rgba(0, 0, 0, 0.7)',
  watermark: 'rgba(255, 255, 255, 0.13)',
  clear: 'transparent',

  accent: '#ff6a00',
  accentText: '#ff8f40',
  accentTint: 'rgba(255, 106, 0, 0.15)',
  accentHairline: 'rgba(255, 106, 0, 0.25)',
  accentOutline: 'rgba(255, 106, 0, 0.4)',
  onAccent: '#000000',

  text: '#ffffff',
  muted: '#aaaaaa',
  /** Too faint for `chip` (4.49:1). */
  faint: '#888888',

  danger: '#ff4444',
  success: '#4cc38a',
  successTint: 'rgba(76, 195, 138, 0.15)',
  star: '#ffc34d',
  starOff: '#666666',
} as const;

export type ColorName = keyof typeof colors;

export const heatColors = [
  '#262626',
  '#5c2a06',
  '#9a4404',
  '#e05e00',
  '#ffa04d',
] as const;

export const genreColors: Record<GenreSlot, string> = {
  action: '#f2913d',
  animation: '#35c2c9',
  comedy: '#e8c547',
  crime: '#7f8fb3',
  documentary: '#45b08a',
  drama: '#e2603a',
  family: '#9ccb5a',
  fantasy: '#9b6fdc',
  horror: '#c2334d',
  romance: '#ee7fa8',
  'sci-fi': '#419fd9',
  thriller: '#5a66e0',
  history: '#b58d5f',
  music: '#cf5fcb',
  untagged: '#7d7671',
};

export const fonts = {
  regular: 'InterTight-Regular',
  medium: 'InterTight-Medium',
  bold: 'InterTight-Bold',
  extraBold: 'InterTight-ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 40 },
  title: { fontFamily: fonts.extraBold, fontSize: 28 },
  headline: { fontFamily: fonts.bold, fontSize: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 17 },
  button: { fontFamily: fonts.bold, fontSize: 16 },
  name: { fontFamily: fonts.medium, fontSize: 16 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14 },
  strong: { fontFamily: fonts.bold, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 13, letterSpacing: 0.1 },
  tag: { fontFamily: fonts.medium, fontSize: 12, letterSpacing: 0.1 },
  axis: { fontFamily: fonts.regular, fontSize: 11, letterSpacing: 0.1 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const radii = {
  button: 10,
  card: 12,
  chip: 20,
  sheet: 20,
  round: 999,
} as const;

export const sizes = {
  gutter: 20,
  touch: 44,
  button: 48,
  floatingButton: 56,
  tabBar: 70,
  /** On a tablet the content keeps this width, centred. */
  column: 640,
} as const;

export const sheetSurface = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  backgroundColor: colors.sheet,
} as const;
