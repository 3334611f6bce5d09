import { existsSync } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { deleteAccountEndpoint } from '@protocol/accounts';
import { ringCallRequest } from '@protocol/calls';
import { ERRORS } from '@protocol/errors';
import { getAccountEndpoint, saveProfileEndpoint } from '@protocol/users';
import { expect } from 'vitest';
import { deleteAccount as deleteAccountRows } from '../../server/accounts/delete-account';
import { deleteUnreferencedBlobs } from '../../server/blobs/garbage-collection';
import { waitForBlockedStatement } from '../support/database-locks';
import { createFileAttachment, getBlobPath, sendAttachments } from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { backUpDevice, createTestAlbum } from '../support/test-history';
import { test } from './fixtures';

function deleteAccount({ client }: TestDevice) {
  return client.rest.callEndpoint(deleteAccountEndpoint, {});
}

test('every device of the account is revoked', async ({ createDevice, alice }) => {
  const laptop = await createDevice(alice);
  await deleteAccount(alice);
  await expect(laptop.client.rest.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject(
    ERRORS.deviceRevoked,
  );
});

test('the database keeps no name, handle or email', async ({ server, createDevice }) => {
  const device = await createDevice('Wilhelmina');
  await deleteAccount(device);
  expect(await server.dumpDatabase()).not.toMatch(/wilhelmina/i);
});

test('the blobs of albums and of the backup are deleted', async ({ server, alice }) => {
  await createTestAlbum(alice, 'Alps', [await createFileAttachment(alice, 'pixels', { kind: 'photo' })]);
  await backUpDevice(alice);
  await deleteAccount(alice);
  await deleteUnreferencedBlobs(server.context);
  const blobs = await server.context.database
    .selectFrom('blobs')
    .select('id')
    .where('ownerId', '=', alice.userId)
    .execute();
  expect(blobs).toEqual([]);
});

test('the other person of a chat sees a deleted account', async ({ alice, bob, chatId }) => {
  await deleteAccount(alice);
  await expect
    .poll(async () => (await bob.getChat(chatId)).conversation.peer)
    .toMatchObject({ displayName: 'Deleted account', handle: '' });
});

test('a sent attachment stays available to its recipient', async ({ server, alice, bob, chatId }) => {
  const attachment = await createFileAttachment(alice, 'lease');
  await sendAttachments(alice, chatId, [attachment]);
  await deleteAccount(alice);
  await deleteUnreferencedBlobs(server.context);
  expect(await readText(bob.client.blobs.readBlob(attachment.blob))).toBe('lease');
});

test("a chat's attachments are deleted with its second account", async ({ server, alice, bob, chatId }) => {
  const attachment = await createFileAttachment(alice, 'lease');
  await sendAttachments(alice, chatId, [attachment]);
  await deleteAccount(alice);
  await deleteAccount(bob);
  await deleteUnreferencedBlobs(server.context);
  expect(existsSync(getBlobPath(server, attachment.blob))).toBe(false);
});

test('an owned group passes to a remaining member', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await deleteAccount(alice);
  await bob.synchronize();
  expect((await bob.getChat(groupId)).conversation).toMatchObject({
    role: 'admin',
    group: { memberCount: 1, isDeleted: false },
  });
});

test('a group without other members is deleted', async ({ server, alice }) => {
  const groupId = await createTestGroup(alice);
  await deleteAccount(alice);
  const group = await server.context.database
    .selectFrom('groups')
    .select('deletedAt')
    .where('id', '=', groupId)
    .executeTakeFirst();
  expect(group).toEqual({ deletedAt: expect.any(Date) });
});

test('signing in again makes a new account, which can take the same handle', async ({
  createDevice,
  alice,
}) => {
  await deleteAccount(alice);
  expect((await createDevice(alice)).userId).not.toBe(alice.userId);
});

test('a profile update that the deletion overtakes is refused', async ({ server, alice }) => {
  const { database, hooks, runTransaction } = server.context;
  alice.client.socket.disconnect();
  let profileUpdate: Promise<unknown>;
  await runTransaction(async (transaction) => {
    await deleteAccountRows(transaction, hooks, alice.userId);
    profileUpdate = alice.client.rest.callEndpoint(saveProfileEndpoint, alice.identity);
    await waitForBlockedStatement(database);
  });
  await expect(profileUpdate).rejects.toMatchObject(ERRORS.deviceRevoked);
});

test('a group that had no other member keeps no name', async ({ server, alice }) => {
  await createTestGroup(alice, [], { type: 'private', name: 'Therapy notes' });
  await deleteAccount(alice);
  expect(await server.dumpDatabase()).not.toContain('Therapy notes');
});

test('a call is deleted with its second account', async ({ server, alice, bob, chatId }) => {
  const call = await alice.client.socket.sendRequest(ringCallRequest, {
    conversationId: chatId,
    media: 'audio',
  });
  await deleteAccount(alice);
  await deleteAccount(bob);
  expect(await server.dumpDatabase()).not.toContain(call.id);
});
