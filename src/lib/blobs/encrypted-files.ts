import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_CHUNK_BYTES, BLOB_ERRORS, countBlobChunks, ENCRYPTED_CHUNK_BYTES } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { throwIfAborted } from '../async/abort';
import { yieldToEventLoop } from '../async/yield-to-event-loop';
import { computeBlobDigest, decryptChunk, encryptChunk } from '../e2ee/blob-cipher';
import { CryptoError } from '../e2ee/crypto-error';
import { computeHash, generateId, generateSymmetricKey } from '../e2ee/sodium';
import type { ByteSource, FileStore } from '../storage/file-store';

export interface TransferOptions {
  signal?: AbortSignal;
  /** Called with the completed share, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Encrypts `source` under a new key into a file named `blobId`. */
export async function writeEncryptedFile(
  files: FileStore,
  source: ByteSource,
  { signal, onProgress }: TransferOptions = {},
  blobId = generateId(),
): Promise<BlobPointer> {
  if (source.size > LIMITS.attachmentBytes) throw new ApiError(BLOB_ERRORS.blobTooLarge);
  const blob = { blobId, key: generateSymmetricKey(), size: source.size };
  const chunkCount = countBlobChunks(source.size);
  const chunkHashes: Uint8Array[] = [];
  try {
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      if (chunkIndex > 0) await yieldToEventLoop();
      throwIfAborted(signal);
      const offset = chunkIndex * BLOB_CHUNK_BYTES;
      const length = Math.min(BLOB_CHUNK_BYTES, source.size - offset);
      const plaintext = await source.readBytes(offset, length);
      if (plaintext.length !== length)
        throw new Error(`source returned ${plaintext.length} bytes at offset ${offset}, expected ${length}`);
      const ciphertext = encryptChunk(blob, chunkIndex, plaintext);
      chunkHashes.push(computeHash(ciphertext));
      await files.appendBytes(blob.blobId, ciphertext);
      onProgress?.((chunkIndex + 1) / chunkCount);
    }
  } catch (error) {
    await files.deleteFile(blob.blobId);
    throw error;
  }
  return { ...blob, digest: computeBlobDigest(chunkHashes) };
}

export async function computeChunkHashes(ciphertext: ByteSource): Promise<Uint8Array[]> {
  const chunkHashes: Uint8Array[] = [];
  for (let offset = 0; offset < ciphertext.size; offset += ENCRYPTED_CHUNK_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    chunkHashes.push(computeHash(await ciphertext.readBytes(offset, ENCRYPTED_CHUNK_BYTES)));
  }
  return chunkHashes;
}

/** Yields the plaintext one chunk at a time. */
export async function* readEncryptedFile(
  files: FileStore,
  pointer: BlobPointer,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const ciphertext = await files.openFile(pointer.blobId);
  if (!ciphertext) throw new ApiError(BLOB_ERRORS.blobUnavailable);
  try {
    for (let chunkIndex = 0; chunkIndex < countBlobChunks(pointer.size); chunkIndex++) {
      if (chunkIndex > 0) await yieldToEventLoop();
      throwIfAborted(signal);
      yield decryptChunk(
        pointer,
        chunkIndex,
        await ciphertext.readBytes(chunkIndex * ENCRYPTED_CHUNK_BYTES, ENCRYPTED_CHUNK_BYTES),
      );
    }
  } catch (error) {
    throw error instanceof CryptoError ? new ApiError(BLOB_ERRORS.blobCorrupt) : error;
  }
}
