import { SECOND_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './schema';

// Above what a conversation can have used between a backup and its restore.
const MIN_SEQUENCE_GAP = 1_000_000;
const MAILBOX_GAP_FACTOR = 1_000_000;

// A dump is restored into another cluster, database or table. Point-in-time recovery starts another timeline.
const FINGERPRINT = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'conversations'::regclass::oid,
  left(pg_walfile_name(pg_current_wal_lsn()), 8))`;

/** Grows by one per second of the backup's age, so that a second restore of it passes the first. */
async function computeSequenceGap(database: Database, now: number): Promise<number> {
  const { lastMessageAt } = await database
    .selectFrom('conversations')
    .select(({ fn }) => fn.max('lastMessageAt').as('lastMessageAt'))
    .executeTakeFirstOrThrow();
  return MIN_SEQUENCE_GAP + Math.floor((now - (lastMessageAt?.getTime() ?? now)) / SECOND_MS);
}

/**
 * Devices remember what a restored database has forgotten. They would skip entries that reuse a sequence number or
 * precede their sync cursor, and could not decrypt a handshake that reuses a one-time prekey.
 */
export async function recoverFromRestore(database: Database, now: number, logger: Logger): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ isRestored: boolean | null }>`
      select fingerprint <> ${FINGERPRINT} as is_restored from database_origin for update`.execute(
      transaction,
    );
    await sql`update database_origin set fingerprint = ${FINGERPRINT}`.execute(transaction);
    if (!rows[0]?.isRestored) return;

    const gap = await computeSequenceGap(transaction, now);
    for (const statement of [
      sql`update database_origin set epoch = default`,
      sql`update conversations set last_seq = last_seq + ${gap}, roster_version = roster_version + ${gap}`,
      sql`select setval('mailbox_id_seq', nextval('mailbox_id_seq') + ${gap * MAILBOX_GAP_FACTOR})`,
      sql`delete from one_time_prekeys`,
    ])
      await statement.execute(transaction);
    logger.warn(
      { gap },
      'the database was restored or moved: advanced sequence numbers and deleted one-time prekeys',
    );
  });
}
