import { UNKNOWN_MIME_TYPE, type PickedFile } from '@/lib/media/picked-file';
import { createBlobByteSource } from '@/lib/storage/byte-source';

export function openBrowserFile(file: File, objectUrl = URL.createObjectURL(file)): PickedFile {
  return {
    name: file.name,
    mimeType: file.type || UNKNOWN_MIME_TYPE,
    uri: objectUrl,
    source: createBlobByteSource(file),
    release: () => URL.revokeObjectURL(objectUrl),
  };
}
