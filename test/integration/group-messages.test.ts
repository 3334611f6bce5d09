import { sendMessageRequest } from '@protocol/entries';
import { listMessageReceiptsEndpoint } from '@protocol/groups';
import { DAY_MS } from '@protocol/limits';
import { expect, vi } from 'vitest';
import { encodeGroupAssociatedData } from '@/lib/e2ee/associated-data';
import { decodeGroupEnvelope, decryptGroupEnvelope, takeGroupMessageKey } from '@/lib/e2ee/sender-key';
import { joinGroup, leaveGroup } from '@/lib/groups/group-actions';
import { receivingChains } from '@/lib/keys/receiving-chains';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { toLogEntry } from '../../server/delivery/group-log';
import { revokeDevice } from '../../server/devices/device-lifecycle';
import { pruneGroupLogs } from '../../server/groups/log-pruning';
import { rewriteMailbox } from '../support/server-faults';
import type { TestDevice } from '../support/test-device';
import {
  addTestMember,
  createTestGroup,
  removeTestMember,
  waitForLogCursor,
  waitForTexts,
} from '../support/test-groups';
import type { TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

async function loadEntry(server: TestServer, entryId: string) {
  const { database } = server.context;
  return toLogEntry(
    await database.selectFrom('entries').selectAll().where('id', '=', entryId).executeTakeFirstOrThrow(),
  );
}

async function loadKeyId(server: TestServer, entryId: string) {
  return decodeGroupEnvelope((await loadEntry(server, entryId)).envelope).keyId;
}

/** The plaintexts that `reader` gets from the server's copy of an entry by trying every sender key it holds. */
async function decryptWithAllKeys(
  server: TestServer,
  reader: TestDevice,
  author: TestDevice,
  entryId: string,
) {
  const entry = await loadEntry(server, entryId);
  const envelope = decodeGroupEnvelope(entry.envelope);
  const { signingKey } = author.client.device.identity;
  const chains = [...(await reader.client.store.listRecords(receivingChains)).values()];
  expect(chains).not.toEqual([]);
  return chains.flatMap((chain) => {
    try {
      const { messageKey } = takeGroupMessageKey(chain, envelope.index);
      return [
        Buffer.from(
          decryptGroupEnvelope(envelope, messageKey, signingKey, encodeGroupAssociatedData(entry)),
        ).toString(),
      ];
    } catch {
      return [];
    }
  });
}

test.for(['public', 'private', 'exclusive'] as const)(
  'members read each other in a group of type %s',
  async (type, { alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob], { type });
    await alice.sendText(groupId, 'one');
    await bob.sendText(groupId, 'two');

    await waitForTexts(alice, groupId, ['one', 'two']);
    await waitForTexts(bob, groupId, ['one', 'two']);
  },
);

test('the server stores no plaintext of a public group', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'meet at the north gate');
  await joinGroup(bob.client, groupId);
  await waitForTexts(bob, groupId, ['meet at the north gate']);

  expect(await server.dumpDatabase()).not.toContain('north gate');
});

test('a newcomer posts while every other member is offline', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice);
  alice.goOffline();
  await joinGroup(bob.client, groupId);

  expect(await bob.getDeliveryState(await bob.sendText(groupId, 'hello'))).toBe('sent');
  await alice.goOnline();
  expect(await alice.listTexts(groupId)).toEqual(['hello']);
});

test('edits, reactions and deletions reach other members', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  const [editedId, deletedId] = [
    await alice.sendText(groupId, 'tpyo'),
    await alice.sendText(groupId, 'oops'),
  ];
  await changeMessage(alice.client, editedId, { kind: 'edit', text: 'typo' });
  await changeMessage(alice.client, editedId, { kind: 'reaction', emoji: '👍' });
  await changeMessage(alice.client, deletedId, { kind: 'delete' });

  await waitForTexts(bob, groupId, ['typo', '<deleted>']);
  expect((await bob.getMessage(editedId)).reactions[alice.userId].emoji).toBe('👍');
});

