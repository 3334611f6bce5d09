import { expect } from 'vitest';
import { lockUsers } from '../../server/users/profiles';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

test('two transactions that deadlock both commit, and each announces once', async ({
  server,
  alice,
  bob,
}) => {
  const announcedUserIds: string[] = [];
  let firstLockCount = 0;
  const lockInOrder = (firstUserId: string, secondUserId: string) =>
    server.context.runTransaction(async ({ database, afterCommit }) => {
      afterCommit(() => announcedUserIds.push(firstUserId));
      await lockUsers(database, [firstUserId]);
      firstLockCount++;
      await waitUntil(() => firstLockCount >= 2, 'both first locks');
      await lockUsers(database, [secondUserId]);
    });

  await Promise.all([lockInOrder(alice.userId, bob.userId), lockInOrder(bob.userId, alice.userId)]);
  expect(announcedUserIds.sort()).toEqual([alice.userId, bob.userId].sort());
});
