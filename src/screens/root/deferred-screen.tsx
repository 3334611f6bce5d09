import { observable, when } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { LoadingView } from '@/components/layout/StatusView';
import { areAllChatsLoaded$, hasSignedIn$, sessionStatus$ } from '@/state/session/session-state';
import type * as SignedInScreens from './signed-in-screens';

type ScreenName = keyof typeof SignedInScreens;

/** Every other screen may look up any chat, so it waits for all of them. */
const CHAT_LIST_SCREENS: ScreenName[] = ['AppShell', 'TabsLayout', 'ChatsScreen'];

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
export function createDeferredScreen(name: ScreenName): ComponentType {
  return function DeferredScreen(): ReactNode {
    const canRender = useValue(
      () => areScreensLoaded$.get() && (CHAT_LIST_SCREENS.includes(name) || areAllChatsLoaded$.get()),
    );
    return canRender && screens ? createElement(screens[name]) : <LoadingView />;
  };
}
