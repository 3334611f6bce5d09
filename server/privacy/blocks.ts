import { ApiError } from '@protocol/errors';
import { USER_ERRORS } from '@protocol/users';
import type { Transaction } from '../database/transaction';
import { FOLLOW_TABLES } from '../social/tables';
import { hasActiveProfile } from '../users/profiles';

export async function blockUser(
  { database, now }: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId || !(await hasActiveProfile(database, blockedId))) {
    throw new ApiError(USER_ERRORS.userNotFound);
  }
  await database
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const table of FOLLOW_TABLES) {
    await database
      .deleteFrom(table)
      .where('followerId', 'in', [blockerId, blockedId])
      .where('followeeId', 'in', [blockerId, blockedId])
      .execute();
  }
}

export async function unblockUser(
  { database }: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
