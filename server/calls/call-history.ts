import {
  CALL_LIMITS,
  countUnseenMissedCallsEndpoint,
  listCallHistoryEndpoint,
  markMissedCallsSeenEndpoint,
  type CallHistoryPage,
  type CallRecord,
} from '@protocol/calls';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { getUserRoom } from '../infrastructure/realtime';
import { BUSY_STATUSES } from './tables';

const UNSEEN_MISSED_CALL = { status: 'missed', isSeen: false } as const;

async function loadHistoryPage(database: Database, userId: string, cursor: number): Promise<CallHistoryPage> {
  const rows = await database
    .selectFrom('callMembers')
    .innerJoin('calls', 'calls.id', 'callMembers.callId')
    .select(['callMembers.id', 'callId', 'conversationId', 'media', 'startedAt'])
    .select([
      sql<CallRecord['direction']>`case when caller_id = user_id then 'outgoing' else 'incoming' end`.as(
        'direction',
      ),
      sql<CallRecord['outcome']>`case when status = 'left' then state else status end`.as('outcome'),
      sql<number>`greatest(0, extract(epoch from ended_at - answered_at) * 1000)::bigint`.as('durationMs'),
    ])
    .where('userId', '=', userId)
    .where('callMembers.id', '<', cursor)
    .where('status', 'not in', BUSY_STATUSES)
    // A group call that the user has left has no duration until it ends.
    .where((where) => where('status', '<>', 'left').or('endedAt', 'is not', null))
    .orderBy('callMembers.id', 'desc')
    .limit(CALL_LIMITS.historyPageSize)
    .execute();
  return {
    records: rows.map(({ id: _id, ...row }) => ({ ...row, startedAt: row.startedAt.getTime() })),
    nextCursor: rows[CALL_LIMITS.historyPageSize - 1]?.id ?? null,
  };
}

export function registerCallHistory({ rest, database, realtime }: ServerContext): void {
  rest.addRoute(listCallHistoryEndpoint, ({ cursor = Number.MAX_SAFE_INTEGER }, { userId }) =>
    loadHistoryPage(database, userId, cursor),
  );

  rest.addRoute(countUnseenMissedCallsEndpoint, (_input, { userId }) =>
    database
      .selectFrom('callMembers')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where((where) => where.and({ userId, ...UNSEEN_MISSED_CALL }))
      .executeTakeFirstOrThrow(),
  );

  rest.addRoute(markMissedCallsSeenEndpoint, async (_input, { userId }) => {
    await database
      .updateTable('callMembers')
      .set({ isSeen: true })
      .where((where) => where.and({ userId, ...UNSEEN_MISSED_CALL }))
      .execute();
    realtime.invalidateQueries(getUserRoom(userId), [countUnseenMissedCallsEndpoint]);
    return {};
  });
}
