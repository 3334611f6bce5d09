import { addArchiveBlobsEndpoint, BACKUP_LIMITS } from '@protocol/backups';
import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS } from '@protocol/blobs';
import { splitIntoChunks } from '@protocol/collections';
import { matchesError } from '@protocol/errors';
import { listContentBlobIds } from '@protocol/message-content';
import { ensureAlbumKeyring } from '../albums/album-keyring';
import { yieldToEventLoop } from '../async/yield-to-event-loop';
import type { Client } from '../client/client';
import { generateId } from '../e2ee/sodium';
import { pinnedDevices } from '../keys/pinned-devices';
import { hiddenMessages } from '../messages/apply-entry';
import { createMemoryByteSource } from '../storage/byte-source';
import type { LocalStore } from '../storage/local-store';
import { getMessageContent, type Message } from '../storage/stored-message';
import {
  ARCHIVE_VERSION,
  encodeArchiveParts,
  listArchivedMessages,
  type ArchiveManifest,
  type ArchiveRecord,
  type ProgressListener,
} from './archive-format';

const MESSAGES_PER_PAGE = 500;

/** Unsent messages, device notices and repair placeholders have a meaning only on this device. */
function isArchivable({ seq, body }: Message): boolean {
  return seq !== null && body.type !== 'awaitingKeys';
}

async function* readRecordPages(store: LocalStore): AsyncGenerator<ArchiveRecord[]> {
  // The keyring must exist by now, or albums made after this archive would use a key that it lacks.
  yield [{ type: 'albumKeyring', keyring: await ensureAlbumKeyring(store) }];
  const devices = await store.listRecords(pinnedDevices);
  yield [...devices.values()].map((device) => ({ type: 'pinnedDevice', device }));
  const hiddenIds = (await store.listRecords(hiddenMessages)).keys();
  yield [...hiddenIds].map((messageId) => ({ type: 'hiddenMessage', messageId }));

  let cursor: Pick<Message, 'conversationId' | 'sortKey'> | undefined = { conversationId: '', sortKey: 0 };
  while (cursor) {
    const messages: Message[] = await store.tables.queryMessages(
      '(conversation_id, sort_key) > (?, ?) order by conversation_id, sort_key limit ?',
      [cursor.conversationId, cursor.sortKey, MESSAGES_PER_PAGE],
    );
    yield messages
      .filter(isArchivable)
      .map((message) => ({ type: 'message', message: { ...message, pendingChanges: undefined } }));
    cursor = messages.at(-1);
    await yieldToEventLoop();
  }
}

async function uploadPart({ blobs }: Client, plaintext: Uint8Array): Promise<BlobPointer> {
  const part = await blobs.createBlob(createMemoryByteSource(plaintext));
  try {
    await blobs.uploadBlobs([part.blobId]);
  } finally {
    await blobs.releaseBlobs([part.blobId]);
  }
  return part;
}

/** Makes the server keep the blobs. One that it has lost is uploaded again if this device has a copy. */
async function retainBlobs({ rest, blobs }: Client, archiveId: string, allBlobIds: string[]): Promise<void> {
  for (const blobIds of splitIntoChunks(allBlobIds, BACKUP_LIMITS.idsPerRequest)) {
    const { missingBlobIds } = await rest.callEndpoint(addArchiveBlobsEndpoint, { archiveId, blobIds });
    for (const blobId of missingBlobIds) {
      try {
        await blobs.uploadBlobsAgain([blobId]);
        await rest.callEndpoint(addArchiveBlobsEndpoint, { archiveId, blobIds: [blobId] });
      } catch (error) {
        if (!matchesError(error, BLOB_ERRORS.blobUnavailable)) throw error;
      }
    }
  }
}

/** Uploads this device's history, one part at a time. */
export async function exportArchive(client: Client, onProgress?: ProgressListener): Promise<ArchiveManifest> {
  const manifest: ArchiveManifest = { version: ARCHIVE_VERSION, archiveId: generateId(), parts: [] };
  const [total] = await client.store.tables.queryRows<{ messageCount: number }>(
    'select count(*) as messageCount from messages',
    [],
  );
  let exportedCount = 0;
  for await (const { records, plaintext } of encodeArchiveParts(readRecordPages(client.store))) {
    const part = await uploadPart(client, plaintext);
    const messages = listArchivedMessages(records);
    const attachmentBlobIds = messages.flatMap((message) =>
      listContentBlobIds(getMessageContent(message) ?? {}),
    );
    await retainBlobs(client, manifest.archiveId, [part.blobId, ...attachmentBlobIds]);
    manifest.parts.push(part);
    exportedCount += messages.length;
    if (total?.messageCount) onProgress?.(Math.min(1, exportedCount / total.messageCount));
  }
  return manifest;
}
