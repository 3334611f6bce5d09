import type { Post, PostComment, Story } from '@protocol/feed';
import type { Profile } from '@protocol/users';
import { sql, type RawBuilder } from 'kysely';
import { buildProfileJson } from '../users/profiles';
import {
  buildCanDeleteComment,
  buildCanDeletePost,
  buildIsCommentVisible,
  buildIsInAudience,
} from './access-rules';

// The wire format of the enclosing query's `posts` or `comments` row, as `viewerId` sees it.

export function buildEpochMs(timestamp: RawBuilder<unknown>): RawBuilder<number> {
  return sql<number>`(extract(epoch from ${timestamp}) * 1000)::bigint`;
}

export function buildAuthorJson(table: 'posts' | 'comments', viewerId: string): RawBuilder<Profile> {
  return sql<Profile>`(
    select ${buildProfileJson('users', viewerId)} from users where users.id = ${sql.ref(`${table}.authorId`)})`;
}

export function buildIsStorySeen(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (select from story_views where story_id = posts.id and viewer_id = ${viewerId})`;
}

function buildPublicationFields(viewerId: string): RawBuilder<unknown> {
  return sql`
    'id', posts.id,
    'author', ${buildAuthorJson('posts', viewerId)},
    'audience', posts.audience,
    'group', (select json_build_object('id', id, 'name', name) from groups where id = posts.group_id),
    'text', posts.text,
    'media', posts.media,
    'createdAt', ${buildEpochMs(sql`posts.created_at`)},
    'canDelete', ${buildCanDeletePost(viewerId)}`;
}

export function buildPostJson(viewerId: string): RawBuilder<Post> {
  return sql<Post>`(
    select json_build_object(
      ${buildPublicationFields(viewerId)},
      'canRespond', can_respond,
      'commentCount', (
        select count(*) from comments
        where can_respond and post_id = posts.id and ${buildIsCommentVisible(viewerId)}),
      'reactions', array(
        select json_build_object('emoji', emoji, 'count', count(*), 'isOwn', bool_or(user_id = ${viewerId}))
        from post_reactions where can_respond and post_id = posts.id
        group by emoji order by count(*) desc, min(created_at), emoji))
    -- offset 0 keeps the planner from repeating the predicate at each use.
    from (select ${buildIsInAudience(viewerId)} as can_respond offset 0) access)`;
}

export function buildStoryJson(viewerId: string): RawBuilder<Story> {
  return sql<Story>`json_build_object(
    ${buildPublicationFields(viewerId)},
    'expiresAt', ${buildEpochMs(sql`posts.expires_at`)},
    'isSeen', ${buildIsStorySeen(viewerId)})`;
}

export function buildCommentJson(viewerId: string): RawBuilder<PostComment> {
  return sql<PostComment>`json_build_object(
    'id', comments.id,
    'author', ${buildAuthorJson('comments', viewerId)},
    'text', comments.text,
    'createdAt', ${buildEpochMs(sql`comments.created_at`)},
    'canDelete', ${buildCanDeleteComment(viewerId)})`;
}
