import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

export function buildNavigationTheme({ isDark, colours }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colours.primary,
      background: colours.surface,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
    },
  };
}

export function buildPaperTheme({ isDark, colours }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colours.primary,
      surface: colours.surface,
      onSurface: colours.text,
      surfaceVariant: colours.border,
      inverseSurface: colours.inverseSurface,
      inverseOnSurface: colours.inverseText,
      inversePrimary: colours.inverseLink,
      backdrop: colours.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: colours.surface },
    },
  };
}
