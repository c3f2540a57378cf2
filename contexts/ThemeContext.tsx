import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/config/theme';
import { DARK_SCREEN_STYLE, LIGHT_SCREEN_STYLE, type DrawingStyle } from '@/domain/drawing/styles';
import { useAppSelector } from '@/store/hooks';

interface Theme {
  colors: Colors;
  isDark: boolean;
  drawingStyle: DrawingStyle;
  statusBarStyle: 'light' | 'dark';
}

const LIGHT_THEME: Theme = {
  colors: LIGHT_COLORS,
  isDark: false,
  drawingStyle: LIGHT_SCREEN_STYLE,
  statusBarStyle: 'dark',
};
const DARK_THEME: Theme = {
  colors: DARK_COLORS,
  isDark: true,
  drawingStyle: DARK_SCREEN_STYLE,
  statusBarStyle: 'light',
};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useAppTheme(): Theme {
  return use(ThemeContext);
}
