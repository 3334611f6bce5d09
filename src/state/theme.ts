import { observable } from '@legendapp/state';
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

const initialPreference = readThemePreference();
export const themePreference$ = observable<ThemePreference>(initialPreference);

// Runs on import: Unistyles must be configured before the first style sheet is created.
StyleSheet.configure({
  themes: THEMES,
  breakpoints: BREAKPOINTS,
  settings: initialPreference === 'device' ? { adaptiveThemes: true } : { initialTheme: initialPreference },
});

export function setThemePreference(preference: ThemePreference): void {
  deviceStorage.set(STORAGE_KEY, preference);
  themePreference$.set(preference);
  UnistylesRuntime.setAdaptiveThemes(preference === 'device');
  if (preference !== 'device') UnistylesRuntime.setTheme(preference);
}
