import type { Story, StoryAuthor } from '@protocol/feed';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { buildCanReadPost, type Viewer } from './access-rules';
import { buildFeedAuthorIds, buildFeedGroupIds } from './feed-sources';
import { buildAuthorJson, buildEpochMs, buildIsStorySeen, buildStoryJson } from './post-json';

export function listStoryAuthors(database: Database, viewer: Viewer): Promise<StoryAuthor[]> {
  const { userId } = viewer;
  return database
    .selectFrom('posts')
    .select([
      buildAuthorJson('posts', userId).as('author'),
      sql<boolean>`bool_or(not ${buildIsStorySeen(userId)})`.as('hasUnseen'),
      buildEpochMs(sql`max(expires_at)`).as('expiresAt'),
    ])
    .where('kind', '=', 'story')
    .where(
      sql<boolean>`(
        author_id = any(array${buildFeedAuthorIds(userId)}) or group_id = any(array${buildFeedGroupIds(userId)}))`,
    )
    .where(buildCanReadPost(viewer))
    .groupBy('authorId')
    .orderBy(sql`author_id = ${userId}`, 'desc')
    .orderBy('hasUnseen', 'desc')
    .orderBy(({ fn }) => fn.max('seq'), 'desc')
    .execute();
}

export async function listUserStories(
  database: Database,
  viewer: Viewer,
  authorId: string,
): Promise<Story[]> {
  const rows = await database
    .selectFrom('posts')
    .select(buildStoryJson(viewer.userId).as('story'))
    .where('authorId', '=', authorId)
    .where('kind', '=', 'story')
    .where(buildCanReadPost(viewer))
    .orderBy('seq')
    .execute();
  return rows.map(({ story }) => story);
}

/** Does nothing for a story that the viewer cannot read. */
export async function markStorySeen(database: Database, viewer: Viewer, storyId: string): Promise<void> {
  await sql`
    insert into story_views (story_id, viewer_id)
    select id, ${viewer.userId} from posts
    where id = ${storyId} and kind = 'story' and ${buildCanReadPost(viewer)}
    for key share
    on conflict do nothing`.execute(database);
}
