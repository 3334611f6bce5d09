import { reportReadRequest } from '@protocol/receipts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { lockUsers } from '../../server/users/profiles';
import { waitForBlockedStatement } from '../support/database-locks';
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

test('read receipts that deadlock with a transaction are retried and acknowledged', async ({
  server,
  alice,
  chatId,
}) => {
  const { database } = server.context;
  await database.updateTable('conversations').set({ lastSeq: 1 }).where('id', '=', chatId).execute();
  const watermarks = [{ conversationId: chatId, seq: 1 }];

  const transaction = await database.startTransaction().execute();
  await sql`select from conversation_members where conversation_id = ${chatId} for update`.execute(
    transaction,
  );
  const report = alice.client.socket.sendRequest(reportReadRequest, { watermarks });
  await waitForBlockedStatement(database);
  // PostgreSQL aborts the receipts, unless this statement starts after their `deadlock_timeout`.
  // A table lock is granted in queue order, so their retry cannot deadlock again.
  await Promise.allSettled([sql`lock table conversation_members in share mode`.execute(transaction)]);
  await transaction.rollback().execute();

  await expect(report).resolves.toEqual({});
});
