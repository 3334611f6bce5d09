import type { MailboxItem } from '@protocol/entries';
import { LIMITS } from '@protocol/limits';
import type { MailboxRow } from '@protocol/streams';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import type { Realtime } from '../infrastructure/realtime';
import { announceMailboxRows } from './announcements';

export interface MailboxWrite {
  deviceId: string;
  item: MailboxItem;
}

export function serializeMailboxWrites(writes: MailboxWrite[]): string {
  return JSON.stringify(writes.map(({ deviceId, item }) => ({ deviceId, itemId: item.id, item })));
}

/** An INSERT of the output of `serializeMailboxWrites`. It returns the new ids, which ascend in that order. */
export function buildMailboxInsert(
  records: RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
): RawBuilder<{ id: number }> {
  return sql`
    insert into mailbox (device_id, item_id, byte_count, item)
    select "deviceId", "itemId", octet_length(item::text), item
    from json_to_recordset(${records}) as record ("deviceId" uuid, "itemId" uuid, item json)
    where ${condition}
    returning id`;
}

export function announceMailboxWrites(realtime: Realtime, writes: MailboxWrite[], rowIds: number[]): void {
  const rows = writes.map(({ deviceId, item }, index) => ({ deviceId, item, rowId: rowIds[index] ?? 0 }));
  announceMailboxRows(realtime, rows);
}

export async function writeMailboxRows(transaction: Transaction, writes: MailboxWrite[]): Promise<void> {
  const records = sql.val(serializeMailboxWrites(writes));
  const { rows } = await buildMailboxInsert(records, sql`true`).execute(transaction.database);
  const rowIds = rows.map(({ id }) => id);
  transaction.afterCommit((realtime) => announceMailboxWrites(realtime, writes, rowIds));
}

/** A page ends with the row that reaches the byte cap, so it always holds at least one row. */
export async function readMailboxPage(
  database: Database,
  deviceId: string,
  afterRowId: number,
): Promise<{ rows: MailboxRow[]; hasMore: boolean }> {
  const { rows } = await sql<MailboxRow & { totalBytes: number }>`
    select id as row_id, item, total_bytes from (
      select id, item, byte_count, sum(byte_count) over (order by id) as total_bytes
      from (
        select * from mailbox where device_id = ${deviceId} and id > ${afterRowId} order by id limit ${LIMITS.streamPageRows}
      ) candidates
    ) page
    where total_bytes - byte_count < ${LIMITS.streamPageBytes}
    order by id`.execute(database);
  return {
    rows: rows.map(({ rowId, item }) => ({ rowId, item })),
    hasMore:
      rows.length === LIMITS.streamPageRows || (rows.at(-1)?.totalBytes ?? 0) >= LIMITS.streamPageBytes,
  };
}
