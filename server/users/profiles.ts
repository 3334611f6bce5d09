import { ApiError, ERRORS } from '@protocol/errors';
import type { Account, Profile } from '@protocol/users';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { buildIsProfileVisible, type UserIdOperand } from '../privacy/relationships';

/**
 * The profile of the `users` row named `alias`, as `viewerId` may see it.
 * Name and handle are always included, since a chat cannot be shown without them.
 */
export function buildProfileJson(alias: string, viewerId: UserIdOperand): RawBuilder<Profile> {
  const getColumn = (name: string): RawBuilder<unknown> => sql.ref(`${alias}.${name}`);
  return sql<Profile>`json_build_object(
    'id', ${getColumn('id')},
    'handle', coalesce(${getColumn('handle')}, ''),
    'displayName', coalesce(${getColumn('displayName')}, 'Deleted account'),
    'avatar', case
      when ${getColumn('avatar')} is not null and ${buildIsProfileVisible(alias, viewerId)} then ${getColumn('avatar')}
    end)`;
}

/** False for unfinished sign-ups, and for deleted and suspended accounts. `alias` names a `users` row. */
export function buildIsActiveUser(alias: string): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(`${alias}.handle`)} is not null and ${sql.ref(`${alias}.suspendedAt`)} is null)`;
}

export async function loadAccount(database: Database, userId: string): Promise<Account> {
  const { handle, profile } = await database
    .selectFrom('users')
    .select(['handle', buildProfileJson('users', userId).as('profile')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { id: userId, profile: handle === null ? null : profile };
}

/** False for unknown users, unfinished sign-ups and deleted accounts, none of which has a handle. */
export async function hasActiveProfile(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('handle')
    .where('id', '=', userId)
    .executeTakeFirst();
  return Boolean(user?.handle);
}

/** Serializes per-account limits, such as those on devices and pinned chats. Take it before conversation locks. */
export async function lockUsers(database: Database, userIds: string[]): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** `lockUsers` for a caller who adds data. It refuses a request that the deletion of the account has overtaken. */
export async function lockOwnAccount(database: Database, userId: string): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ id: userId, deletedAt: null }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError(ERRORS.deviceRevoked));
}

/** Makes the next sync resend these profiles, after a change in who may see them. */
export async function markProfilesChanged(database: Database, userIds: string[]): Promise<void> {
  await lockUsers(database, userIds);
  await sql`update users set changed_xid = pg_current_xact_id() where id = any(${userIds})`.execute(database);
}
