import type { BlobPointer } from '@protocol/blob-pointer';
import {
  BLOB_ERRORS,
  BLOBS_PATH,
  countBlobChunks,
  ENCRYPTED_CHUNK_BYTES,
  getCiphertextSize,
} from '@protocol/blobs';
import { ApiError, matchesError } from '@protocol/errors';
import type { AxiosInstance } from 'axios';
import type { LimitFunction } from 'p-limit';
import { computeBlobDigest } from '../e2ee/blob-cipher';
import { computeHash } from '../e2ee/sodium';
import type { FileStore } from '../storage/file-store';
import { BINARY_RESPONSE_TYPE, readResponseBytes } from './binary-response';
import { computeChunkHashes, type TransferOptions } from './encrypted-files';
import { CHUNK_TIMEOUT_MS } from './upload-file';

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

interface DownloadServices {
  http: AxiosInstance;
  files: FileStore;
  /** Applied per chunk, so that a thumbnail never waits for the whole of a large file. */
  limitConcurrency: LimitFunction;
}

async function fetchChunk(
  http: AxiosInstance,
  { blobId, size }: BlobPointer,
  offset: number,
  { signal, onProgress }: TransferOptions,
): Promise<Uint8Array> {
  const byteCount = getCiphertextSize(size);
  const range = `${offset}-${Math.min(offset + ENCRYPTED_CHUNK_BYTES, byteCount) - 1}`;
  const response = await http.get<unknown>(`${BLOBS_PATH}/${blobId}`, {
    headers: { range: `bytes=${range}` },
    responseType: BINARY_RESPONSE_TYPE,
    timeout: CHUNK_TIMEOUT_MS,
    validateStatus: (status) => status === PARTIAL_CONTENT || status === RANGE_NOT_SATISFIABLE,
    onDownloadProgress: ({ loaded }) => onProgress?.((offset + loaded) / byteCount),
    signal,
  });
  const hasExpectedSize = response.headers['content-range'] === `bytes ${range}/${byteCount}`;
  if (!hasExpectedSize) throw new ApiError(BLOB_ERRORS.blobCorrupt);
  return readResponseBytes(response);
}

/** Hashes what an earlier attempt stored. A file that ends inside a chunk is deleted, since it cannot be truncated. */
async function hashStoredChunks(files: FileStore, { blobId, size }: BlobPointer): Promise<Uint8Array[]> {
  const stored = await files.openFile(blobId);
  if (!stored) return [];
  const hasWholeChunks = stored.size % ENCRYPTED_CHUNK_BYTES === 0 || stored.size === getCiphertextSize(size);
  if (hasWholeChunks) return computeChunkHashes(stored);
  await files.deleteFile(blobId);
  return [];
}

/** Downloads the rest of the blob into `files`, and verifies its digest. */
export async function downloadFile(
  { http, files, limitConcurrency }: DownloadServices,
  pointer: BlobPointer,
  options: TransferOptions,
): Promise<void> {
  const { blobId, size, digest } = pointer;
  try {
    const chunkHashes = await hashStoredChunks(files, pointer);
    while (chunkHashes.length < countBlobChunks(size)) {
      const offset = chunkHashes.length * ENCRYPTED_CHUNK_BYTES;
      options.onProgress?.(offset / getCiphertextSize(size));
      const chunk = await limitConcurrency(fetchChunk, http, pointer, offset, options);
      await files.appendBytes(blobId, chunk);
      chunkHashes.push(computeHash(chunk));
    }
    if (computeBlobDigest(chunkHashes) !== digest) throw new ApiError(BLOB_ERRORS.blobCorrupt);
  } catch (error) {
    // Corrupt bytes cannot be resumed, and on a full disk new messages need the space.
    const isUnusable = [BLOB_ERRORS.blobCorrupt, BLOB_ERRORS.storageFull].some((body) =>
      matchesError(error, body),
    );
    if (isUnusable) await files.deleteFile(blobId);
    throw error;
  }
}
