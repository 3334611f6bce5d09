import { ApiError, ERRORS } from '@protocol/errors';
import { sql, type Expression } from 'kysely';
import { deleteBlobReferences, insertBlobReferences, lockReferableBlobs } from '../blobs/references';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';

/** Creates the archive if needed. Returns the subset of `blobIds` that could not be referenced. */
export async function addArchiveBlobs(
  { database, now }: Transaction,
  archive: { id: string; userId: string },
  blobIds: string[],
): Promise<string[]> {
  // The update changes nothing: it locks the row and checks its owner.
  await database
    .insertInto('historyArchives')
    .values({ ...archive, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ userId: archive.userId })
        .where('historyArchives.userId', '=', archive.userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(ERRORS.forbidden));

  const referableIds = await lockReferableBlobs(database, blobIds);
  const references = [...referableIds].map((blobId) => ({ holderId: archive.id, blobId }));
  await insertBlobReferences(database, 'historyArchive', references);
  return blobIds.filter((blobId) => !referableIds.has(blobId));
}

/** Deletes the archives that match `condition`, except those that are an account's backup. */
export async function deleteArchives(database: Database, condition: Expression<boolean>): Promise<void> {
  const archives = await database
    .deleteFrom('historyArchives')
    .where(condition)
    .where(sql<boolean>`not exists (select from backups where archive_id = history_archives.id)`)
    .returning('id')
    .execute();
  const archiveIds = archives.map(({ id }) => id);
  await deleteBlobReferences(database, 'historyArchive', archiveIds);
}