test('a message in flight while someone joins is encrypted again for them', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [], { sharesHistory: false });
  const { socket } = alice.client;
  const sendRequest = socket.sendRequest.bind(socket);
  let sendCount = 0;
  vi.spyOn(socket, 'sendRequest').mockImplementation(async (request, ...rest) => {
    if (request === sendMessageRequest && ++sendCount === 1) await joinGroup(bob.client, groupId);
    return sendRequest(request, ...rest);
  });
  await alice.sendText(groupId, 'just in time');

  await waitForTexts(bob, groupId, ['just in time']);
  expect(sendCount).toBe(2);
});

test('a member who is handed unread ciphertext can decrypt it', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await alice.sendText(groupId, 'before');
  await waitForTexts(bob, groupId, ['before']);
  bob.goOffline();

  const plaintexts = await decryptWithAllKeys(server, bob, alice, await alice.sendText(groupId, 'after'));
  expect(plaintexts).toEqual([expect.stringContaining('after')]);
});

test.for(['was removed', 'left'])(
  'a member who %s cannot decrypt later ciphertext',
  async (departure, { server, alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob]);
    await alice.sendText(groupId, 'before');
    await waitForTexts(bob, groupId, ['before']);
    await (departure === 'left' ? leaveGroup(bob.client, groupId) : removeTestMember(alice, groupId, bob));
    const laterId = await alice.sendText(groupId, 'after');
    await bob.synchronize();

    expect(await decryptWithAllKeys(server, bob, alice, laterId)).toEqual([]);
    expect(await bob.listTexts(groupId)).toEqual(['before']);
  },
);

test.for(['private', 'exclusive'] as const)(
  'a newcomer cannot decrypt earlier ciphertext in a group of type %s',
  async (type, { server, alice, bob }) => {
    const groupId = await createTestGroup(alice, [], { type });
    const earlierId = await alice.sendText(groupId, 'before');
    await addTestMember(server, groupId, bob);
    await alice.sendText(groupId, 'after');
    await waitForTexts(bob, groupId, ['after']);

    expect(await decryptWithAllKeys(server, bob, alice, earlierId)).toEqual([]);
  },
);

test("a reply to an earlier message carries none of its text in a newcomer's payload", async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [], { type: 'private' });
  const messageId = await alice.sendText(groupId, 'door code');
  await addTestMember(server, groupId, bob);
  await alice.sendText(groupId, 'welcome');
  await waitForTexts(bob, groupId, ['welcome']);
  bob.goOffline();
  const content = { text: 'noted', replyTo: { messageId } };
  const replyId = await sendMessage(alice.client, groupId, content);
  await alice.waitForEmptyOutbox();

  const [plaintext] = await decryptWithAllKeys(server, bob, alice, replyId);
  expect(JSON.parse(plaintext)).toEqual({ kind: 'message', content });
});

test("the sender key rotates when a member's device is unlinked", async ({
  server,
  alice,
  bob,
  createDevice,
}) => {
  const laptop = await createDevice(bob);
  const groupId = await createTestGroup(alice, [bob]);
  const firstKeyId = await loadKeyId(server, await alice.sendText(groupId, 'one'));
  await laptop.close();
  await server.context.runTransaction((transaction) =>
    revokeDevice(transaction, bob.userId, laptop.deviceId),
  );

  expect(await loadKeyId(server, await alice.sendText(groupId, 'two'))).not.toBe(firstKeyId);
  await waitForTexts(bob, groupId, ['one', 'two']);
});

test('the sender key rotates after a week, and not before', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  const firstKeyId = await loadKeyId(server, await alice.sendText(groupId, 'one'));
  expect(await loadKeyId(server, await alice.sendText(groupId, 'two'))).toBe(firstKeyId);
  await server.clock.advanceBy(7 * DAY_MS + 1000);
  await alice.synchronize();

  expect(await loadKeyId(server, await alice.sendText(groupId, 'three'))).not.toBe(firstKeyId);
});

