import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES, type Colors } from '@/constants/colors';

export function useThemeName(): keyof typeof THEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return THEMES[useThemeName()];
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
