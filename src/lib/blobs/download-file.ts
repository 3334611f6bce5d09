import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS, BLOBS_PATH, ENCRYPTED_CHUNK_BYTES, getCiphertextSize } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import type { AxiosInstance } from 'axios';
import type { FileStore } from '../storage/file-store';
import { computeFileDigest, type TransferOptions } from './encrypted-files';
import { CHUNK_TIMEOUT_MS } from './upload-file';

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** Downloads the rest of the blob into `files`, and verifies its digest. A corrupt file is deleted. */
export async function downloadFile(
  http: AxiosInstance,
  files: FileStore,
  { blobId, size, digest }: BlobPointer,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const byteCount = getCiphertextSize(size);
  let offset = (await files.openFile(blobId))?.size ?? 0;
  while (offset < byteCount) {
    onProgress?.(offset / byteCount);
    const response = await http.get<ArrayBuffer>(`${BLOBS_PATH}/${blobId}`, {
      headers: { range: `bytes=${offset}-${Math.min(offset + ENCRYPTED_CHUNK_BYTES, byteCount) - 1}` },
      responseType: 'arraybuffer',
      timeout: CHUNK_TIMEOUT_MS,
      validateStatus: (status) => status === PARTIAL_CONTENT || status === RANGE_NOT_SATISFIABLE,
      signal,
    });
    if (response.status === RANGE_NOT_SATISFIABLE || response.data.byteLength === 0) break;
    await files.appendBytes(blobId, new Uint8Array(response.data));
    offset += response.data.byteLength;
  }

  const ciphertext = await files.openFile(blobId);
  if (!ciphertext || (await computeFileDigest(ciphertext)) !== digest) {
    await files.deleteFile(blobId);
    throw new ApiError(BLOB_ERRORS.blobCorrupt);
  }
}
