import {
  getPrivacySettingsEndpoint,
  listBlockedUsersEndpoint,
  privacySettingsSchema,
  setBlockedEndpoint,
  updatePrivacySettingsEndpoint,
} from '@protocol/privacy';
import type { ServerContext } from '../context';
import { getUserRoom } from '../infrastructure/realtime';
import { buildProfileJson, markProfilesChanged } from '../users/profiles';
import { blockUser, unblockUser } from './blocks';

const SETTINGS_COLUMNS = privacySettingsSchema.keyof().options;

export function registerPrivacy({ rest, database, realtime, runTransaction }: ServerContext): void {
  rest.addRoute(getPrivacySettingsEndpoint, (_input, { userId }) =>
    database.selectFrom('users').select(SETTINGS_COLUMNS).where('id', '=', userId).executeTakeFirstOrThrow(),
  );

  rest.addRoute(updatePrivacySettingsEndpoint, async (changes, { userId }) => {
    const settings = await database
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .returning(SETTINGS_COLUMNS)
      .executeTakeFirstOrThrow();
    realtime.invalidateQueries(getUserRoom(userId), [getPrivacySettingsEndpoint]);
    return settings;
  });

  rest.addRoute(listBlockedUsersEndpoint, async (_input, { userId }) => {
    const rows = await database
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(buildProfileJson('users', userId).as('profile'))
      .where('blockerId', '=', userId)
      .orderBy('blocks.createdAt', 'desc')
      .execute();
    return rows.map(({ profile }) => profile);
  });

  rest.addRoute(setBlockedEndpoint, async ({ userId: otherId, isBlocked }, { userId }) => {
    await runTransaction(async (transaction) => {
      // A block hides avatars in both directions.
      await markProfilesChanged(transaction.database, [userId, otherId]);
      await (isBlocked ? blockUser : unblockUser)(transaction, userId, otherId);
    });
    realtime.requestSync(getUserRoom(userId));
    realtime.invalidateQueries(getUserRoom(userId), [listBlockedUsersEndpoint]);
    return {};
  });
}
