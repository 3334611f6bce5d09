import { observable, when } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { LoadingView } from '@/components/layout/StatusView';
import { hasSignedIn$, sessionStatus$ } from '@/state/session/session-state';
import type * as SignedInScreens from './signed-in-screens';

let screens: typeof SignedInScreens | undefined;
export const areScreensLoaded$ = observable(false);

// Loads while the local store opens.
when(hasSignedIn$)
  .then(() => import('./signed-in-screens'))
  .then((loadedScreens) => {
    screens = loadedScreens;
    areScreensLoaded$.set(true);
  })
  .catch((error: unknown) => {
    console.error(error);
    sessionStatus$.set('startupFailed');
  });

/** Does not suspend, since React holds a fallback on screen for 300 ms. */
export function createDeferredScreen(name: keyof typeof SignedInScreens): ComponentType {
  return function DeferredScreen(): ReactNode {
    const areScreensLoaded = useValue(areScreensLoaded$);
    return areScreensLoaded && screens ? createElement(screens[name]) : <LoadingView />;
  };
}
