import { signOutEndpoint } from '@protocol/auth';
import { ENTRY_ERRORS } from '@protocol/entries';
import { LIMITS } from '@protocol/limits';
import { expect } from 'vitest';
import { ACK_TIMEOUT_MS } from '@/lib/api/socket-connection';
import { cancelMessageUpload } from '@/lib/blobs/cancel-upload';
import { changeMessage, retryMessage } from '@/lib/messages/message-actions';
import { failEntryWrites } from '../support/server-faults';
import { createTestGroup, waitForTexts } from '../support/test-groups';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

test('messages queued offline survive a restart and arrive once, in order', async ({
  alice,
  bob,
  chatId,
}) => {
  const texts = Array.from({ length: 100 }, (_value, index) => `message ${index}`);
  alice.goOffline();
  for (const text of texts) await alice.queueText(chatId, text);
  await alice.restart();
  await alice.goOnline();
  await expect.poll(() => bob.listTexts(chatId)).toEqual(texts);
});

test('a lost acknowledgement yields one message and one alert', async ({ alice, bob, chatId }) => {
  await alice.sendText(chatId, 'first');
  await bob.synchronize();
  const alerts: string[] = [];
  bob.client.events.messageReceived.addListener(({ id }) => alerts.push(id));

  alice.network.dropResponses();
  const messageId = await alice.queueText(chatId, 'second');
  await waitUntil(() => alerts.length > 0, 'the first delivery');
  await alice.goOnline();
  await alice.waitForEmptyOutbox();
  await bob.synchronize();

  expect(await bob.listTexts(chatId)).toEqual(['first', 'second']);
  expect(alerts).toEqual([messageId]);
});

test('a connection that drops ten times spends no attempt', async ({ alice, bob, chatId }) => {
  await alice.sendText(chatId, 'first');
  let dropCount = 0;
  alice.client.socket.onlineChanged.addListener((isOnline) => {
    if (!isOnline || ++dropCount > 10) return;
    alice.network.dropResponses();
    setTimeout(() => void alice.goOnline(), 30);
  });
  alice.goOffline();
  const messageId = await alice.queueText(chatId, 'second');
  await alice.goOnline();

  await expect.poll(() => alice.getDeliveryState(messageId)).toBe('delivered');
  expect(await bob.listTexts(chatId)).toEqual(['first', 'second']);
});

test('a dead link that looks connected leaves the message pending', async ({ alice, chatId }) => {
  await alice.sendText(chatId, 'first');
  alice.network.dropResponses();
  const messageId = await alice.queueText(chatId, 'second');
  await waitUntil(async () => {
    await alice.clock.advanceBy(ACK_TIMEOUT_MS);
    return !alice.client.socket.isOnline;
  }, 'the client to drop the dead connection');
  expect(await alice.getDeliveryState(messageId)).toBe('pending');
});

test('a message fails after three server errors', async ({ server, alice, chatId }) => {
  const restoreWrites = await failEntryWrites(server, chatId);
  const messageId = await alice.sendText(chatId, 'hi');
  await restoreWrites();
  expect(await alice.getDeliveryState(messageId)).toBe('failed');
  expect(server.takeLoggedErrors()).toHaveLength(LIMITS.sendAttempts);
});

test('a failed message lets later ones pass, and follows them when retried', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  const restoreWrites = await failEntryWrites(server, chatId);
  const failedId = await alice.sendText(chatId, 'first');
  await restoreWrites();
  server.takeLoggedErrors();
  await alice.sendText(chatId, 'second');
  await retryMessage(alice.client, failedId);
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['second', 'first']);
});

test('a message queued while the server is down is sent after its restart', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  await server.stop();
  await alice.queueText(chatId, 'hi');
  await server.start();
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hi']);
});

test('a message that no device could receive fails with that reason', async ({ alice, bob, chatId }) => {
  await bob.client.rest.callEndpoint(signOutEndpoint, {});
  const messageId = await alice.sendText(chatId, 'hi');
  expect((await alice.getMessage(messageId))?.failure).toEqual(ENTRY_ERRORS.recipientHasNoDevice);
});

test("the edit of a failed message is sent once the group's log confirms that message", async ({
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob]);
  await alice.sendText(groupId, 'hi');
  alice.network.dropResponses();
  const messageId = await alice.queueText(groupId, 'at eight');
  await waitForTexts(bob, groupId, ['hi', 'at eight']);
  await cancelMessageUpload(alice.client, messageId);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at nine' });

  await alice.goOnline();
  await waitForTexts(bob, groupId, ['hi', 'at nine']);
});
