import { ApiError, ERRORS } from '@protocol/errors';
import { FEED_ERRORS, FEED_LIMITS, type CommentInput, type PostComment } from '@protocol/feed';
import type { Page } from '@protocol/paging';
import { sql } from 'kysely';
import { buildPage } from '../database/paging';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { evaluatePredicate } from '../privacy/relationships';
import { announceActivity } from '../push/announce-activity';
import { buildCanDeleteComment, buildIsCommentVisible, buildIsInAudience } from './access-rules';
import { invalidateComments, invalidatePostCounts } from './invalidation';
import { buildCommentJson } from './post-json';
import { parseSeqCursor } from './post-queries';

// Comments and reactions. Stories take neither.

/** With `shouldLock`, the post cannot be deleted until the transaction ends. */
async function requireAudienceAccess(
  database: Database,
  userId: string,
  postId: string,
  { shouldLock }: { shouldLock: boolean },
): Promise<{ id: string; authorId: string }> {
  const post = await database
    .selectFrom('posts')
    .select(['id', 'authorId'])
    .where('id', '=', postId)
    .where('kind', '=', 'post')
    .where(buildIsInAudience(userId))
    .$if(shouldLock, (query) => query.forKeyShare())
    .executeTakeFirst();
  if (!post) throw new ApiError(FEED_ERRORS.postUnavailable);
  return post;
}

export async function setPostReaction(
  transaction: Transaction,
  userId: string,
  { postId, emoji }: { postId: string; emoji: string | null },
): Promise<void> {
  const { database, now } = transaction;
  const post = await requireAudienceAccess(database, userId, postId, { shouldLock: true });
  if (emoji === null) {
    await database
      .deleteFrom('postReactions')
      .where('postId', '=', postId)
      .where('userId', '=', userId)
      .execute();
  } else {
    await database
      .insertInto('postReactions')
      .values({ postId, userId, emoji, createdAt: now })
      .onConflict((conflict) => conflict.columns(['postId', 'userId']).doUpdateSet({ emoji, createdAt: now }))
      .execute();
  }
  invalidatePostCounts(transaction, [userId, post.authorId]);
}

export async function listComments(
  database: Database,
  viewerId: string,
  { postId, cursor }: { postId: string; cursor?: string },
): Promise<Page<PostComment>> {
  await requireAudienceAccess(database, viewerId, postId, { shouldLock: false });
  const rows = await database
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select([buildCommentJson(viewerId).as('item'), 'comments.seq as cursor'])
    .where('postId', '=', postId)
    .where('comments.seq', '<', parseSeqCursor(cursor))
    .where(buildIsCommentVisible(viewerId))
    .orderBy('comments.seq', 'desc')
    .limit(FEED_LIMITS.commentsPerPage + 1)
    .execute();
  return buildPage(rows, FEED_LIMITS.commentsPerPage);
}

/** A repeated `commentId` changes nothing. */
export async function addComment(
  transaction: Transaction,
  authorId: string,
  { postId, commentId, text }: CommentInput,
): Promise<void> {
  const { database, now } = transaction;
  const post = await requireAudienceAccess(database, authorId, postId, { shouldLock: true });
  const inserted = await database
    .insertInto('comments')
    .values({ id: commentId, postId, authorId, text, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return;
  await invalidateComments(transaction, post, authorId);
  // An author who has left the post's group may not learn who comments there.
  const isAuthorInAudience = sql<boolean>`(select ${buildIsInAudience(post.authorId)} from posts where id = ${postId})`;
  if (!(await evaluatePredicate(database, isAuthorInAudience))) return;
  await announceActivity(transaction, {
    actorId: authorId,
    recipientIds: [post.authorId],
    subject: { kind: 'comment', postId },
  });
}

/** Succeeds when the comment is already gone. */
export async function deleteComment(
  transaction: Transaction,
  userId: string,
  commentId: string,
): Promise<void> {
  const { database } = transaction;
  const comment = await database
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select(['postId', 'posts.authorId as postAuthorId', buildCanDeleteComment(userId).as('canDelete')])
    .where('comments.id', '=', commentId)
    .executeTakeFirst();
  if (!comment) return;
  if (!comment.canDelete) throw new ApiError(ERRORS.forbidden);
  // Before the deletion, while the comment's author still counts as a commenter.
  await invalidateComments(transaction, { id: comment.postId, authorId: comment.postAuthorId }, userId);
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}
