import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildControl } from '@/lib/delivery/controls';
import { resendControl, resendRequestControl } from '@/lib/inbox/direct-repair';
import { deviceSessions } from '@/lib/keys/pairwise-cipher';
import { changeMessage } from '@/lib/messages/message-actions';
import { corruptEnvelope, rewriteMailbox } from '../support/server-faults';
import { test as baseTest } from './fixtures';

/** Delivers one message from Alice to Bob after the server has rewritten it. Alice stays offline. */
const test = baseTest.extend<{ deliverRewritten: (rewriteItem: (item) => object) => Promise<string> }>({
  deliverRewritten: async ({ server, alice, bob, chatId }, provide) =>
    provide(async (rewriteItem) => {
      bob.goOffline();
      const messageId = await alice.sendText(chatId, 'original');
      alice.goOffline();
      await rewriteMailbox(server, bob.deviceId, rewriteItem);
      await bob.goOnline();
      return messageId;
    }),
});

test('an altered ciphertext shows as one placeholder', async ({ deliverRewritten, bob, chatId }) => {
  await deliverRewritten(corruptEnvelope);
  expect(await bob.listTexts(chatId)).toEqual(['<awaitingKeys>']);
});

test('the placeholder is replaced once the sender is online', async ({
  deliverRewritten,
  alice,
  bob,
  chatId,
}) => {
  await deliverRewritten(corruptEnvelope);
  await alice.goOnline();
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['original']);
});

test('a ciphertext replayed under another id does not decrypt', async ({ deliverRewritten, bob, chatId }) => {
  await deliverRewritten((item) => ({ ...item, id: randomUUID() }));
  expect(await bob.listTexts(chatId)).toEqual(['<awaitingKeys>']);
});

test('a ciphertext re-addressed to another chat and sender does not decrypt', async ({
  deliverRewritten,
  createDevice,
  bob,
}) => {
  const carol = await createDevice('Carol');
  const otherChatId = await bob.openChatWith(carol);
  await deliverRewritten((item) => ({ ...item, conversationId: otherChatId, senderId: carol.userId }));
  expect(await bob.listTexts(otherChatId)).toEqual(['<awaitingKeys>']);
});

test('a malformed envelope does not block later messages', async ({
  deliverRewritten,
  alice,
  bob,
  chatId,
}) => {
  await deliverRewritten((item) => ({ ...item, envelope: 'garbage' }));
  await alice.goOnline();
  await alice.sendText(chatId, 'later');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['original', 'later']);
});

test("only the author's device can fill a placeholder", async ({
  deliverRewritten,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const entryId = await deliverRewritten(corruptEnvelope);
  const otherDevice = await createDevice(alice);
  const resend = { entryId, payload: { kind: 'message', content: { text: 'forged' } } } as const;
  await otherDevice.client.controls.sendControl(
    buildControl(resendControl, resend, { conversationId: chatId, deviceIds: [bob.deviceId] }),
  );
  await bob.synchronize();
  expect(await bob.listTexts(chatId)).toEqual(['<awaitingKeys>']);
});

test('a device linked after a message gets no resend of it', async ({
  server,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const id = await alice.sendText(chatId, 'earlier');
  const newDevice = await createDevice(bob);
  alice.goOffline();
  const address = { conversationId: chatId, deviceIds: [alice.deviceId] };
  await newDevice.client.controls.sendControl(
    buildControl(resendRequestControl, { id, kind: 'message', targetId: null }, address),
  );
  newDevice.goOffline();
  await alice.goOnline();
  await alice.waitForEmptyOutbox();
  expect(
    await server.context.database
      .selectFrom('mailbox')
      .select('id')
      .where('deviceId', '=', newDevice.deviceId)
      .execute(),
  ).toEqual([]);
});

test('a lost session is rebuilt, and the edit sent on it still applies', async ({ alice, bob, chatId }) => {
  const messageId = await alice.sendText(chatId, 'draft');
  await bob.synchronize();
  await bob.client.store.runTransaction((transaction) =>
    transaction.deleteRecord(deviceSessions, alice.deviceId),
  );
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'final' });
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['final']);
});
