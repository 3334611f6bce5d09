import type { Profile } from '@protocol/users';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { buildIsBlockedEitherWay } from '../privacy/relationships';
import { buildIsActiveUser, buildProfileJson } from '../users/profiles';

/** Returns the discoverable members among `emails` and makes them contacts of `ownerId`. No email is stored. */
export async function matchContacts(
  database: Database,
  ownerId: string,
  emails: string[],
): Promise<Profile[]> {
  const matches = await database
    .selectFrom('users')
    .select(buildProfileJson('users', ownerId).as('profile'))
    .where(sql<boolean>`id in (select user_id from identities where verified_email = any(${emails}))`)
    .where('id', '!=', ownerId)
    .where('isDiscoverableByEmail', '=', true)
    .where(buildIsActiveUser('users'))
    .where(({ not }) => not(buildIsBlockedEitherWay(ownerId, sql.ref('users.id'))))
    .execute();
  if (matches.length > 0) {
    await database
      .insertInto('contacts')
      .values(matches.map(({ profile }) => ({ ownerId, contactId: profile.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return matches.map(({ profile }) => profile);
}
