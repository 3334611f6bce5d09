import { randomBytes } from 'node:crypto';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { ERRORS } from '@protocol/errors';
import { KIB, LIMITS, MIB } from '@protocol/limits';
import { searchUsersEndpoint } from '@protocol/users';
import { describe, expect } from 'vitest';
import { loadChatSummaries } from '@/lib/conversations/chat-summaries';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import {
  addForwardSettledListener,
  forwardMessages,
  loadForwardItems,
} from '@/lib/forwarding/forward-messages';
import { getTargetName, listForwardTargets } from '@/lib/forwarding/forward-targets';
import { leaveGroup } from '@/lib/groups/group-actions';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { getMessageContent } from '@/lib/storage/stored-message';
import { deleteUnreferencedBlobs } from '../../server/blobs/garbage-collection';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { test as baseTest } from './fixtures';

// In every test Bob writes to Alice, and Alice forwards.

const FILE_BYTES = randomBytes(2 * MIB);

interface Fixtures {
  carol: TestDevice;
  /** Sends `content` from Bob, and resolves to its id once Alice has it. */
  receiveFromBob(content: object): Promise<string>;
}

const test = baseTest.extend<Fixtures>({
  carol: async ({ alice, createDevice }, provide) => {
    const carol = await createDevice('Carol');
    await alice.openChatWith(carol);
    await provide(carol);
  },
  receiveFromBob: ({ alice, bob, chatId }, provide) =>
    provide(async (content) => {
      const messageId = await sendMessage(bob.client, chatId, { text: '', ...content });
      await bob.waitForEmptyOutbox();
      await alice.synchronize();
      return messageId;
    }),
});

async function createAttachment(
  device: TestDevice,
  kind: string,
  fileName: string,
  bytes = randomBytes(100),
) {
  const blob = await device.client.blobs.createBlob(createMemoryByteSource(new Uint8Array(bytes)));
  return { kind, blob, mimeType: 'application/octet-stream', fileName };
}

async function getChatTarget(device: TestDevice, conversationId: string) {
  return { kind: 'chat', conversation: (await device.getChat(conversationId)).conversation };
}

async function queueForward(
  sender: TestDevice,
  messageIds: string[],
  recipients: TestDevice[],
  comment = '',
) {
  const items = await loadForwardItems(
    sender.client,
    messageIds.map((messageId) => ({ messageId })),
  );
  const targets = [];
  for (const recipient of recipients)
    targets.push(await getChatTarget(sender, await sender.openChatWith(recipient)));
  return forwardMessages(sender.client, items, targets, comment);
}

async function listReceivedContents(sender: TestDevice, recipient: TestDevice) {
  await sender.waitForEmptyOutbox();
  await recipient.synchronize();
  const messages = await recipient.listMessages(await recipient.openChatWith(sender));
  return messages.map(getMessageContent).filter(Boolean);
}

async function listReceivedTexts(sender: TestDevice, recipient: TestDevice) {
  return (await listReceivedContents(sender, recipient)).map(({ text }) => text);
}

async function hasReceivedFileBytes(sender: TestDevice, recipient: TestDevice) {
  const [{ attachments }] = await listReceivedContents(sender, recipient);
  return (await readToBuffer(recipient.client.blobs.readBlob(attachments[0].blob))).equals(FILE_BYTES);
}

function createRecipients(createDevice) {
  return Promise.all(Array.from({ length: LIMITS.forwardTargets }, () => createDevice('Recipient')));
}

