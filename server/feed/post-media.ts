import { ApiError } from '@protocol/errors';
import { FEED_ERRORS } from '@protocol/feed';
import { sql } from 'kysely';
import { replaceBlobReferences } from '../blobs/references';
import type { Database } from '../database/schema';
import { evaluatePredicate } from '../privacy/relationships';
import { buildCanReadPost, type Viewer } from './access-rules';

/**
 * Makes `blobIds` the media of a post. From then on they are served to its audience only, so a blob that
 * another user uploaded, or that a message, album or avatar references, is refused.
 */
export async function attachPostMedia(
  database: Database,
  post: { id: string; authorId: string },
  blobIds: string[],
): Promise<void> {
  // A post that replaces an earlier version of itself may keep that version's media.
  await sql`
    update blobs set is_post_media = false
    where id = any(${blobIds})
      and id in (select blob_id from blob_references where holder_kind = 'post' and holder_id = ${post.id})`.execute(
    database,
  );
  await replaceBlobReferences(database, { kind: 'post', id: post.id }, blobIds);
  const { numAffectedRows } = await sql`
    update blobs set is_post_media = true
    where id = any(${blobIds}) and owner_id = ${post.authorId}
      and (select count(*) from blob_references where blob_id = blobs.id) = 1`.execute(database);
  if (Number(numAffectedRows) !== blobIds.length) throw new ApiError(FEED_ERRORS.postMediaInUse);
}

export function canReadPostMedia(database: Database, viewer: Viewer, blobId: string): Promise<boolean> {
  return evaluatePredicate(
    database,
    sql<boolean>`exists (
      select from blob_references join posts on posts.id = holder_id
      where blob_id = ${blobId} and holder_kind = 'post' and ${buildCanReadPost(viewer)})`,
  );
}
