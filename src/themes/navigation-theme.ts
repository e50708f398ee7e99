import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { THEMES, type Theme, type ThemeName } from './theme';

function createNavigationTheme({
  name,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    dark: name === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.foreground,
    },
  };
}

export const NAVIGATION_THEMES: Record<ThemeName, NavigationTheme> = {
  dark: createNavigationTheme(THEMES.dark),
  light: createNavigationTheme(THEMES.light),
};
