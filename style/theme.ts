import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import {
  type Colours,
  DARK_COLOURS,
  DARK_TONES,
  LIGHT_COLOURS,
  LIGHT_TONES,
  type Tone,
  type ToneColours,
} from './colours';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const sizes = {
  touchTarget: 44,
  button: 50,
  mapButton: 54,
  iconTile: 40,
  icon: 24,
  smallIcon: 18,
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  subhead: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  display: { fontSize: 64, lineHeight: 72, fontWeight: '700' },
  displayUnit: { fontSize: 26, fontWeight: '700' },
} as const;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
/** SVG text does not inherit the system font. */
export const SVG_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

export const shadows = {
  floating: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)' },
  subtle: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export interface Theme {
  isDark: boolean;
  colours: Colours;
  tones: Record<Tone, ToneColours>;
}

export const LIGHT_THEME: Theme = { isDark: false, colours: LIGHT_COLOURS, tones: LIGHT_TONES };
export const DARK_THEME: Theme = { isDark: true, colours: DARK_COLOURS, tones: DARK_TONES };

export const ThemeContext = createContext(LIGHT_THEME);

/** For the root alone, so that the app has one subscription to the system's appearance. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects between them. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
