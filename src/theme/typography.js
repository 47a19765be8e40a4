export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  extraBoldItalic: 'Inter_800ExtraBold_Italic',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  stepName: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};
