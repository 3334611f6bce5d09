import { getPresenceEndpoint, type Presence } from '@protocol/social';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getUserRoom } from '../infrastructure/realtime';
import { buildAcceptsContact } from './relationships';

export function registerPresence({ rest, sockets, database, realtime, clock }: ServerContext): void {
  sockets.addDisconnectListener(({ userId }) =>
    database
      .updateTable('users')
      .set({ lastSeenAt: new Date(clock.now()) })
      .where('id', '=', userId)
      .execute(),
  );

  rest.addRoute(getPresenceEndpoint, async ({ userId }, { userId: viewerId }): Promise<Presence> => {
    const user = await database
      .selectFrom('users')
      .select(
        // Device activity covers the disconnects that a stopped server process never recorded.
        sql<Date>`greatest(last_seen_at, (select max(last_active_at) from devices where user_id = users.id))`.as(
          'lastSeenAt',
        ),
      )
      .where('id', '=', userId)
      .where('isLastSeenVisible', '=', true)
      .where(buildAcceptsContact(userId, viewerId, 'message'))
      .executeTakeFirst();
    if (!user) return { status: 'hidden' };
    if (await realtime.hasConnectedSocket(getUserRoom(userId))) return { status: 'online' };
    return { status: 'offline', lastSeenAt: user.lastSeenAt.getTime() };
  });
}
