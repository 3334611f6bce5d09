import { ApiError } from '@protocol/errors';
import {
  getAccountEndpoint,
  HANDLE_CHARACTERS,
  lookUpProfilesEndpoint,
  saveProfileEndpoint,
  searchUsersEndpoint,
  USER_ERRORS,
  type Profile,
  type ProfileInput,
} from '@protocol/users';
import { sql } from 'kysely';
import { replaceBlobReferences } from '../blobs/references';
import type { ServerContext } from '../context';
import { listAudienceRooms } from '../conversations/audience';
import { isUniqueViolation } from '../database/errors';
import type { Transaction } from '../database/transaction';
import { buildIsProfileVisible } from '../privacy/relationships';
import { buildProfileJson, loadAccount, lockOwnAccount } from './profiles';

const MAX_SEARCH_RESULTS = 20;

async function saveProfile(
  { database, afterCommit }: Transaction,
  userId: string,
  input: ProfileInput,
): Promise<Profile> {
  await lockOwnAccount(database, userId);
  const { avatar } = await database
    .updateTable('users')
    .set(input)
    .where('id', '=', userId)
    .returning('avatar')
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'users_handle_key') ? new ApiError(USER_ERRORS.handleTaken) : error;
    });
  await replaceBlobReferences(database, { kind: 'userAvatar', id: userId }, avatar ? [avatar.blobId] : []);
  const rooms = await listAudienceRooms(database, userId, ['direct']);
  afterCommit((realtime) => realtime.requestSync(rooms));
  return { id: userId, handle: input.handle, displayName: input.displayName, avatar };
}

export function registerUsers({ rest, database, rateLimiter, runTransaction }: ServerContext): void {
  rest.addSetupRoute(getAccountEndpoint, (_input, { userId }) => loadAccount(database, userId));

  rest.addSetupRoute(saveProfileEndpoint, (input, { userId }) =>
    runTransaction((transaction) => saveProfile(transaction, userId, input)),
  );

  rest.addRoute(searchUsersEndpoint, async ({ handle }, { userId }) => {
    await rateLimiter.consumePoints('search', userId);
    if (handle === '' || !HANDLE_CHARACTERS.test(handle)) return [];
    const rows = await database
      .selectFrom('users')
      .select(buildProfileJson('users', userId).as('profile'))
      .where('handle', 'like', `${handle.replaceAll('_', '\\_')}%`)
      // Someone whose profile is hidden from the searcher is found only by their whole handle.
      .where((where) => where.or([buildIsProfileVisible('users', userId), where('handle', '=', handle)]))
      .where('id', '!=', userId)
      .where('suspendedAt', 'is', null)
      .orderBy('handle')
      .limit(MAX_SEARCH_RESULTS)
      .execute();
    return rows.map(({ profile }) => profile);
  });

  rest.addRoute(lookUpProfilesEndpoint, async ({ userIds }, { userId }) => {
    const rows = await database
      .selectFrom('users')
      .select(buildProfileJson('users', userId).as('profile'))
      .where(sql<boolean>`id = any(${userIds})`)
      .execute();
    return rows.map(({ profile }) => profile);
  });
}