describe('content', () => {
  test('messages selected backwards reach five chats in their original order', async ({
    alice,
    bob,
    createDevice,
    receiveFromBob,
  }) => {
    const recipients = await createRecipients(createDevice);
    const messageIds = [
      await receiveFromBob({ text: 'one' }),
      await receiveFromBob({ text: 'two', attachments: [await createAttachment(bob, 'photo', 'two.jpg')] }),
      await receiveFromBob({ text: 'three' }),
    ];
    await queueForward(alice, messageIds.reverse(), recipients);
    for (const recipient of recipients)
      expect(await listReceivedTexts(alice, recipient)).toEqual(['one', 'two', 'three']);
  });

  test('a forwarded reply carries only its text and the label', async ({ alice, carol, receiveFromBob }) => {
    const replyTo = { messageId: await receiveFromBob({ text: 'secret' }) };
    await queueForward(alice, [await receiveFromBob({ text: 'ok', replyTo })], [carol]);
    expect(await listReceivedContents(alice, carol)).toStrictEqual([{ text: 'ok', isForwarded: true }]);
  });

  test('a video and its caption stay in one message', async ({ alice, bob, carol, receiveFromBob }) => {
    const content = { text: 'look', attachments: [await createAttachment(bob, 'video', 'Отчёт.mp4')] };
    await queueForward(alice, [await receiveFromBob(content)], [carol]);
    expect(await listReceivedContents(alice, carol)).toEqual([{ ...content, isForwarded: true }]);
  });

  test('an edited text and a late link card are forwarded as they now are', async ({
    alice,
    bob,
    carol,
    receiveFromBob,
  }) => {
    const text = 'see https://example.org/';
    const linkPreview = { url: 'https://example.org/', title: 'Title', description: '' };
    const messageId = await receiveFromBob({ text: 'first version' });
    await changeMessage(bob.client, messageId, { kind: 'edit', text, linkPreview });
    await bob.waitForEmptyOutbox();
    await alice.synchronize();
    await queueForward(alice, [messageId], [carol]);
    expect(await listReceivedContents(alice, carol)).toEqual([{ text, linkPreview, isForwarded: true }]);
  });

  test('a long text is forwarded whole', async ({ alice, carol, receiveFromBob }) => {
    const text = `${'я'.repeat(10_000)}END`;
    await queueForward(alice, [await receiveFromBob({ text })], [carol]);
    expect(await listReceivedTexts(alice, carol)).toEqual([text]);
  });

  test('one photo of a set is forwarded without the others', async ({ alice, bob, receiveFromBob }) => {
    const attachments = [
      await createAttachment(bob, 'photo', '1.jpg'),
      await createAttachment(bob, 'photo', '2.jpg'),
    ];
    const messageId = await receiveFromBob({ attachments });
    const [item] = await loadForwardItems(alice.client, [{ messageId, attachmentIndex: 1 }]);
    expect(item.content.attachments).toEqual([attachments[1]]);
  });

  test('a deleted message is left out', async ({ alice, chatId }) => {
    const messageId = await alice.sendText(chatId, 'gone');
    await changeMessage(alice.client, messageId, { kind: 'delete' });
    expect(await loadForwardItems(alice.client, [{ messageId }])).toEqual([]);
  });

  test("the comment follows the forward, as the forwarder's own words", async ({
    alice,
    carol,
    receiveFromBob,
  }) => {
    await queueForward(alice, [await receiveFromBob({ text: 'I quit' })], [carol], ' thoughts?\n');
    expect(await listReceivedContents(alice, carol)).toEqual([
      { text: 'I quit', isForwarded: true },
      { text: 'thoughts?' },
    ]);
  });

  test('a comment over the text limit queues nothing', async ({ alice, carol, receiveFromBob }) => {
    const comment = 'x'.repeat(LIMITS.messageTextBytes + 1);
    const [result] = await queueForward(alice, [await receiveFromBob({ text: 'hi' })], [carol], comment);
    expect(result.error.message).toContain('too long');
    expect(await listReceivedContents(alice, carol)).toEqual([]);
  });
});

describe('attachments', () => {
  const fileTest = test.extend<{ fileMessageId: string; deleteOriginal(): Promise<void> }>({
    fileMessageId: async ({ bob, receiveFromBob }, provide) =>
      provide(
        await receiveFromBob({ attachments: [await createAttachment(bob, 'file', 'data.bin', FILE_BYTES)] }),
      ),
    deleteOriginal: ({ bob, server, fileMessageId }, provide) =>
      provide(async () => {
        await changeMessage(bob.client, fileMessageId, { kind: 'delete' });
        await bob.waitForEmptyOutbox();
        await deleteUnreferencedBlobs(server.context);
      }),
  });

  async function downloadAttachment(device: TestDevice, messageId: string) {
    await device.client.blobs.downloadBlob(
      (await device.getMessage(messageId)).body.content.attachments[0].blob,
    );
  }

  fileTest(
    'an unopened file is forwarded without being downloaded',
    async ({ alice, carol, fileMessageId }) => {
      await queueForward(alice, [fileMessageId], [carol]);
      expect(await hasReceivedFileBytes(alice, carol)).toBe(true);
      expect(await alice.client.files.listFileNames()).toEqual([]);
    },
  );

  fileTest('a downloaded file is not uploaded again', async ({ alice, carol, fileMessageId }) => {
    await downloadAttachment(alice, fileMessageId);
    const initialByteCount = alice.network.requestByteCount;
    await queueForward(alice, [fileMessageId], [carol]);
    await alice.waitForEmptyOutbox();
    expect(alice.network.requestByteCount - initialByteCount).toBeLessThan(20 * KIB);
  });

  fileTest(
    'five forwards share one local copy and outlive the original',
    async ({ alice, createDevice, fileMessageId, deleteOriginal }) => {
      const recipients = await createRecipients(createDevice);
      await downloadAttachment(alice, fileMessageId);
      await queueForward(alice, [fileMessageId], recipients);
      await alice.waitForEmptyOutbox();
      await deleteOriginal();
      await alice.synchronize();
      for (const recipient of recipients) expect(await hasReceivedFileBytes(alice, recipient)).toBe(true);
      expect(await alice.client.files.listFileNames()).toHaveLength(1);
    },
  );

  test('a file that is still pending is uploaded once for all chats', async ({ alice, carol, chatId }) => {
    alice.goOffline();
    const attachments = [await createAttachment(alice, 'file', 'data.bin', FILE_BYTES)];
    await queueForward(alice, [await sendMessage(alice.client, chatId, { text: '', attachments })], [carol]);
    await alice.goOnline();
    expect(await hasReceivedFileBytes(alice, carol)).toBe(true);
    expect(alice.network.requestByteCount).toBeLessThan(1.5 * FILE_BYTES.length);
  });

  fileTest(
    'the local copy replaces a blob that was deleted while the forward was offline',
    async ({ alice, carol, fileMessageId, deleteOriginal }) => {
      await downloadAttachment(alice, fileMessageId);
      alice.goOffline();
      await queueForward(alice, [fileMessageId], [carol]);
      await deleteOriginal();
      await alice.goOnline();
      expect(await hasReceivedFileBytes(alice, carol)).toBe(true);
    },
  );

  fileTest(
    'a file that no longer exists anywhere fails with its reason',
    async ({ alice, carol, fileMessageId, deleteOriginal }) => {
      alice.goOffline();
      await queueForward(alice, [fileMessageId], [carol]);
      await deleteOriginal();
      await alice.goOnline();
      await alice.waitForEmptyOutbox();
      const { lastMessage } = await alice.getChat(await alice.openChatWith(carol));
      expect(lastMessage.failure.message).toBe('No longer available');
    },
  );
});

