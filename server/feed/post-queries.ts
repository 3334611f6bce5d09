import { ApiError } from '@protocol/errors';
import { FEED_ERRORS, FEED_LIMITS, type Post } from '@protocol/feed';
import type { Page } from '@protocol/paging';
import { sql, type RawBuilder } from 'kysely';
import { buildPage } from '../database/paging';
import type { Database } from '../database/schema';
import { buildCanReadPost, type Viewer } from './access-rules';
import { buildFeedAuthorIds, buildFeedGroupIds } from './feed-sources';
import { buildPostJson } from './post-json';

const ROW_LIMIT = FEED_LIMITS.postsPerPage + 1;

/** The exclusive upper bound of `seq` for the page that `cursor` names. */
export function parseSeqCursor(cursor: string | undefined): number {
  return cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
}

async function loadPostPage(
  database: Database,
  viewer: Viewer,
  condition: RawBuilder<boolean>,
): Promise<Page<Post>> {
  const rows = await database
    .selectFrom('posts')
    .select([buildPostJson(viewer.userId).as('item'), 'seq as cursor'])
    .where('kind', '=', 'post')
    .where(condition)
    .where(buildCanReadPost(viewer))
    .orderBy('seq', 'desc')
    .limit(ROW_LIMIT)
    .execute();
  return buildPage(rows, FEED_LIMITS.postsPerPage);
}

/**
 * The `seq` of the newest posts among many sources. `isFromSource` relates `posts` to `source.id`.
 * One index probe finds each source's newest post. Only the ROW_LIMIT sources with the newest of those
 * can contribute to a page, so the cost follows the number of sources and not the number of posts.
 */
function buildNewestSeqs(
  sourceIds: RawBuilder<string>,
  isFromSource: RawBuilder<boolean>,
  beforeSeq: number,
): RawBuilder<number> {
  const sourcePosts = sql`
    select seq from posts where ${isFromSource} and kind = 'post' and seq < ${beforeSeq} order by seq desc`;
  return sql<number>`
    select post.seq
    from (
      select source.id from ${sourceIds} source, lateral (${sourcePosts} limit 1) newest
      order by newest.seq desc limit ${ROW_LIMIT}
    ) source, lateral (${sourcePosts} limit ${ROW_LIMIT}) post`;
}

export function listFeedPosts(database: Database, viewer: Viewer, cursor?: string): Promise<Page<Post>> {
  const beforeSeq = parseSeqCursor(cursor);
  const authorSeqs = buildNewestSeqs(
    buildFeedAuthorIds(viewer.userId),
    sql`author_id = source.id and group_id is null`,
    beforeSeq,
  );
  const groupSeqs = buildNewestSeqs(
    buildFeedGroupIds(viewer.userId),
    sql`group_id = source.id and ${buildCanReadPost(viewer)}`,
    beforeSeq,
  );
  return loadPostPage(
    database,
    viewer,
    sql`seq = any(array(${authorSeqs} union all ${groupSeqs} order by seq desc limit ${ROW_LIMIT}))`,
  );
}

export function listUserPosts(
  database: Database,
  viewer: Viewer,
  authorId: string,
  cursor?: string,
): Promise<Page<Post>> {
  return loadPostPage(database, viewer, sql`author_id = ${authorId} and seq < ${parseSeqCursor(cursor)}`);
}

export async function loadPost(database: Database, viewer: Viewer, postId: string): Promise<Post> {
  const [post] = (await loadPostPage(database, viewer, sql`id = ${postId}`)).items;
  if (!post) throw new ApiError(FEED_ERRORS.postUnavailable);
  return post;
}
