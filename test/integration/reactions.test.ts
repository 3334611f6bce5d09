import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { groupReactions, setReaction } from '@/lib/reactions/reactions';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { test as baseTest } from './fixtures';

/** `messageId` is a message from Alice that Bob has received. */
const test = baseTest.extend<{ messageId: string }>({
  messageId: async ({ alice, bob, chatId }, provide) => {
    const messageId = await alice.sendText(chatId, 'hi');
    await bob.synchronize();
    await provide(messageId);
  },
});

async function sendReaction(device: TestDevice, messageId: string, emoji: string | null) {
  await device.synchronize();
  await setReaction(device.client, messageId, emoji);
  await device.waitForEmptyOutbox();
}

async function listReactions(device: TestDevice, messageId: string) {
  await device.synchronize();
  return groupReactions(await device.getMessage(messageId));
}

test("a second reaction replaces the person's first", async ({ alice, bob, messageId }) => {
  await sendReaction(bob, messageId, '👍');
  await sendReaction(bob, messageId, '👩🏽‍💻');
  expect(await listReactions(alice, messageId)).toEqual([{ emoji: '👩🏽‍💻', userIds: [bob.userId] }]);
});

test('a withdrawn reaction disappears', async ({ alice, bob, messageId }) => {
  await sendReaction(bob, messageId, '👍');
  await sendReaction(bob, messageId, null);
  expect(await listReactions(alice, messageId)).toEqual([]);
});

test('a reaction made offline shows at once', async ({ bob, messageId }) => {
  bob.goOffline();
  await setReaction(bob.client, messageId, '👍');
  expect(groupReactions(await bob.getMessage(messageId))).toEqual([{ emoji: '👍', userIds: [bob.userId] }]);
});

test('a refused reaction is undone', async ({ alice, bob, messageId }) => {
  await setUserBlocked(alice.client, bob.userId, true);
  await sendReaction(bob, messageId, '👍');
  expect(await listReactions(bob, messageId)).toEqual([]);
});

test('a reaction does not count as unread', async ({ alice, bob, chatId, messageId }) => {
  await sendReaction(bob, messageId, '👍');
  await alice.synchronize();
  expect((await alice.getChat(chatId)).unreadCount).toBe(0);
});

test('in a group, the most used emoji comes first', async ({ alice, bob, createDevice }) => {
  const carol = await createDevice('Carol');
  const groupMessageId = await alice.sendText(await createTestGroup(alice, [bob, carol]), 'hi');
  await sendReaction(alice, groupMessageId, '🙏');
  await sendReaction(bob, groupMessageId, '👍');
  await sendReaction(carol, groupMessageId, '👍');
  expect(await listReactions(alice, groupMessageId)).toEqual([
    { emoji: '👍', userIds: [bob.userId, carol.userId] },
    { emoji: '🙏', userIds: [alice.userId] },
  ]);
});
