import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { changeMessage, deleteMessagesForMe, isMessageSaved } from '@/lib/messages/message-actions';
import { findFirstUnreadMessage } from '@/lib/messages/message-queries';
import { MAX_WINDOW_SIZE, MessageWindow, PAGE_SIZE } from '@/lib/messages/message-window';
import { searchMessages } from '@/lib/messages/search-messages';
import { getMessageContent } from '@/lib/storage/stored-message';
import { seedMessages } from '../support/seed-messages';
import type { TestDevice } from '../support/test-device';
import { test as baseTest } from './fixtures';

const MESSAGE_COUNT = 1200;

const test = baseTest.extend<{ messageIds: string[] }>({
  messageIds: async ({ server, alice, chatId }, provide) =>
    provide(
      await seedMessages(server, alice.client, {
        conversationId: chatId,
        messageCount: MESSAGE_COUNT,
        unreadCount: 200,
      }),
    ),
});

async function openWindow(device: TestDevice, chatId: string, anchorId?: string) {
  const messageWindow = new MessageWindow(device.client, chatId);
  messageWindow.subscribeToStore();
  await messageWindow.openAt(anchorId ? await device.getMessage(anchorId) : null);
  return messageWindow;
}

function listIds({ snapshot }: MessageWindow) {
  return snapshot.messages.map(({ id }) => id);
}

describe('MessageWindow', () => {
  test('opens with only the last page', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId);
    expect([messageWindow.snapshot.precedingMessage.id, ...listIds(messageWindow)]).toEqual(
      messageIds.slice(-PAGE_SIZE),
    );
  });

  test('pages back to the first message within the size limit', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId);
    while (messageWindow.snapshot.hasOlder) await messageWindow.loadOlderPage();
    expect(listIds(messageWindow)).toEqual(messageIds.slice(0, MAX_WINDOW_SIZE));
  });

  test('pages forward to the last message within the size limit', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId, messageIds[0]);
    while (messageWindow.snapshot.hasNewer) await messageWindow.loadNewerPage();
    expect(listIds(messageWindow)).toEqual(messageIds.slice(-MAX_WINDOW_SIZE + 1));
  });

  test('concurrent requests for a page load it once', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId, messageIds[0]);
    await Promise.all([messageWindow.loadNewerPage(), messageWindow.loadNewerPage()]);
    expect(listIds(messageWindow)).toHaveLength(2 * PAGE_SIZE);
  });

  test('a new message does not join a window that has newer pages', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId, messageIds[0]);
    await alice.sendText(chatId, 'new');
    expect(listIds(messageWindow)).toEqual(messageIds.slice(0, PAGE_SIZE));
  });

  test('a message deleted for me leaves the window', async ({ alice, chatId, messageIds }) => {
    const messageWindow = await openWindow(alice, chatId);
    await deleteMessagesForMe(alice.client, messageIds.slice(-1));
    await expect.poll(() => listIds(messageWindow).at(-1)).toBe(messageIds.at(-2));
  });

  test('more than a page of pending messages stays in the window once sent', async ({ alice, chatId }) => {
    alice.goOffline();
    const pendingIds = [];
    for (let index = 0; index < PAGE_SIZE + 5; index++)
      pendingIds.push(await alice.queueText(chatId, `${index}`));
    const messageWindow = await openWindow(alice, chatId);
    await alice.goOnline();
    await alice.waitForEmptyOutbox();
    expect(listIds(messageWindow)).toEqual(pendingIds);
  });

  test('a sent message shows once, before and after it is stored', async ({ alice, chatId }) => {
    const messageWindow = await openWindow(alice, chatId);
    const savedFlagHistory: boolean[][] = [];
    messageWindow.changed.addListener(() =>
      savedFlagHistory.push(messageWindow.snapshot.messages.map(isMessageSaved)),
    );
    alice.goOffline();
    await alice.queueText(chatId, 'hi');
    await expect.poll(() => savedFlagHistory).toEqual([[false], [true]]);
  });

  test('a message that cannot be stored leaves the window', async ({ alice }) => {
    const unknownChatId = randomUUID();
    const messageWindow = await openWindow(alice, unknownChatId);
    const sizeHistory: number[] = [];
    messageWindow.changed.addListener(() => sizeHistory.push(listIds(messageWindow).length));
    await expect(alice.queueText(unknownChatId, 'hi')).rejects.toThrow("You're not in this chat.");
    await expect.poll(() => sizeHistory).toEqual([1, 0]);
  });

  test('an edit shows before the server accepts it', async ({ alice, chatId }) => {
    const messageId = await alice.sendText(chatId, 'tpyo');
    const messageWindow = await openWindow(alice, chatId);
    alice.goOffline();
    await changeMessage(alice.client, messageId, { kind: 'edit', text: 'typo' });
    await expect.poll(() => getMessageContent(messageWindow.snapshot.messages[0]).text).toBe('typo');
  });
});

