import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

/** Applies the theme to what lies outside the app's own views: navigator, status bar and root view. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { theme, rt } = useUnistyles();
  const pageColor = theme.colors.page;
  const baseTheme = rt.themeName === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    void setBackgroundColorAsync(pageColor);
  }, [pageColor]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: pageColor } }}>
      <StatusBar style={baseTheme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
