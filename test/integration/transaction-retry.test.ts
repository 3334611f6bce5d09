import { reportReadRequest } from '@protocol/receipts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../../server/database/schema';
import { lockUsers } from '../../server/users/profiles';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

async function hasBlockedStatement(database: Database) {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length > 0;
}

function lockMembers(database: Database, conversationId: string) {
  return sql`select from conversation_members where conversation_id = ${conversationId} for update`.execute(
    database,
  );
}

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
  bob,
  createDevice,
}) => {
  const { database } = server.context;
  const carol = await createDevice('Carol');
  const chatIds = [await alice.openChatWith(bob), await alice.openChatWith(carol)].sort();
  await database.updateTable('conversations').set({ lastSeq: 1 }).where('id', 'in', chatIds).execute();
  const watermarks = chatIds.map((conversationId) => ({ conversationId, seq: 1 }));

  const transaction = await database.startTransaction().execute();
  await lockMembers(transaction, chatIds[1]);
  const report = alice.client.socket.sendRequest(reportReadRequest, { watermarks });
  await waitUntil(() => hasBlockedStatement(database), 'the receipts to wait for the lock');
  // PostgreSQL aborts the receipts, unless this statement starts after their `deadlock_timeout`.
  // A table lock is granted in queue order, so their retry cannot deadlock again.
  await Promise.allSettled([sql`lock table conversation_members in share mode`.execute(transaction)]);
  await transaction.rollback().execute();

  await expect(report).resolves.toEqual({});
});
