import { randomUUID } from 'node:crypto';
import { ENTRY_ERRORS } from '@protocol/entries';
import { LIMITS, SECOND_MS } from '@protocol/limits';
import type { ChangePayload } from '@protocol/message-content';
import { describe, expect } from 'vitest';
import { applyEntry } from '@/lib/messages/apply-entry';
import {
  changeMessage,
  deleteMessagesForEveryone,
  deleteMessagesForMe,
  sendMessage,
} from '@/lib/messages/message-actions';
import { canDeleteForEveryone, canEditMessage } from '@/lib/messages/message-permissions';
import { enqueueChange } from '@/lib/outbox/outbox-items';
import { rewriteMailbox } from '../support/server-faults';
import type { TestDevice } from '../support/test-device';
import { test } from './fixtures';

const EDIT: ChangePayload = { kind: 'edit', text: 'changed' };
const DELETION: ChangePayload = { kind: 'delete' };
const REACTION: ChangePayload = { kind: 'reaction', emoji: '👍' };

/** Every message and record of the device, decrypted. */
async function dumpStore({ client }: TestDevice) {
  const { tables } = client.store;
  return JSON.stringify([await tables.queryMessages('true', []), [...(await tables.readRecordRange(''))]]);
}

function recordRefusalCodes({ client }: TestDevice) {
  const codes: string[] = [];
  client.events.sendFailed.addListener(({ error }) => codes.push(error.code));
  return codes;
}

describe('long text', () => {
  test('arrives whole on every device', async ({ alice, bob, chatId, createDevice }) => {
    const laptop = await createDevice(alice);
    const text = `${'я'.repeat(10_000)}END`;
    await alice.sendText(chatId, text);
    for (const device of [bob, laptop]) await expect.poll(() => device.listTexts(chatId)).toEqual([text]);
  });

  test('arrives at exactly the limit', async ({ alice, bob, chatId }) => {
    const text = 'я'.repeat(LIMITS.messageTextBytes / 2);
    await alice.sendText(chatId, text);
    await expect.poll(() => bob.listTexts(chatId)).toEqual([text]);
  });

  test('is refused one byte over the limit', async ({ alice, chatId }) => {
    await expect(alice.queueText(chatId, 'a'.repeat(LIMITS.messageTextBytes + 1))).rejects.toThrow(
      'The limit is 64 KB',
    );
  });
});

describe('the one-hour window', () => {
  test('an edit inside it reaches the recipient, marked as edited', async ({ alice, bob, chatId }) => {
    const messageId = await alice.sendText(chatId, 'original');
    await changeMessage(alice.client, messageId, EDIT);
    await expect.poll(() => bob.listTexts(chatId)).toEqual(['changed']);
    expect((await bob.getMessage(messageId)).textEdit).toBeDefined();
  });

  test.for([
    { payload: EDIT, refusal: ENTRY_ERRORS.editWindowExpired },
    { payload: DELETION, refusal: ENTRY_ERRORS.deleteWindowExpired },
  ])(
    'a late $payload.kind is refused and undone',
    async ({ payload, refusal }, { server, alice, chatId }) => {
      const messageId = await alice.sendText(chatId, 'original');
      const refusalCodes = recordRefusalCodes(alice);
      await server.clock.advanceBy(LIMITS.editWindowMs + SECOND_MS);
      await changeMessage(alice.client, messageId, payload);
      await expect.poll(() => refusalCodes).toEqual([refusal.code]);
      expect(await alice.listTexts(chatId)).toEqual(['original']);
    },
  );

  test.for([canEditMessage, canDeleteForEveryone])(
    "$name follows the server's clock",
    async (isAllowed, { server, alice, chatId }) => {
      const message = await alice.getMessage(await alice.sendText(chatId, 'original'));
      expect(isAllowed(alice.client, message, 'member')).toBe(true);
      await server.clock.advanceBy(LIMITS.editWindowMs + SECOND_MS);
      await alice.synchronize();
      expect(isAllowed(alice.client, message, 'member')).toBe(false);
    },
  );
});

describe('delete for everyone', () => {
  test('removes quoted text from every store, including an offline device', async ({
    alice,
    bob,
    chatId,
    createDevice,
  }) => {
    const bobLaptop = await createDevice(bob);
    const messageId = await alice.sendText(chatId, 'code 4471');
    await Promise.all([bob.synchronize(), bobLaptop.synchronize()]);
    await sendMessage(bob.client, chatId, { text: 'thanks', replyTo: { messageId } });
    await bob.waitForEmptyOutbox();
    expect(await dumpStore(bobLaptop)).toContain('code 4471');

    bobLaptop.goOffline();
    await deleteMessagesForEveryone(alice.client, [messageId]);
    await alice.waitForEmptyOutbox();
    await Promise.all([alice.synchronize(), bob.synchronize(), bobLaptop.goOnline()]);
    for (const device of [alice, bob, bobLaptop]) {
      expect(await device.listTexts(chatId)).toEqual(['<deleted>', 'thanks']);
      expect(await dumpStore(device)).not.toContain('code 4471');
    }
  });

  test('removes the link preview and reactions', async ({ alice, bob, chatId }) => {
    const linkPreview = { url: 'https://example.org/', title: 'Lake Loop', description: '' };
    const messageId = await sendMessage(alice.client, chatId, { text: linkPreview.url, linkPreview });
    await changeMessage(alice.client, messageId, REACTION);
    await expect.poll(() => dumpStore(bob)).toMatch(/Lake Loop.*👍/);
    await deleteMessagesForEveryone(alice.client, [messageId]);
    for (const device of [alice, bob]) await expect.poll(() => dumpStore(device)).not.toMatch(/Lake Loop|👍/);
  });

  test('cancels a pending message', async ({ alice, bob, chatId }) => {
    alice.goOffline();
    await deleteMessagesForEveryone(alice.client, [await alice.queueText(chatId, 'oops')]);
    await alice.goOnline();
    await alice.sendText(chatId, 'next');
    await expect.poll(() => bob.listTexts(chatId)).toEqual(['next']);
  });
});

