export interface TemporaryFileOptions {
  /** A single, already sanitized path segment. Phones choose a player or an app by its extension. */
  fileName: string;
  mimeType: string;
}

/** Decrypted content that the platform's image, video and sharing components can open. */
export interface TemporaryFile {
  uri: string;
  deleteFile(): Promise<void>;
}
