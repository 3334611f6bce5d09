export {};

declare module '../database/schema' {
  interface DatabaseSchema {
    /** Holds the blob references of a backup, of an unfinished backup, or of a transfer between devices. */
    historyArchives: { id: string; userId: string; createdAt: Date };
    backups: { userId: string; archiveId: string; envelope: string; byteCount: number; createdAt: Date };
  }
}
