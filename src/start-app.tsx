import './global.css';
import './platform/random-values';
import './state/theme';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';
import { enableKeyboardNavigation } from './platform/keyboard-navigation';
import { ServicesContext, type AppServices } from './state/services';
import { startSession } from './state/session/startup';

/** Starts the app with the outside services that an entry point hands in. */
export function startApp(services: AppServices): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={ctx} />
      </ServicesContext>
    );
  }

  enableKeyboardNavigation();
  void SplashScreen.preventAutoHideAsync();
  void startSession(services);
  registerRootComponent(App);
}
