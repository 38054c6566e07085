import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../store/preferences';
import { type Colors, darkColors, lightColors } from './colors';
import { sizes } from './metrics';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

// In a browser, useColorScheme reads the media query on every render, and Chromium
// fires no change event for a change that such a read has already seen.
const useIsSystemDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) =>
  useIsSystemDark.setState(colorScheme === 'dark', true),
);

export function useTheme(): Theme {
  const systemScheme = useIsSystemDark() ? 'dark' : 'light';
  const preference = usePreferences(state => state.theme);
  return themes[preference === 'system' ? systemScheme : preference];
}

/** Builds a style sheet for each theme, and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

/** From this width, the tabs are a rail and sheets are side panels. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
