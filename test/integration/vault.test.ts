import { join } from 'node:path';
import { VAULT_ERRORS, VAULT_LIMITS } from '@protocol/vault';
import { expect } from 'vitest';
import { writeEncryptedFile } from '@/lib/blobs/encrypted-files';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import {
  deleteUnreferencedVaultFiles,
  deleteVault,
  deleteVaultItem,
  loadVaultItems,
  saveVaultItem,
  type UnlockedVault,
  type VaultAttachment,
} from '@/lib/vault/vault-items';
import { createVault, unwrapVaultKey } from '@/lib/vault/vault-key';
import { openNodeFileStore } from '../../dev/node-client/node-storage';
import type { TestDevice } from '../support/test-device';
import { test as baseTest } from './fixtures';

const PIN = '428913';
const WRONG_PIN = '000000';

const test = baseTest.extend<{ vault: UnlockedVault }>({
  vault: async ({ alice }, provide) => {
    const files = openNodeFileStore(join(alice.directory, 'vault'));
    await provide({ store: alice.client.store, files, key: await createVault(alice.client, PIN) });
  },
});

async function enterWrongPins({ client }: TestDevice, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++)
    await expect(unwrapVaultKey(client, WRONG_PIN)).rejects.toMatchObject(VAULT_ERRORS.wrongPin);
}

async function saveFileItem(vault: UnlockedVault) {
  const blob = await writeEncryptedFile(vault.files, createMemoryByteSource(new Uint8Array(100)));
  const item: VaultAttachment = {
    type: 'attachment',
    id: 'item-1',
    createdAt: 1,
    attachment: { kind: 'file', blob, mimeType: 'application/pdf', fileName: 'passport.pdf' },
  };
  await saveVaultItem(vault, item);
  return item;
}

test('the PIN unwraps the vault key after a restart', async ({ alice, vault }) => {
  await alice.restart();
  expect(await unwrapVaultKey(alice.client, PIN)).toBe(vault.key);
});

test('the store key alone reveals neither the vault key nor an item', async ({ vault }) => {
  const { id, attachment } = await saveFileItem(vault);
  const unsealedRecords = JSON.stringify([...(await vault.store.tables.readRecordRange(''))]);
  expect(unsealedRecords).toContain(id);
  for (const secret of [vault.key, attachment.blob.key, attachment.fileName])
    expect(unsealedRecords).not.toContain(secret);
});

test('repeated wrong PINs delay even the right one, across a restart', async ({ alice }) => {
  await createVault(alice.client, PIN);
  await enterWrongPins(alice, VAULT_LIMITS.attemptsBeforeDelay);
  await alice.restart();
  await expect(unwrapVaultKey(alice.client, PIN)).rejects.toMatchObject(VAULT_ERRORS.pinThrottled);
});

test('a further wrong PIN doubles the delay', async ({ alice, vault }) => {
  await enterWrongPins(alice, VAULT_LIMITS.attemptsBeforeDelay);
  await alice.clock.advanceBy(VAULT_LIMITS.firstRetryDelayMs);
  await enterWrongPins(alice, 1);

  await alice.clock.advanceBy(VAULT_LIMITS.firstRetryDelayMs);
  await expect(unwrapVaultKey(alice.client, PIN)).rejects.toMatchObject(VAULT_ERRORS.pinThrottled);
  await alice.clock.advanceBy(VAULT_LIMITS.firstRetryDelayMs);
  expect(await unwrapVaultKey(alice.client, PIN)).toBe(vault.key);
});

test('the right PIN resets the count of wrong ones', async ({ alice, vault }) => {
  await enterWrongPins(alice, VAULT_LIMITS.attemptsBeforeDelay - 1);
  await unwrapVaultKey(alice.client, PIN);
  await enterWrongPins(alice, 1);
  expect(await unwrapVaultKey(alice.client, PIN)).toBe(vault.key);
});

test('deleting an item deletes its file', async ({ vault }) => {
  await deleteVaultItem(vault, await saveFileItem(vault));
  expect(await vault.files.listFileNames()).toEqual([]);
});

test('the file of an interrupted import is deleted, and that of an item is kept', async ({ vault }) => {
  const item = await saveFileItem(vault);
  await vault.files.appendBytes('interrupted', new Uint8Array(10));
  await deleteUnreferencedVaultFiles(vault.files, await loadVaultItems(vault));
  expect(await vault.files.listFileNames()).toEqual([item.attachment.blob.blobId]);
});

test('erasing the vault deletes its items and files', async ({ vault }) => {
  await saveFileItem(vault);
  await deleteVault(vault);
  expect(await loadVaultItems(vault)).toEqual([]);
  expect(await vault.files.listFileNames()).toEqual([]);
});
