import type { Call, CallParticipant } from '@protocol/calls';
import { sql, type RawBuilder } from 'kysely';
import { lockConversations } from '../conversations/locks';
import type { Database } from '../database/schema';
import { BUSY_STATUSES } from './tables';

/** Whether `userId` is a current member of the conversation of the enclosing query's `calls` row. */
export function buildIsConversationMember(userId: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from conversation_members member
    where member.conversation_id = calls.conversation_id and member.user_id = ${userId} and member.left_seq is null)`;
}

async function queryCalls(database: Database, condition: RawBuilder<boolean>): Promise<Call[]> {
  const rows = await database
    .selectFrom('calls')
    .select(['id', 'conversationId', 'callerId', 'media', 'state', 'version', 'answeredAt', 'endedAt'])
    .select([
      sql<CallParticipant[]>`(
        select coalesce(json_agg(
          json_build_object('userId', user_id, 'deviceId', device_id, 'joinVersion', join_version)
          order by join_version), '[]')
        from call_members where call_id = calls.id and status = 'joined')`.as('participants'),
      sql<
        string[]
      >`array(select user_id from call_members where call_id = calls.id and status = 'ringing')`.as(
        'ringingUserIds',
      ),
    ])
    .where(condition)
    .execute();
  return rows.map((row) => ({
    ...row,
    answeredAt: row.answeredAt?.getTime() ?? null,
    endedAt: row.endedAt?.getTime() ?? null,
  }));
}

export async function findCall(database: Database, callId: string): Promise<Call | undefined> {
  return (await queryCalls(database, sql`id = ${callId}`))[0];
}

export async function loadCall(database: Database, callId: string): Promise<Call> {
  const call = await findCall(database, callId);
  if (!call) throw new Error(`call ${callId} does not exist`);
  return call;
}

export async function findOngoingCall(database: Database, conversationId: string): Promise<Call | undefined> {
  return (await queryCalls(database, sql`conversation_id = ${conversationId} and ended_at is null`))[0];
}

/** Takes the conversation's lock, under which every change to a call is made. Undefined if the call has ended. */
export async function lockOngoingCall(database: Database, callId: string): Promise<Call | undefined> {
  const unlockedCall = await findCall(database, callId);
  if (!unlockedCall) return undefined;
  await lockConversations(database, [unlockedCall.conversationId]);
  const call = await findCall(database, callId);
  return call?.endedAt === null ? call : undefined;
}

export function listVisibleCalls(
  database: Database,
  userId: string,
  knownCallIds: string[],
): Promise<Call[]> {
  return queryCalls(
    database,
    sql`(ended_at is null or id = any(${knownCallIds})) and ${buildIsConversationMember(userId)}`,
  );
}

/** By user id: the call that each of the busy users is in, or is being rung for. */
export async function findBusyCallIds(database: Database, userIds: string[]): Promise<Map<string, string>> {
  const members = await database
    .selectFrom('callMembers')
    .select(['userId', 'callId'])
    .where(sql<boolean>`user_id = any(${userIds})`)
    .where('status', 'in', BUSY_STATUSES)
    .execute();
  return new Map(members.map(({ userId, callId }) => [userId, callId]));
}
