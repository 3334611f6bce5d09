import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS, BLOBS_PATH, ENCRYPTED_CHUNK_BYTES, getCiphertextSize } from '@protocol/blobs';
import { ApiError, matchesError } from '@protocol/errors';
import type { AxiosInstance } from 'axios';
import type { LimitFunction } from 'p-limit';
import type { FileStore } from '../storage/file-store';
import { computeFileDigest, type TransferOptions } from './encrypted-files';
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
  const response = await http.get<ArrayBuffer>(`${BLOBS_PATH}/${blobId}`, {
    headers: { range: `bytes=${range}` },
    responseType: 'arraybuffer',
    timeout: CHUNK_TIMEOUT_MS,
    validateStatus: (status) => status === PARTIAL_CONTENT || status === RANGE_NOT_SATISFIABLE,
    onDownloadProgress: ({ loaded }) => onProgress?.((offset + loaded) / byteCount),
    signal,
  });
  const hasExpectedSize = response.headers['content-range'] === `bytes ${range}/${byteCount}`;
  if (!hasExpectedSize || response.data.byteLength === 0) throw new ApiError(BLOB_ERRORS.blobCorrupt);
  return new Uint8Array(response.data);
}

/** Downloads the rest of the blob into `files`, and verifies its digest. */
export async function downloadFile(
  { http, files, limitConcurrency }: DownloadServices,
  pointer: BlobPointer,
  options: TransferOptions,
): Promise<void> {
  const { blobId, size, digest } = pointer;
  const byteCount = getCiphertextSize(size);
  try {
    let offset = (await files.openFile(blobId))?.size ?? 0;
    while (offset < byteCount) {
      options.onProgress?.(offset / byteCount);
      const chunk = await limitConcurrency(fetchChunk, http, pointer, offset, options);
      await files.appendBytes(blobId, chunk);
      offset += chunk.length;
    }
    options.onProgress?.(1);
    const ciphertext = await files.openFile(blobId);
    if (!ciphertext || (await computeFileDigest(ciphertext)) !== digest)
      throw new ApiError(BLOB_ERRORS.blobCorrupt);
  } catch (error) {
    // Corrupt bytes cannot be resumed, and on a full disk new messages need the space.
    const isUnusable = [BLOB_ERRORS.blobCorrupt, BLOB_ERRORS.storageFull].some((body) =>
      matchesError(error, body),
    );
    if (isUnusable) await files.deleteFile(blobId);
    throw error;
  }
}
