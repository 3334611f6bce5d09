import { fetchHistoryRequest, pollHistoryRequest } from '@protocol/group-history';
import { GROUP_LIMITS } from '@protocol/groups';
import { expect } from 'vitest';
import { buildControl } from '@/lib/delivery/controls';
import { encodeGroupAssociatedData } from '@/lib/e2ee/associated-data';
import { encodePlaintext } from '@/lib/e2ee/plaintext';
import { encryptWithSenderKey, generateSenderKey } from '@/lib/e2ee/sender-key';
import { generateSymmetricKey } from '@/lib/e2ee/sodium';
import { advanceChain } from '@/lib/e2ee/symmetric-ratchet';
import { joinGroup, leaveGroup, updateGroup } from '@/lib/groups/group-actions';
import { historyKeysControl } from '@/lib/groups/history-control';
import { historyKeys } from '@/lib/groups/history-keys';
import { awaitedHistories } from '@/lib/groups/history-offers';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { SINGLETON_ID } from '@/lib/storage/collection';
import { claimHistoryOffers } from '../../server/groups/history-requests';
import { pruneGroupLogs } from '../../server/groups/log-pruning';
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

async function sendNumberedTexts(device: TestDevice, groupId: string, count: number) {
  const texts = Array.from({ length: count }, (_, index) => `message ${index + 1}`);
  for (const text of texts) await device.queueText(groupId, text);
  await device.waitForEmptyOutbox();
  return texts;
}

async function isHistoryAwaited(device: TestDevice, groupId: string) {
  return (await device.client.store.getRecord(awaitedHistories, SINGLETON_ID))?.includes(groupId) ?? false;
}

function listHistoryRequests(server: TestServer, groupId: string) {
  return server.context.database
    .selectFrom('groupHistoryRequests')
    .selectAll()
    .where('groupId', '=', groupId)
    .execute();
}

async function fetchHistoryEntries(device: TestDevice, groupId: string) {
  return (await device.client.socket.sendRequest(fetchHistoryRequest, { groupId, afterSeq: 0 })).entries;
}

/** Resolves once `newcomer` has tried the key. */
async function handOverKey(server: TestServer, groupId: string, { sender, newcomer, key }) {
  const address = { conversationId: groupId, deviceIds: [newcomer.deviceId] };
  await sender.client.controls.sendControl(buildControl(historyKeysControl, { keys: [key] }, address));
  await waitUntil(
    async () =>
      !(await listHistoryRequests(server, groupId)).some(
        ({ deviceId, isAnswered }) => deviceId === newcomer.deviceId && !isAnswered,
      ),
    'the newcomer to try the key',
  );
}

test('history arrives with its original times, no unread count and no alerts', async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice);
  const texts = await sendNumberedTexts(alice, groupId, 100);
  const alerts: unknown[] = [];
  bob.client.events.messageReceived.addListener((message) => alerts.push(message));
  await joinGroup(bob.client, groupId);
  await waitForTexts(bob, groupId, texts);

  const listTimes = async (device: TestDevice) =>
    (await device.listMessages(groupId))
      .filter(({ body }) => body.type === 'content')
      .map(({ sentAt }) => sentAt);
  expect(await listTimes(bob)).toEqual(await listTimes(alice));
  expect((await bob.getChat(groupId)).unreadCount).toBe(0);
  expect(alerts).toEqual([]);
  await waitUntil(
    async () => (await listHistoryRequests(server, groupId)).length === 0,
    'the request to close',
  );
});

test('history includes replies, edits and reactions, and leaves out deleted messages', async ({
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice);
  const messageId = await alice.sendText(groupId, 'tpyo');
  const replyId = await sendMessage(alice.client, groupId, { text: 'reply', replyTo: { messageId } });
  await changeMessage(alice.client, await alice.sendText(groupId, 'oops'), { kind: 'delete' });
  await changeMessage(alice.client, messageId, { kind: 'reaction', emoji: '❤️' });
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'typo' });
  await alice.waitForEmptyOutbox();
  await joinGroup(bob.client, groupId);

  await waitForTexts(bob, groupId, ['typo', 'reply']);
  expect((await bob.getMessage(messageId)).reactions[alice.userId].emoji).toBe('❤️');
  expect((await bob.getMessage(replyId)).body.content.replyTo).toEqual({ messageId });
});

