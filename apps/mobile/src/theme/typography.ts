import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a weight within a bundled family. */
export const fontFamilies = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { medium, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  cookingStep: { fontFamily: semibold, fontSize: 28, lineHeight: 37, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  secondaryStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far text follows the system's font scale. */
export const maxFontScales = { body: 2, title: 1.5, fixedFrame: 1.2 } as const;
