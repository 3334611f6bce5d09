import { expect } from 'vitest';
import { describeMessage } from '@/lib/messages/describe-message';
import {
  changeMessage,
  deleteMessagesForEveryone,
  deleteMessagesForMe,
  sendMessage,
} from '@/lib/messages/message-actions';
import { resolveQuote } from '@/lib/messages/quotes';
import { addTestMember, createTestGroup } from '../support/test-groups';
import { backUpDevice, restoreDevice } from '../support/test-history';
import { test } from './fixtures';

test('a reply to a pending message carries only its id', async ({ alice, bob, chatId }) => {
  alice.goOffline();
  const messageId = await alice.queueText(chatId, 'secret');
  const replyId = await sendMessage(alice.client, chatId, { text: 'ok', replyTo: { messageId } });
  await alice.goOnline();
  await expect
    .poll(async () => (await bob.getMessage(replyId))?.body.content)
    .toEqual({ text: 'ok', replyTo: { messageId } });
});

test('a quote follows an edit', async ({ alice, bob, chatId }) => {
  const messageId = await alice.sendText(chatId, 'at seven');
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at eight' });
  await alice.waitForEmptyOutbox();
  await bob.synchronize();
  expect(describeMessage((await resolveQuote(bob.client, chatId, messageId)).message)).toBe('at eight');
});

test('a snippet does not split a joined emoji', async ({ alice, chatId }) => {
  const snippet = `${'a'.repeat(139)}👩🏽‍💻`;
  const message = await alice.getMessage(await alice.queueText(chatId, `${snippet} and more`));
  expect(describeMessage(message)).toBe(`${snippet}…`);
});

test.for([deleteMessagesForEveryone, deleteMessagesForMe])(
  'a quote is "deleted" after $name',
  async (deleteMessages, { alice, chatId }) => {
    const messageId = await alice.sendText(chatId, 'code 4471');
    await deleteMessages(alice.client, [messageId]);
    expect(await resolveQuote(alice.client, chatId, messageId)).toEqual({ status: 'deleted' });
  },
);

test('a quote is "notOnDevice" on a device linked later', async ({ alice, chatId, createDevice }) => {
  const messageId = await alice.sendText(chatId, 'earlier');
  const laptop = await createDevice(alice);
  expect(await resolveQuote(laptop.client, chatId, messageId)).toEqual({ status: 'notOnDevice' });
});

test('a quote never shows a message of another chat', async ({ alice, chatId, createDevice }) => {
  const messageId = await alice.sendText(await alice.openChatWith(await createDevice('Carol')), 'private');
  expect(await resolveQuote(alice.client, chatId, messageId)).toEqual({ status: 'notOnDevice' });
});

test('a quote is "beforeJoin" for a later member of a private group', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice, [], { type: 'private' });
  const messageId = await alice.sendText(groupId, 'earlier');
  await addTestMember(server, groupId, bob);
  await bob.synchronize();
  expect(await resolveQuote(bob.client, groupId, messageId)).toEqual({ status: 'beforeJoin' });
});

test('a quote is "notOnDevice" on a member\'s device linked after the message', async ({
  alice,
  bob,
  createDevice,
}) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  const messageId = await alice.sendText(groupId, 'after the join');
  const laptop = await createDevice(bob);
  expect(await resolveQuote(laptop.client, groupId, messageId)).toEqual({ status: 'notOnDevice' });
});

test('a quote is "notOnDevice" when its original is newer than the restored backup', async ({
  alice,
  bob,
  createDevice,
}) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  await backUpDevice(bob);
  const messageId = await alice.sendText(groupId, 'after the backup');
  const laptop = await createDevice(bob);
  await restoreDevice(laptop);
  expect(await resolveQuote(laptop.client, groupId, messageId)).toEqual({ status: 'notOnDevice' });
});