test('the first unread message follows the read watermark', async ({ alice, chatId, messageIds }) => {
  const { conversation } = await alice.getChat(chatId);
  expect((await findFirstUnreadMessage(alice.client, conversation)).id).toBe(messageIds.at(-200));
});

describe('searchMessages', () => {
  /** Resolves, after the scan, to a function that returns the ids of the current matches. */
  async function startSearch({ client }: TestDevice, conversationId: string, term: string) {
    let matchIds: string[] = [];
    await searchMessages(client, {
      conversationId,
      terms: [term],
      signal: new AbortController().signal,
      onResult: ({ matches }) => (matchIds = matches.map(({ id }) => id)),
    });
    return () => matchIds;
  }

  test('finds matches on every page, newest first', async ({ alice, chatId, messageIds }) => {
    const getMatchIds = await startSearch(alice, chatId, '123');
    expect(getMatchIds()).toEqual([messageIds[1123], messageIds[123]]);
  });

  test('does not match text that an edit replaced', async ({ alice, chatId }) => {
    await changeMessage(alice.client, await alice.sendText(chatId, 'north'), { kind: 'edit', text: 'south' });
    const getMatchIds = await startSearch(alice, chatId, 'north');
    expect(getMatchIds()).toEqual([]);
  });

  test('adds a match that arrives later', async ({ alice, bob, chatId }) => {
    const firstId = await alice.sendText(chatId, 'north gate');
    const getMatchIds = await startSearch(alice, chatId, 'north');
    const secondId = await bob.sendText(chatId, 'north it is');
    await expect.poll(getMatchIds).toEqual([secondId, firstId]);
  });

  test('drops a match that is edited later, before the edit is sent', async ({ alice, chatId }) => {
    const messageId = await alice.sendText(chatId, 'north');
    const getMatchIds = await startSearch(alice, chatId, 'north');
    alice.goOffline();
    await changeMessage(alice.client, messageId, { kind: 'edit', text: 'south' });
    await expect.poll(getMatchIds).toEqual([]);
  });

  test('drops a match that is deleted later', async ({ alice, chatId }) => {
    const messageId = await alice.sendText(chatId, 'north');
    const getMatchIds = await startSearch(alice, chatId, 'north');
    await deleteMessagesForMe(alice.client, [messageId]);
    await expect.poll(getMatchIds).toEqual([]);
  });

  test('stops scanning when aborted', async ({ alice, chatId, messageIds }) => {
    const controller = new AbortController();
    const unsealMessage = vi.spyOn(alice.client.store.tables, 'unsealMessage');
    const onResult = vi.fn(() => controller.abort());
    await searchMessages(alice.client, {
      conversationId: chatId,
      terms: ['123'],
      signal: controller.signal,
      onResult,
    });
    expect(onResult.mock.calls).toMatchObject([[{ matches: [{ id: messageIds[1123] }], isComplete: false }]]);
    expect(unsealMessage.mock.calls.map(([row]) => row.id)).not.toContain(messageIds[123]);
  });
});
