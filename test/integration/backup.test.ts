import { existsSync } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { BACKUP_ERRORS, BACKUP_LIMITS, deleteArchiveEndpoint } from '@protocol/backups';
import { ERRORS } from '@protocol/errors';
import { HOUR_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { createBackup, fetchBackup, isBackupMerged, unlockBackup } from '@/lib/backup/backup-actions';
import { deleteUnreferencedBlobs } from '../../server/blobs/garbage-collection';
import { deleteBlobReferences } from '../../server/blobs/references';
import { createFileAttachment, getBlobPath, sendAttachments } from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import {
  backUpDevice,
  dumpServerStorage,
  restoreDevice,
  seedMultipartHistory,
  TEST_PASSPHRASE,
} from '../support/test-history';
import { test } from './fixtures';

async function listBackupParts({ client }: TestDevice) {
  return (await unlockBackup(client, TEST_PASSPHRASE)).parts;
}

test('the server holds neither the content nor the keys of a backup', async ({ server, alice, chatId }) => {
  await alice.sendText(chatId, 'the gate code is 4471');
  await backUpDevice(alice);
  const [part] = await listBackupParts(alice);

  const serverStorage = await dumpServerStorage(server);
  expect(serverStorage).toContain(part.blobId);
  expect(['gate code', TEST_PASSPHRASE, part.key].filter((secret) => serverStorage.includes(secret))).toEqual(
    [],
  );
});

test('a backup holds no private key of the device', async ({ alice, chatId }) => {
  await alice.sendText(chatId, 'hello Bob');
  await backUpDevice(alice);
  const [part] = await listBackupParts(alice);

  const plaintext = await readText(alice.client.blobs.readBlob(part));
  expect(plaintext).toContain('hello Bob');
  expect(plaintext).not.toContain(alice.client.device.signingPrivateKey);
  expect(plaintext).not.toContain(alice.client.device.agreementPrivateKey);
});

test('a large history is uploaded in several parts, with rising progress', async ({
  server,
  alice,
  chatId,
}) => {
  await seedMultipartHistory(server, alice, chatId);
  const fractions: number[] = [];
  await backUpDevice(alice, (fraction) => fractions.push(fraction));
  expect(await listBackupParts(alice)).toHaveLength(3);
  expect(fractions).toEqual([0.42, 0.84, 1]);
});

test('a backup leaves no part on the device', async ({ server, alice, chatId }) => {
  await seedMultipartHistory(server, alice, chatId);
  await backUpDevice(alice);
  expect(await alice.client.files.listFileNames()).toEqual([]);
});

test('an interrupted backup leaves the previous one restorable', async ({
  server,
  createDevice,
  alice,
  chatId,
}) => {
  await alice.sendText(chatId, 'in the first backup');
  await backUpDevice(alice);
  await seedMultipartHistory(server, alice, chatId);
  await expect(backUpDevice(alice, () => alice.goOffline())).rejects.toMatchObject(ERRORS.offline);
  await deleteUnreferencedBlobs(server.context);

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['in the first backup']);
});

test('a new backup frees the parts of the previous one', async ({ server, alice }) => {
  await backUpDevice(alice);
  const [previousPart] = await listBackupParts(alice);
  await backUpDevice(alice);
  await deleteUnreferencedBlobs(server.context);
  expect(existsSync(getBlobPath(server, previousPart))).toBe(false);
});

test('a backup counts as merged on another device only once it is restored there', async ({
  createDevice,
  alice,
}) => {
  await backUpDevice(alice);
  const laptop = await createDevice(alice);
  const backup = await fetchBackup(laptop.client);
  expect(await isBackupMerged(laptop.client, backup)).toBe(false);
  await restoreDevice(laptop);
  expect(await isBackupMerged(laptop.client, backup)).toBe(true);
});

test('a backup that the user did not expect is not replaced', async ({ createDevice, alice }) => {
  await backUpDevice(alice);
  const laptop = await createDevice(alice);
  await expect(
    createBackup(laptop.client, { passphrase: TEST_PASSPHRASE, replacedArchiveId: null }),
  ).rejects.toMatchObject(BACKUP_ERRORS.backupChanged);
});

test('a backup keeps an attachment whose message no longer references it', async ({
  server,
  createDevice,
  alice,
  chatId,
}) => {
  const attachment = await createFileAttachment(alice, 'lease');
  const messageId = await sendAttachments(alice, chatId, [attachment]);
  await backUpDevice(alice);
  await deleteBlobReferences(server.context.database, 'entry', [messageId]);
  await deleteUnreferencedBlobs(server.context);

  const laptop = await createDevice(alice);
  expect(await readText(laptop.client.blobs.readBlob(attachment.blob))).toBe('lease');
});

test('a backup uploads an attachment that the server has lost', async ({
  server,
  createDevice,
  alice,
  chatId,
}) => {
  const attachment = await createFileAttachment(alice, 'lease');
  const messageId = await sendAttachments(alice, chatId, [attachment]);
  await deleteBlobReferences(server.context.database, 'entry', [messageId]);
  await deleteUnreferencedBlobs(server.context);
  await backUpDevice(alice);

  const laptop = await createDevice(alice);
  expect(await readText(laptop.client.blobs.readBlob(attachment.blob))).toBe('lease');
});

test('deleting an archive does not apply to the backup', async ({ server, alice }) => {
  await backUpDevice(alice);
  const { archiveId, parts } = await unlockBackup(alice.client, TEST_PASSPHRASE);
  await alice.client.rest.callEndpoint(deleteArchiveEndpoint, { archiveId });
  await deleteUnreferencedBlobs(server.context);
  expect(existsSync(getBlobPath(server, parts[0]))).toBe(true);
});

test('the archive of an interrupted backup expires, and the backup does not', async ({
  server,
  alice,
  chatId,
}) => {
  await backUpDevice(alice);
  const { archiveId } = await fetchBackup(alice.client);
  await seedMultipartHistory(server, alice, chatId);
  await expect(backUpDevice(alice, () => alice.goOffline())).rejects.toMatchObject(ERRORS.offline);

  await server.clock.advanceBy(BACKUP_LIMITS.archiveLifetimeMs + HOUR_MS);
  const archives = await server.context.database
    .selectFrom('historyArchives')
    .select('id')
    .where('userId', '=', alice.userId)
    .execute();
  expect(archives).toEqual([{ id: archiveId }]);
});
