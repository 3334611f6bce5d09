import { linkDeviceEndpoint, publishPrekeysEndpoint, type DevicePlatform } from '@protocol/devices';
import { DAY_MS, LIMITS } from '@protocol/limits';
import type { SyncResult } from '@protocol/sync';
import type { ClientCore } from '../client/client-core';
import { CryptoError } from '../e2ee/crypto-error';
import { signPrekey } from '../e2ee/device-identity';
import type { AgreementKeyPair, AgreementPrivateKey } from '../e2ee/key-types';
import { generateAgreementKeyPair } from '../e2ee/sodium';
import type { Handshake } from '../e2ee/x3dh';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

const SIGNED_PREKEY_ROTATION_MS = 7 * DAY_MS;
const REPLACED_PREKEY_RETENTION_MS = 30 * DAY_MS;
const ONE_TIME_PREKEY_REFILL_THRESHOLD = LIMITS.oneTimePrekeysPerDevice / 2;

interface SignedPrekeys {
  current: AgreementKeyPair & { createdAt: number };
  replaced: (AgreementKeyPair & { replacedAt: number })[];
}

export const signedPrekeys = defineCollection<SignedPrekeys>('signedPrekeys');
/** By public key. */
const oneTimePrekeys = defineCollection<AgreementPrivateKey>('oneTimePrekeys');

function createSignedPrekeys(now: number): SignedPrekeys {
  return { current: { ...generateAgreementKeyPair(), createdAt: now }, replaced: [] };
}

/** Returns `prekeys` itself when nothing is due. */
function rotateSignedPrekeys(prekeys: SignedPrekeys, now: number): SignedPrekeys {
  const retained = prekeys.replaced.filter(
    ({ replacedAt }) => now - replacedAt < REPLACED_PREKEY_RETENTION_MS,
  );
  const { createdAt, ...keyPair } = prekeys.current;
  // The first key is dated by the device's clock, which may be ahead.
  if (Math.abs(now - createdAt) >= SIGNED_PREKEY_ROTATION_MS) {
    return { ...createSignedPrekeys(now), replaced: [...retained, { ...keyPair, replacedAt: now }] };
  }
  return retained.length === prekeys.replaced.length ? prekeys : { ...prekeys, replaced: retained };
}

export interface DeviceDescription {
  name: string;
  platform: DevicePlatform;
}

export async function linkDevice(
  core: ClientCore,
  description: DeviceDescription,
  replacedDeviceId?: string,
): Promise<void> {
  const { current } = await core.store.runTransaction(async (transaction) => {
    const prekeys =
      (await transaction.getRecord(signedPrekeys, SINGLETON_ID)) ??
      createSignedPrekeys(core.serverTime.now());
    transaction.putRecord(signedPrekeys, SINGLETON_ID, prekeys);
    return prekeys;
  });
  const { id, identity } = core.device;
  const signedPrekey = signPrekey(core.device, current.publicKey);
  await core.rest.callEndpoint(linkDeviceEndpoint, {
    id,
    ...description,
    identity,
    signedPrekey,
    replacedDeviceId,
  });
}

/** Call only with a drained mailbox, where no handshake can still cite a key that this deletes. */
export async function maintainPrekeys(
  core: ClientCore,
  published: Pick<SyncResult, 'signedPrekey' | 'oneTimePrekeyCount'>,
): Promise<void> {
  const needsRefill = published.oneTimePrekeyCount < ONE_TIME_PREKEY_REFILL_THRESHOLD;
  const refillCount = needsRefill ? LIMITS.oneTimePrekeysPerDevice - published.oneTimePrekeyCount : 0;
  const newKeyPairs = Array.from({ length: refillCount }, generateAgreementKeyPair);

  // Private keys are stored before their public halves are published.
  const { current } = await core.store.runTransaction(async (transaction) => {
    for (const { publicKey, privateKey } of newKeyPairs)
      transaction.putRecord(oneTimePrekeys, publicKey, privateKey);
    const stored = await transaction.getRecord(signedPrekeys, SINGLETON_ID);
    if (!stored) throw new Error('maintainPrekeys was called before linkDevice');
    // While the server still hands out an older key, that key must not age out.
    const isPublished = stored.current.publicKey === published.signedPrekey;
    const prekeys = isPublished ? rotateSignedPrekeys(stored, core.serverTime.now()) : stored;
    if (prekeys !== stored) transaction.putRecord(signedPrekeys, SINGLETON_ID, prekeys);
    return prekeys;
  });

  if (!needsRefill && current.publicKey === published.signedPrekey) return;
  await core.rest.callEndpoint(publishPrekeysEndpoint, {
    signedPrekey: signPrekey(core.device, current.publicKey),
    oneTimePrekeys: newKeyPairs.map(({ publicKey }) => publicKey),
  });
}

export async function getHandshakePrekeys(
  transaction: StoreTransaction,
  handshake: Handshake,
): Promise<{ signedPrekey: AgreementPrivateKey; oneTimePrekey: AgreementPrivateKey | null }> {
  const stored = await transaction.getRecord(signedPrekeys, SINGLETON_ID);
  const keyPair =
    stored &&
    [stored.current, ...stored.replaced].find(({ publicKey }) => publicKey === handshake.signedPrekey);
  const oneTimePrekey = handshake.oneTimePrekey
    ? await transaction.getRecord(oneTimePrekeys, handshake.oneTimePrekey)
    : null;
  if (!keyPair || oneTimePrekey === undefined)
    throw new CryptoError('handshake cites a prekey that this device does not hold');
  return { signedPrekey: keyPair.privateKey, oneTimePrekey };
}

export function deleteOneTimePrekey(transaction: StoreTransaction, { oneTimePrekey }: Handshake): void {
  if (oneTimePrekey) transaction.deleteRecord(oneTimePrekeys, oneTimePrekey);
}
