import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#53C46C',
  primaryTint: 'rgba(83,196,108,0.24)',
  primaryText: '#17692F',
  accent: '#0772FF',
  accentText: '#0558C7',
  text: '#000000',
  secondaryText: '#3C3C43',
  errorText: '#B20C00',
  page: '#FFFFFF',
  field: '#F3F2F8',
  border: '#86868B',
  barBorder: 'rgba(134,134,139,0.35)',
  glass: 'rgba(255,255,255,0.8)',
  solidGlass: 'rgba(255,255,255,0.94)',
  inset: 'rgba(0,0,0,0.08)',
  scrim: 'rgba(0,0,0,0.18)',
  land: '#F8F5EE',
  memo: '#FED11D',
  routes: ['#0772FF', '#9C27B0', '#C75000'],
  /** From level to steep. For fills only. */
  slopes: [
    '#00966B',
    '#67DF2A',
    '#FFF543',
    '#FED11D',
    '#FF9800',
    '#F44336',
    '#B20C00',
  ],
} as const;

/** A route's colour at 16%, for a ground under black text. */
export const tintOf = (color: string) => `${color}29`;

export const space = {
  hair: 2,
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 14,
  large: 24,
  huge: 32,
} as const;

export const radius = {
  chip: 8,
  card: 12,
  control: 14,
  dialog: 18,
  sheet: 30,
} as const;

export const size = {
  touch: 44,
  button: 52,
  topBar: 54,
  dialog: 320,
  panel: 400,
  page: 560,
} as const;

export const motionMs = { press: 200, thumb: 220, sheet: 400 } as const;

/** Like a system's own bars, the map's controls grow only a little with large text. */
export const MOST_CONTROL_TEXT_SCALE = 1.2;

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  largeTitle: { fontSize: 28, lineHeight: 34, fontFamily: fonts.strong },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.strong },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: fonts.strong },
  body: { fontSize: 16, lineHeight: 21, fontFamily: fonts.regular },
  subhead: { fontSize: 15, lineHeight: 20, fontFamily: fonts.regular },
  footnote: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 11, lineHeight: 13, fontFamily: fonts.regular },
} as const satisfies Record<string, TextStyle>;
