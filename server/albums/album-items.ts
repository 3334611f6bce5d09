import { randomUUID } from 'node:crypto';
import { ALBUM_ERRORS, ALBUM_LIMITS, type NewAlbumItem, type SealedAlbumItem } from '@protocol/albums';
import { ApiError } from '@protocol/errors';
import { deleteBlobReferences, replaceBlobReferences } from '../blobs/references';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';

export function listAlbumItems(database: Database, albumId: string): Promise<SealedAlbumItem[]> {
  return database
    .selectFrom('albumItems')
    .select(['blobId', 'sealedAttachment'])
    .where('albumId', '=', albumId)
    .orderBy('position', 'desc')
    .execute();
}

/** Each item holds its own blob references, so it outlives the message that it came from. */
export async function insertAlbumItem(
  { database, now }: Transaction,
  albumId: string,
  { blobId, thumbnailBlobId, sealedAttachment }: NewAlbumItem,
): Promise<void> {
  const inserted = await database
    .insertInto('albumItems')
    .values({ id: randomUUID(), albumId, blobId, sealedAttachment, addedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return;

  const { itemCount } = await database
    .selectFrom('albumItems')
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .where('albumId', '=', albumId)
    .executeTakeFirstOrThrow();
  if (itemCount > ALBUM_LIMITS.itemsPerAlbum) throw new ApiError(ALBUM_ERRORS.albumFull);

  const blobIds = thumbnailBlobId ? [blobId, thumbnailBlobId] : [blobId];
  await replaceBlobReferences(database, { kind: 'albumItem', id: inserted.id }, blobIds);
}

export async function deleteAlbumItem(database: Database, albumId: string, blobId: string): Promise<void> {
  const deleted = await database
    .deleteFrom('albumItems')
    .where((where) => where.and({ albumId, blobId }))
    .returning('id')
    .executeTakeFirst();
  if (deleted) await deleteBlobReferences(database, 'albumItem', [deleted.id]);
}
