import { defineErrors } from './errors';
import { DAY_MS, LIMITS, MIB } from './limits';

export const BLOBS_PATH = '/blobs';
export const BLOB_CHUNK_BYTES = MIB;
/** A 24-byte nonce and a 16-byte tag. */
const CHUNK_OVERHEAD_BYTES = 40;
export const ENCRYPTED_CHUNK_BYTES = BLOB_CHUNK_BYTES + CHUNK_OVERHEAD_BYTES;

/** An empty file is one empty chunk. */
export function countBlobChunks(plaintextSize: number): number {
  return Math.max(1, Math.ceil(plaintextSize / BLOB_CHUNK_BYTES));
}

export function getCiphertextSize(plaintextSize: number): number {
  return plaintextSize + countBlobChunks(plaintextSize) * CHUNK_OVERHEAD_BYTES;
}

export const MAX_BLOB_BYTES = getCiphertextSize(LIMITS.attachmentBytes);

export const BLOB_LIMITS = {
  /** A larger photo downloads only on a tap. */
  autoDownloadBytes: 20 * MIB,
  /** Local copies that no message holds, such as avatars and post media. */
  cacheBytes: 256 * MIB,
  /** How long a device keeps a blob that it never uploaded and that nothing holds. */
  abandonedBlobLifetimeMs: 7 * DAY_MS,
} as const;

export const BLOB_ERRORS = defineErrors({
  blobUnavailable: [404, 'No longer available'],
  blobTooLarge: [413, `Files can be at most ${LIMITS.attachmentBytes / MIB} MB.`],
  uploadQuotaExceeded: [403, "You've reached your upload limit for the last 30 days."],
  blobIdTaken: [403, "This file can't be uploaded right now. Try again later."],
  uploadCancelled: [422, 'Upload cancelled'],
  downloadCancelled: [422, 'Download cancelled'],
  shareRefused: [422, "Your browser couldn't share this. Try again, or save it instead."],
  blobCorrupt: [422, "This file is damaged and can't be opened."],
  storageFull: [422, "There isn't enough free space on this device."],
});
