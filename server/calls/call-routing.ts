import { createHmac } from 'node:crypto';
import { CALL_ERRORS, type CallRouting, type TurnServer } from '@protocol/calls';
import { ApiError } from '@protocol/errors';
import { HOUR_MS, SECOND_MS } from '@protocol/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { requireMembership } from '../conversations/rosters';
import { buildHasBlocked, buildIsContact } from '../privacy/relationships';
import type { TurnSettings } from '../services';
import { findCall } from './call-queries';

// A connection that changes network reuses its credential, so this covers a long call.
const TURN_CREDENTIAL_LIFETIME_MS = 4 * HOUR_MS;

/** A credential in the format of coturn's `use-auth-secret`. */
function createTurnServer({ urls, secret }: TurnSettings, userId: string, now: number): TurnServer {
  const username = `${Math.floor((now + TURN_CREDENTIAL_LIFETIME_MS) / SECOND_MS)}:${userId}`;
  return { urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

export async function loadCallRouting(
  { database, services, clock }: ServerContext,
  callId: string,
  userId: string,
): Promise<CallRouting> {
  const call = await findCall(database, callId);
  if (call?.endedAt !== null) throw new ApiError(CALL_ERRORS.callEnded);
  await requireMembership(database, call.conversationId, userId);

  const memberId = sql.ref<string>('conversationMembers.userId');
  // A block by the member is ignored, since the result would reveal it.
  const isContact = sql<boolean>`${buildIsContact(userId, memberId)} and not ${buildHasBlocked(userId, memberId)}`;
  const otherMembers = await database
    .selectFrom('conversationMembers')
    .select(['userId', isContact.as('isContact')])
    .where((where) => where.and({ conversationId: call.conversationId, leftSeq: null }))
    .where('userId', '<>', userId)
    .execute();
  const contactIds = otherMembers.filter((member) => member.isContact).map((member) => member.userId);
  return {
    turnServer: services.turn && createTurnServer(services.turn, userId, clock.now()),
    contactIds,
    exposesAddress: services.turn === null && contactIds.length < otherMembers.length,
  };
}
