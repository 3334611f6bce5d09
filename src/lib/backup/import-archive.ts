import { BACKUP_ERRORS, lookUpTombstonesEndpoint } from '@protocol/backups';
import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError, matchesError } from '@protocol/errors';
import { rewrapAlbumKeys } from '../albums/album-actions';
import type { Client } from '../client/client';
import { concatBytes } from '../e2ee/sodium';
import {
  ARCHIVE_VERSION,
  decodeArchivePart,
  listArchivedMessages,
  type ArchiveManifest,
  type ProgressListener,
} from './archive-format';
import { NO_HISTORY_OFFER, updateHistoryOffer } from './history-offer';
import { mergeRecords } from './merge-records';

const DOWNLOAD_PROGRESS_SHARE = 0.25;

/** True when `importArchive` failed because a part is missing or does not match its digest. */
export function isDamagedArchiveError(error: unknown): boolean {
  return matchesError(error, BLOB_ERRORS.blobCorrupt) || matchesError(error, BLOB_ERRORS.blobUnavailable);
}

async function mergePart({ blobs, rest, store }: Client, part: BlobPointer): Promise<void> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of blobs.readBlob(part)) chunks.push(chunk);
  const records = decodeArchivePart(concatBytes(chunks));

  // A deletion after this lookup reaches the device as an entry, which waits for its target.
  const messageIds = listArchivedMessages(records).map(({ id }) => id);
  const deletedMessageIds = new Set(await rest.callEndpoint(lookUpTombstonesEndpoint, { messageIds }));
  // One transaction per part: message ids are random, so each commit rewrites much of their index.
  await store.runTransaction((transaction) => mergeRecords(transaction, records, deletedMessageIds));
}

async function downloadAndMergeParts(
  client: Client,
  parts: BlobPointer[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, part] of parts.entries()) {
    await client.blobs.downloadBlob(part);
    onProgress?.((DOWNLOAD_PROGRESS_SHARE * (index + 1)) / parts.length);
  }

  // Messages are merged only into conversations that the store knows.
  await client.inbox.refreshState();
  for (const [index, part] of parts.entries()) {
    await mergePart(client, part);
    onProgress?.(DOWNLOAD_PROGRESS_SHARE + ((1 - DOWNLOAD_PROGRESS_SHARE) * (index + 1)) / parts.length);
  }
}

/** Merges an archive into the store. Nothing is merged until every part is downloaded and verified. */
export async function importArchive(
  client: Client,
  { version, parts }: ArchiveManifest,
  onProgress?: ProgressListener,
): Promise<void> {
  if (version > ARCHIVE_VERSION) throw new ApiError(BACKUP_ERRORS.archiveTooNew);
  const partBlobIds = parts.map(({ blobId }) => blobId);
  // Without a holder, the parts of a large archive would be evicted from the cache before they are merged.
  const removeHolder = client.blobs.addHolder(() => partBlobIds);
  await downloadAndMergeParts(client, parts, onProgress).finally(removeHolder);
  await client.blobs.releaseBlobs(partBlobIds);
  await rewrapAlbumKeys(client);
  await updateHistoryOffer(client, NO_HISTORY_OFFER);
}
