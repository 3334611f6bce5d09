import { ApiError } from '@protocol/errors';
import { VAULT_ERRORS, VAULT_LIMITS } from '@protocol/vault';
import type { ClientCore } from '../client/client-core';
import {
  unwrapKeyWithPassword,
  wrapKeyWithPassword,
  type PasswordWrappedKey,
} from '../e2ee/password-wrapped-key';
import { generateSymmetricKey } from '../e2ee/sodium';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { LocalStore } from '../storage/local-store';

export interface VaultHeader {
  wrappedKey: PasswordWrappedKey;
  failedAttemptCount: number;
  /** The device time before which no PIN is checked. */
  retryAt: number;
  isBiometricUnlockEnabled: boolean;
}

export const vaultHeaders = defineCollection<VaultHeader>('vaultHeader');

const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, retryAt: 0 };

function updateVaultHeader(
  store: LocalStore,
  getChanges: (header: VaultHeader) => Partial<VaultHeader>,
): Promise<VaultHeader> {
  return store.runTransaction(async (transaction) => {
    const header = await transaction.getRecord(vaultHeaders, SINGLETON_ID);
    if (!header) throw new Error('the store has no vault header; createVault must run first');
    const updatedHeader = { ...header, ...getChanges(header) };
    transaction.putRecord(vaultHeaders, SINGLETON_ID, updatedHeader);
    return updatedHeader;
  });
}

function computeRetryTime(failedAttemptCount: number, now: number): number {
  const { attemptsBeforeDelay, firstRetryDelayMs, maxRetryDelayMs } = VAULT_LIMITS;
  if (failedAttemptCount < attemptsBeforeDelay) return 0;
  return now + Math.min(maxRetryDelayMs, firstRetryDelayMs * 2 ** (failedAttemptCount - attemptsBeforeDelay));
}

/** Returns the new vault key. */
export async function createVault({ store }: ClientCore, pin: string): Promise<string> {
  const key = generateSymmetricKey();
  const header = {
    wrappedKey: await wrapKeyWithPassword(key, pin),
    ...NO_FAILED_ATTEMPTS,
    isBiometricUnlockEnabled: false,
  };
  await store.runTransaction((transaction) => transaction.putRecord(vaultHeaders, SINGLETON_ID, header));
  return key;
}

export async function unwrapVaultKey({ store, clock }: ClientCore, pin: string): Promise<string> {
  // The attempt is stored as failed before it is checked, so that killing the app cannot erase it.
  const { wrappedKey } = await updateVaultHeader(store, ({ failedAttemptCount, retryAt }) => {
    if (clock.now() < retryAt) throw new ApiError(VAULT_ERRORS.pinThrottled);
    return {
      failedAttemptCount: failedAttemptCount + 1,
      retryAt: computeRetryTime(failedAttemptCount + 1, clock.now()),
    };
  });
  const key = await unwrapKeyWithPassword(wrappedKey, pin);
  if (key === null) throw new ApiError(VAULT_ERRORS.wrongPin);
  await updateVaultHeader(store, () => NO_FAILED_ATTEMPTS);
  return key;
}

export async function saveBiometricPreference(
  { store }: ClientCore,
  isBiometricUnlockEnabled: boolean,
): Promise<void> {
  await updateVaultHeader(store, () => ({ isBiometricUnlockEnabled }));
}
