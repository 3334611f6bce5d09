import { signOutEndpoint } from '@protocol/auth';
import { systemClock } from '@protocol/clock';
import { ERRORS, matchesError, type ApiError } from '@protocol/errors';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { SignInResult } from '@/lib/auth/sign-in';
import { openClient } from '@/lib/client/open-client';
import { generateSymmetricKey, loadSodium } from '@/lib/e2ee/sodium';
import { linkDevice } from '@/lib/keys/prekeys';
import { deleteBiometricSecret } from '@/platform/biometric-secret';
import { deleteLocalDatabase, openLocalDatabase } from '@/platform/database';
import { getDeviceDescription } from '@/platform/device-description';
import { deleteAllFileStores, openFileStore } from '@/platform/files/file-store';
import { deleteAllTemporaryFiles } from '@/platform/files/temporary-files';
import { accountStorage } from '@/platform/key-value-storage';
import { dismissAllPopups } from '../popups';
import type { AppServices } from '../services';
import { showErrorToast, showToast } from '../toast';
import { bindStores } from './bind-stores';
import { getClient, sessionStatus$, setClient, suggestedDisplayName$ } from './session-state';
import {
  deleteStoredSession,
  loadStoredSession,
  saveStoredSession,
  updateStoredSession,
  type StoredSession,
} from './stored-session';

let unbindStores: Unsubscribe | undefined;

async function wipeDevice(): Promise<void> {
  // The store key goes first: whatever an interruption leaves behind is unreadable.
  await deleteStoredSession();
  accountStorage.clearAll();
  await Promise.all([
    deleteLocalDatabase(),
    deleteAllFileStores(),
    deleteAllTemporaryFiles(),
    deleteBiometricSecret(),
  ]);
}

async function closeAccount(localData: 'wipe' | 'keep'): Promise<void> {
  if (sessionStatus$.peek() === 'signedOut') return;
  sessionStatus$.set('loading');
  dismissAllPopups();
  unbindStores?.();
  unbindStores = undefined;
  await getClient().close();
  await (localData === 'wipe' ? wipeDevice() : updateStoredSession({ token: null }));
  sessionStatus$.set('signedOut');
}

async function handleSessionRefusal(refusal: ApiError): Promise<void> {
  await closeAccount(refusal.code === ERRORS.deviceRevoked.code ? 'wipe' : 'keep');
  showToast(refusal.message);
}

export async function openAccount(
  services: AppServices,
  session: StoredSession & { token: string },
): Promise<void> {
  const [database, files] = await Promise.all([
    openLocalDatabase(),
    openFileStore('blobs'),
    deleteAllTemporaryFiles(),
  ]);
  const client = await openClient({
    ...session,
    serverUrl: services.serverUrl,
    database,
    files,
    keyValueStore: accountStorage,
    clock: systemClock,
    reportError: console.error,
  });
  setClient(client);

  // The iOS keychain outlives an uninstall, so a session can be left without its device keys.
  if (session.step === 'ready' && session.deviceId !== client.device.id) {
    client.runInBackground(client.rest.callEndpoint(signOutEndpoint, {}));
    return closeAccount('wipe');
  }

  client.socket.sessionRefused.addListener(
    (refusal) => void handleSessionRefusal(refusal).catch(showErrorToast),
  );
  unbindStores = await bindStores(client, services);
  if (session.step === 'ready') client.socket.connect();
  suggestedDisplayName$.set(session.suggestedDisplayName ?? '');
  sessionStatus$.set(session.step);
}

export async function openSignedInAccount(
  services: AppServices,
  { token, user, suggestedDisplayName }: SignInResult,
): Promise<void> {
  const [previous] = await Promise.all([loadStoredSession(), loadSodium()]);
  const isSameUser = previous?.userId === user.id;
  if (!isSameUser) await wipeDevice();
  const session = {
    userId: user.id,
    storeKey: isSameUser ? previous.storeKey : generateSymmetricKey(),
    token,
    step: user.profile ? 'needsDevice' : 'needsProfile',
    deviceId: null,
    suggestedDisplayName,
  } satisfies StoredSession;
  await saveStoredSession(session);
  await openAccount(services, session);
}

/** Publishes this device's keys and goes online. The account must have a profile. */
export async function activateDevice(replacedDeviceId?: string): Promise<void> {
  const client = getClient();
  try {
    await linkDevice(client, getDeviceDescription(), replacedDeviceId);
  } catch (error) {
    if (matchesError(error, ERRORS.deviceRevoked) || matchesError(error, ERRORS.unauthorized))
      return handleSessionRefusal(error);
    throw error;
  }
  await updateStoredSession({ step: 'ready', deviceId: client.device.id, suggestedDisplayName: undefined });
  client.socket.connect();
  sessionStatus$.set('ready');
}

/** Runs a request that revokes this device's session, then wipes the device. If it fails, nothing changes. */
export async function revokeSessionAndWipe(sendRevocation: () => Promise<unknown>): Promise<void> {
  const { socket } = getClient();
  // Otherwise the revocation would come back over the socket as a removal by another device.
  socket.disconnect();
  try {
    await sendRevocation();
  } catch (error) {
    if (!matchesError(error, ERRORS.deviceRevoked) && !matchesError(error, ERRORS.unauthorized)) {
      if (sessionStatus$.peek() === 'ready') socket.connect();
      throw error;
    }
  }
  await closeAccount('wipe');
}

export function signOut(): Promise<void> {
  return revokeSessionAndWipe(() => getClient().rest.callEndpoint(signOutEndpoint, {}));
}

/** Wipes the device without telling the server, which keeps listing it. */
export function signOutOffline(): Promise<void> {
  return closeAccount('wipe');
}
