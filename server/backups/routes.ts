import {
  addArchiveBlobsEndpoint,
  BACKUP_LIMITS,
  commitBackupEndpoint,
  deleteArchiveEndpoint,
  getBackupEndpoint,
  lookUpTombstonesEndpoint,
} from '@protocol/backups';
import { HOUR_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { commitBackup, loadBackup } from './backups';
import { addArchiveBlobs, deleteArchives } from './history-archives';

export function registerBackups({ rest, database, jobs, hooks, runTransaction }: ServerContext): void {
  rest.addRoute(getBackupEndpoint, async (_input, { userId }) => ({
    backup: await loadBackup(database, userId),
  }));

  rest.addRoute(commitBackupEndpoint, async (backup, { userId }) => {
    await runTransaction((transaction) => commitBackup(transaction, userId, backup));
    return {};
  });

  rest.addRoute(addArchiveBlobsEndpoint, async ({ archiveId, blobIds }, { userId }) => ({
    missingBlobIds: await runTransaction((transaction) =>
      addArchiveBlobs(transaction, { id: archiveId, userId }, blobIds),
    ),
  }));

  rest.addRoute(deleteArchiveEndpoint, async ({ archiveId }, { userId }) => {
    await runTransaction((transaction) =>
      deleteArchives(transaction.database, sql`id = ${archiveId} and user_id = ${userId}`),
    );
    return {};
  });

  rest.addRoute(lookUpTombstonesEndpoint, async ({ messageIds }, { userId }) => {
    const tombstones = await database
      .selectFrom('entries')
      .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'entries.conversationId')
      .select('entries.id')
      .where(sql<boolean>`entries.id = any(${messageIds})`)
      .where('isDeleted', '=', true)
      .where('userId', '=', userId)
      .execute();
    return tombstones.map(({ id }) => id);
  });

  jobs.addJob('delete expired history archives', HOUR_MS, () =>
    runTransaction((transaction) => {
      const cutoffTime = new Date(transaction.now.getTime() - BACKUP_LIMITS.archiveLifetimeMs);
      return deleteArchives(transaction.database, sql`created_at < ${cutoffTime}`);
    }),
  );

  hooks.accountDeletion.push(async (transaction, userId) => {
    await transaction.database.deleteFrom('backups').where('userId', '=', userId).execute();
    await deleteArchives(transaction.database, sql`user_id = ${userId}`);
  });
}