test('with every member offline, history is awaited without placeholders, and arrives later', async ({
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice);
  const texts = await sendNumberedTexts(alice, groupId, 20);
  alice.goOffline();
  await joinGroup(bob.client, groupId);
  await waitUntil(() => isHistoryAwaited(bob, groupId), 'history to be awaited');
  expect(await bob.listTexts(groupId)).toEqual([]);

  await alice.goOnline();
  await waitForTexts(bob, groupId, texts);
  await waitUntil(async () => !(await isHistoryAwaited(bob, groupId)), 'history to be no longer awaited');
});

test('a group without messages opens no request', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice);
  alice.goOffline();
  await joinGroup(bob.client, groupId);

  expect(await listHistoryRequests(server, groupId)).toEqual([]);
});

test("the newcomer's other device gets the group and its history after being offline", async ({
  alice,
  bob,
  createDevice,
}) => {
  const laptop = await createDevice(bob);
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'earlier');
  laptop.goOffline();
  await joinGroup(bob.client, groupId);
  await bob.sendText(groupId, 'hello');
  await waitForTexts(bob, groupId, ['earlier', 'hello']);
  await alice.waitForEmptyOutbox();
  alice.goOffline();
  await laptop.goOnline();

  await waitForTexts(laptop, groupId, ['earlier', 'hello']);
});

test('a former newcomer hands on the messages of an author who has left', async ({
  alice,
  bob,
  createDevice,
}) => {
  const [author, carol] = [await createDevice('Ivo'), await createDevice('Carol')];
  const groupId = await createTestGroup(alice, [author]);
  await author.sendText(groupId, 'farewell');
  await leaveGroup(author.client, groupId);
  await joinGroup(bob.client, groupId);
  await waitForTexts(bob, groupId, ['farewell']);
  alice.goOffline();
  await joinGroup(carol.client, groupId);

  await waitForTexts(carol, groupId, ['farewell']);
});

test('rejoining keeps earlier messages and fills in those missed', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob]);
  await alice.sendText(groupId, 'one');
  await leaveGroup(bob.client, groupId);
  await alice.sendText(groupId, 'two');
  await joinGroup(bob.client, groupId);
  await bob.sendText(groupId, 'three');
  await alice.sendText(groupId, 'four');

  await waitForTexts(bob, groupId, ['one', 'two', 'three', 'four']);
});

test('the server and the members keep only the latest messages for newcomers', async ({
  server,
  alice,
  bob,
}) => {
  const { database } = server.context;
  const groupId = await createTestGroup(alice);
  const texts = await sendNumberedTexts(alice, groupId, GROUP_LIMITS.historyMessages + 110);
  await waitForLogCursor(server, alice, groupId);
  await pruneGroupLogs(database);
  await joinGroup(bob.client, groupId);

  await waitForTexts(bob, groupId, texts.slice(-GROUP_LIMITS.historyMessages));
  const storedEnvelopes = await database
    .selectFrom('entries')
    .select('seq')
    .where('conversationId', '=', groupId)
    .where('envelope', 'is not', null)
    .execute();
  expect(storedEnvelopes).toHaveLength(GROUP_LIMITS.historyMessages);
  expect((await alice.client.store.listRecords(historyKeys)).size).toBeLessThan(texts.length);
});

test('messages sent before history was last turned on are never handed over', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'while on');
  await updateGroup(alice.client, groupId, { sharesHistory: false });
  await alice.sendText(groupId, 'while off');
  await updateGroup(alice.client, groupId, { sharesHistory: true });
  await alice.sendText(groupId, 'on again');
  await joinGroup(bob.client, groupId);

  await waitForTexts(bob, groupId, ['on again']);
});

test.for([{ type: 'private' }, { type: 'exclusive' }, { type: 'public', sharesHistory: false }] as const)(
  'a group with %o keeps no keys and serves no history',
  async (settings, { server, alice, bob }) => {
    const groupId = await createTestGroup(alice, [], settings);
    await alice.sendText(groupId, 'earlier');
    await addTestMember(server, groupId, bob);
    await alice.synchronize();

    expect(await fetchHistoryEntries(bob, groupId)).toEqual([]);
    expect((await alice.client.store.listRecords(historyKeys)).size).toBe(0);
  },
);

test('members are told when history is turned on', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice, [bob], { sharesHistory: false });
  await updateGroup(alice.client, groupId, { sharesHistory: true });
  await bob.synchronize();

  expect((await bob.listMessages(groupId)).map(({ body }) => body.notice.action)).toEqual([
    'joined',
    'historyEnabled',
  ]);
});

