import { useValue } from '@legendapp/state/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { Slot, SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PopupHost } from '@/components/popups/PopupHost';
import { queryClient } from '@/state/queries/query-client';
import { sessionStatus$ } from '@/state/session/session-state';
import { InputProviders } from './InputProviders';
import { NavigationTheme } from './NavigationTheme';
import { StartupGate } from './StartupGate';
import { useAppFonts } from './use-app-fonts';

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const isSessionKnown = useValue(() => sessionStatus$.get() !== 'loading');
  useEffect(() => {
    if (areFontsReady && isSessionKnown) SplashScreen.hide();
  }, [areFontsReady, isSessionKnown]);

  return (
    <InputProviders>
      <NavigationTheme>
        <QueryClientProvider client={queryClient}>
          <PopupHost>
            <View style={styles.page}>
              {areFontsReady && (
                <StartupGate>
                  <Slot />
                </StartupGate>
              )}
            </View>
          </PopupHost>
        </QueryClientProvider>
      </NavigationTheme>
    </InputProviders>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: {
    flex: 1,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.page,
  },
}));
