import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { BLOBS_PATH, ENCRYPTED_CHUNK_BYTES } from '@protocol/blobs';
import { MINUTE_MS } from '@protocol/limits';
import type { AxiosInstance } from 'axios';
import type { ByteSource } from '../storage/file-store';
import type { TransferOptions } from './encrypted-files';

// The three tus requests, sent with axios: tus-js-client would load a whole file into memory on phones.

export const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;
const TUS_HEADERS = { 'tus-resumable': '1.0.0' };
const MISSING_UPLOAD_STATUSES = [404, 410];

/** axios sends the whole buffer behind a view. */
function toExactBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

/** Null when the server has no such upload. */
async function fetchUploadOffset(
  http: AxiosInstance,
  blobId: string,
  signal?: AbortSignal,
): Promise<number | null> {
  const status = await http.head(`${BLOBS_PATH}/${blobId}`, {
    headers: TUS_HEADERS,
    signal,
    validateStatus: (code) => code === 200 || MISSING_UPLOAD_STATUSES.includes(code),
  });
  return status.status === 200 ? Number(status.headers['upload-offset']) : null;
}

async function createUpload(
  http: AxiosInstance,
  blobId: string,
  byteCount: number,
  signal?: AbortSignal,
): Promise<void> {
  const headers = {
    ...TUS_HEADERS,
    'upload-length': byteCount,
    'upload-metadata': `blobId ${toBase64(utf8fromString(blobId))}`,
  };
  await http.post(BLOBS_PATH, undefined, { headers: { ...headers, 'content-type': false }, signal });
}

/** Uploads whatever part of `ciphertext` the server does not have yet. */
export async function uploadFile(
  http: AxiosInstance,
  blobId: string,
  ciphertext: ByteSource,
  { isFirstAttempt, signal, onProgress }: TransferOptions & { isFirstAttempt: boolean },
): Promise<void> {
  const resumedOffset = isFirstAttempt ? null : await fetchUploadOffset(http, blobId, signal);
  if (resumedOffset === null) await createUpload(http, blobId, ciphertext.size, signal);
  let offset = resumedOffset ?? 0;
  while (offset < ciphertext.size) {
    const chunkOffset = offset;
    onProgress?.(offset / ciphertext.size);
    const body =
      ciphertext.blob?.slice(offset, offset + ENCRYPTED_CHUNK_BYTES) ??
      toExactBuffer(await ciphertext.readBytes(offset, ENCRYPTED_CHUNK_BYTES));
    const response = await http.patch(`${BLOBS_PATH}/${blobId}`, body, {
      headers: { ...TUS_HEADERS, 'upload-offset': offset, 'content-type': 'application/offset+octet-stream' },
      timeout: CHUNK_TIMEOUT_MS,
      onUploadProgress: ({ loaded }) => onProgress?.((chunkOffset + loaded) / ciphertext.size),
      signal,
    });
    offset = Number(response.headers['upload-offset']);
  }
}
