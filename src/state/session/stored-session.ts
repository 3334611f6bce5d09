import { deleteSecret, loadSecret, saveSecret } from '@/platform/secret-storage';

const SECRET_NAME = 'session';

export interface StoredSession {
  userId: string;
  storeKey: string;
  /** Null after the server stopped accepting it. The store is kept for the same user's next sign-in. */
  token: string | null;
  step: 'needsProfile' | 'needsDevice' | 'ready';
  /** The linked device, whose keys must be in the store. */
  deviceId: string | null;
  suggestedDisplayName?: string;
}

export async function loadStoredSession(): Promise<StoredSession | null> {
  return JSON.parse((await loadSecret(SECRET_NAME)) ?? 'null') as StoredSession | null;
}

export function saveStoredSession(session: StoredSession): Promise<void> {
  return saveSecret(SECRET_NAME, JSON.stringify(session));
}

export async function updateStoredSession(changes: Partial<StoredSession>): Promise<void> {
  const session = await loadStoredSession();
  if (session) await saveStoredSession({ ...session, ...changes });
}

export function deleteStoredSession(): Promise<void> {
  return deleteSecret(SECRET_NAME);
}
