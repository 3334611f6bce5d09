import type { ByteSource } from '../storage/file-store';

/** A file from a picker, the camera, the clipboard, a drop or the recorder. */
export interface PickedFile {
  name: string;
  /** As the platform declares it, usually from the extension. `detectMediaFormat` reads the content instead. */
  mimeType: string;
  uri: string;
  source: ByteSource;
  /** Frees the app's copy. `uri` and `source` are invalid afterwards. */
  release(): void;
}

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
