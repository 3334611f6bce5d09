import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './schema';

// Above what a conversation, or the whole server, can have used between a backup and its restore.
const SEQUENCE_GAP = 1_000_000;
const MAILBOX_ID_GAP = 1_000_000_000_000;

// A dump is restored into another cluster, database or table. Point-in-time recovery starts another timeline.
const FINGERPRINT = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'conversations'::regclass::oid,
  left(pg_walfile_name(pg_current_wal_lsn()), 8))`;

/**
 * Devices remember what a restored database has forgotten. They would skip entries that reuse a sequence number,
 * and could not decrypt a handshake that reuses a one-time prekey.
 */
export async function recoverFromRestore(database: Database, logger: Logger): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ isRestored: boolean | null }>`
      select fingerprint <> ${FINGERPRINT} as is_restored from database_origin for update`.execute(
      transaction,
    );
    await sql`update database_origin set fingerprint = ${FINGERPRINT}`.execute(transaction);
    if (!rows[0]?.isRestored) return;

    // A direct chat stays hidden from its recipient while last_seq is 0.
    await sql`
      update conversations
      set last_seq = case when last_seq > 0 then last_seq + ${SEQUENCE_GAP} else 0 end,
        roster_version = roster_version + ${SEQUENCE_GAP}`.execute(transaction);
    await sql`select setval('mailbox_id_seq', nextval('mailbox_id_seq') + ${MAILBOX_ID_GAP})`.execute(
      transaction,
    );
    await transaction.deleteFrom('oneTimePrekeys').execute();
    logger.warn('the database was restored or moved: advanced sequence numbers and deleted one-time prekeys');
  });
}
