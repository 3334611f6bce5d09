import { DAY_MS, LIMITS, MINUTE_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { test } from './fixtures';

test('a message reaches a connected recipient', async ({ alice, bob, chatId }) => {
  await alice.sendText(chatId, 'hi');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hi']);
});

test('a message to an offline recipient stays sent', async ({ alice, bob, chatId }) => {
  bob.goOffline();
  expect(await alice.getDeliveryState(await alice.sendText(chatId, 'hi'))).toBe('sent');
});

test('a message becomes delivered when the recipient has stored it', async ({ alice, chatId }) => {
  const messageId = await alice.sendText(chatId, 'hi');
  await expect.poll(() => alice.getDeliveryState(messageId)).toBe('delivered');
});

test('a message becomes read when the recipient marks it read', async ({ alice, bob, chatId }) => {
  const messageId = await alice.sendText(chatId, 'hi');
  await bob.client.receipts.markRead(chatId, 1);
  await expect.poll(() => alice.getDeliveryState(messageId)).toBe('read');
});

test('a sender who was offline learns of the read receipt on reconnecting', async ({
  alice,
  bob,
  chatId,
}) => {
  const messageId = await alice.sendText(chatId, 'hi');
  alice.goOffline();
  await bob.client.receipts.markRead(chatId, 1);
  await alice.goOnline();
  await expect.poll(() => alice.getDeliveryState(messageId)).toBe('read');
});

test('the unread count covers incoming messages above the read watermark', async ({ alice, bob, chatId }) => {
  for (const text of ['one', 'two', 'three']) await alice.sendText(chatId, text);
  await bob.sendText(chatId, 'own');
  await bob.synchronize();
  await bob.client.receipts.markRead(chatId, 1);
  expect((await bob.getChat(chatId))?.unreadCount).toBe(2);
});

test('opening a chat reveals nothing to the other person', async ({ alice, bob }) => {
  const conversationId = await alice.openChatWith(bob);
  await bob.synchronize();
  expect(await bob.getChat(conversationId)).toBeUndefined();
});

test('a first message creates the chat on the recipient', async ({ alice, bob }) => {
  const conversationId = await alice.openChatWith(bob);
  await alice.sendText(conversationId, 'hi');
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(['hi']);
});

test('both sides can start a conversation at the same time', async ({ alice, bob, chatId }) => {
  for (const round of [1, 2, 3])
    await Promise.all([alice.sendText(chatId, `a${round}`), bob.sendText(chatId, `b${round}`)]);
  await Promise.all([alice.synchronize(), bob.synchronize()]);
  const texts = await alice.listTexts(chatId);
  expect([...texts].sort()).toEqual(['a1', 'a2', 'a3', 'b1', 'b2', 'b3']);
  expect(await bob.listTexts(chatId)).toEqual(texts);
});

test('wrong device clocks change neither order, ticks nor unread counts', async ({ createDevice }) => {
  const behind = await createDevice('Behind', { clockOffsetMs: -2 * DAY_MS });
  const ahead = await createDevice('Ahead', { clockOffsetMs: 10 * MINUTE_MS });
  const chatId = await ahead.openChatWith(behind);
  const firstId = await ahead.sendText(chatId, 'one');
  await behind.synchronize();
  await behind.client.receipts.markRead(chatId, 1);
  await behind.sendText(chatId, 'two');
  const lastId = await ahead.sendText(chatId, 'three');

  for (const device of [behind, ahead])
    await expect.poll(() => device.listTexts(chatId)).toEqual(['one', 'two', 'three']);
  await expect.poll(() => ahead.getDeliveryState(firstId)).toBe('read');
  await expect.poll(() => ahead.getDeliveryState(lastId)).toBe('delivered');
  expect((await behind.getChat(chatId))?.unreadCount).toBe(1);
});

test('text of exactly the size limit arrives whole', async ({ alice, bob, chatId }) => {
  const text = 'я'.repeat(LIMITS.messageTextBytes / 2);
  await alice.sendText(chatId, text);
  await expect.poll(() => bob.listTexts(chatId)).toEqual([text]);
});

test('text over the size limit is refused before it is stored', async ({ alice, chatId }) => {
  await expect(alice.queueText(chatId, 'a'.repeat(LIMITS.messageTextBytes + 1))).rejects.toThrow(
    'The limit is 64 KB',
  );
  expect(await alice.listTexts(chatId)).toEqual([]);
});

test('a backlog of several pages arrives in order', async ({ alice, bob, chatId }) => {
  bob.goOffline();
  const texts = Array.from({ length: 40 }, (_value, index) => `${index} `.padEnd(60_000, 'x'));
  for (const text of texts) await alice.queueText(chatId, text);
  await alice.waitForEmptyOutbox();
  await bob.goOnline();
  expect(await bob.listTexts(chatId)).toEqual(texts);
});

test('the server deletes mailbox rows once they are acknowledged', async ({ server, alice, bob, chatId }) => {
  await alice.sendText(chatId, 'hi');
  const listRows = () =>
    server.context.database.selectFrom('mailbox').select('id').where('deviceId', '=', bob.deviceId).execute();
  await expect.poll(listRows).toEqual([]);
  expect(await bob.listTexts(chatId)).toEqual(['hi']);
});
