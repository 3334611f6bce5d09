import type { SignInResult } from '@/lib/auth/sign-in';
import { takeOverStoreLock, tryAcquireStoreLock } from '@/platform/store-lock';
import type { AppServices } from '../services';
import { hasSignedIn$, sessionStatus$ } from './session-state';
import { loadStoredSession } from './stored-session';

// The client, SQLite and libsodium are imported on demand, so the sign-in screen loads without them.

async function restoreSession(services: AppServices, acquireLock: () => Promise<boolean>): Promise<void> {
  try {
    if (!(await acquireLock())) return sessionStatus$.set('openElsewhere');
    const session = await loadStoredSession();
    if (!session?.token) return sessionStatus$.set('signedOut');
    hasSignedIn$.set(true);
    const { openAccount } = await import('./account-lifecycle');
    await openAccount(services, { ...session, token: session.token });
  } catch (error) {
    console.error(error);
    sessionStatus$.set('startupFailed');
  }
}

export function startSession(services: AppServices): Promise<void> {
  return restoreSession(services, tryAcquireStoreLock);
}

export function takeOverSession(services: AppServices): Promise<void> {
  sessionStatus$.set('loading');
  return restoreSession(services, () => takeOverStoreLock().then(() => true));
}

export async function completeSignIn(services: AppServices, result: SignInResult): Promise<void> {
  hasSignedIn$.set(true);
  const { openSignedInAccount } = await import('./account-lifecycle');
  await openSignedInAccount(services, result);
}