describe('delete for me', () => {
  test('reaches a device of mine that was offline', async ({ alice, bob, chatId, createDevice }) => {
    const laptop = await createDevice(alice);
    const messageId = await bob.sendText(chatId, 'remove');
    await bob.sendText(chatId, 'keep');
    await Promise.all([alice.synchronize(), laptop.synchronize()]);
    laptop.goOffline();
    await deleteMessagesForMe(alice.client, [messageId]);
    await alice.waitForEmptyOutbox();
    await laptop.goOnline();
    expect(await laptop.listTexts(chatId)).toEqual(['keep']);
  });

  test("leaves the other person's copy", async ({ alice, bob, chatId }) => {
    await deleteMessagesForMe(alice.client, [await alice.sendText(chatId, 'hello')]);
    await alice.waitForEmptyOutbox();
    await bob.synchronize();
    expect(await bob.listTexts(chatId)).toEqual(['hello']);
  });
});

describe('the server refuses', () => {
  test.for([EDIT, DELETION])("$kind of someone else's message", async (payload, { alice, bob, chatId }) => {
    const messageId = await alice.sendText(chatId, 'original');
    await bob.synchronize();
    const refusalCodes = recordRefusalCodes(bob);
    await changeMessage(bob.client, messageId, payload);
    await expect.poll(() => refusalCodes).toEqual([ENTRY_ERRORS.notAuthor.code]);
    await alice.synchronize();
    for (const device of [alice, bob]) expect(await device.listTexts(chatId)).toEqual(['original']);
  });

  test.for([EDIT, DELETION, REACTION])(
    '$kind of a message of another chat',
    async (payload, { alice, chatId, createDevice }) => {
      const otherChatId = await alice.openChatWith(await createDevice('Carol'));
      const original = await alice.getMessage(await alice.sendText(chatId, 'original'));
      const refusalCodes = recordRefusalCodes(alice);
      await alice.client.store.runTransaction((transaction) =>
        enqueueChange(transaction, { id: original.id, conversationId: otherChatId }, randomUUID(), payload),
      );
      await expect.poll(() => refusalCodes).toEqual([ENTRY_ERRORS.targetNotFound.code]);
      expect(await alice.getMessage(original.id)).toEqual(original);
    },
  );
});

describe('a device ignores, even if the server delivers it,', () => {
  function deliverChange(
    { client }: TestDevice,
    sender: TestDevice,
    address: { conversationId: string; targetId: string },
    payload: ChangePayload,
  ) {
    const header = {
      ...address,
      ...sender.client.sender,
      id: randomUUID(),
      kind: payload.kind,
      blobIds: [],
      seq: 100,
      sentAt: Date.now(),
    };
    return client.store.runTransaction((transaction) => applyEntry(client, transaction, header, payload));
  }

  test.for([EDIT, DELETION])("$kind of someone else's message", async (payload, { alice, bob, chatId }) => {
    const targetId = await alice.sendText(chatId, 'original');
    await deliverChange(alice, bob, { conversationId: chatId, targetId }, payload);
    expect(await alice.listTexts(chatId)).toEqual(['original']);
  });

  test.for([EDIT, DELETION, REACTION])(
    '$kind of a message of another chat',
    async (payload, { alice, chatId, createDevice }) => {
      const otherChatId = await alice.openChatWith(await createDevice('Carol'));
      const original = await alice.getMessage(await alice.sendText(chatId, 'original'));
      await deliverChange(alice, alice, { conversationId: otherChatId, targetId: original.id }, payload);
      expect(await alice.getMessage(original.id)).toEqual(original);
    },
  );

  test("a reaction in someone else's name", async ({ server, alice, bob, chatId }) => {
    const messageId = await alice.sendText(chatId, 'original');
    await bob.synchronize();
    alice.goOffline();
    await changeMessage(bob.client, messageId, REACTION);
    await bob.waitForEmptyOutbox();
    await rewriteMailbox(server, alice.deviceId, (item) => ({ ...item, senderId: alice.userId }));
    await alice.goOnline();
    expect((await alice.getMessage(messageId)).reactions?.[alice.userId]).toBeUndefined();
  });
});
