import { CALL_LIMITS, type Call } from '@protocol/calls';
import { SECOND_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { getDeviceRoom } from '../infrastructure/realtime';
import { buildIsConversationMember, lockOngoingCall } from './call-queries';
import { declineCall, expireRinging, leaveCall } from './call-transitions';

const CHECK_INTERVAL_MS = SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

interface ParticipantRow {
  callId: string;
  ringDeadline: Date | null;
  deviceId: string;
  lastConnectedAt: Date;
  isConversationMember: boolean;
  isDeviceLinked: boolean;
}

/** Runs `applyChange` in a transaction that holds the call's lock. Does nothing if the call has ended. */
export function changeOngoingCall(
  { runTransaction }: ServerContext,
  callId: string,
  applyChange: (transaction: Transaction, call: Call) => Promise<void>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const call = await lockOngoingCall(transaction.database, callId);
    if (call) await applyChange(transaction, call);
  });
}

/** Every ongoing call has at least one participant. */
function listParticipants(database: Database): Promise<ParticipantRow[]> {
  return database
    .selectFrom('calls')
    .innerJoin('callMembers', 'callMembers.callId', 'calls.id')
    .innerJoin('devices', 'devices.id', 'callMembers.deviceId')
    .select(['callId', 'ringDeadline', 'deviceId', 'lastConnectedAt'])
    .select(buildIsConversationMember(sql.ref('callMembers.userId')).as('isConversationMember'))
    .select(sql<boolean>`devices.revoked_at is null`.as('isDeviceLinked'))
    .where('endedAt', 'is', null)
    .where('status', '=', 'joined')
    .$narrowType<{ deviceId: string; lastConnectedAt: Date }>()
    .execute();
}

/** Tells the other server processes that these devices are connected to this one. */
async function recordHeartbeats(
  database: Database,
  participants: ParticipantRow[],
  now: number,
): Promise<void> {
  const deviceIds = participants
    .filter(({ lastConnectedAt }) => now - lastConnectedAt.getTime() >= HEARTBEAT_INTERVAL_MS)
    .map(({ deviceId }) => deviceId);
  if (deviceIds.length === 0) return;
  // Waiting for a locked row could deadlock with a transaction that is ending its call.
  await sql`
    update call_members set last_connected_at = ${new Date(now)} where (call_id, user_id) in (
      select call_id, user_id from call_members where status = 'joined' and device_id = any(${deviceIds})
      for update skip locked)`.execute(database);
}

/** A former member cannot accept, and would count as busy until the ring deadline. */
async function declineForFormerMembers(context: ServerContext): Promise<void> {
  const formerMembers = await context.database
    .selectFrom('calls')
    .innerJoin('callMembers', 'callMembers.callId', 'calls.id')
    .select(['callId', 'userId'])
    .where('status', '=', 'ringing')
    .where(({ not }) => not(buildIsConversationMember(sql.ref('callMembers.userId'))))
    .execute();
  for (const { callId, userId } of formerMembers)
    await changeOngoingCall(context, callId, (transaction, call) => declineCall(transaction, call, userId));
}

async function enforceDeadlines(context: ServerContext, processStartedAt: number): Promise<void> {
  const { database, realtime, clock } = context;
  const participants = await listParticipants(database);
  const now = clock.now();
  const isConnected = ({ deviceId }: ParticipantRow): boolean =>
    realtime.hasLocalSocket(getDeviceRoom(deviceId));
  await recordHeartbeats(database, participants.filter(isConnected), now);

  const overdueParticipants = participants.filter(
    ({ ringDeadline }) => ringDeadline && ringDeadline.getTime() <= now,
  );
  for (const callId of new Set(overdueParticipants.map((participant) => participant.callId)))
    await changeOngoingCall(context, callId, expireRinging);
  if (participants.some(({ ringDeadline }) => ringDeadline)) await declineForFormerMembers(context);

  for (const participant of participants) {
    // Media keeps flowing while the server is down, so a restart gives devices the full timeout to reconnect.
    const disconnectedMs = now - Math.max(participant.lastConnectedAt.getTime(), processStartedAt);
    const hasTimedOut = !isConnected(participant) && disconnectedMs >= CALL_LIMITS.disconnectTimeoutMs;
    if (hasTimedOut || !participant.isConversationMember || !participant.isDeviceLinked) {
      await changeOngoingCall(context, participant.callId, (transaction, call) =>
        leaveCall(transaction, call, participant.deviceId),
      );
    }
  }
}

export function scheduleDeadlineChecks(context: ServerContext): void {
  const processStartedAt = context.clock.now();
  context.jobs.addJob('callDeadlines', CHECK_INTERVAL_MS, () => enforceDeadlines(context, processStartedAt));
}
