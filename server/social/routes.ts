import {
  acceptFollowerEndpoint,
  followUserEndpoint,
  getProfileDetailsEndpoint,
  listFollowersEndpoint,
  listFollowRequestsEndpoint,
  matchContactsEndpoint,
  removeFollowerEndpoint,
  unfollowUserEndpoint,
} from '@protocol/social';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { matchContacts } from './contact-matching';
import { acceptFollowRequest, endFollow, followUser, type Follow } from './follows';
import { listIncomingFollows, loadProfileDetails } from './people-queries';
import { FOLLOW_TABLES } from './tables';

async function deleteUserRelationships({ database }: Transaction, userId: string): Promise<void> {
  for (const table of FOLLOW_TABLES) {
    await database
      .deleteFrom(table)
      .where((where) => where.or({ followerId: userId, followeeId: userId }))
      .execute();
  }
  await database
    .deleteFrom('contacts')
    .where((where) => where.or({ ownerId: userId, contactId: userId }))
    .execute();
  // Blocks of this user stay: they keep the user's old group messages folded away.
  await database.deleteFrom('blocks').where('blockerId', '=', userId).execute();
}

export function registerSocial({ rest, database, rateLimiter, runTransaction, hooks }: ServerContext): void {
  /** Rate-limited, because each change makes the other person's devices sync and refetch. */
  async function changeFollow<Result>(
    callerId: string,
    applyChange: (transaction: Transaction, follow: Follow) => Promise<Result>,
    follow: Follow,
  ): Promise<Result> {
    await rateLimiter.consumePoints('relationship', callerId);
    return runTransaction((transaction) => applyChange(transaction, follow));
  }

  rest.addRoute(getProfileDetailsEndpoint, ({ userId: ownerId }, { userId }) =>
    loadProfileDetails(database, ownerId, userId),
  );

  rest.addRoute(followUserEndpoint, async ({ userId: followeeId }, { userId }) => ({
    state: await changeFollow(userId, followUser, { followerId: userId, followeeId }),
  }));

  rest.addRoute(unfollowUserEndpoint, async ({ userId: followeeId }, { userId }) => {
    await changeFollow(userId, endFollow, { followerId: userId, followeeId });
    return {};
  });

  rest.addRoute(acceptFollowerEndpoint, async ({ userId: followerId }, { userId }) => {
    await changeFollow(userId, acceptFollowRequest, { followerId, followeeId: userId });
    return {};
  });

  rest.addRoute(removeFollowerEndpoint, async ({ userId: followerId }, { userId }) => {
    await changeFollow(userId, endFollow, { followerId, followeeId: userId });
    return {};
  });

  rest.addRoute(listFollowersEndpoint, ({ cursor }, { userId }) =>
    listIncomingFollows(database, 'follows', userId, cursor),
  );

  rest.addRoute(listFollowRequestsEndpoint, ({ cursor }, { userId }) =>
    listIncomingFollows(database, 'followRequests', userId, cursor),
  );

  rest.addRoute(matchContactsEndpoint, async ({ emails }, { userId }) => {
    await rateLimiter.consumePoints('contactMatch', userId, emails.length);
    return matchContacts(database, userId, emails);
  });

  hooks.accountDeletion.push(deleteUserRelationships);
}
