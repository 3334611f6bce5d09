export {};

declare module '../database/schema' {
  interface DatabaseSchema {
    /** Outlives the blobs, so that deleting one does not return its quota. */
    uploadUsage: { userId: string; byteCount: number; createdAt: Date };
  }
}
