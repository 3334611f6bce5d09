import { signOutEndpoint } from '@protocol/auth';
import { DEVICE_ERRORS } from '@protocol/devices';
import { ERRORS } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import { expect } from 'vitest';
import { clearConversation, updateConversation } from '@/lib/conversations/conversation-actions';
import { loadSafetyNumber } from '@/lib/conversations/rosters';
import { test } from './fixtures';

test('a second device receives incoming messages and those sent by the first', async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const laptop = await createDevice(alice);
  await alice.sendText(chatId, 'from the phone');
  await bob.sendText(chatId, 'from Bob');
  await expect.poll(() => laptop.listTexts(chatId)).toEqual(['from the phone', 'from Bob']);
});

test('a new device gets no earlier messages', async ({ createDevice, alice, bob, chatId }) => {
  await bob.sendText(chatId, 'earlier');
  const laptop = await createDevice(alice);
  expect(await laptop.getChat(chatId)).toMatchObject({ lastMessage: null, unreadCount: 0 });
});

test('a message encrypted for a stale roster also reaches the new device', async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  await alice.sendText(chatId, 'earlier');
  alice.network.holdRequests();
  await alice.queueText(chatId, 'held');
  const bobLaptop = await createDevice(bob);
  alice.network.goOnline();
  await expect.poll(() => bobLaptop.listTexts(chatId)).toEqual(['held']);
});

test('a chat read on one device has no unread messages on one that was offline', async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const laptop = await createDevice(alice);
  alice.goOffline();
  const messageId = await bob.sendText(chatId, 'hi');
  await laptop.client.receipts.markRead(chatId, 1);
  await expect.poll(() => bob.getDeliveryState(messageId)).toBe('read');
  await alice.goOnline();
  expect(await alice.getChat(chatId)).toMatchObject({ lastMessage: { id: messageId }, unreadCount: 0 });
});

test('a read made offline is reported after a restart', async ({ alice, bob, chatId }) => {
  const messageId = await bob.sendText(chatId, 'hi');
  await alice.synchronize();
  alice.goOffline();
  await alice.client.receipts.markRead(chatId, 1);
  await alice.restart();
  await alice.goOnline();
  await expect.poll(() => bob.getDeliveryState(messageId)).toBe('read');
});

test('a pin reaches the other device', async ({ createDevice, alice, chatId }) => {
  const laptop = await createDevice(alice);
  await updateConversation(alice.client, chatId, { isPinned: true });
  await expect
    .poll(async () => (await laptop.getChat(chatId))?.conversation.pinnedAt)
    .toEqual(expect.any(Number));
});

test("deleting a chat clears the user's devices and not the peer's", async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const laptop = await createDevice(alice);
  await bob.sendText(chatId, 'hi');
  await Promise.all([alice.synchronize(), laptop.synchronize()]);
  await clearConversation(alice.client, chatId);
  await expect.poll(() => laptop.listTexts(chatId)).toEqual([]);
  expect(await bob.listTexts(chatId)).toEqual(['hi']);
});

test("a contact's new device shows as a notice", async ({ createDevice, alice, bob, chatId }) => {
  await createDevice(bob);
  await expect
    .poll(() => alice.listMessages(chatId))
    .toMatchObject([{ body: { notice: { type: 'deviceAdded', actorId: bob.userId } } }]);
});

test('both people see the same safety number', async ({ alice, bob, chatId }) => {
  const safetyNumber = await loadSafetyNumber(alice.client, chatId);
  expect(safetyNumber).toMatch(/^\d{5}( \d{5}){11}$/);
  expect(await loadSafetyNumber(bob.client, chatId)).toBe(safetyNumber);
});

test('a new device changes the safety number', async ({ createDevice, alice, bob, chatId }) => {
  const previousNumber = await loadSafetyNumber(alice.client, chatId);
  await createDevice(bob);
  await alice.synchronize();
  expect(await loadSafetyNumber(alice.client, chatId)).not.toBe(previousNumber);
});

test('a device past the limit is refused with the list to choose from', async ({ createDevice, alice }) => {
  for (let count = 1; count < LIMITS.devicesPerAccount; count++) await createDevice(alice);
  const error = await createDevice(alice).catch((rejection) => rejection);
  expect(error.code).toBe(DEVICE_ERRORS.deviceLimitReached.code);
  expect(error.details.devices).toHaveLength(LIMITS.devicesPerAccount);
});

test('signing out closes the socket of that device', async ({ alice }) => {
  const refusal = new Promise((resolve) => alice.client.socket.sessionRefused.addListener(resolve));
  await alice.client.rest.callEndpoint(signOutEndpoint, {});
  expect(await refusal).toMatchObject({ code: ERRORS.deviceRevoked.code });
});

test('deleting a chat keeps a message that had not arrived yet', async ({ alice, bob, chatId }) => {
  await bob.sendText(chatId, 'seen');
  await alice.synchronize();
  alice.network.holdRequests();
  const clearing = clearConversation(alice.client, chatId);
  await bob.sendText(chatId, 'unseen');
  alice.network.goOnline();
  await clearing;
  expect(await alice.listTexts(chatId)).toEqual(['unseen']);
});
