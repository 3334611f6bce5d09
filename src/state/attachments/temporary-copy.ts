import { BLOB_CHUNK_BYTES } from '@protocol/blobs';
import type { ByteSource } from '@/lib/storage/file-store';
import type { TemporaryFile } from '@/platform/files/temporary-file-types';
import { writeTemporaryFile } from '@/platform/files/temporary-files';

async function* readChunks(source: ByteSource): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < source.size; offset += BLOB_CHUNK_BYTES)
    yield source.readBytes(offset, Math.min(BLOB_CHUNK_BYTES, source.size - offset));
}

/** Gives an image a URI. Image decoders go by content, so the declared type need not be exact. */
export function writeTemporaryImage(source: ByteSource): Promise<TemporaryFile> {
  return writeTemporaryFile(readChunks(source), { fileName: 'image.jpg', mimeType: 'image/jpeg' });
}
