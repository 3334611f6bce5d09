import { observable } from '@legendapp/state';
import { Appearance } from 'react-native';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';
import { BREAKPOINTS } from '@/constants/layout';
import { THEMES } from '@/constants/theme';
import { deviceStorage } from '@/platform/key-value-storage';

export type ThemePreference = 'device' | 'light' | 'dark';

type AppBreakpoints = typeof BREAKPOINTS;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: typeof THEMES.light;
    dark: typeof THEMES.dark;
  }
  export interface UnistylesBreakpoints {
    compact: AppBreakpoints['compact'];
    sidebar: AppBreakpoints['sidebar'];
    splitView: AppBreakpoints['splitView'];
  }
}

const STORAGE_KEY = 'theme';

function readThemePreference(): ThemePreference {
  const stored = deviceStorage.getString(STORAGE_KEY);
  return stored === 'light' || stored === 'dark' ? stored : 'device';
}

export const themePreference$ = observable<ThemePreference>(readThemePreference());

function resolveThemeName(): keyof typeof THEMES {
  const preference = themePreference$.peek();
  if (preference !== 'device') return preference;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function applyTheme(): void {
  UnistylesRuntime.setTheme(resolveThemeName());
}

// Runs on import: Unistyles must be configured before the first style sheet is created.
StyleSheet.configure({
  themes: THEMES,
  breakpoints: BREAKPOINTS,
  settings: { initialTheme: resolveThemeName() },
});
// In Chromium, Unistyles' own adaptive mode misses a change that arrives during a render.
Appearance.addChangeListener(applyTheme);

export function setThemePreference(preference: ThemePreference): void {
  deviceStorage.set(STORAGE_KEY, preference);
  themePreference$.set(preference);
  applyTheme();
}
