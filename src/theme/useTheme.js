import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

/** Return the theme of the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/**
 * Create a hook that returns the style sheet of the current theme.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ card: { borderColor: colors.border } }));
 */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
