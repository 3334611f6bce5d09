import { randomUUID } from 'node:crypto';
import { signOutEndpoint } from '@protocol/auth';
import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ENTRY_ERRORS } from '@protocol/entries';
import { ERRORS } from '@protocol/errors';
import { setBlockedEndpoint, updatePrivacySettingsEndpoint } from '@protocol/privacy';
import { newMessagesEvent } from '@protocol/streams';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { loadRoster } from '../../server/conversations/rosters';
import { readMailboxPage } from '../../server/delivery/mailbox';
import { SendProcessor } from '../../server/delivery/send-processor';
import type { TestDevice } from '../support/test-device';
import { createTestGroup, removeTestMember } from '../support/test-groups';
import type { TestServer } from '../support/test-server';
import { test as baseTest } from './fixtures';

// The first message stores a contact, and the second caches the facts that include it.
const WARM_UP_MESSAGE_COUNT = 2;
const ENVELOPE = 'AAAA';

const test = baseTest.extend<{ processor: SendProcessor }>({
  processor: ({ server }, provide) => provide(new SendProcessor(server.context)),
});

/** Caches the sender's facts. Returns a builder of further requests, under the roster of this moment. */
async function warmCache(
  server: TestServer,
  processor: SendProcessor,
  sender: TestDevice,
  conversationId: string,
) {
  const { database } = server.context;
  const { userId, deviceId } = sender;
  const roster = await loadRoster(database, conversationId);
  const group = await database
    .selectFrom('groups')
    .select('id')
    .where('id', '=', conversationId)
    .executeTakeFirst();
  const envelopes = roster.devices
    .filter(({ id }) => id !== deviceId)
    .map(({ id }) => ({ deviceId: id, envelope: ENVELOPE }));
  const buildRequest = () => ({
    header: { id: randomUUID(), conversationId, kind: 'message', targetId: null, blobIds: [] },
    rosterVersion: roster.version,
    ciphertext: group ? ENVELOPE : envelopes,
    caller: { userId, deviceId },
  });
  for (let index = 0; index < WARM_UP_MESSAGE_COUNT; index++) await processor.processBatch([buildRequest()]);
  return buildRequest;
}

// The envelopes here cannot be decrypted, so no client may receive them.
function disconnectDevices(...devices: TestDevice[]) {
  for (const device of devices) device.client.socket.disconnect();
}

test('a message with cached facts is committed without a read', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(alice, bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  using executeQuery = vi.spyOn(server.context.deliveryDatabase, 'executeQuery');
  expect(await processor.processBatch([buildRequest()])).toMatchObject([{ seq: 3 }]);
  expect(executeQuery).not.toHaveBeenCalled();
});

test('a message with cached facts marks its conversation as changed', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(alice, bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  const query = sql`select changed_xid from conversations where id = ${chatId}`;
  const { rows: previousRows } = await query.execute(server.context.database);
  await processor.processBatch([buildRequest()]);
  expect((await query.execute(server.context.database)).rows).not.toEqual(previousRows);
});

test('a block overrides cached facts', async ({ server, processor, alice, bob, chatId }) => {
  disconnectDevices(bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  await bob.client.rest.callEndpoint(setBlockedEndpoint, { userId: alice.userId, isBlocked: true });
  expect(await processor.processBatch([buildRequest()])).toMatchObject([ERRORS.messagesRefused]);
});

test('a policy change overrides cached facts', async ({ server, processor, alice, bob, chatId }) => {
  disconnectDevices(bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  await bob.client.rest.callEndpoint(updatePrivacySettingsEndpoint, { messagePolicy: 'nobody' });
  expect(await processor.processBatch([buildRequest()])).toMatchObject([ERRORS.messagesRefused]);
});

test('a new device of the peer overrides cached facts', async ({
  server,
  processor,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  await createDevice(bob);
  expect(await processor.processBatch([buildRequest()])).toMatchObject([ENTRY_ERRORS.staleRoster]);
});

test('revoking the sending device overrides cached facts', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(alice, bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  await alice.client.rest.callEndpoint(signOutEndpoint, {});
  expect(await processor.processBatch([buildRequest()])).toMatchObject([CONVERSATION_ERRORS.notMember]);
});

test('removal from a group overrides cached facts', async ({ server, processor, alice, bob }) => {
  const groupId = await createTestGroup(bob, [alice]);
  disconnectDevices(alice, bob);
  const buildRequest = await warmCache(server, processor, alice, groupId);
  await removeTestMember(bob, groupId, alice);
  expect(await processor.processBatch([buildRequest()])).toMatchObject([CONVERSATION_ERRORS.notMember]);
});

test('an entry from another process overrides the cached sequence number', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  await new SendProcessor(server.context).processBatch([buildRequest()]);
  expect(await processor.processBatch([buildRequest()])).toMatchObject([{ seq: 4 }]);
});

test('a repeated message with cached facts gets its first receipt', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(bob);
  const request = (await warmCache(server, processor, alice, chatId))();
  const firstResults = await processor.processBatch([request]);
  expect(await processor.processBatch([request])).toEqual(firstResults);
});

test('a stale send in a batch leaves the other announced with its own row id', async ({
  server,
  processor,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const carol = await createDevice('Carol');
  const otherChatId = await carol.openChatWith(bob);
  disconnectDevices(bob);
  const buildBlockedRequest = await warmCache(server, processor, alice, chatId);
  const request = (await warmCache(server, processor, carol, otherChatId))();
  await bob.client.rest.callEndpoint(setBlockedEndpoint, { userId: alice.userId, isBlocked: true });

  using emitEvent = vi.spyOn(server.context.realtime, 'emitEvent');
  const results = await processor.processBatch([buildBlockedRequest(), request]);
  const { rows } = await readMailboxPage(server.context.database, bob.deviceId, 0);
  const newRows = rows.slice(2 * WARM_UP_MESSAGE_COUNT);
  expect(results).toMatchObject([ERRORS.messagesRefused, { seq: 3 }]);
  expect(newRows).toMatchObject([{ item: { id: request.header.id } }]);
  expect(emitEvent).toHaveBeenCalledExactlyOnceWith(`device:${bob.deviceId}`, newMessagesEvent, newRows);
});

test('a blocked message cannot pass under the entry id of an accepted one', async ({
  server,
  processor,
  createDevice,
  alice,
  bob,
  chatId,
}) => {
  const carol = await createDevice('Carol');
  const otherChatId = await alice.openChatWith(carol);
  disconnectDevices(bob, carol);
  const blockedRequest = (await warmCache(server, processor, alice, chatId))();
  const request = (await warmCache(server, processor, alice, otherChatId))();
  blockedRequest.header.id = request.header.id;
  await bob.client.rest.callEndpoint(setBlockedEndpoint, { userId: alice.userId, isBlocked: true });

  expect(await processor.processBatch([request, blockedRequest])).toMatchObject([
    { seq: 3 },
    ENTRY_ERRORS.entryIdTaken,
  ]);
});

test('a failure of the general path leaves a committed message acknowledged', async ({
  server,
  processor,
  alice,
  bob,
  chatId,
}) => {
  disconnectDevices(alice, bob);
  const buildRequest = await warmCache(server, processor, alice, chatId);
  const uncachedRequest = buildRequest();
  uncachedRequest.header.conversationId = 'not a uuid';
  expect(await processor.processBatch([buildRequest(), uncachedRequest])).toMatchObject([
    { seq: 3 },
    expect.any(Error),
  ]);
});
