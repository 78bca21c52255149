/** PostScript names of the files in assets/fonts, which are also their base names. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
}

export const MAX_FONT_SCALE = 2

/** Navigation bars scale less, as the system’s own do, to leave space for content. */
export const BAR_MAX_FONT_SCALE = 1.3

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 39 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  segment: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  cardCaption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  /** Event names. */
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 16 },
  /** Times and scale labels. */
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 13 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 13 },
}

export type TextVariant = keyof typeof textStyles
