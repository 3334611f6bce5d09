import { observable, when } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { SIGN_IN_RETURN_PATH } from '@protocol/auth';
import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LoadingView } from '@/components/layout/StatusView';
import { sessionStatus$, type SessionStatus } from '@/state/session/session-state';
import { areScreensLoaded$ } from './deferred-screen';
import { StartupProblem } from './StartupProblem';

const SIGNED_IN_STATUSES: SessionStatus[] = ['needsProfile', 'needsDevice', 'ready'];
const hasStarted$ = observable(false);

function canRenderRoutes(): boolean {
  const status = sessionStatus$.get();
  return status === 'signedOut' || (SIGNED_IN_STATUSES.includes(status) && areScreensLoaded$.get());
}

void when(canRenderRoutes, () => hasStarted$.set(true));

/** Holds back the root navigator until the nested ones can mount with it. The router would otherwise replace the URL. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const hasStarted = useValue(hasStarted$);
  const status = useValue(sessionStatus$);
  // The sign-in pop-up never starts a session, because the window that opened it holds the store's lock.
  const [isSignInPopup] = useState(usePathname() === `/${SIGN_IN_RETURN_PATH}`);

  if (hasStarted || isSignInPopup) return children;
  return status === 'openElsewhere' || status === 'startupFailed' ? (
    <StartupProblem status={status} />
  ) : (
    <LoadingView />
  );
}
