import { FileMode, type File } from 'expo-file-system';
import type { ByteSource } from '@/lib/storage/file-store';

// Phone only. Handles are opened per operation, so that none can leak.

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
  if (!file.exists) file.create({ intermediates: true });
  file.write(bytes, { append: true });
}
