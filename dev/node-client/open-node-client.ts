import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock, type Clock } from '@protocol/clock';
import { saveProfileEndpoint } from '@protocol/users';
import { RestClient } from '@/lib/api/rest-client';
import { prepareSignInAttempt } from '@/lib/auth/sign-in';
import type { Client } from '@/lib/client/client';
import type { ClientOptions } from '@/lib/client/client-core';
import { openClient } from '@/lib/client/open-client';
import { generateSymmetricKey, loadSodium } from '@/lib/e2ee/sodium';
import { linkDevice } from '@/lib/keys/prekeys';
import { createMemoryKeyValueStore, openNodeDatabase, openNodeFileStore } from './node-storage';

export interface NodeClientOptions extends Partial<
  Pick<ClientOptions, 'database' | 'files' | 'reportError'>
> {
  serverUrl: string;
  /** Holds one device's session, database and files. */
  directory: string;
  clock?: Clock;
}

export interface TestIdentity {
  /** Also the test login, with "Continue with Apple". */
  handle: string;
  displayName: string;
}

type NodeSession = Pick<ClientOptions, 'token' | 'userId' | 'storeKey'>;

function readSession(directory: string): NodeSession | null {
  const path = join(directory, 'session.json');
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as NodeSession) : null;
}

/** Signs in with a test login, and sets up the profile if the account is new. */
export async function signInWithTestLogin(
  serverUrl: string,
  identity: TestIdentity,
): Promise<Omit<NodeSession, 'storeKey'>> {
  const attemptSignIn = await prepareSignInAttempt(serverUrl, {
    prepareSignIn: async () => async () => ({ identityToken: identity.handle }),
  });
  const result = await attemptSignIn('apple');
  if (!result) throw new Error(`sign-in as ${identity.handle} was cancelled`);
  if (!result.user.profile)
    await new RestClient(serverUrl, result.token).callEndpoint(saveProfileEndpoint, identity);
  return { token: result.token, userId: result.user.id };
}

/** Opens, offline, a device that `linkNodeClient` set up in `directory`. */
export function openNodeClient({ directory, ...options }: NodeClientOptions): Promise<Client> {
  const session = readSession(directory);
  if (!session) throw new Error(`${directory} holds no session`);
  return openClient({
    ...session,
    clock: systemClock,
    reportError: console.error,
    keyValueStore: createMemoryKeyValueStore(),
    ...options,
    database: options.database ?? openNodeDatabase(join(directory, 'fernline.db')),
    files: options.files ?? openNodeFileStore(join(directory, 'blobs')),
  });
}

/** Signs in and links the device in `directory`, which is reused if it belongs to the same account. Stays offline. */
export async function linkNodeClient(identity: TestIdentity, options: NodeClientOptions): Promise<Client> {
  const { directory, serverUrl } = options;
  const [session] = await Promise.all([signInWithTestLogin(serverUrl, identity), loadSodium()]);
  const previous = readSession(directory);
  const isSameUser = previous?.userId === session.userId;
  if (previous && !isSameUser) rmSync(directory, { recursive: true });
  mkdirSync(directory, { recursive: true });
  const storeKey = isSameUser ? previous.storeKey : generateSymmetricKey();
  writeFileSync(join(directory, 'session.json'), JSON.stringify({ ...session, storeKey }));

  const client = await openNodeClient(options);
  try {
    await linkDevice(client, { name: 'Node.js', platform: 'web' });
  } catch (error) {
    await client.close();
    throw error;
  }
  return client;
}

/** Goes online and resolves once the device has caught up. */
export function connectAndSynchronize(client: Client): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = client.events.synced.addListener(() => {
      unsubscribe();
      resolve();
    });
    client.socket.connect();
  });
}
