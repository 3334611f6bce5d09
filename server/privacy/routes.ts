import {
  getPrivacySettingsEndpoint,
  listBlockedUsersEndpoint,
  privacySettingsSchema,
  setBlockedEndpoint,
  updatePrivacySettingsEndpoint,
} from '@protocol/privacy';
import type { ServerContext } from '../context';
import { getUserRoom } from '../infrastructure/realtime';
import { buildProfileJson } from '../users/profiles';
import { blockUser, unblockUser } from './blocks';
import { registerPresence } from './presence';
import { beginRelationshipChange } from './relationship-changes';

const SETTINGS_COLUMNS = privacySettingsSchema.keyof().options;

export function registerPrivacy(context: ServerContext): void {
  const { rest, database, realtime, rateLimiter, runTransaction } = context;
  registerPresence(context);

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
    await rateLimiter.consumePoints('relationship', userId);
    await runTransaction(async (transaction) => {
      await beginRelationshipChange(transaction, [userId, otherId]);
      await (isBlocked ? blockUser : unblockUser)(transaction, userId, otherId);
    });
    realtime.invalidateQueries(getUserRoom(userId), [listBlockedUsersEndpoint]);
    return {};
  });
}
