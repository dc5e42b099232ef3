import { type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { type ColorScheme, PALETTES } from '@/constants/theme';
import { ColorSchemeContext } from '@/lib/hooks/usePalette';
import { useServices } from '@/lib/hooks/useServices';
import { useSettingsStore } from '@/lib/stores/settingsStore';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

function buildNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, bar, text, border } = PALETTES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary: accent, notification: accent, background, card: bar, text, border },
    fonts: NAVIGATION_FONTS,
  };
}

/** Applies the theme setting to the app, the navigators and the system's surfaces. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemTheme } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'auto' ? systemScheme : theme;
  const navigationTheme = useMemo(() => buildNavigationTheme(colorScheme), [colorScheme]);

  useEffect(() => setSystemTheme(theme), [setSystemTheme, theme]);
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
