import { groupBy } from '@protocol/collections';
import type { Entry } from '@protocol/entries';
import { newMessagesEvent, type MailboxRow } from '@protocol/streams';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction';
import { getDeviceRoom, getGroupRoom, type Realtime } from '../infrastructure/realtime';
import { toLogEntry } from './group-log';

// Each room gets one `message:new` per commit, however many entries the commit holds.

export function announceMailboxRows(realtime: Realtime, rows: (MailboxRow & { deviceId: string })[]): void {
  for (const [deviceId, deviceRows] of groupBy(rows, (row) => row.deviceId)) {
    realtime.emitEvent(
      getDeviceRoom(deviceId),
      newMessagesEvent,
      deviceRows.map(({ rowId, item }) => ({ rowId, item })),
    );
  }
}

export function announceLogEntries(realtime: Realtime, entries: Entry[]): void {
  for (const [groupId, groupEntries] of groupBy(entries, (entry) => entry.conversationId)) {
    realtime.emitEvent(
      getGroupRoom(groupId),
      newMessagesEvent,
      groupEntries.map((item) => ({ rowId: null, item })),
    );
  }
}

/**
 * A repeated send may mean that a process died between commit and announcement.
 * `recipientDeviceIds` is null for a group entry.
 */
export async function announceEntryAgain(
  { database, afterCommit }: Transaction,
  entryId: string,
  recipientDeviceIds: string[] | null,
): Promise<void> {
  if (recipientDeviceIds === null) {
    const rows = await database.selectFrom('entries').selectAll().where('id', '=', entryId).execute();
    afterCommit((realtime) => announceLogEntries(realtime, rows.map(toLogEntry)));
    return;
  }
  const rows = await database
    .selectFrom('mailbox')
    .select(['id as rowId', 'deviceId', 'item'])
    .where(sql<boolean>`device_id = any(${recipientDeviceIds})`)
    .where('itemId', '=', entryId)
    .execute();
  afterCommit((realtime) => announceMailboxRows(realtime, rows));
}
