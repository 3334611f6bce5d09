import { File, Paths } from 'expo-file-system';
import { UNKNOWN_MIME_TYPE, type PickedFile } from '@/lib/media/picked-file';
import { createFileByteSource } from '../files/file-handles';

/** Phone only. Wraps the copy that a picker or the recorder wrote into the app's cache directory. */
export function openCachedFile(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    uri,
    source: createFileByteSource(file),
    release() {
      // A file anywhere else would be the user's original.
      if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}
