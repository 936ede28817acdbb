import type { MD3Theme } from 'react-native-paper';
import { configureFonts } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

/** PaperProvider supplies the other fields. Importing its base themes would bundle all of Paper. */
type PaperTheme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'>;

function createPaperTheme(colors: Colors, isDark: boolean): PaperTheme {
  const { primary, use_today: error } = colors.tones;
  return {
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: primary.container,
      onPrimaryContainer: primary.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: primary.container,
      onSecondaryContainer: primary.text,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: primary.container,
      onTertiaryContainer: primary.text,
      error: error.text,
      onError: error.container,
      errorContainer: error.container,
      onErrorContainer: error.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.insetSurface,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.insetSurface,
      onSurfaceDisabled: colors.controlBorder,
      outline: colors.controlBorder,
      outlineVariant: colors.cardBorder,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightPaperTheme = createPaperTheme(lightColors, false);
export const darkPaperTheme = createPaperTheme(darkColors, true);
