import { randomUUID } from 'node:crypto';
import { CALL_ERRORS, CALL_LIMITS, type Call, type CallMedia } from '@protocol/calls';
import { ApiError, ERRORS } from '@protocol/errors';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import { lockConversations } from '../conversations/locks';
import { requireMembership } from '../conversations/rosters';
import type { Transaction } from '../database/transaction';
import { buildAcceptsContact, evaluatePredicate } from '../privacy/relationships';
import { lockUsers } from '../users/profiles';
import { findBusyCallIds, findOngoingCall, loadCall } from './call-queries';
import { addParticipant, announceMissedCall, finishCall, joinCall, publishCall } from './call-transitions';

interface CallRequest {
  conversationId: string;
  media: CallMedia;
}

/** The members who accept the caller's calls and have not muted the group. Any other member can still join. */
async function listGroupCalleeIds(
  { database, now }: Transaction,
  groupId: string,
  callerId: string,
): Promise<string[]> {
  const { type, memberCount } = await database
    .selectFrom('groups')
    .select(['type', 'memberCount'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  if (memberCount < 2) throw new ApiError(CALL_ERRORS.nobodyToCall);
  if (type === 'public' || memberCount > CALL_LIMITS.ringingGroupMembers) return [];

  const members = await database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', groupId)
    .where('userId', '<>', callerId)
    .where('leftSeq', 'is', null)
    .where((where) => where('mutedUntil', 'is', null).or('mutedUntil', '<=', now))
    .where(buildAcceptsContact(sql.ref('conversationMembers.userId'), callerId, 'call'))
    .execute();
  return members.map(({ userId }) => userId);
}

async function insertCall(
  transaction: Transaction,
  request: CallRequest,
  caller: Caller,
  callees: { userId: string; status: 'ringing' | 'missed' }[],
): Promise<Call> {
  const { database, now } = transaction;
  const ringDeadline = new Date(now.getTime() + CALL_LIMITS.ringTimeoutMs);
  const call = await database
    .insertInto('calls')
    .values({ ...request, id: randomUUID(), callerId: caller.userId, startedAt: now, ringDeadline })
    .returning(['id', 'version'])
    .executeTakeFirstOrThrow();
  await addParticipant(transaction, call, caller);
  if (callees.length > 0)
    await database
      .insertInto('callMembers')
      .values(callees.map((callee) => ({ ...callee, callId: call.id })))
      .execute();
  // A call can be the first thing in a direct conversation, which is hidden from the callee until then.
  await database
    .updateTable('conversationMembers')
    .set({ hasOpened: true })
    .where((where) => where.and({ conversationId: request.conversationId, hasOpened: false }))
    .execute();
  return loadCall(database, call.id);
}

/** Joins the conversation's ongoing call if it has one, so that simultaneous calls become one. */
export async function startCall(
  transaction: Transaction,
  request: CallRequest,
  caller: Caller,
): Promise<Call> {
  const { database } = transaction;
  const { conversationId } = request;
  const { peerId } = await requireMembership(database, conversationId, caller.userId);
  if (peerId && !(await evaluatePredicate(database, buildAcceptsContact(peerId, caller.userId, 'call'))))
    throw new ApiError(ERRORS.messagesRefused);
  const calleeIds = peerId ? [peerId] : await listGroupCalleeIds(transaction, conversationId, caller.userId);

  const userIds = [caller.userId, ...calleeIds];
  await lockUsers(database, userIds);
  await lockConversations(database, [conversationId]);
  const ongoingCall = await findOngoingCall(database, conversationId);
  if (ongoingCall) return joinCall(transaction, ongoingCall, caller);

  const busyCallIds = await findBusyCallIds(database, userIds);
  if (busyCallIds.has(caller.userId)) throw new ApiError(CALL_ERRORS.alreadyInCall);
  const call = await insertCall(
    transaction,
    request,
    caller,
    calleeIds.map((userId) => ({ userId, status: busyCallIds.has(userId) ? 'missed' : 'ringing' })),
  );
  await announceMissedCall(transaction, call, [...busyCallIds.keys()]);
  return peerId && busyCallIds.has(peerId)
    ? finishCall(transaction, call, 'declined')
    : publishCall(transaction, call.id, 'ring');
}
