import type { MailboxItem } from '@protocol/entries';
import { LIMITS } from '@protocol/limits';
import type { MailboxRow } from '@protocol/streams';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { announceMailboxRows } from './announcements';

export interface MailboxWrite {
  deviceId: string;
  item: MailboxItem;
}

export async function writeMailboxRows(
  { database, afterCommit }: Transaction,
  writes: MailboxWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const records = writes.map(({ deviceId, item }) => ({ deviceId, itemId: item.id, item }));
  // Identity values are drawn in input order, so the sorted ids line up with `writes`.
  const { rows } = await sql<{ id: number }>`
    with inserted as (
      insert into mailbox (device_id, item_id, byte_count, item)
      select "deviceId", "itemId", octet_length(item::text), item
      from json_to_recordset(${JSON.stringify(records)}) as record ("deviceId" uuid, "itemId" uuid, item json)
      returning id
    )
    select id from inserted order by id`.execute(database);
  const mailboxRows = rows.flatMap(({ id }, index) =>
    writes[index] ? [{ ...writes[index], rowId: id }] : [],
  );
  afterCommit((realtime) => announceMailboxRows(realtime, mailboxRows));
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
