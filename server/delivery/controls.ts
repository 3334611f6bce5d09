import { sendControlRequest, type ControlHeader } from '@protocol/entries';
import { ApiError, ERRORS } from '@protocol/errors';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { listMemberIds, requireMembership } from '../conversations/rosters';
import type { Database } from '../database/schema';
import { buildAcceptsContact, evaluatePredicate } from '../privacy/relationships';
import { writeMailboxRows } from './mailbox';

async function resolveConversationScope(
  database: Database,
  { userId }: Caller,
  header: ControlHeader,
): Promise<string[]> {
  if (header.conversationId === null) throw new ApiError(ERRORS.invalidInput);
  const { peerId } = await requireMembership(database, header.conversationId, userId);
  if (header.scope !== (peerId === null ? 'group' : 'direct')) throw new ApiError(ERRORS.invalidInput);
  if (peerId === null) return listMemberIds(database, header.conversationId);
  if (!(await evaluatePredicate(database, buildAcceptsContact(peerId, userId, 'message')))) {
    throw new ApiError(ERRORS.messagesRefused);
  }
  return [userId, peerId];
}

export function registerControls({
  sockets,
  database,
  controlScopes,
  rateLimiter,
  runTransaction,
}: ServerContext): void {
  controlScopes.set('self', async ({ userId }) => [userId]);
  controlScopes.set('direct', (caller, header) => resolveConversationScope(database, caller, header));
  controlScopes.set('group', (caller, header) => resolveConversationScope(database, caller, header));

  sockets.addHandler(
    sendControlRequest,
    async ({ header, envelopes }, caller) => {
      const byteCount = envelopes.reduce((total, { envelope }) => total + envelope.length, 0);
      await rateLimiter.consumePoints('controlBytes', caller.userId, byteCount);
      const resolveScope = controlScopes.get(header.scope);
      if (!resolveScope) throw new ApiError(ERRORS.forbidden);
      const userIds = await resolveScope(caller, header);
      const devices = await database
        .selectFrom('devices')
        .select('id')
        .where(
          sql<boolean>`id = any(${envelopes.map(({ deviceId }) => deviceId)}) and user_id = any(${userIds})`,
        )
        .where('revokedAt', 'is', null)
        .execute();

      const unaddressedIds = new Set(devices.map(({ id }) => id));
      const sender = { senderId: caller.userId, senderDeviceId: caller.deviceId };
      const writes = envelopes
        .filter(({ deviceId }) => unaddressedIds.delete(deviceId))
        .map(({ deviceId, envelope }) => ({ deviceId, item: { ...header, ...sender, envelope } }));
      await runTransaction((transaction) => writeMailboxRows(transaction, writes));
      return {};
    },
    'control',
  );
}