describe('targets', () => {
  test('a forward made offline survives a restart', async ({ alice, carol, receiveFromBob }) => {
    const messageId = await receiveFromBob({ text: 'hi' });
    alice.goOffline();
    await queueForward(alice, [messageId], [carol], 'comment');
    await alice.restart();
    await alice.goOnline();
    expect(await listReceivedTexts(alice, carol)).toEqual(['hi', 'comment']);
  });

  test('each chat has its own result, and a refusal does not stop the others', async ({
    alice,
    carol,
    createDevice,
    receiveFromBob,
  }) => {
    const dave = await createDevice('Dave');
    await setUserBlocked(carol.client, alice.userId, true);
    const outcomes = {};
    addForwardSettledListener(alice.client, ({ conversationId, failure, sendState }) => {
      outcomes[conversationId] = failure?.message ?? sendState;
    });
    await queueForward(alice, [await receiveFromBob({ text: 'hi' })], [carol, dave]);
    await alice.waitForEmptyOutbox();
    expect(outcomes).toEqual({
      [await alice.openChatWith(carol)]: ERRORS.messagesRefused.message,
      [await alice.openChatWith(dave)]: 'sent',
    });
  });

  test('a person found by handle gets a new chat', async ({ alice, createDevice, receiveFromBob }) => {
    const dave = await createDevice('Dave');
    const [profile] = await alice.client.rest.callEndpoint(searchUsersEndpoint, {
      handle: dave.identity.handle,
    });
    const items = await loadForwardItems(alice.client, [{ messageId: await receiveFromBob({ text: 'hi' }) }]);
    await forwardMessages(alice.client, items, [{ kind: 'person', profile }], '');
    expect(await listReceivedTexts(alice, dave)).toEqual(['hi']);
  });

  test('a group receives a forward', async ({ alice, carol, receiveFromBob }) => {
    const groupId = await createTestGroup(alice, [carol]);
    const items = await loadForwardItems(alice.client, [{ messageId: await receiveFromBob({ text: 'hi' }) }]);
    await forwardMessages(alice.client, items, [await getChatTarget(alice, groupId)], '');
    await expect.poll(() => carol.listTexts(groupId)).toEqual(['hi']);
  });

  async function listTargetNames(device: TestDevice, query = '', foundProfiles = []) {
    return listForwardTargets(await loadChatSummaries(device.client), query, foundProfiles).map(
      getTargetName,
    );
  }

  test('the most recent chat is listed first', async ({ alice, carol, receiveFromBob }) => {
    await alice.sendText(await alice.openChatWith(carol), 'earlier');
    await receiveFromBob({ text: 'later' });
    expect(await listTargetNames(alice)).toEqual(['Bob', 'Carol']);
  });

  test('a group that the user has left is not listed', async ({ alice, bob }) => {
    const groupId = await createTestGroup(bob, [alice]);
    await alice.sendText(groupId, 'bye');
    await leaveGroup(alice.client, groupId);
    expect(await listTargetNames(alice)).toEqual([]);
  });

  test('a person found both among the chats and by handle is listed once', async ({ alice, bob, chatId }) => {
    const { peer } = (await alice.getChat(chatId)).conversation;
    expect(await listTargetNames(alice, `@${bob.identity.handle}`, [peer])).toEqual(['Bob']);
  });
});
