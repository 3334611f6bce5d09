import { listDevicesEndpoint } from '@protocol/accounts';
import { DEVICE_ERRORS, type LinkedDevice, type linkDeviceEndpoint } from '@protocol/devices';
import { ApiError, ERRORS } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Session } from '../auth/sessions';
import { listAudienceRooms } from '../conversations/audience';
import { lockConversations } from '../conversations/locks';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { getDeviceRoom, getUserRoom } from '../infrastructure/realtime';
import { hasActiveProfile, lockUsers } from '../users/profiles';

type DeviceRegistration = z.output<typeof linkDeviceEndpoint.input>;

export async function listLinkedDevices(database: Database, userId: string): Promise<LinkedDevice[]> {
  const devices = await database
    .selectFrom('devices')
    .select(['id', 'name', 'platform', 'addedAt', 'lastActiveAt'])
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .orderBy('addedAt')
    .execute();
  return devices.map((device) => ({
    ...device,
    addedAt: device.addedAt.getTime(),
    lastActiveAt: device.lastActiveAt.getTime(),
  }));
}

/** Locks the user's conversations and raises their roster versions. Returns their ids. */
async function invalidateRosters({ database, afterCommit }: Transaction, userId: string): Promise<string[]> {
  const memberships = await database
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('userId', '=', userId)
    .where('leftSeq', 'is', null)
    .execute();
  const conversationIds = memberships.map(({ conversationId }) => conversationId);
  await lockConversations(database, conversationIds);
  await sql`update conversations set roster_version = roster_version + 1 where id = any(${conversationIds})`.execute(
    database,
  );
  const rooms = await listAudienceRooms(database, userId, ['direct']);
  afterCommit((realtime) => {
    realtime.requestSync(rooms);
    realtime.invalidateQueries(getUserRoom(userId), [listDevicesEndpoint]);
  });
  return conversationIds;
}

/** Unlinks a device of `userId`. Returns false when the user has no such linked device. */
export async function revokeDevice(
  transaction: Transaction,
  userId: string,
  deviceId: string,
): Promise<boolean> {
  const { database, now } = transaction;
  await lockUsers(database, [userId]);
  const { numUpdatedRows } = await database
    .updateTable('devices')
    .set({ revokedAt: now, pushToken: null, voipToken: null })
    .where((where) => where.and({ id: deviceId, userId, revokedAt: null }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  transaction.afterCommit((realtime) => realtime.disconnectRoom(getDeviceRoom(deviceId)));
  await invalidateRosters(transaction, userId);
  await database
    .updateTable('sessions')
    .set({ revokedAt: now })
    .where((where) => where.and({ userId, deviceId }))
    .execute();
  await database.deleteFrom('oneTimePrekeys').where('deviceId', '=', deviceId).execute();
  await database.deleteFrom('mailbox').where('deviceId', '=', deviceId).execute();
  await database.deleteFrom('logGrants').where('deviceId', '=', deviceId).execute();
  return true;
}

async function insertDevice(
  transaction: Transaction,
  userId: string,
  { replacedDeviceId, ...device }: DeviceRegistration,
): Promise<void> {
  const { database, now } = transaction;
  if (replacedDeviceId) await revokeDevice(transaction, userId, replacedDeviceId);
  const devices = await listLinkedDevices(database, userId);
  if (devices.length >= LIMITS.devicesPerAccount)
    throw new ApiError(DEVICE_ERRORS.deviceLimitReached, { devices });

  const conversationIds = await invalidateRosters(transaction, userId);
  await database
    .insertInto('devices')
    .values({ ...device, userId, addedAt: now, lastActiveAt: now })
    .execute();
  await sql`
    insert into log_grants (conversation_id, device_id, after_seq, cursor_seq)
    select id, ${device.id}, last_seq, last_seq
    from conversations
    join conversation_members on conversation_id = id and user_id = ${userId} and left_seq is null
    where id = any(${conversationIds}) and kind = 'group'`.execute(database);
}

export async function linkDevice(
  transaction: Transaction,
  session: Session,
  registration: DeviceRegistration,
): Promise<void> {
  const { database } = transaction;
  if (session.deviceId !== null && session.deviceId !== registration.id) throw new ApiError(ERRORS.forbidden);
  await lockUsers(database, [session.userId]);
  if (!(await hasActiveProfile(database, session.userId))) throw new ApiError(ERRORS.setupIncomplete);

  const existing = await database
    .selectFrom('devices')
    .select(['userId', 'identity', 'revokedAt'])
    .where('id', '=', registration.id)
    .executeTakeFirst();
  if (!existing) {
    await insertDevice(transaction, session.userId, registration);
  } else if (
    existing.userId !== session.userId ||
    existing.identity.signingKey !== registration.identity.signingKey
  ) {
    throw new ApiError(ERRORS.forbidden);
  } else if (existing.revokedAt) {
    throw new ApiError(ERRORS.deviceRevoked);
  }
  await database
    .updateTable('sessions')
    .set({ deviceId: registration.id })
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}
