import type { TextStyle } from 'react-native';

export const fonts = {
  display: 'Doto-Black',
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  heavy: 'Nunito-ExtraBold',
  mono: 'IBMPlexMono-Medium',
  monoBold: 'IBMPlexMono-Bold',
} as const;

export const MAX_FONT_SCALE = 1.6;
/** The display and the hardware have fixed sizes, and titles are large already, so they grow less. */
export const MAX_DISPLAY_FONT_SCALE = 1.15;

export const textStyles = {
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  stat: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  engraved: {
    fontFamily: fonts.heavy,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  input: { fontFamily: fonts.monoBold, fontSize: 17, lineHeight: 22 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoBold: { fontFamily: fonts.monoBold, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: fonts.monoBold, fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const displaySizes = {
  label: 14,
  body: 16,
  row: 18,
  heading: 26,
  value: 30,
  large: 40,
  score: 56,
  hero: 72,
} as const;

export type DisplaySize = keyof typeof displaySizes;
