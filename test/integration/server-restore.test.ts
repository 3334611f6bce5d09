import { syncRequest } from '@protocol/sync';
import { expect } from 'vitest';
import type { TestDevice } from '../support/test-device';
import { createTestGroup, waitForTexts } from '../support/test-groups';
import { test } from './fixtures';

async function reconnectDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.goOnline();
}

test.for(['direct', 'group'])(
  'a %s conversation continues in order after the database is restored to an earlier point',
  async (kind, { server, alice, bob, chatId }) => {
    const conversationId = kind === 'direct' ? chatId : await createTestGroup(alice, [bob]);
    await alice.sendText(conversationId, 'backed up');
    const backup = await server.backUpDatabase();
    await reconnectDevices(alice, bob);
    for (const text of ['lost 1', 'lost 2']) await alice.sendText(conversationId, text);
    await waitForTexts(bob, conversationId, ['backed up', 'lost 1', 'lost 2']);

    await server.restoreDatabase(backup);
    await reconnectDevices(alice, bob);
    await alice.sendText(conversationId, 'restored');
    await expect
      .poll(() => bob.listTexts(conversationId))
      .toEqual(['backed up', 'lost 1', 'lost 2', 'restored']);
  },
);

test('a restore does not hand out a one-time prekey again', async ({
  server,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const carol = await createDevice('Carol');
  const backup = await server.backUpDatabase();
  await reconnectDevices(alice, bob);
  await alice.sendText(chatId, 'uses a prekey');
  await waitForTexts(bob, chatId, ['uses a prekey']);
  bob.goOffline();

  await server.restoreDatabase(backup);
  await carol.goOnline();
  const newChatId = await carol.openChatWith(bob);
  await carol.sendText(newChatId, 'hello');
  // Rules out a repair.
  carol.goOffline();
  await bob.goOnline();
  expect(await bob.listTexts(newChatId)).toEqual(['hello']);
});

test('a restart leaves no gap in sequence numbers', async ({ server, alice, chatId }) => {
  await alice.sendText(chatId, 'first');
  await server.stop();
  await server.start();
  await alice.goOnline();
  expect(await alice.getMessage(await alice.sendText(chatId, 'second'))).toMatchObject({ seq: 2 });
});

test('a chat that was empty in the backup continues in order', async ({ server, alice, bob, chatId }) => {
  const backup = await server.backUpDatabase();
  await reconnectDevices(alice, bob);
  for (const text of ['lost 1', 'lost 2']) await alice.sendText(chatId, text);

  await server.restoreDatabase(backup);
  await alice.goOnline();
  await alice.sendText(chatId, 'restored');
  expect(await alice.listTexts(chatId)).toEqual(['lost 1', 'lost 2', 'restored']);
});

test('a restore does not reveal an empty chat to its recipient', async ({ server, alice, bob }) => {
  const emptyChatId = await alice.openChatWith(bob);
  await server.restoreDatabase(await server.backUpDatabase());
  await bob.goOnline();
  expect(await bob.getChat(emptyChatId)).toBeUndefined();
});

test('a sync cursor from before a restore gets every conversation', async ({ server, alice, chatId }) => {
  const { cursor } = await alice.client.socket.sendRequest(syncRequest, { cursor: '0' });
  await server.restoreDatabase(await server.backUpDatabase());
  await alice.goOnline();
  const current = await alice.client.socket.sendRequest(syncRequest, { cursor: '0' });
  // A transaction id that the restored database has reached again.
  const laterCursor = cursor.replace(/^\d+/, current.cursor.split('@')[0]);
  const { conversations } = await alice.client.socket.sendRequest(syncRequest, { cursor: laterCursor });
  expect(conversations).toMatchObject([{ conversation: { id: chatId } }]);
});
