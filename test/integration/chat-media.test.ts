import { expect } from 'vitest';
import { openFilteredMessageList, type FilteredMessages } from '@/lib/attachments/filtered-message-list';
import { loadMessageWithNeighbours } from '@/lib/attachments/message-scan';
import { listSharedLinks } from '@/lib/attachments/shared-items';
import { changeMessage, deleteMessagesForMe, queueMessage } from '@/lib/messages/message-actions';
import type { Message } from '@/lib/storage/stored-message';
import type { TestDevice } from '../support/test-device';
import { test } from './fixtures';

function createLinkFilter(conversationId: string) {
  return {
    conversationId,
    requiresBlobs: false,
    isMatch: (message: Message) => listSharedLinks(message).length > 0,
  };
}

function listLinkNumbers(messages: Message[]) {
  return messages.flatMap(listSharedLinks).map(({ url }) => Number(url.split('/').at(-1)));
}

function openLinkList({ client }: TestDevice, conversationId: string) {
  const state: FilteredMessages = { messages: [], isComplete: false };
  const list = openFilteredMessageList(client, createLinkFilter(conversationId), (changed) =>
    Object.assign(state, changed),
  );
  return { state, ...list };
}

/** Stores 600 messages offline. Every `interval`-th holds a link that ends in its index. */
function storeMessages(device: TestDevice, conversationId: string, interval: number) {
  device.goOffline();
  return device.client.store.runTransaction(async (transaction) => {
    const messageIds: string[] = [];
    for (let index = 0; index < 600; index++) {
      const text = index % interval === 0 ? `https://example.org/${index}` : 'plain text';
      messageIds.push(await queueMessage(device.client, transaction, conversationId, { text }));
    }
    return messageIds;
  });
}

test('the list loads newest first, in parts, without gaps or repeats', async ({ alice, chatId }) => {
  await storeMessages(alice, chatId, 2);
  const { state, loadOlderMessages } = openLinkList(alice, chatId);
  await loadOlderMessages();
  expect(state.isComplete).toBe(false);

  while (!state.isComplete) await loadOlderMessages();
  expect(listLinkNumbers(state.messages)).toEqual(
    Array.from({ length: 300 }, (_value, index) => 598 - 2 * index),
  );
});

test('an open list follows new, edited and deleted messages', async ({ alice, chatId }) => {
  const editedId = await alice.sendText(chatId, 'https://example.org/1');
  const deletedId = await alice.sendText(chatId, 'https://example.org/2');
  await alice.sendText(chatId, 'https://example.org/3');
  const { state, loadOlderMessages } = openLinkList(alice, chatId);
  await loadOlderMessages();

  await changeMessage(alice.client, editedId, { kind: 'edit', text: 'no link' });
  await deleteMessagesForMe(alice.client, [deletedId]);
  await alice.sendText(chatId, 'https://example.org/4');
  expect(listLinkNumbers(state.messages)).toEqual([4, 3]);
});

test('the neighbours of a message are found across pages, oldest first', async ({ alice, chatId }) => {
  const messageIds = await storeMessages(alice, chatId, 250);
  const messages = await loadMessageWithNeighbours(alice.client, createLinkFilter(chatId), messageIds[250]);
  expect(listLinkNumbers(messages)).toEqual([0, 250, 500]);
});
