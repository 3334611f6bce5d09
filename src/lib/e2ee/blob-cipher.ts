import { toBase64 } from '@exodus/bytes/base64.js';
import type { BlobPointer } from '@protocol/blob-pointer';
import { countBlobChunks } from '@protocol/blobs';
import { computeHash, concatBytes, decryptAead, encryptAead } from './sodium';

type BlobKey = Pick<BlobPointer, 'key' | 'size'>;

/** Binding the index and the last-chunk flag rules out reordering and truncation. */
function encodeChunkAssociatedData(size: number, chunkIndex: number): string {
  return `fernline-blob-1|${chunkIndex}|${chunkIndex === countBlobChunks(size) - 1 ? 'last' : 'more'}`;
}

export function encryptChunk({ key, size }: BlobKey, chunkIndex: number, plaintext: Uint8Array): Uint8Array {
  return encryptAead(plaintext, encodeChunkAssociatedData(size, chunkIndex), key);
}

export function decryptChunk({ key, size }: BlobKey, chunkIndex: number, ciphertext: Uint8Array): Uint8Array {
  return decryptAead(ciphertext, encodeChunkAssociatedData(size, chunkIndex), key);
}

/** Everyone who received a blob has its key; only the digest stops one of them from substituting other content. */
export function computeBlobDigest(encryptedChunkHashes: Uint8Array[]): string {
  return toBase64(computeHash(concatBytes(encryptedChunkHashes)));
}
