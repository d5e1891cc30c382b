import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const TEXT_FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is a font family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof TEXT_FONTS>;

export const typography = StyleSheet.create({
  display: { fontFamily: fontFamily.semiBold, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  code: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fontFamily.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subhead: { fontFamily: fontFamily.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  title: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fontFamily.regular, fontSize: 16 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  detailStrong: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 19 },
  detailMedium: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  secondaryMedium: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof typography;
