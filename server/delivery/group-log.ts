import { CONVERSATION_ERRORS } from '@protocol/conversations';
import type { Entry } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { Database, DatabaseSchema } from '../database/schema';

type EntryRow = Selectable<DatabaseSchema['entries']>;

interface LogPage {
  entries: Entry[];
  throughSeq: number;
  hasMore: boolean;
}

export function toLogEntry(row: EntryRow): Entry {
  const { id, conversationId, seq, kind, senderId, senderDeviceId, targetId, blobIds, envelope, notice } =
    row;
  const sentAt = row.sentAt.getTime();
  if (notice) return { id, conversationId, seq, sentAt, kind: 'notice', notice };
  if (kind === 'notice' || !senderId || !senderDeviceId)
    throw new Error(`entry ${id} has neither a notice nor a sender`);
  return { id, conversationId, seq, sentAt, kind, senderId, senderDeviceId, targetId, blobIds, envelope };
}

/** The first page of a query for `entries` rows. A page ends with the row that reaches the byte cap. */
export async function readEntryPage(
  database: Database,
  entryQuery: RawBuilder<unknown>,
): Promise<Omit<LogPage, 'throughSeq'>> {
  const { rows } = await sql<EntryRow & { totalBytes: number }>`
    select * from (
      select *, sum(byte_count) over (order by seq) as total_bytes from (
        select *, coalesce(octet_length(envelope), 0) as byte_count from (${entryQuery}) selected
        order by seq limit ${LIMITS.streamPageRows}
      ) candidates
    ) page
    where total_bytes - byte_count < ${LIMITS.streamPageBytes}
    order by seq`.execute(database);
  return {
    entries: rows.map(toLogEntry),
    hasMore:
      rows.length === LIMITS.streamPageRows || (rows.at(-1)?.totalBytes ?? 0) >= LIMITS.streamPageBytes,
  };
}

export async function readLogPage(
  database: Database,
  caller: Caller,
  conversationId: string,
  afterSeq: number,
): Promise<LogPage> {
  const membership = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['leftSeq', 'lastSeq'])
    .where((where) => where.and({ conversationId, userId: caller.userId, kind: 'group' }))
    .executeTakeFirst();
  if (!membership) throw new ApiError(CONVERSATION_ERRORS.notMember);
  const endSeq = membership.leftSeq ?? membership.lastSeq;

  const { entries, hasMore } = await readEntryPage(
    database,
    sql`
      select entry.* from log_grants, lateral (
        select * from entries
        where entries.conversation_id = log_grants.conversation_id
          and seq > greatest(after_seq, ${afterSeq}) and seq <= least(through_seq, ${endSeq})
        order by seq limit ${LIMITS.streamPageRows}
      ) entry
      where log_grants.conversation_id = ${conversationId} and device_id = ${caller.deviceId}`,
  );
  const lastEntry = entries.at(-1);
  return { entries, throughSeq: hasMore && lastEntry ? lastEntry.seq : endSeq, hasMore };
}
