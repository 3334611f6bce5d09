export const FOLLOW_TABLES = ['follows', 'followRequests'] as const;
export type FollowTable = (typeof FOLLOW_TABLES)[number];

declare module '../database/schema' {
  interface DatabaseSchema {
    followRequests: { followerId: string; followeeId: string; createdAt: Date };
  }
}
