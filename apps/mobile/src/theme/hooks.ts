import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

const MIN_ROW_LAYOUT_WIDTH = 300;
const MIN_ROOMY_LAYOUT_WIDTH = 360;

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

/** The screen's width in units of the current text size. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether a line has room only for essentials, as on a 320 pt phone. */
export function useIsNarrow(): boolean {
  return useEffectiveWidth() < MIN_ROOMY_LAYOUT_WIDTH;
}

/** Whether text is so large for the screen's width that side-by-side content must stack. */
export function useIsStacked(): boolean {
  return useEffectiveWidth() < MIN_ROW_LAYOUT_WIDTH;
}
