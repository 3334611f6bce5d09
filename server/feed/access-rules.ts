import { sql, type RawBuilder } from 'kysely';
import {
  buildHasBlocked,
  buildIsBlockedEitherWay,
  buildIsFollowing,
  buildIsProfileVisible,
  type UserIdOperand,
} from '../privacy/relationships';
import { buildIsActiveUser } from '../users/profiles';

// SQL predicates over the `posts` row, and for comments also the `comments` row, of the enclosing query.

export interface Viewer {
  userId: string;
  now: Date;
}

const POST_AUTHOR_ID = sql.ref<string>('posts.authorId');
const COMMENT_AUTHOR_ID = sql.ref<string>('comments.authorId');

/** Null unless the post is in a group of which `userId` is a current member. */
function buildGroupRole(userId: string): RawBuilder<string | null> {
  return sql`(
    select role from conversation_members
    where conversation_id = posts.group_id and user_id = ${userId} and left_seq is null)`;
}

function buildIsGroupAdmin(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(${buildGroupRole(userId)} is not distinct from 'admin')`;
}

/** A block hides content in both directions, but nobody escapes moderation by blocking a group's admin. */
function buildIsHiddenByBlock(authorId: UserIdOperand, viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    ${buildHasBlocked(viewerId, authorId)}
    or (${buildHasBlocked(authorId, viewerId)} and not ${buildIsGroupAdmin(viewerId)}))`;
}

/** The audience reads a post, and reads and writes its comments and reactions. */
export function buildIsInAudience(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    select ${buildIsActiveUser('author')} and case posts.audience
      when 'group' then ${buildGroupRole(viewerId)} is not null and not ${buildIsHiddenByBlock(POST_AUTHOR_ID, viewerId)}
      when 'followers' then ${buildIsProfileVisible('author', viewerId)}
        and (author.id = ${viewerId} or ${buildIsFollowing(viewerId, POST_AUTHOR_ID)})
      else ${buildIsProfileVisible('author', viewerId)}
    end
    from users author where author.id = posts.author_id)`;
}

/** An author who has left a group still reads their own posts in it, in order to delete them. */
export function buildCanReadPost({ userId, now }: Viewer): RawBuilder<boolean> {
  return sql<boolean>`(
    (posts.expires_at is null or posts.expires_at > ${now})
    and (posts.author_id = ${userId} or ${buildIsInAudience(userId)}))`;
}

export function buildCanDeletePost(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(posts.author_id = ${userId} or ${buildIsGroupAdmin(userId)})`;
}

/**
 * For a viewer in the post's audience. A block between a commenter and the post's author hides the comment
 * from everyone else too, since that author could not see it to delete it.
 */
export function buildIsCommentVisible(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(comments.author_id = ${viewerId} or (
    (select ${buildIsActiveUser('commenter')} from users commenter where commenter.id = comments.author_id)
    and not ${buildIsHiddenByBlock(COMMENT_AUTHOR_ID, viewerId)}
    and not ${buildIsBlockedEitherWay(COMMENT_AUTHOR_ID, POST_AUTHOR_ID)}))`;
}

export function buildCanDeleteComment(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(comments.author_id = ${userId} or ${buildCanDeletePost(userId)})`;
}
