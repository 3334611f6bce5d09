import { ApiError } from '@protocol/errors';
import type { Page } from '@protocol/paging';
import { SOCIAL_LIMITS, type ProfileDetails } from '@protocol/social';
import { USER_ERRORS, type Profile } from '@protocol/users';
import { sql } from 'kysely';
import { buildPage } from '../database/paging';
import type { Database } from '../database/schema';
import { buildAcceptsContact, buildHasBlocked, buildIsProfileVisible } from '../privacy/relationships';
import { buildIsActiveUser, buildProfileJson } from '../users/profiles';
import { buildFollowState } from './follows';
import type { FollowTable } from './tables';

export async function loadProfileDetails(
  database: Database,
  ownerId: string,
  viewerId: string,
): Promise<ProfileDetails> {
  const details = await database
    .selectFrom('users')
    .select([
      buildProfileJson('users', viewerId).as('profile'),
      buildIsProfileVisible('users', viewerId).as('isVisible'),
      buildAcceptsContact(ownerId, viewerId, 'message').as('canMessage'),
      buildFollowState({ followerId: viewerId, followeeId: ownerId }).as('outgoingFollow'),
      buildFollowState({ followerId: ownerId, followeeId: viewerId }).as('incomingFollow'),
      buildHasBlocked(viewerId, ownerId).as('isBlockedByViewer'),
    ])
    .where('id', '=', ownerId)
    .where(buildIsActiveUser('users'))
    .executeTakeFirst();
  if (!details) throw new ApiError(USER_ERRORS.userNotFound);
  return {
    profile: details.profile,
    isVisible: details.isVisible,
    canMessage: details.canMessage && ownerId !== viewerId,
    outgoingFollow: details.outgoingFollow,
    incomingFollow: details.isBlockedByViewer ? 'none' : details.incomingFollow,
  };
}

/** The people who follow `userId`, or have asked to, in handle order. */
export async function listIncomingFollows(
  database: Database,
  table: FollowTable,
  userId: string,
  afterHandle = '',
): Promise<Page<Profile>> {
  const rows = await database
    .selectFrom('users')
    .select([buildProfileJson('users', userId).as('item'), 'handle as cursor'])
    .where('id', 'in', database.selectFrom(table).select('followerId').where('followeeId', '=', userId))
    .where('handle', '>', afterHandle)
    .where(buildIsActiveUser('users'))
    .where(({ not }) => not(buildHasBlocked(userId, sql.ref('users.id'))))
    .orderBy('handle')
    .limit(SOCIAL_LIMITS.peoplePerPage + 1)
    .execute();
  return buildPage(rows, SOCIAL_LIMITS.peoplePerPage);
}
