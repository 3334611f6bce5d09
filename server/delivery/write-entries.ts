import { groupBy } from '@protocol/collections';
import type { Entry } from '@protocol/entries';
import { sql } from 'kysely';
import { defineStatement } from '../database/compiled-statement';
import type { Transaction } from '../database/transaction';
import type { Realtime } from '../infrastructure/realtime';
import { announceLogEntries } from './announcements';
import {
  announceMailboxWrites,
  buildMailboxInsert,
  serializeMailboxWrites,
  type MailboxWrite,
} from './mailbox';

export interface EntryWrite {
  entry: Entry;
  /** The roster version under which the entry was accepted. */
  rosterVersion: number;
  /** The per-device copies of a direct entry. Null for a group entry, which is read from the log. */
  mailboxWrites: MailboxWrite[] | null;
}

export class ConcurrentWriteError extends Error {}

const IS_UNCHANGED = sql`(select bool_and(is_unchanged) from locked)`;

const insertEntries = defineStatement(sql<{ rowIds: number[] }>`
    with locked as materialized (
      select batch.*, last_seq + 1 = "firstSeq" and roster_version = "rosterVersion" as is_unchanged
      from json_to_recordset($1) as batch (
        id uuid, "rosterVersion" integer, "firstSeq" integer, "lastSeq" integer, "hasMessage" boolean)
      join conversations using (id)
      order by id for no key update of conversations
    ), advanced as (
      update conversations
      set last_seq = "lastSeq", changed_xid = default,
        last_message_at = case when "hasMessage" then $4 else last_message_at end
      from locked where conversations.id = locked.id and ${IS_UNCHANGED}
    ), new_entries as (
      insert into entries (id, conversation_id, seq, kind, sender_id, sender_device_id, target_id, blob_ids, sent_at, envelope, notice)
      select id, "conversationId", seq, kind, "senderId", "senderDeviceId", "targetId", coalesce("blobIds", '{}'),
        $4, envelope, notice
      from json_to_recordset($2) as entry (
        id uuid, "conversationId" uuid, seq integer, kind text, "senderId" uuid, "senderDeviceId" uuid,
        "targetId" uuid, "blobIds" uuid[], envelope text, notice jsonb)
      where ${IS_UNCHANGED}
    ), new_rows as (${buildMailboxInsert(sql`$3`, IS_UNCHANGED)})
    select to_json(array(select id from new_rows order by id)) as row_ids where ${IS_UNCHANGED}`);

function summarizeConversations(writes: EntryWrite[]): object[] {
  return [...groupBy(writes, ({ entry }) => entry.conversationId)].map(([id, group]) => ({
    id,
    rosterVersion: group[0]?.rosterVersion,
    firstSeq: group[0]?.entry.seq,
    lastSeq: group.at(-1)?.entry.seq,
    hasMessage: group.some(({ entry }) => entry.kind === 'message'),
  }));
}

export function listMailboxWrites(writes: EntryWrite[]): MailboxWrite[] {
  const mailboxWrites: MailboxWrite[] = [];
  for (const write of writes) if (write.mailboxWrites) mailboxWrites.push(...write.mailboxWrites);
  return mailboxWrites;
}

/** `rowIds` are the ids of the writes' mailbox rows, in order. */
export function announceEntryWrites(realtime: Realtime, writes: EntryWrite[], rowIds: number[]): void {
  announceMailboxWrites(realtime, listMailboxWrites(writes), rowIds);
  const logEntries = writes.filter((write) => write.mailboxWrites === null).map(({ entry }) => entry);
  announceLogEntries(realtime, logEntries);
}

/**
 * Stores entries that already have their sequence numbers, in one statement, and announces them after commit.
 * The statement locks the conversations. If one has gained an entry or changed its roster since it was read,
 * nothing is written and this throws a ConcurrentWriteError.
 */
export async function writeEntries(transaction: Transaction, writes: EntryWrite[]): Promise<void> {
  const { database, now } = transaction;
  const [row] = await insertEntries(database, [
    JSON.stringify(summarizeConversations(writes)),
    JSON.stringify(writes.map(({ entry }) => entry)),
    serializeMailboxWrites(listMailboxWrites(writes)),
    now,
  ]);
  if (!row) throw new ConcurrentWriteError('a conversation changed between the read and the write');
  transaction.afterCommit((realtime) => announceEntryWrites(realtime, writes, row.rowIds));
}
