/** Random access to bytes that are never in memory as a whole. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** The same bytes, in browsers, which upload a slice of it from disk without copying it into the page. */
  blob?: Blob;
}

/** A flat directory of the device's ciphertext files. */
export interface FileStore {
  /** Null when there is no such file. */
  openFile(name: string): Promise<ByteSource | null>;
  /** Creates the file if it does not exist. */
  appendBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  deleteFile(name: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
