import { StyleSheet } from 'react-native';

// Android selects a weight by font file name, so no style sets `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
  mono: 'NotoSansMono-Regular',
} as const;

const { regular, medium, bold, mono } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  display: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 31,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  labelStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  monoLarge: { fontFamily: mono, fontSize: 22, lineHeight: 30 },
  mono: { fontFamily: mono, fontSize: 15, lineHeight: 21 },
  monoCaption: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Font scale limit of text inside a shape that cannot grow. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;

/** Font scale limit of a screen's pinned header, and of the toast that covers it. */
export const HEADER_FONT_SCALE = 1.3;

/** Large text grows less than body text, so that its words still fit a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.8,
  monoLarge: 1.4,
};
