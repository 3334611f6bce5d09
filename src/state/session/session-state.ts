import { observable } from '@legendapp/state';
import type { Client } from '@/lib/client/client';

export type SessionStatus =
  'loading' | 'openElsewhere' | 'storageFailed' | 'signedOut' | 'needsProfile' | 'needsDevice' | 'ready';

export const sessionStatus$ = observable<SessionStatus>('loading');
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
