import { signOutEndpoint } from '@protocol/auth';
import { claimPrekeyBundlesEndpoint } from '@protocol/devices';
import { ERRORS } from '@protocol/errors';
import { updatePrivacySettingsEndpoint } from '@protocol/privacy';
import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { deleteMessagesForEveryone } from '@/lib/messages/message-actions';
import type { TestDevice } from '../support/test-device';
import { deliverOutbox } from '../support/test-history';
import { test } from './fixtures';

async function sendAndGetFailure(sender: TestDevice, chatId: string) {
  return (await sender.getMessage(await sender.sendText(chatId, 'hi')))?.failure;
}

function setMessagePolicy(device: TestDevice, messagePolicy: 'contacts' | 'nobody') {
  return device.client.rest.callEndpoint(updatePrivacySettingsEndpoint, { messagePolicy });
}

test('policy "nobody" refuses a message with 403', async ({ alice, bob, chatId }) => {
  await setMessagePolicy(bob, 'nobody');
  expect(await sendAndGetFailure(alice, chatId)).toMatchObject({
    status: 403,
    message: "This person isn't accepting messages",
  });
});

test('policy "contacts" refuses a stranger', async ({ alice, bob, chatId }) => {
  await setMessagePolicy(bob, 'contacts');
  expect(await sendAndGetFailure(alice, chatId)).toEqual(ERRORS.messagesRefused);
});

test('policy "contacts" accepts someone that the recipient has written to', async ({
  alice,
  bob,
  chatId,
}) => {
  await setMessagePolicy(bob, 'contacts');
  await bob.sendText(chatId, 'hello');
  await alice.sendText(chatId, 'hi');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hello', 'hi']);
});

test('a block gives the same refusal as a policy', async ({ alice, bob, chatId }) => {
  await alice.sendText(chatId, 'before');
  await setUserBlocked(bob.client, alice.userId, true);
  expect(await sendAndGetFailure(alice, chatId)).toEqual(ERRORS.messagesRefused);
});

test('a block also stops the blocker', async ({ alice, bob, chatId }) => {
  await setUserBlocked(alice.client, bob.userId, true);
  expect(await sendAndGetFailure(alice, chatId)).toEqual(ERRORS.messagesRefused);
});

test('unblocking restores delivery', async ({ alice, bob, chatId }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  await alice.sendText(chatId, 'refused');
  await setUserBlocked(bob.client, alice.userId, false);
  await alice.sendText(chatId, 'accepted');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['accepted']);
});

test('policy "nobody" refuses a prekey claim, as a block does', async ({ alice, bob, chatId }) => {
  await setMessagePolicy(bob, 'nobody');
  await expect(
    alice.client.rest.callEndpoint(claimPrekeyBundlesEndpoint, {
      conversationId: chatId,
      deviceIds: [bob.deviceId],
    }),
  ).rejects.toMatchObject(ERRORS.messagesRefused);
});

test('a message can be deleted for everyone after a block', async ({ alice, bob, chatId }) => {
  const messageId = await alice.sendText(chatId, 'my address');
  await setUserBlocked(alice.client, bob.userId, true);
  await deleteMessagesForEveryone(alice.client, [messageId]);
  await deliverOutbox(alice, bob);
  expect(await bob.listTexts(chatId)).toEqual(['<deleted>']);
});

test('a deletion passes a block after the recipient has linked another device', async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const messageId = await alice.sendText(chatId, 'my address');
  await setUserBlocked(bob.client, alice.userId, true);
  await createDevice(bob);
  await deleteMessagesForEveryone(alice.client, [messageId]);
  await deliverOutbox(alice, bob);
  expect(await bob.listTexts(chatId)).toEqual(['<deleted>']);
});

test('a message can be deleted for everyone after its recipient has signed out', async ({
  alice,
  bob,
  chatId,
}) => {
  const messageId = await alice.sendText(chatId, 'my address');
  await bob.client.rest.callEndpoint(signOutEndpoint, {});
  await deleteMessagesForEveryone(alice.client, [messageId]);
  await alice.waitForEmptyOutbox();
  expect(await alice.listTexts(chatId)).toEqual(['<deleted>']);
});