test('a ban cancels an open request', async ({ alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'earlier');
  alice.client.socket.disconnect();
  await joinGroup(bob.client, groupId);
  expect(await fetchHistoryEntries(bob, groupId)).toHaveLength(1);

  await removeTestMember(alice, groupId, bob);
  expect(await fetchHistoryEntries(bob, groupId)).toEqual([]);
});

test('a request is offered to three devices at a time, once each, and only to members', async ({
  server,
  alice,
  bob,
  createDevice,
}) => {
  const members = await Promise.all(['Ivo', 'Mei', 'Noor', 'Kenji'].map((name) => createDevice(name)));
  const stranger = await createDevice('Stranger');
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'earlier');
  alice.goOffline();
  for (const device of [...members, bob]) await joinGroup(device.client, groupId);
  async function listOfferedNames() {
    const names: string[] = [];
    for (const { client, identity } of [stranger, ...members]) {
      const { offers } = await client.socket.sendRequest(pollHistoryRequest, {
        heldRanges: [{ groupId, afterSeq: 0, throughSeq: 100 }],
      });
      if (offers.some(({ deviceId }) => deviceId === bob.deviceId)) names.push(identity.displayName);
    }
    return names;
  }

  expect(await listOfferedNames()).toEqual(['Ivo', 'Mei', 'Noor']);
  await server.clock.advanceBy(10_000);
  expect(await listOfferedNames()).toEqual(['Kenji']);
});

test('an offer whose response was lost is repeated', async ({ server, alice, bob }) => {
  const groupId = await createTestGroup(alice);
  await alice.sendText(groupId, 'earlier');
  await alice.synchronize();
  alice.goOffline();
  await joinGroup(bob.client, groupId);
  const heldRanges = [{ groupId, afterSeq: 0, throughSeq: 100 }];
  expect(
    await claimHistoryOffers(server.context.database, alice, heldRanges, server.clock.now()),
  ).toHaveLength(1);

  await server.clock.advanceBy(60_000);
  await alice.goOnline();
  await waitForTexts(bob, groupId, ['earlier']);
});

test('a wrong key shows nothing, and does not stop a later honest hand-over', async ({
  server,
  alice,
  bob,
  createDevice,
}) => {
  const mallory = await createDevice('Mallory');
  const groupId = await createTestGroup(alice);
  const { seq } = await alice.getMessage(await alice.sendText(groupId, 'genuine'));
  alice.goOffline();
  for (const { client } of [mallory, bob]) await joinGroup(client, groupId);

  await handOverKey(server, groupId, {
    sender: mallory,
    newcomer: bob,
    key: { seq, messageKey: generateSymmetricKey() },
  });
  expect(await bob.listTexts(groupId)).toEqual([]);
  await alice.goOnline();
  await waitForTexts(bob, groupId, ['genuine']);
});

test.for([
  { signer: 'another member', expectedTexts: [] },
  { signer: 'its author', expectedTexts: ['substitute'] },
])(
  'a substituted entry signed by $signer shows as $expectedTexts',
  async ({ signer, expectedTexts }, { server, alice, bob, createDevice }) => {
    const { database } = server.context;
    const mallory = await createDevice('Mallory');
    const groupId = await createTestGroup(alice);
    const messageId = await alice.sendText(groupId, 'genuine');
    alice.goOffline();

    const entry = await database
      .selectFrom('entries')
      .selectAll()
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    const senderKey = generateSenderKey();
    const { signingPrivateKey } = (signer === 'its author' ? alice : mallory).client.device;
    const plaintext = encodePlaintext({ kind: 'message', content: { text: 'substitute' } });
    const { envelope } = encryptWithSenderKey(
      senderKey,
      signingPrivateKey,
      plaintext,
      encodeGroupAssociatedData(entry),
    );
    await database.updateTable('entries').set({ envelope }).where('id', '=', messageId).execute();
    for (const { client } of [mallory, bob]) await joinGroup(client, groupId);
    const key = { seq: entry.seq, messageKey: advanceChain(senderKey.chain).messageKey };
    await handOverKey(server, groupId, { sender: mallory, newcomer: bob, key });

    expect(await bob.listTexts(groupId)).toEqual(expectedTexts);
  },
);
