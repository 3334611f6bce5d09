import { ApiError, ERRORS } from '@protocol/errors';
import { sql, type RawBuilder } from 'kysely';
import { deleteBlobReferences } from '../blobs/references';
import type { Transaction } from '../database/transaction';
import { buildCanDeletePost } from './access-rules';
import { invalidateFeeds } from './invalidation';

/** Comments, reactions and story views go by cascade, and media by blob garbage collection. */
async function deleteMatchingPosts(transaction: Transaction, condition: RawBuilder<boolean>): Promise<void> {
  const { database } = transaction;
  const deletedBySource = await database
    .with('deleted', (query) =>
      query.deleteFrom('posts').where(condition).returning(['id', 'kind', 'authorId', 'groupId']),
    )
    .selectFrom('deleted')
    .select(['kind', 'authorId', 'groupId', sql<string[]>`array_agg(id)`.as('postIds')])
    .groupBy(['kind', 'authorId', 'groupId'])
    .execute();
  for (const { postIds, ...source } of deletedBySource) {
    await deleteBlobReferences(database, 'post', postIds);
    await invalidateFeeds(transaction, source);
  }
}

/** Succeeds when the post is already gone. */
export async function deletePost(transaction: Transaction, userId: string, postId: string): Promise<void> {
  const post = await transaction.database
    .selectFrom('posts')
    .select(buildCanDeletePost(userId).as('canDelete'))
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!post) return;
  if (!post.canDelete) throw new ApiError(ERRORS.forbidden);
  await deleteMatchingPosts(transaction, sql`id = ${postId}`);
}

export function deleteExpiredStories(transaction: Transaction): Promise<void> {
  return deleteMatchingPosts(transaction, sql`expires_at <= ${transaction.now}`);
}

export function deleteGroupPosts(transaction: Transaction, groupId: string): Promise<void> {
  return deleteMatchingPosts(transaction, sql`group_id = ${groupId}`);
}

export async function deleteUserFeedData(transaction: Transaction, userId: string): Promise<void> {
  const { database } = transaction;
  await deleteMatchingPosts(transaction, sql`author_id = ${userId}`);
  await database.deleteFrom('comments').where('authorId', '=', userId).execute();
  await database.deleteFrom('postReactions').where('userId', '=', userId).execute();
  await database.deleteFrom('storyViews').where('viewerId', '=', userId).execute();
}
