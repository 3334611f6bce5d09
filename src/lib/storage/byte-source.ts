import type { ByteSource } from './file-store';

export function createMemoryByteSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** For browser and Node blobs. React Native's Blob cannot be read this way. */
export function createBlobByteSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
