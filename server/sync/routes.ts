import { SECOND_MS } from '@protocol/limits';
import { probeRequest, syncRequest, type SyncResult } from '@protocol/sync';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { buildProfileJson } from '../users/profiles';
import { loadChangedConversations } from './changed-conversations';

// Below the clients' sync interval, so that a connected device always looks active.
const ACTIVITY_RESOLUTION_MS = 20 * SECOND_MS;

type DeviceStatus = Omit<SyncResult, 'conversations' | 'serverTime'>;

async function loadDeviceStatus(database: Database, { userId, deviceId }: Caller): Promise<DeviceStatus> {
  return database
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select([
      // Every transaction that is invisible to the queries after this one has at least this id.
      sql<string>`pg_snapshot_xmin(pg_current_snapshot()) || '@' || (select epoch from database_origin)`.as(
        'cursor',
      ),
      buildProfileJson('users', userId).as('profile'),
      sql<string[]>`array(select blocked_id from blocks where blocker_id = users.id order by blocked_id)`.as(
        'blockedUserIds',
      ),
      sql<boolean>`exists (select from mailbox where device_id = devices.id)`.as('hasMailboxRows'),
      sql<DeviceStatus['signedPrekey']>`signed_prekey ->> 'publicKey'`.as('signedPrekey'),
      sql<number>`(select count(*) from one_time_prekeys where device_id = devices.id)`.as(
        'oneTimePrekeyCount',
      ),
    ])
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
}

async function recordDeviceActivity(database: Database, deviceId: string, now: number): Promise<void> {
  await database
    .updateTable('devices')
    .set({ lastActiveAt: new Date(now) })
    .where('id', '=', deviceId)
    .where('lastActiveAt', '<', new Date(now - ACTIVITY_RESOLUTION_MS))
    .execute();
}

/** Transaction ids of another epoch, which a restore starts, cannot be compared with the current ones. */
function getSinceXid(cursor: string, currentCursor: string): string {
  const [xid = '0', epoch] = cursor.split('@');
  return epoch === currentCursor.split('@')[1] ? String(BigInt(xid)) : '0';
}

export function registerSync({ sockets, deliveryDatabase: database, clock }: ServerContext): void {
  sockets.addHandler(probeRequest, async () => ({}));

  sockets.addHandler(syncRequest, async ({ cursor }, caller) => {
    await recordDeviceActivity(database, caller.deviceId, clock.now());
    const status = await loadDeviceStatus(database, caller);
    const sinceXid = getSinceXid(cursor, status.cursor);
    const conversations = await loadChangedConversations(database, caller.userId, sinceXid);
    return { ...status, conversations, serverTime: clock.now() };
  });
}
