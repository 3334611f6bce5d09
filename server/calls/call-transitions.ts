import {
  CALL_ERRORS,
  CALL_EVENTS,
  CALL_LIMITS,
  countUnseenMissedCallsEndpoint,
  listCallHistoryEndpoint,
  type Call,
} from '@protocol/calls';
import { ApiError } from '@protocol/errors';
import type { CallNotice } from '@protocol/notices';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { Transaction } from '../database/transaction';
import { appendNotice } from '../delivery/notices';
import { getGroupRoom, getUserRoom } from '../infrastructure/realtime';
import { announceActivity } from '../push/announce-activity';
import { findBusyCallIds, loadCall } from './call-queries';
import type { CallMemberStatus } from './tables';

// Each function takes an ongoing call that was read under its conversation's lock.

/** Raises the call's version and emits the new snapshot after commit. */
export async function publishCall(
  { database, afterCommit }: Transaction,
  callId: string,
  eventName: keyof typeof CALL_EVENTS,
): Promise<Call> {
  await sql`update calls set version = version + 1 where id = ${callId}`.execute(database);
  const call = await loadCall(database, callId);
  const members = await database
    .selectFrom('callMembers')
    .select('userId')
    .where('callId', '=', callId)
    .execute();
  const memberRooms = members.map(({ userId }) => getUserRoom(userId));
  afterCommit((realtime) => {
    // The group room of a direct conversation is empty.
    realtime.emitEvent([...memberRooms, getGroupRoom(call.conversationId)], CALL_EVENTS[eventName], call);
    if (eventName === 'decline' || eventName === 'end')
      realtime.invalidateQueries(memberRooms, [listCallHistoryEndpoint, countUnseenMissedCallsEndpoint]);
  });
  return call;
}

async function setMemberStatus(
  { database }: Transaction,
  call: Call,
  userIds: string[],
  status: CallMemberStatus,
): Promise<void> {
  await database
    .updateTable('callMembers')
    .set({ status })
    .where('callId', '=', call.id)
    .where(sql<boolean>`user_id = any(${userIds})`)
    .execute();
}

export function announceMissedCall(
  transaction: Transaction,
  call: Call,
  recipientIds: string[],
): Promise<void> {
  return announceActivity(transaction, {
    actorId: call.callerId,
    recipientIds,
    subject: { kind: 'missedCall', conversationId: call.conversationId },
  });
}

async function stopRinging(transaction: Transaction, call: Call): Promise<void> {
  await setMemberStatus(transaction, call, call.ringingUserIds, 'missed');
  await announceMissedCall(transaction, call, call.ringingUserIds);
}

/** Rows that a concurrent acknowledgement has locked are being deleted anyway. */
async function deleteUndeliveredSignals({ database }: Transaction, callId: string): Promise<void> {
  await sql`
    delete from mailbox where (device_id, id) in (
      select device_id, id from mailbox
      where device_id in (select device_id from call_members where call_id = ${callId})
        and item ->> 'callId' = ${callId}
      for update skip locked)`.execute(database);
}

/** `unansweredOutcome` applies if nobody ever answered. */
export async function finishCall(
  transaction: Transaction,
  call: Call,
  unansweredOutcome: Exclude<CallNotice['outcome'], 'ended'>,
): Promise<Call> {
  const { database, now } = transaction;
  const outcome = call.answeredAt === null ? unansweredOutcome : 'ended';
  await stopRinging(transaction, call);
  await setMemberStatus(
    transaction,
    call,
    call.participants.map(({ userId }) => userId),
    'left',
  );
  await database
    .updateTable('calls')
    .set({ state: outcome, ringDeadline: null, endedAt: now })
    .where('id', '=', call.id)
    .execute();
  await deleteUndeliveredSignals(transaction, call.id);
  await appendNotice(transaction, call.conversationId, {
    type: 'call',
    callId: call.id,
    actorId: call.callerId,
    media: call.media,
    outcome,
    // `now` was read before the wait for the lock, so it can precede `answeredAt`.
    durationMs: call.answeredAt === null ? 0 : Math.max(0, now.getTime() - call.answeredAt),
  });
  return publishCall(transaction, call.id, outcome === 'declined' ? 'decline' : 'end');
}

export async function addParticipant(
  { database, now }: Transaction,
  call: Pick<Call, 'id' | 'version'>,
  { userId, deviceId }: Caller,
): Promise<void> {
  const participation = {
    status: 'joined',
    deviceId,
    joinVersion: call.version,
    lastConnectedAt: now,
  } as const;
  await database
    .insertInto('callMembers')
    .values({ callId: call.id, userId, ...participation })
    .onConflict((conflict) => conflict.columns(['callId', 'userId']).doUpdateSet(participation))
    .execute();
}

/** Also requires the lock of the joining user. Repeating it from the same device has no effect. */
export async function joinCall(transaction: Transaction, call: Call, caller: Caller): Promise<Call> {
  const { database, now } = transaction;
  const participant = call.participants.find(({ userId }) => userId === caller.userId);
  if (participant?.deviceId === caller.deviceId) return call;
  const busyCallId = (await findBusyCallIds(database, [caller.userId])).get(caller.userId) ?? call.id;
  if (participant || busyCallId !== call.id) throw new ApiError(CALL_ERRORS.alreadyInCall);
  if (call.participants.length >= CALL_LIMITS.participants) throw new ApiError(CALL_ERRORS.callFull);

  await addParticipant(transaction, call, caller);
  if (call.state === 'ringing')
    await database
      .updateTable('calls')
      .set({ state: 'active', answeredAt: now })
      .where('id', '=', call.id)
      .execute();
  return publishCall(transaction, call.id, 'accept');
}

export async function declineCall(transaction: Transaction, call: Call, userId: string): Promise<void> {
  if (!call.ringingUserIds.includes(userId)) return;
  await setMemberStatus(transaction, call, [userId], 'declined');
  if (call.state === 'ringing' && call.ringingUserIds.length === 1)
    await finishCall(transaction, { ...call, ringingUserIds: [] }, 'declined');
  else await publishCall(transaction, call.id, 'decline');
}

/** Ends the call when fewer than two participants remain. */
export async function leaveCall(transaction: Transaction, call: Call, deviceId: string): Promise<void> {
  const participant = call.participants.find((candidate) => candidate.deviceId === deviceId);
  if (!participant) return;
  if (call.participants.length <= 2) {
    await finishCall(transaction, call, 'missed');
  } else {
    await setMemberStatus(transaction, call, [participant.userId], 'left');
    await publishCall(transaction, call.id, 'end');
  }
}

export async function expireRinging(transaction: Transaction, call: Call): Promise<void> {
  await transaction.database
    .updateTable('calls')
    .set({ ringDeadline: null })
    .where('id', '=', call.id)
    .execute();
  if (call.state === 'ringing') {
    await finishCall(transaction, call, 'missed');
  } else if (call.ringingUserIds.length > 0) {
    await stopRinging(transaction, call);
    await publishCall(transaction, call.id, 'end');
  }
}
