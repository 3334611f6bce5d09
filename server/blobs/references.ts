import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import { sql } from 'kysely';
import type { BlobHolderKind, Database } from '../database/schema';

export interface BlobHolder {
  kind: BlobHolderKind;
  id: string;
}

export interface BlobReference {
  holderId: string;
  blobId: string;
}

/** Returns the subset of `blobIds` that may gain a reference, and keeps it from deletion until commit. */
export async function lockReferableBlobs(database: Database, blobIds: string[]): Promise<Set<string>> {
  if (blobIds.length === 0) return new Set();
  const rows = await database
    .selectFrom('blobs')
    .select('id')
    .where(sql<boolean>`id = any(${blobIds})`)
    .where('completedAt', 'is not', null)
    .where('isPostMedia', '=', false)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** The caller has locked the blobs with `lockReferableBlobs`. */
export async function insertBlobReferences(
  database: Database,
  holderKind: BlobHolderKind,
  references: BlobReference[],
): Promise<void> {
  if (references.length === 0) return;
  const blobIds = references.map(({ blobId }) => blobId);
  await sql`
    with marked as (update blobs set was_referenced = true where id = any(${blobIds}) and not was_referenced)
    insert into blob_references (holder_kind, holder_id, blob_id)
    select ${holderKind}, * from unnest(${references.map(({ holderId }) => holderId)}::uuid[], ${blobIds}::uuid[])
    on conflict do nothing`.execute(database);
}

export async function deleteBlobReferences(
  database: Database,
  holderKind: BlobHolderKind,
  holderIds: string[],
): Promise<void> {
  await database
    .deleteFrom('blobReferences')
    .where('holderKind', '=', holderKind)
    .where(sql<boolean>`holder_id = any(${holderIds})`)
    .execute();
}

/** Makes `blobIds` the holder's only references. Call it in the transaction that writes the holder. */
export async function replaceBlobReferences(
  database: Database,
  holder: BlobHolder,
  blobIds: string[],
): Promise<void> {
  const referableIds = await lockReferableBlobs(database, blobIds);
  const missingIds = blobIds.filter((blobId) => !referableIds.has(blobId));
  if (missingIds.length > 0) throw new ApiError(ENTRY_ERRORS.blobsMissing, { blobIds: missingIds });
  await deleteBlobReferences(database, holder.kind, [holder.id]);
  await insertBlobReferences(
    database,
    holder.kind,
    blobIds.map((blobId) => ({ holderId: holder.id, blobId })),
  );
}
