import type { HistoryOffer, HistoryPage, LogRange } from '@protocol/group-history';
import { MINUTE_MS, SECOND_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { readEntryPage } from '../delivery/group-log';
import { buildHistoryAfterSeq, buildHistoryEntries } from './history-window';

const OFFERS_PER_ROUND = 3;
const OFFER_ROUND_INTERVAL_MS = 10 * SECOND_MS;
const OFFER_TIMEOUT_MS = MINUTE_MS;
const MAX_OFFERS_PER_DEVICE = 3;

/** Whether the `group_history_requests` row named `request` still covers an entry. */
export const REQUEST_HAS_ENTRIES = sql<boolean>`exists ${buildHistoryEntries(sql.ref('request.groupId'), sql.ref('request.throughSeq'))}`;

/** Opens a request for each linked device of a user who has just joined, if the group has history to share. */
export async function openHistoryRequests(
  { database, now }: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await sql`
    insert into group_history_requests (group_id, device_id, user_id, through_seq, next_offer_at)
    select groups.id, devices.id, devices.user_id, history.last_seq, ${now}
    from groups
    join conversations on conversations.id = groups.id
    join devices on devices.user_id = ${userId} and devices.revoked_at is null
    cross join lateral (
      select max(seq) as last_seq from ${buildHistoryEntries(groupId, sql.ref('conversations.lastSeq'))} shared
    ) history
    where groups.id = ${groupId} and shares_history and history.last_seq is not null`.execute(database);
}

export async function cancelHistoryRequests(
  database: Database,
  filter: { groupId: string; userId?: string; deviceId?: string },
): Promise<void> {
  await database
    .deleteFrom('groupHistoryRequests')
    .where((where) => where.and(filter))
    .execute();
}

/**
 * Offers a request to the caller's device only if that device holds its latest entry. The response can be lost,
 * so an offer is repeated when it has timed out and no control from that device is waiting for the newcomer.
 */
export async function claimHistoryOffers(
  database: Database,
  { userId, deviceId }: Caller,
  heldRanges: LogRange[],
  now: number,
): Promise<HistoryOffer[]> {
  const { rows } = await sql<HistoryOffer>`
    with claimed as materialized (
      select request.group_id, request.device_id
      from json_to_recordset(${JSON.stringify(heldRanges)}) as held ("groupId" uuid, "afterSeq" integer, "throughSeq" integer)
      join group_history_requests request on request.group_id = held."groupId"
      join conversation_members member on member.conversation_id = request.group_id
      where member.user_id = ${userId} and member.left_seq is null
        and request.through_seq > held."afterSeq" and request.through_seq <= held."throughSeq"
        and request.next_offer_at <= ${new Date(now)}
        and request.device_id <> ${deviceId}
        and (${deviceId} <> all(request.offered_device_ids) or (
          request.last_offered_at <= ${new Date(now - OFFER_TIMEOUT_MS)}
          and cardinality(array_positions(request.offered_device_ids, ${deviceId})) < ${MAX_OFFERS_PER_DEVICE}
          and not exists (
            select from mailbox where mailbox.device_id = request.device_id
              and item ->> 'senderDeviceId' = ${deviceId} and item ->> 'conversationId' = request.group_id::text)))
      order by request.group_id, request.device_id
      for no key update of request
    )
    update group_history_requests request
    set offered_device_ids = offered_device_ids || ${deviceId}::uuid,
      last_offered_at = ${new Date(now)},
      next_offer_at = case
        when (cardinality(offered_device_ids) + 1) % ${OFFERS_PER_ROUND} = 0 then ${new Date(now + OFFER_ROUND_INTERVAL_MS)}
        else next_offer_at
      end
    from claimed where request.group_id = claimed.group_id and request.device_id = claimed.device_id
    returning request.group_id, request.device_id, request.through_seq,
      ${buildHistoryAfterSeq(sql.ref('request.groupId'))} as after_seq`.execute(database);
  return rows;
}

export async function listAwaitedGroupIds(database: Database, deviceId: string): Promise<string[]> {
  const requests = await database
    .selectFrom('groupHistoryRequests as request')
    .select('groupId')
    .where((where) => where.and({ deviceId, isAnswered: false }))
    .where(REQUEST_HAS_ENTRIES)
    .execute();
  return requests.map(({ groupId }) => groupId);
}

export async function readHistoryPage(
  database: Database,
  address: { groupId: string; deviceId: string },
  afterSeq: number,
): Promise<HistoryPage> {
  const request = await database
    .selectFrom('groupHistoryRequests')
    .select('throughSeq')
    .where((where) => where.and(address))
    .executeTakeFirst();
  if (!request) return { entries: [], authors: [], hasMore: false };

  const { entries, hasMore } = await readEntryPage(
    database,
    sql`select * from ${buildHistoryEntries(address.groupId, request.throughSeq)} shared where seq > ${afterSeq}`,
  );
  const authorIds = entries.flatMap((entry) => (entry.kind === 'notice' ? [] : [entry.senderDeviceId]));
  const authors = await database
    .selectFrom('devices')
    .select(['id', 'userId', 'identity'])
    .where(sql<boolean>`id = any(${authorIds})`)
    .execute();
  return { entries, authors, hasMore };
}

/** Closes the request, or narrows it so that it is offered only to devices that hold what is missing. */
export async function recordHistoryProgress(
  database: Database,
  address: { groupId: string; deviceId: string },
  lastMissingSeq: number | null,
): Promise<void> {
  if (lastMissingSeq === null) return cancelHistoryRequests(database, address);
  await database
    .updateTable('groupHistoryRequests')
    .set({ isAnswered: true, throughSeq: sql`least(through_seq, ${lastMissingSeq})` })
    .where((where) => where.and(address))
    .execute();
}
