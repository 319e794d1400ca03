const light = {
  backgroundFrom: '#FFFFFF',
  backgroundTo: '#B1F0F7',
  card: '#FFFFFF',
  tint: '#EAF8FF',
  track: '#D5E6EE',
  band: '#E1F1FD',
  scrim: 'rgba(5, 12, 24, 0.55)',

  text: '#14213A',
  muted: '#4B5A6B',
  accent: '#133E87',
  onAccent: '#FFFFFF',
  good: '#1B6B3A',
  goodChip: '#DDF3E4',
  caution: '#7A4B00',
  cautionChip: '#FFEBC2',
  destructive: '#B22222',

  tabBar: '#A1C6D0',
  segmentTrack: '#B8E0E7',
  toggleOff: '#76879A',
  toast: '#14213A',
  onToast: '#FFFFFF',
  toastAction: '#B1F0F7',

  brand: '#133E87',
  hero: '#114D5B',
  onHero: '#FFFFFF',
  onHeroMuted: '#B1F0F7',

  barWithin: '#428BFF',
  barWithinSoft: '#A9C5FF',
  barOver: '#F0A500',
  barOverSoft: '#FFD27A',
  barBaseline: '#8A9BAD',
  cellUnder: '#DCE8FF',
  cellAtTarget: '#A9C5FF',
  cellOver: '#FFD27A',
  cellBaseline: '#E3E8ED',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  backgroundFrom: '#0B1526',
  backgroundTo: '#0F3443',
  card: '#172A42',
  tint: '#1C3550',
  track: '#2A4561',
  band: '#213D5C',
  scrim: 'rgba(0, 0, 0, 0.65)',

  text: '#F0F6FC',
  muted: '#A9BDD0',
  accent: '#9CC4FF',
  onAccent: '#0B1526',
  good: '#8FE0AC',
  goodChip: '#17402B',
  caution: '#FFD27A',
  cautionChip: '#4A3510',
  destructive: '#FF9C9C',

  tabBar: '#1F405A',
  segmentTrack: '#1F405A',
  toast: '#F0F6FC',
  onToast: '#14213A',
  toastAction: '#133E87',

  cellUnder: '#1F3C63',
  cellAtTarget: '#2B579C',
  cellOver: '#7A5410',
  cellBaseline: '#384657',
};

export const palettes = {light, dark};

/** By PostScript name, which both phones resolve. Never add a fontWeight. */
export const fonts = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

/** Every text size, with its line height. */
export const lineHeights = {
  12: 16,
  14: 19,
  16: 21,
  18: 23,
  20: 26,
  24: 30,
  28: 34,
  52: 58,
} as const;

export type FontSize = keyof typeof lineHeights;

export const metrics = {
  gutter: 20,
  gap: 10,
  cardPadding: 14,
  radius: 10,
  pillRadius: 25,
  touch: 44,
  maxScreenWidth: 520,
  maxFontScale: 2,
  /** For text that is huge already, or has a fixed place such as the tab bar. */
  tightFontScale: 1.4,
} as const;

export const softShadow = '0 2px 6px rgba(11, 21, 38, 0.1)';
