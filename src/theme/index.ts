import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, darkColors, lightColors} from './colors';

export * from './colors';
export * from './metrics';
export * from './typography';

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  dark: {colorScheme: 'dark', colors: darkColors},
  light: {colorScheme: 'light', colors: lightColors},
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(createStyles(darkColors)),
    light: StyleSheet.create(createStyles(lightColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
