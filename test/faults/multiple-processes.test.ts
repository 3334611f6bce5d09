import { text as readText } from 'node:stream/consumers';
import { signOutEndpoint } from '@protocol/auth';
import { expect } from 'vitest';
import { RestClient } from '@/lib/api/rest-client';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { CallClient, connectCall } from '../support/call-client';
import { createTestGroup, removeTestMember } from '../support/test-groups';
import { test as baseTest } from './fixtures';

/** Alice is connected to the first process and Bob to the second. */
const test = baseTest.extend({
  cluster: async ({ startProcess, redisUrl }, provide) => {
    const [first, second] = await Promise.all([startProcess({ redisUrl }), startProcess({ redisUrl })]);
    const [alice, bob] = await Promise.all([first.createDevice('Alice'), second.createDevice('Bob')]);
    await provide({ first, second, alice, bob, chatId: await alice.openChatWith(bob) });
  },
});

test('a message crosses processes', async ({ cluster: { alice, bob, chatId } }) => {
  await alice.sendText(chatId, 'hi');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hi']);
});

test('a receipt crosses processes', async ({ cluster: { alice, chatId } }) => {
  const messageId = await alice.sendText(chatId, 'hi');
  await expect.poll(() => alice.getDeliveryState(messageId)).toBe('delivered');
});

test('a group message crosses processes', async ({ cluster: { alice, bob } }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await alice.sendText(groupId, 'hi');
  await expect.poll(() => bob.listTexts(groupId)).toEqual(['hi']);
});

test('a removal from a group crosses processes', async ({ cluster: { alice, bob } }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await removeTestMember(alice, groupId, bob);
  await expect.poll(async () => (await bob.getChat(groupId)).conversation.isMember).toBe(false);
});

test('revoking a device on one process closes its socket on the other', async ({
  cluster: { first, bob },
}) => {
  await new RestClient(first.url, bob.client.rest.token).callEndpoint(signOutEndpoint, {});
  await expect.poll(() => bob.client.socket.isOnline).toBe(false);
});

test('a blob uploaded to one process is served by the other', async ({ cluster: { alice, bob } }) => {
  const pointer = await alice.client.blobs.createBlob(
    createMemoryByteSource(new TextEncoder().encode('content')),
  );
  await alice.client.blobs.uploadBlobs([pointer.blobId]);
  expect(await readText(bob.client.blobs.readBlob(pointer))).toBe('content');
});

test('a device whose process was killed continues on the other', async ({
  cluster: { first, second, alice, bob, chatId },
}) => {
  await second.kill();
  await alice.sendText(chatId, 'hi');
  bob.network.targetPort = first.port;
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hi']);
});

test('a call rings, connects and ends across processes', async ({ cluster: { alice, bob, chatId } }) => {
  const [caller, callee] = [new CallClient(alice), new CallClient(bob)];
  await connectCall(chatId, caller, callee);
  caller.manager.hangUp();
  expect(await callee.waitForEndReason()).toBe('ended');
});

test('two processes writing to one conversation agree on one order', async ({
  cluster: { alice, bob, chatId },
}) => {
  await bob.openChatWith(alice);
  const texts = Array.from({ length: 80 }, (_value, index) => `message ${index}`);
  await Promise.all(texts.map((text, index) => (index % 2 === 0 ? alice : bob).queueText(chatId, text)));
  await Promise.all([alice.waitForEmptyOutbox(), bob.waitForEmptyOutbox()]);
  await Promise.all([alice.synchronize(), bob.synchronize()]);
  const deliveredTexts = await alice.listTexts(chatId);
  expect(deliveredTexts.toSorted()).toEqual(texts.toSorted());
  expect(await bob.listTexts(chatId)).toEqual(deliveredTexts);
});
