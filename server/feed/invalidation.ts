import { POST_QUERY_ENDPOINTS, STORY_QUERY_ENDPOINTS, type PostKind } from '@protocol/feed';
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

/** After a comment or reaction changes: refreshes the post for `actorId`, its author and its commenters. */
export async function invalidateResponses(
  { database, afterCommit }: Transaction,
  postId: string,
  actorId: string,
): Promise<void> {
  const participants = await database
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .union(database.selectFrom('comments').select('authorId').where('postId', '=', postId))
    .execute();
  const rooms = [actorId, ...participants.map(({ authorId }) => authorId)].map(getUserRoom);
  afterCommit((realtime) => realtime.invalidateQueries(rooms, POST_QUERY_ENDPOINTS));
}
