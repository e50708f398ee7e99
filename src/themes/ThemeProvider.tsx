import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar } from 'react-native';
import { ReducedMotionProvider } from '../hooks/useReducedMotion';
import { THEMES, type Theme, type ThemeName } from './theme';

const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

/** Also styles the status bar and provides the reduced-motion setting. */
export function ThemeProvider({
  themeName,
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[themeName]}>
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
