import {
  acceptCallRequest,
  CALL_ERRORS,
  declineCallRequest,
  endCallRequest,
  getCallRoutingRequest,
  listCallsRequest,
  ringCallRequest,
  type Call,
} from '@protocol/calls';
import type { ControlHeader } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { requireMembership } from '../conversations/rosters';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { lockOwnAccount } from '../users/profiles';
import { registerCallHistory } from './call-history';
import {
  findBusyCallIds,
  findCall,
  findOngoingCall,
  listVisibleCalls,
  lockOngoingCall,
} from './call-queries';
import { loadCallRouting } from './call-routing';
import { declineCall, finishCall, joinCall, leaveCall } from './call-transitions';
import { changeOngoingCall, scheduleDeadlineChecks } from './deadlines';
import { startCall } from './start-call';

async function acceptCall(transaction: Transaction, callId: string, caller: Caller): Promise<Call> {
  const { database } = transaction;
  await lockOwnAccount(database, caller.userId);
  const call = await lockOngoingCall(database, callId);
  if (!call) throw new ApiError(CALL_ERRORS.callEnded);
  await requireMembership(database, call.conversationId, caller.userId);
  return joinCall(transaction, call, caller);
}

/** Signals pass only between participants, so none can reach a callee who has not accepted. */
async function resolveCallScope(
  database: Database,
  caller: Caller,
  header: ControlHeader,
): Promise<string[]> {
  const call = header.callId === null ? undefined : await findCall(database, header.callId);
  const participants = call?.conversationId === header.conversationId ? call.participants : [];
  if (!participants.some(({ deviceId }) => deviceId === caller.deviceId))
    throw new ApiError(CALL_ERRORS.callEnded);
  return participants.map(({ userId }) => userId);
}

async function deleteUserCalls(transaction: Transaction, userId: string): Promise<void> {
  const { database } = transaction;
  const busyCallId = (await findBusyCallIds(database, [userId])).get(userId);
  const call = busyCallId && (await lockOngoingCall(database, busyCallId));
  if (call) {
    const deviceId = call.participants.find((participant) => participant.userId === userId)?.deviceId;
    await (deviceId ? leaveCall(transaction, call, deviceId) : declineCall(transaction, call, userId));
  }
  // A call stays for as long as it is in someone's history.
  await sql`
    with deleted as (delete from call_members where user_id = ${userId} returning call_id)
    delete from calls where id in (select call_id from deleted)
      and not exists (select from call_members where call_id = calls.id and user_id <> ${userId})`.execute(
    database,
  );
}

async function deleteGroupCalls(transaction: Transaction, groupId: string): Promise<void> {
  const call = await findOngoingCall(transaction.database, groupId);
  if (call) await finishCall(transaction, call, 'missed');
  await transaction.database.deleteFrom('calls').where('conversationId', '=', groupId).execute();
}

export function registerCalls(context: ServerContext): void {
  const { sockets, database, runTransaction, controlScopes, hooks } = context;
  sockets.addHandler(
    ringCallRequest,
    (request, caller) => runTransaction((transaction) => startCall(transaction, request, caller)),
    'call',
  );
  sockets.addHandler(acceptCallRequest, ({ callId }, caller) =>
    runTransaction((transaction) => acceptCall(transaction, callId, caller)),
  );
  sockets.addHandler(declineCallRequest, async ({ callId }, { userId }) => {
    await changeOngoingCall(context, callId, (transaction, call) => declineCall(transaction, call, userId));
    return {};
  });
  sockets.addHandler(endCallRequest, async ({ callId }, { deviceId }) => {
    await changeOngoingCall(context, callId, (transaction, call) => leaveCall(transaction, call, deviceId));
    return {};
  });
  sockets.addHandler(listCallsRequest, ({ knownCallIds }, { userId }) =>
    listVisibleCalls(database, userId, knownCallIds),
  );
  sockets.addHandler(getCallRoutingRequest, ({ callId }, { userId }) =>
    loadCallRouting(context, callId, userId),
  );

  controlScopes.set('call', (caller, header) => resolveCallScope(database, caller, header));
  hooks.accountDeletion.push(deleteUserCalls);
  hooks.groupDeletion.push(deleteGroupCalls);
  registerCallHistory(context);
  scheduleDeadlineChecks(context);
}
