import { BACKUP_ERRORS, getBackupEndpoint, type Backup, type commitBackupEndpoint } from '@protocol/backups';
import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { lockOwnAccount } from '../users/profiles';
import { addArchiveBlobs, deleteArchives } from './history-archives';

export async function loadBackup(database: Database, userId: string): Promise<Backup | null> {
  const backup = await database
    .selectFrom('backups')
    .select(['archiveId', 'envelope', 'byteCount', 'createdAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return backup ? { ...backup, createdAt: backup.createdAt.getTime() } : null;
}

export async function commitBackup(
  transaction: Transaction,
  userId: string,
  { archiveId, envelope, partBlobIds, replacedArchiveId }: z.output<typeof commitBackupEndpoint.input>,
): Promise<void> {
  const { database, now } = transaction;
  await lockOwnAccount(database, userId);
  const currentArchiveId = (await loadBackup(database, userId))?.archiveId ?? null;
  if (currentArchiveId === archiveId) return;
  if (currentArchiveId !== replacedArchiveId) throw new ApiError(BACKUP_ERRORS.backupChanged);

  const missingIds = await addArchiveBlobs(transaction, { id: archiveId, userId }, partBlobIds);
  if (missingIds.length > 0) throw new ApiError(ENTRY_ERRORS.blobsMissing, { blobIds: missingIds });

  const byteCount = sql<number>`(select sum(byte_count) from blobs where id = any(${partBlobIds}))`;
  const backup = { archiveId, envelope, byteCount, createdAt: now };
  await database
    .insertInto('backups')
    .values({ userId, ...backup })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(backup))
    .execute();
  if (replacedArchiveId) await deleteArchives(database, sql`id = ${replacedArchiveId}`);
  transaction.afterCommit((realtime) => realtime.invalidateQueries(getUserRoom(userId), [getBackupEndpoint]));
}
