import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { BACKUP_ERRORS, lookUpTombstonesEndpoint } from '@protocol/backups';
import { ERRORS } from '@protocol/errors';
import { expect } from 'vitest';
import { unlockBackup } from '@/lib/backup/backup-actions';
import { clearConversation } from '@/lib/conversations/conversation-actions';
import { deleteGroup } from '@/lib/groups/group-actions';
import { changeMessage, deleteMessagesForMe } from '@/lib/messages/message-actions';
import { getBlobPath } from '../support/test-attachments';
import { createTestGroup } from '../support/test-groups';
import {
  backUpDevice,
  deliverOutbox,
  restoreDevice,
  seedMultipartHistory,
  TEST_PASSPHRASE,
} from '../support/test-history';
import { test } from './fixtures';

async function flipLastByte(path: string) {
  const bytes = await readFile(path);
  bytes[bytes.length - 1] ^= 1;
  await writeFile(path, bytes);
}

test('a restored message keeps its edit and its reaction', async ({ createDevice, alice, bob, chatId }) => {
  const messageId = await bob.sendText(chatId, 'at eight');
  await changeMessage(bob.client, messageId, { kind: 'edit', text: 'at nine' });
  await changeMessage(bob.client, messageId, { kind: 'reaction', emoji: '👍' });
  await deliverOutbox(bob, alice);
  await backUpDevice(alice);

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.getMessage(messageId)).toMatchObject({
    body: { content: { text: 'at nine' } },
    reactions: { [bob.userId]: { emoji: '👍' } },
  });
});

test('the history of a group is restored after the group was deleted', async ({
  createDevice,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(bob, [alice], { type: 'private' });
  await alice.sendText(groupId, 'hello all');
  await backUpDevice(alice);
  await deleteGroup(bob.client, groupId);

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(groupId)).toEqual(['hello all']);
});

test('a restore merges with the messages that the device has, without duplicates', async ({
  createDevice,
  alice,
  chatId,
}) => {
  await alice.sendText(chatId, 'only in the backup');
  const laptop = await createDevice(alice);
  await alice.sendText(chatId, 'in both');
  await backUpDevice(alice);
  await laptop.sendText(chatId, 'only on the device');
  await laptop.synchronize();

  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['only in the backup', 'in both', 'only on the device']);
});

test('a restore announces no message as new', async ({ createDevice, alice, bob, chatId }) => {
  await bob.sendText(chatId, 'unread');
  await alice.synchronize();
  await backUpDevice(alice);
  const laptop = await createDevice(alice);
  const announcedMessages: unknown[] = [];
  laptop.client.events.messageReceived.addListener((message) => announcedMessages.push(message));

  await restoreDevice(laptop);
  expect(announcedMessages).toEqual([]);
});

test('an unsent message is not restored', async ({ createDevice, alice, chatId }) => {
  alice.client.socket.disconnect();
  await alice.queueText(chatId, 'pending');
  await backUpDevice(alice);

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual([]);
});

test('an edit that arrived before its target applies to the restored message', async ({
  createDevice,
  alice,
  chatId,
}) => {
  const messageId = await alice.sendText(chatId, 'at eight');
  await backUpDevice(alice);
  const laptop = await createDevice(alice);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at nine' });
  await deliverOutbox(alice, laptop);

  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['at nine']);
});

test('a restore does not undo a later edit', async ({ alice, chatId }) => {
  const messageId = await alice.sendText(chatId, 'at eight');
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at nine' });
  await alice.waitForEmptyOutbox();
  await backUpDevice(alice);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at ten' });
  await alice.waitForEmptyOutbox();

  await restoreDevice(alice);
  expect(await alice.listTexts(chatId)).toEqual(['at ten']);
});

test('a newer backup updates a message from an older one', async ({ createDevice, alice, chatId }) => {
  const messageId = await alice.sendText(chatId, 'at eight');
  await backUpDevice(alice);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'at nine' });
  await alice.waitForEmptyOutbox();
  const laptop = await createDevice(alice);
  await restoreDevice(laptop);

  await backUpDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['at nine']);
});

test('a message deleted for everyone after the backup stays deleted', async ({
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const messageId = await bob.sendText(chatId, 'code 4471');
  await alice.synchronize();
  await backUpDevice(alice);
  await changeMessage(bob.client, messageId, { kind: 'delete' });
  await bob.waitForEmptyOutbox();

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual(['<deleted>']);
});

test('a message deleted for me after the backup does not return to that device', async ({
  alice,
  chatId,
}) => {
  const messageId = await alice.sendText(chatId, 'hi');
  await backUpDevice(alice);
  await deleteMessagesForMe(alice.client, [messageId]);
  await restoreDevice(alice);
  expect(await alice.listTexts(chatId)).toEqual([]);
});

test('a chat deleted after the backup stays empty', async ({ createDevice, alice, chatId }) => {
  await alice.sendText(chatId, 'hi');
  await backUpDevice(alice);
  await clearConversation(alice.client, chatId);

  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toEqual([]);
});

test.for([
  { damage: 'altered', damageFile: flipLastByte },
  { damage: 'truncated', damageFile: (path: string) => truncate(path, 100) },
  { damage: 'missing', damageFile: (path: string) => rm(path) },
])(
  'a backup whose last part is $damage changes nothing',
  async ({ damageFile }, { server, createDevice, alice, chatId }) => {
    await seedMultipartHistory(server, alice, chatId);
    await backUpDevice(alice);
    const { parts } = await unlockBackup(alice.client, TEST_PASSPHRASE);
    await damageFile(getBlobPath(server, parts.at(-1)));

    const laptop = await createDevice(alice);
    await expect(restoreDevice(laptop)).rejects.toMatchObject(BACKUP_ERRORS.backupDamaged);
    expect(await laptop.listMessages(chatId)).toEqual([]);
  },
);

test('an interrupted restore completes when it runs again after a restart', async ({
  server,
  createDevice,
  alice,
  chatId,
}) => {
  const messageIds = await seedMultipartHistory(server, alice, chatId);
  await backUpDevice(alice);
  const laptop = await createDevice(alice);
  await expect(
    restoreDevice(laptop, (fraction) => fraction >= 0.5 && laptop.goOffline()),
  ).rejects.toMatchObject(ERRORS.offline);

  await laptop.restart();
  await laptop.goOnline();
  await restoreDevice(laptop);
  expect(await laptop.listTexts(chatId)).toHaveLength(messageIds.length);
});

test("the tombstones of other people's chats are not revealed", async ({ createDevice, alice, chatId }) => {
  const messageId = await alice.sendText(chatId, 'hi');
  await changeMessage(alice.client, messageId, { kind: 'delete' });
  await alice.waitForEmptyOutbox();
  const carol = await createDevice('Carol');
  expect(await carol.client.rest.callEndpoint(lookUpTombstonesEndpoint, { messageIds: [messageId] })).toEqual(
    [],
  );
});

test('deleting a restored chat also deletes the later messages on other devices', async ({
  createDevice,
  alice,
  chatId,
}) => {
  await alice.sendText(chatId, 'in the backup');
  await backUpDevice(alice);
  await alice.sendText(chatId, 'after the backup');
  const laptop = await createDevice(alice);
  await restoreDevice(laptop);

  await clearConversation(laptop.client, chatId);
  await alice.synchronize();
  expect(await alice.listTexts(chatId)).toEqual([]);
});
