export {};

declare module '../database/schema' {
  interface DatabaseSchema {
    followRequests: { followerId: string; followeeId: string; createdAt: Date };
  }
}
