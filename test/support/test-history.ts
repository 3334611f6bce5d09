import { ok } from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listAlbumItemsEndpoint, listAlbumsEndpoint } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { addAlbumItem, createAlbum, generateAlbumAccess } from '@/lib/albums/album-actions';
import { unsealAlbum, unsealAlbumItems, type AlbumAccess } from '@/lib/albums/album-cipher';
import { loadAlbumKeyring } from '@/lib/albums/album-keyring';
import { getAlbumTitle } from '@/lib/albums/album-labels';
import { approveHistoryRequest } from '@/lib/backup/answer-history-request';
import type { ProgressListener } from '@/lib/backup/archive-format';
import { createBackup, fetchBackup, restoreBackup, unlockBackup } from '@/lib/backup/backup-actions';
import { incomingHistoryRequests } from '@/lib/backup/history-requests';
import { importApprovedHistory, requestHistory } from '@/lib/backup/request-history';
import { seedMessages } from './seed-messages';
import type { TestDevice } from './test-device';
import type { TestServer } from './test-server';

export const TEST_PASSPHRASE = 'correct horse battery';

export async function backUpDevice({ client }: TestDevice, onProgress?: ProgressListener) {
  const replacedArchiveId = (await fetchBackup(client))?.archiveId ?? null;
  await createBackup(client, { passphrase: TEST_PASSPHRASE, replacedArchiveId, onProgress });
}

export async function restoreDevice({ client }: TestDevice, onProgress?: ProgressListener) {
  await restoreBackup(client, await unlockBackup(client, TEST_PASSPHRASE), onProgress);
}

/** Stores enough long messages on the device to fill three archive parts. Resolves to their ids. */
export function seedMultipartHistory(server: TestServer, { client }: TestDevice, conversationId: string) {
  const createContent = () => ({ text: 'x'.repeat(50_000) });
  return seedMessages(server, client, { conversationId, messageCount: 50, createContent });
}

/** Resolves once `recipient` has stored everything that `sender` had queued. */
export async function deliverOutbox(sender: TestDevice, recipient: TestDevice) {
  await sender.waitForEmptyOutbox();
  await recipient.synchronize();
}

export async function listIncomingRequests({ client }: TestDevice) {
  return [...(await client.store.listRecords(incomingHistoryRequests)).values()];
}

/** Resolves to the request as `source` has stored it. */
export async function sendHistoryRequest(requester: TestDevice, source: TestDevice) {
  await requestHistory(requester.client, source.deviceId);
  await deliverOutbox(requester, source);
  const request = await source.client.store.getRecord(incomingHistoryRequests, requester.deviceId);
  ok(request, 'the source device stored no history request');
  return request;
}

export async function transferHistory(source: TestDevice, requester: TestDevice) {
  await approveHistoryRequest(source.client, await sendHistoryRequest(requester, source));
  await deliverOutbox(source, requester);
  await importApprovedHistory(requester.client);
}

export async function createTestAlbum(
  { client }: Pick<TestDevice, 'client'>,
  name: string,
  attachments: Attachment[] = [],
) {
  const album = generateAlbumAccess();
  await createAlbum(client, album, name);
  for (const attachment of attachments) await addAlbumItem(client, album, attachment);
  return album;
}

export async function listAlbumTitles({ client }: TestDevice) {
  const keyring = await loadAlbumKeyring(client.store);
  const albums = await client.rest.callEndpoint(listAlbumsEndpoint, {});
  return albums.map((album) => getAlbumTitle(unsealAlbum(album, keyring)));
}

export async function listAlbumAttachments({ client }: TestDevice, album: AlbumAccess) {
  const items = await client.rest.callEndpoint(listAlbumItemsEndpoint, { albumId: album.id });
  return unsealAlbumItems(album, items);
}

/** The server's database, log and blob files, as text. */
export async function dumpServerStorage(server: TestServer) {
  const { blobDirectory } = server.context.services;
  const fileNames = await readdir(blobDirectory);
  const blobs = await Promise.all(fileNames.map((name) => readFile(join(blobDirectory, name), 'latin1')));
  return [await server.dumpDatabase(), ...server.logLines, ...blobs].join('\n');
}
