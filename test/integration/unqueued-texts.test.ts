import { expect } from 'vitest';
import { retainTextUntilQueued, takeUnqueuedTexts } from '@/lib/messages/unqueued-texts';
import { test } from './fixtures';

test('text that never reached the outbox is recovered once', async ({ alice, chatId }) => {
  const unqueuedText = { conversationId: chatId, text: 'caption', hasAttachments: true };
  void retainTextUntilQueued(alice.client, unqueuedText, () => new Promise(() => undefined));
  expect(takeUnqueuedTexts(alice.client)).toMatchObject([unqueuedText]);
  expect(takeUnqueuedTexts(alice.client)).toEqual([]);
});

test('text that reached the outbox is not recovered', async ({ alice, chatId }) => {
  await retainTextUntilQueued(
    alice.client,
    { conversationId: chatId, text: 'hi', hasAttachments: false },
    () => alice.queueText(chatId, 'hi'),
  );
  expect(takeUnqueuedTexts(alice.client)).toEqual([]);
});
