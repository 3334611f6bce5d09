import { ALBUM_ERRORS, ALBUM_LIMITS, type SealedAlbum } from '@protocol/albums';
import { ApiError, ERRORS } from '@protocol/errors';
import { sql } from 'kysely';
import { deleteBlobReferences } from '../blobs/references';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';

type AlbumKeys = Pick<SealedAlbum, 'id' | 'wrappedKeys'>;

export function listAlbums(database: Database, ownerId: string): Promise<SealedAlbum[]> {
  return database
    .selectFrom('albums')
    .select([
      'id',
      'wrappedKeys',
      'sealedName',
      sql<number>`(select count(*) from album_items where album_id = albums.id)`.as('itemCount'),
      sql<SealedAlbum['latestItem']>`(
        select json_build_object('blobId', blob_id, 'sealedAttachment', sealed_attachment)
        from album_items where album_id = albums.id order by position desc limit 1)`.as('latestItem'),
    ])
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function listAlbumIds(database: Database, ownerId: string): Promise<string[]> {
  const albums = await database.selectFrom('albums').select('id').where('ownerId', '=', ownerId).execute();
  return albums.map(({ id }) => id);
}

export function requireOwnAlbum(database: Database, ownerId: string, albumId: string): Promise<AlbumKeys> {
  return database
    .selectFrom('albums')
    .select(['id', 'wrappedKeys'])
    .where((where) => where.and({ id: albumId, ownerId }))
    .executeTakeFirstOrThrow(() => new ApiError(ALBUM_ERRORS.albumNotFound));
}

export async function insertAlbum(
  { database, now }: Transaction,
  ownerId: string,
  album: AlbumKeys & { sealedName: string },
): Promise<void> {
  const albumIds = await listAlbumIds(database, ownerId);
  if (albumIds.includes(album.id)) return;
  if (albumIds.length >= ALBUM_LIMITS.albumsPerAccount) throw new ApiError(ALBUM_ERRORS.albumLimitReached);
  await database
    .insertInto('albums')
    .values({ ...album, ownerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(ERRORS.forbidden));
}

export async function addWrappedKeys(
  database: Database,
  album: AlbumKeys,
  addedKeys: SealedAlbum['wrappedKeys'],
): Promise<void> {
  const wrappedKeys = { ...addedKeys, ...album.wrappedKeys };
  if (Object.keys(wrappedKeys).length > ALBUM_LIMITS.wrappedKeysPerAlbum) throw new ApiError(ERRORS.tooLarge);
  await database.updateTable('albums').set({ wrappedKeys }).where('id', '=', album.id).execute();
}

export async function deleteAlbums(database: Database, albumIds: string[]): Promise<void> {
  const items = await database
    .deleteFrom('albumItems')
    .where(sql<boolean>`album_id = any(${albumIds})`)
    .returning('id')
    .execute();
  const itemIds = items.map(({ id }) => id);
  await deleteBlobReferences(database, 'albumItem', itemIds);
  await sql`delete from albums where id = any(${albumIds})`.execute(database);
}
