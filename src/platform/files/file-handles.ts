import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { MIB } from '@protocol/limits';
import { FileMode, Paths, type File } from 'expo-file-system';
import type { ByteSource } from '@/lib/storage/file-store';

// Phone only. Handles are opened per operation, so that none can leak.

// Kept free for the database, so that messages still arrive when files no longer fit.
const RESERVED_DISK_BYTES = 16 * MIB;

export function createFileByteSource(file: File): ByteSource {
  return {
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function appendToFile(file: File, bytes: Uint8Array): void {
  if (Paths.availableDiskSpace < bytes.length + RESERVED_DISK_BYTES)
    throw new ApiError(BLOB_ERRORS.storageFull);
  if (!file.exists) file.create({ intermediates: true });
  file.write(bytes, { append: true });
}