test('a sender key whose device claims another user id is not accepted', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  await bob.sendText(groupId, 'one');
  await waitForTexts(alice, groupId, ['one']);
  bob.goOffline();
  // Binds the false user id into the ciphertext, so that only the pin can expose it.
  alice.client.sender.senderId = bob.userId;
  await alice.sendText(groupId, 'two');
  alice.goOffline();
  await rewriteMailbox(server, bob.deviceId, (item) => ({ ...item, senderId: bob.userId }));
  await bob.goOnline();

  expect(await bob.listTexts(groupId)).toEqual(['one', '<awaitingKeys>']);
});

test('a lost sender key is requested again', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  bob.goOffline();
  await alice.sendText(groupId, 'one');
  await server.context.database.deleteFrom('mailbox').where('deviceId', '=', bob.deviceId).execute();
  await bob.goOnline();

  await waitForTexts(bob, groupId, ['one']);
});

test('a message whose sender key never arrives is unreadable after 30 days', async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob]);
  bob.goOffline();
  await alice.sendText(groupId, 'one');
  alice.goOffline();
  await server.context.database.deleteFrom('mailbox').where('deviceId', '=', bob.deviceId).execute();
  await bob.goOnline();
  await waitForTexts(bob, groupId, ['<awaitingKeys>']);

  await server.clock.advanceBy(31 * DAY_MS);
  await bob.synchronize();
  await waitForTexts(bob, groupId, ['<unreadable>']);
});

test('a member removed while offline still receives what was sent before the removal', async ({
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob]);
  bob.goOffline();
  await alice.sendText(groupId, 'before');
  await removeTestMember(alice, groupId, bob);
  await alice.sendText(groupId, 'after');
  await bob.goOnline();

  expect(await bob.listTexts(groupId)).toEqual(['before']);
});

test('ticks wait for everyone who was a member at sending and still is', async ({
  alice,
  bob,
  createDevice,
}) => {
  const [carol, newcomer] = [await createDevice('Carol'), await createDevice('Dave')];
  const groupId = await createTestGroup(alice, [bob, carol]);
  carol.client.socket.disconnect();
  const messageId = await alice.sendText(groupId, 'hello');
  await joinGroup(newcomer.client, groupId);
  await waitForTexts(bob, groupId, ['hello']);
  await bob.client.receipts.markRead(groupId, (await bob.getMessage(messageId)).seq);
  const listReceipts = async () =>
    (await alice.client.rest.callEndpoint(listMessageReceiptsEndpoint, { groupId, messageId })).map(
      ({ profile, state }) => `${profile.displayName} ${state}`,
    );
  await waitUntil(async () => (await listReceipts()).includes('Bob read'), "Bob's read receipt");
  await alice.synchronize();

  expect(await listReceipts()).toEqual(['Bob read', 'Carol sent']);
  expect(await alice.getDeliveryState(messageId)).toBe('sent');
  await removeTestMember(alice, groupId, carol);
  await alice.synchronize();
  expect(await alice.getDeliveryState(messageId)).toBe('read');
});

test('ciphertext is pruned only after every entitled device has stored it', async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob], { type: 'private' });
  const waitForPruning = (entryId: string) =>
    waitUntil(async () => {
      await pruneGroupLogs(server.context.database);
      return (await loadEntry(server, entryId)).envelope === null;
    }, 'the ciphertext to be pruned');
  await waitForPruning(await alice.sendText(groupId, 'delivered'));

  bob.goOffline();
  const undeliveredId = await alice.sendText(groupId, 'undelivered');
  await waitForLogCursor(server, alice, groupId);
  await pruneGroupLogs(server.context.database);
  await bob.goOnline();

  expect(await bob.listTexts(groupId)).toEqual(['delivered', 'undelivered']);
  await waitForPruning(undeliveredId);
});

test('a deletion made while a member was away applies when they rejoin', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  const messageId = await alice.sendText(groupId, 'code 4471');
  await waitForTexts(bob, groupId, ['code 4471']);
  await leaveGroup(bob.client, groupId);
  await changeMessage(alice.client, messageId, { kind: 'delete' });
  await alice.waitForEmptyOutbox();

  await joinGroup(bob.client, groupId);
  await waitForTexts(bob, groupId, ['<deleted>']);
});
