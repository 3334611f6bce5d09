import { ApiError } from '@protocol/errors';
import { SOCIAL_ERRORS, type FollowState } from '@protocol/social';
import { USER_ERRORS } from '@protocol/users';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';
import { beginRelationshipChange } from '../privacy/relationship-changes';
import { buildHasBlocked, buildIsBlockedEitherWay, buildIsFollowing } from '../privacy/relationships';
import { announceActivity } from '../push/announce-activity';
import { buildIsActiveUser } from '../users/profiles';
import { FOLLOW_TABLES, type FollowTable } from './tables';

export interface Follow {
  followerId: string;
  followeeId: string;
}

export function buildFollowState({ followerId, followeeId }: Follow): RawBuilder<FollowState> {
  return sql<FollowState>`case
    when ${buildIsFollowing(followerId, followeeId)} then 'following'
    when exists (select from follow_requests where follower_id = ${followerId} and followee_id = ${followeeId})
      then 'requested'
    else 'none'
  end`;
}

async function deleteFollowRow(database: Database, table: FollowTable, follow: Follow): Promise<void> {
  await database
    .deleteFrom(table)
    .where('followerId', '=', follow.followerId)
    .where('followeeId', '=', follow.followeeId)
    .execute();
}

export async function followUser(transaction: Transaction, follow: Follow): Promise<FollowState> {
  const { database, now } = transaction;
  const { followerId, followeeId } = follow;
  await beginRelationshipChange(transaction, [followerId, followeeId]);
  const followee = await database
    .selectFrom('users')
    .select([
      'profileVisibility',
      'messagePolicy',
      'callPolicy',
      buildFollowState(follow).as('followState'),
      buildHasBlocked(followerId, followeeId).as('isBlockedByFollower'),
      buildHasBlocked(followeeId, followerId).as('hasBlockedFollower'),
    ])
    .where('id', '=', followeeId)
    .where('id', '!=', followerId)
    .where(buildIsActiveUser('users'))
    .executeTakeFirst();
  if (!followee) throw new ApiError(USER_ERRORS.userNotFound);
  if (followee.isBlockedByFollower) throw new ApiError(SOCIAL_ERRORS.followBlockedUser);
  if (followee.followState !== 'none') return followee.followState;

  // A blocked person's request is stored but never shown, so that the block is not revealed.
  const needsApproval =
    followee.hasBlockedFollower ||
    [followee.profileVisibility, followee.messagePolicy, followee.callPolicy].some(
      (setting) => setting !== 'everyone',
    );
  await database
    .insertInto(needsApproval ? 'followRequests' : 'follows')
    .values({ ...follow, createdAt: now })
    .execute();
  await announceActivity(transaction, {
    actorId: followerId,
    recipientIds: [followeeId],
    subject: { kind: needsApproval ? 'followRequest' : 'follow' },
  });
  return needsApproval ? 'requested' : 'following';
}

export async function acceptFollowRequest(transaction: Transaction, follow: Follow): Promise<void> {
  const { database, now } = transaction;
  await beginRelationshipChange(transaction, [follow.followerId, follow.followeeId]);
  const { followState, isBlocked } = await database
    .selectNoFrom([
      buildFollowState(follow).as('followState'),
      buildIsBlockedEitherWay(follow.followerId, follow.followeeId).as('isBlocked'),
    ])
    .executeTakeFirstOrThrow();
  if (followState === 'following') return;
  if (followState === 'none' || isBlocked) throw new ApiError(SOCIAL_ERRORS.followRequestNotFound);
  await deleteFollowRow(database, 'followRequests', follow);
  await database
    .insertInto('follows')
    .values({ ...follow, createdAt: now })
    .execute();
}

/** Ends a follow or a request for one. */
export async function endFollow(transaction: Transaction, follow: Follow): Promise<void> {
  await beginRelationshipChange(transaction, [follow.followerId, follow.followeeId]);
  for (const table of FOLLOW_TABLES) await deleteFollowRow(transaction.database, table, follow);
}
