import {
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
  listUserPostsEndpoint,
  POST_QUERY_ENDPOINTS,
  STORY_QUERY_ENDPOINTS,
  type PostKind,
} from '@protocol/feed';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { getGroupRoom, getUserRoom, type Room } from '../infrastructure/realtime';

async function listFollowerRooms(database: Database, userId: string): Promise<Room[]> {
  const follows = await database
    .selectFrom('follows')
    .select('followerId')
    .where('followeeId', '=', userId)
    .execute();
  return follows.map(({ followerId }) => getUserRoom(followerId));
}

/** After a post or story is published or deleted: refreshes the feeds that list it. */
export async function invalidateFeeds(
  { database, afterCommit }: Transaction,
  { kind, authorId, groupId }: { kind: PostKind; authorId: string; groupId: string | null },
): Promise<void> {
  const audienceRooms = groupId ? [getGroupRoom(groupId)] : await listFollowerRooms(database, authorId);
  afterCommit((realtime) =>
    realtime.invalidateQueries(
      [getUserRoom(authorId), ...audienceRooms],
      kind === 'story' ? STORY_QUERY_ENDPOINTS : POST_QUERY_ENDPOINTS,
    ),
  );
}

/** After a comment or reaction changes: refreshes the counts that `userIds` see. Others refetch on focus. */
export function invalidatePostCounts({ afterCommit }: Transaction, userIds: string[]): void {
  afterCommit((realtime) =>
    realtime.invalidateQueries(userIds.map(getUserRoom), [
      listFeedEndpoint,
      listUserPostsEndpoint,
      getPostEndpoint,
    ]),
  );
}

/** After `actorId` adds or deletes a comment: also refreshes the post's screen for everyone who commented. */
export async function invalidateComments(
  transaction: Transaction,
  post: { id: string; authorId: string },
  actorId: string,
): Promise<void> {
  const commenters = await transaction.database
    .selectFrom('comments')
    .select('authorId')
    .distinct()
    .where('postId', '=', post.id)
    .execute();
  const rooms = [actorId, post.authorId, ...commenters.map(({ authorId }) => authorId)].map(getUserRoom);
  transaction.afterCommit((realtime) =>
    realtime.invalidateQueries(rooms, [getPostEndpoint, listCommentsEndpoint]),
  );
  invalidatePostCounts(transaction, [actorId, post.authorId]);
}
