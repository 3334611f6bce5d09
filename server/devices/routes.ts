import {
  claimPrekeyBundlesEndpoint,
  linkDeviceEndpoint,
  listOwnDeviceKeysEndpoint,
  publishPrekeysEndpoint,
} from '@protocol/devices';
import { ApiError, ERRORS } from '@protocol/errors';
import { findOngoingCall } from '../calls/call-queries';
import type { ServerContext } from '../context';
import { listMemberIds, requireMembership } from '../conversations/rosters';
import type { Database } from '../database/schema';
import { buildAcceptsContact, evaluatePredicate } from '../privacy/relationships';
import { linkDevice } from './device-lifecycle';
import { claimPrekeyBundles, publishPrekeys } from './prekeys';

/** The users whose prekeys `userId` may claim through the conversation. */
async function listReachableUserIds(
  database: Database,
  userId: string,
  conversationId: string | null,
): Promise<string[]> {
  if (conversationId === null) return [userId];
  const { peerId } = await requireMembership(database, conversationId, userId);
  if (peerId === null) return listMemberIds(database, conversationId);
  const isReachable =
    (await evaluatePredicate(database, buildAcceptsContact(peerId, userId, 'message'))) ||
    // Call signals need a session, whatever the peer's message policy is.
    (await findOngoingCall(database, conversationId)) !== undefined;
  if (!isReachable) throw new ApiError(ERRORS.messagesRefused);
  return [userId, peerId];
}

export function registerDevices({ rest, database, rateLimiter, runTransaction }: ServerContext): void {
  rest.addSetupRoute(linkDeviceEndpoint, async (registration, session) => {
    await runTransaction((transaction) => linkDevice(transaction, session, registration));
    return {};
  });

  rest.addRoute(listOwnDeviceKeysEndpoint, (_input, { userId }) =>
    database
      .selectFrom('devices')
      .select(['id', 'userId', 'identity'])
      .where('userId', '=', userId)
      .where('revokedAt', 'is', null)
      .execute(),
  );

  rest.addRoute(publishPrekeysEndpoint, async (prekeys, { deviceId }) => {
    await runTransaction((transaction) => publishPrekeys(transaction, deviceId, prekeys));
    return {};
  });

  rest.addRoute(claimPrekeyBundlesEndpoint, async ({ conversationId, deviceIds }, { userId }) => {
    await rateLimiter.consumePoints('prekeyFetch', userId, deviceIds.length);
    return claimPrekeyBundles(
      database,
      deviceIds,
      await listReachableUserIds(database, userId, conversationId),
    );
  });
}
