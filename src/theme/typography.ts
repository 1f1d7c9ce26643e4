/** PostScript names, which are also the file names that Android resolves. */
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const typography = {
  /** Tab labels and other text inside a fixed shape. */
  micro: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  reading: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 26},
  button: {fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23},
  heading: {fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24},
  subtitle: {fontFamily: fonts.black, fontSize: 22, lineHeight: 30},
  title: {fontFamily: fonts.black, fontSize: 28, lineHeight: 36},
  display: {fontFamily: fonts.black, fontSize: 44, lineHeight: 56},
  score: {fontFamily: fonts.black, fontSize: 112, lineHeight: 132},
} as const;

export type TextVariant = keyof typeof typography;

/** Body text grows to 200%. Large type grows less, as in the platforms' own type scales. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 40) {
    return 1;
  }
  if (fontSize >= 22) {
    return 1.4;
  }
  return fontSize <= 12 ? 1.15 : 2;
}
