import { Platform } from 'react-native';

export const MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

// Each weight is its own family: Android ignores fontWeight for fonts loaded at runtime.
export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const italicFontFamily = {
  regular: 'Inter_400Regular_Italic',
  bold: 'Inter_700Bold_Italic',
} as const;

export type FontWeight = keyof typeof fontFamily;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
  weight: FontWeight,
) {
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamily[weight] };
}

export const textStyles = {
  display: createTextStyle(36, 42, -1.1, 'extrabold'),
  title: createTextStyle(28, 34, -0.8, 'extrabold'),
  heading: createTextStyle(22, 28, -0.5, 'bold'),
  header: createTextStyle(17, 22, -0.3, 'bold'),
  name: createTextStyle(16, 22, -0.25, 'semibold'),
  message: createTextStyle(16, 22, -0.25, 'regular'),
  label: createTextStyle(15, 20, -0.2, 'semibold'),
  body: createTextStyle(15, 20, -0.2, 'regular'),
  secondary: createTextStyle(14, 19, -0.12, 'regular'),
  caption: createTextStyle(13, 18, -0.06, 'regular'),
  footnote: createTextStyle(12, 16, 0, 'regular'),
  micro: createTextStyle(11, 14, 0, 'regular'),
};

export type TextVariant = keyof typeof textStyles;
