import type { Entry } from '@protocol/entries';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction';
import { announceLogEntries } from './announcements';
import { writeMailboxRows, type MailboxWrite } from './mailbox';

export interface EntryWrite {
  entry: Entry;
  /** The per-device copies of a direct entry. Null for a group entry, which is read from the log. */
  mailboxWrites: MailboxWrite[] | null;
}

/** Stores entries that already have their sequence numbers, and announces them after commit. */
export async function writeEntries(transaction: Transaction, writes: EntryWrite[]): Promise<void> {
  await sql`
    with inserted as (
      insert into entries (id, conversation_id, seq, kind, sender_id, sender_device_id, target_id, blob_ids, sent_at, envelope, notice)
      select id, "conversationId", seq, kind, "senderId", "senderDeviceId", "targetId", coalesce("blobIds", '{}'),
        ${transaction.now}, envelope, notice
      from json_to_recordset(${JSON.stringify(writes.map(({ entry }) => entry))}) as entry (
        id uuid, "conversationId" uuid, seq integer, kind text, "senderId" uuid, "senderDeviceId" uuid,
        "targetId" uuid, "blobIds" uuid[], envelope text, notice jsonb)
      returning conversation_id, seq, kind
    )
    update conversations
    set last_seq = latest.seq,
      last_message_at = case when latest.has_message then ${transaction.now} else last_message_at end
    from (
      select conversation_id, max(seq) as seq, bool_or(kind = 'message') as has_message from inserted group by conversation_id
    ) latest
    where id = latest.conversation_id and id = any(${writes.map(({ entry }) => entry.conversationId)})`.execute(
    transaction.database,
  );

  await writeMailboxRows(
    transaction,
    writes.flatMap(({ mailboxWrites }) => mailboxWrites ?? []),
  );
  const logEntries = writes.flatMap(({ entry, mailboxWrites }) => (mailboxWrites ? [] : [entry]));
  transaction.afterCommit((realtime) => announceLogEntries(realtime, logEntries));
}
