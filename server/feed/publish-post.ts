import { isDeepStrictEqual } from 'node:util';
import { ApiError, ERRORS } from '@protocol/errors';
import { FEED_ERRORS, FEED_LIMITS, type PostInput } from '@protocol/feed';
import { listContentBlobIds } from '@protocol/message-content';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { lockOwnAccount } from '../users/profiles';
import { invalidateFeeds } from './invalidation';
import { attachPostMedia } from './post-media';

/** The lock makes a concurrent removal or group deletion wait for this post. */
async function lockGroupMembership(database: Database, groupId: string, userId: string): Promise<void> {
  await database.selectFrom('conversations').select('id').where('id', '=', groupId).forShare().execute();
  const membership = await database
    .selectFrom('conversationMembers')
    .innerJoin('groups', 'groups.id', 'conversationId')
    .select('role')
    .where('conversationId', '=', groupId)
    .where('userId', '=', userId)
    .where('leftSeq', 'is', null)
    .executeTakeFirst();
  if (!membership) throw new ApiError(FEED_ERRORS.postGroupUnavailable);
}

async function requireStoryCapacity({ database, now }: Transaction, authorId: string): Promise<void> {
  const { storyCount } = await database
    .selectFrom('posts')
    .select(({ fn }) => fn.countAll<number>().as('storyCount'))
    .where('authorId', '=', authorId)
    .where('kind', '=', 'story')
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (storyCount >= FEED_LIMITS.activeStoriesPerAuthor) throw new ApiError(FEED_ERRORS.tooManyStories);
}

/**
 * Publishes a post or story and resolves to its expiry. Repeating a request changes nothing. The same id
 * with other content is a draft that was edited after a lost response, and replaces the earlier version.
 */
export async function publishPost(
  transaction: Transaction,
  authorId: string,
  { postId: id, kind, audience, text, media }: PostInput,
): Promise<Date | null> {
  const { database, now } = transaction;
  const groupId = audience.type === 'group' ? audience.groupId : null;
  const post = { id, kind, authorId, audience: audience.type, groupId, text, media };
  await lockOwnAccount(database, authorId);
  if (groupId) await lockGroupMembership(database, groupId, authorId);

  const existing = await database
    .selectFrom('posts')
    .select(['id', 'kind', 'authorId', 'audience', 'groupId', 'text', 'media', 'expiresAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) {
    const { expiresAt, ...existingPost } = existing;
    if (existingPost.authorId !== authorId) throw new ApiError(ERRORS.forbidden);
    if (isDeepStrictEqual(existingPost, post)) return expiresAt;
    await database.deleteFrom('posts').where('id', '=', id).execute();
    await invalidateFeeds(transaction, existingPost);
  }

  if (kind === 'story') await requireStoryCapacity(transaction, authorId);
  const expiresAt = kind === 'story' ? new Date(now.getTime() + FEED_LIMITS.storyLifetimeMs) : null;
  await database
    .insertInto('posts')
    .values({ ...post, media: JSON.stringify(media), createdAt: now, expiresAt })
    .execute();
  await attachPostMedia(database, post, listContentBlobIds({ attachments: media }));
  await invalidateFeeds(transaction, post);
  return expiresAt;
}
