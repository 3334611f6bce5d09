import { observable } from '@legendapp/state';
import type { Client } from '@/lib/client/client';

export type SessionStatus =
  'loading' | 'openElsewhere' | 'startupFailed' | 'signedOut' | 'needsProfile' | 'needsDevice' | 'ready';

export const sessionStatus$ = observable<SessionStatus>('loading');
/** Turns true as soon as there is a session, before its account has opened, and stays true. */
export const hasSignedIn$ = observable(false);
/** False for a moment after a start with many chats, while `chats$` holds only the top of the list. */
export const areAllChatsLoaded$ = observable(false);
/** The name that the identity provider gave, for profile setup. */
export const suggestedDisplayName$ = observable('');

let currentClient: Client | null = null;

/** The signed-in account's client. After sign-out it stays, closed, for screens that are still unmounting. */
export function getClient(): Client {
  if (!currentClient) throw new Error('getClient was called before sign-in');
  return currentClient;
}

export function setClient(client: Client): void {
  currentClient = client;
}
