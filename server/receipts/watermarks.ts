import type { LowestWatermarks, Watermark } from '@protocol/receipts';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../auth/sessions';
import { getConversationRooms } from '../conversations/audience';
import type { Database } from '../database/schema';
import type { Room } from '../infrastructure/realtime';

export type WatermarkKind = 'delivered' | 'read';
export type ReportedWatermark = Watermark & Caller;

function buildReportedRows(watermarks: ReportedWatermark[]): RawBuilder<unknown> {
  return sql`unnest(
    ${watermarks.map(({ conversationId }) => conversationId)}::uuid[],
    ${watermarks.map(({ userId }) => userId)}::uuid[],
    ${watermarks.map(({ deviceId }) => deviceId)}::uuid[],
    ${watermarks.map(({ seq }) => seq)}::integer[]
  ) as reported (conversation_id, user_id, device_id, seq)`;
}

// A device cannot acknowledge entries that do not exist yet.
const CLAMPED_SEQ = sql`least(max(reported.seq), (select last_seq from conversations where id = reported.conversation_id))`;

/** Returns the watermarks that rose. */
export async function raiseWatermarks(
  database: Database,
  kind: WatermarkKind,
  watermarks: ReportedWatermark[],
  now: Date,
): Promise<(Watermark & { userId: string })[]> {
  const column = sql.raw(`${kind}_seq`);
  const { rows } = await sql<Watermark & { userId: string }>`
    update conversation_members member
    set ${column} = highest.seq, last_read_at = ${kind === 'read' ? now : sql`last_read_at`}
    from (
      select conversation_id, user_id, ${CLAMPED_SEQ} as seq from ${buildReportedRows(watermarks)}
      group by conversation_id, user_id order by conversation_id, user_id
    ) highest
    where member.conversation_id = highest.conversation_id and member.user_id = highest.user_id and ${column} < highest.seq
    returning member.conversation_id, member.user_id, highest.seq`.execute(database);
  return rows;
}

export async function advanceLogCursors(database: Database, watermarks: ReportedWatermark[]): Promise<void> {
  await sql`
    update log_grants set cursor_seq = highest.seq
    from (
      select conversation_id, device_id, ${CLAMPED_SEQ} as seq from ${buildReportedRows(watermarks)}
      group by conversation_id, device_id order by conversation_id, device_id
    ) highest
    where log_grants.conversation_id = highest.conversation_id and log_grants.device_id = highest.device_id
      and cursor_seq < highest.seq`.execute(database);
}

export async function loadLowestWatermarks(
  database: Database,
  kind: WatermarkKind,
  conversationIds: string[],
): Promise<{ rooms: Room[]; payload: LowestWatermarks }[]> {
  const lowest = sql<LowestWatermarks['lowest']>`(
    select coalesce(json_agg(json_build_object('userId', user_id, 'seq', seq) order by seq), '[]') from (
      select user_id, ${sql.raw(`${kind}_seq`)} as seq from conversation_members
      where conversation_id = conversations.id and left_seq is null order by seq limit 2
    ) member)`;
  const rows = await database
    .selectFrom('conversations')
    .select(['id', 'lowUserId', 'highUserId', lowest.as('lowest')])
    .where(sql<boolean>`id = any(${conversationIds})`)
    .execute();
  return rows.map((row) => ({
    rooms: getConversationRooms(row),
    payload: { conversationId: row.id, lowest: row.lowest },
  }));
}
