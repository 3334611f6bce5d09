import { deleteAccountEndpoint } from '@protocol/accounts';
import { ERRORS } from '@protocol/errors';
import { listInvitationsEndpoint } from '@protocol/group-invitations';
import { discoverGroupsEndpoint } from '@protocol/groups';
import { MINUTE_MS } from '@protocol/limits';
import { fileReportEndpoint, type ReportSubject } from '@protocol/reports';
import { getAccountEndpoint } from '@protocol/users';
import { expect } from 'vitest';
import { updateGroup } from '@/lib/groups/group-actions';
import { runOperatorCommand } from '../../server/reports/operator-commands';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { addTestComment, publishTestPost } from '../support/test-posts';
import type { TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { test } from './fixtures';

function runCommand(server: TestServer, ...commandArguments: string[]) {
  return runOperatorCommand(server.context.database, commandArguments, new Date(server.clock.now()));
}

function fileReport({ client }: TestDevice, subject: ReportSubject) {
  return client.rest.callEndpoint(fileReportEndpoint, { subject, reason: 'spam' });
}

test('the operator sees the reported message and its sender, and no other message', async ({
  server,
  alice,
  bob,
}) => {
  const groupId = await createTestGroup(alice, [bob]);
  await bob.sendText(groupId, 'unreported words');
  await fileReport(alice, { kind: 'message', id: await bob.sendText(groupId, 'buy now'), text: 'buy now' });

  expect((await runCommand(server, 'reports', '1')).split('\n').slice(1)).toEqual([
    `  reason:  spam, reported by @${alice.identity.handle}`,
    `  account: @${bob.identity.handle}`,
    `  group:   ${groupId}`,
    "  content: 'buy now'",
  ]);
  expect(await server.dumpDatabase()).not.toContain('unreported words');
});

test('control characters in reported text do not reach the terminal', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  await fileReport(alice, { kind: 'message', id: await bob.sendText(chatId, 'hi'), text: 'a\0\u001b[2J\nb' });

  expect(await runCommand(server, 'reports', '1')).toContain(String.raw`'a\x1B[2J\nb'`);
});

test('reporting a person twice files one report', async ({ server, alice, bob }) => {
  for (let attempt = 0; attempt < 2; attempt++) await fileReport(alice, { kind: 'person', id: bob.userId });

  expect((await runCommand(server, 'reports')).split(`person ${bob.userId}`)).toHaveLength(2);
});

test('a public group can be reported without joining it', async ({ server, alice, bob }) => {
  await fileReport(alice, {
    kind: 'group',
    id: await createTestGroup(bob, [], { name: 'Deals', description: 'Free money' }),
  });

  expect(await runCommand(server, 'reports', '1')).toContain('Deals: Free money');
});

test('a reported post or comment is quoted from the server', async ({ server, alice, bob }) => {
  const postId = await publishTestPost(bob, { text: 'rude post' });
  await fileReport(alice, { kind: 'post', id: postId });
  await fileReport(alice, { kind: 'comment', id: await addTestComment(bob, postId, 'rude comment') });

  expect(await runCommand(server, 'reports', '2')).toMatch(/'rude comment'.*'rude post'/s);
});

test('a stranger cannot report a private group or its messages', async ({ alice, bob }) => {
  const groupId = await createTestGroup(bob, [], { type: 'private' });
  const messageId = await bob.sendText(groupId, 'hello');

  await expect(fileReport(alice, { kind: 'group', id: groupId })).rejects.toMatchObject(ERRORS.notFound);
  await expect(fileReport(alice, { kind: 'message', id: messageId, text: 'invented' })).rejects.toMatchObject(
    ERRORS.notFound,
  );
});

test('a suspended account is disconnected and refused until the suspension is lifted', async ({
  server,
  bob,
}) => {
  await runCommand(server, 'suspend', `@${bob.identity.handle.toUpperCase()}`);
  await server.clock.advanceBy(MINUTE_MS);
  await waitUntil(() => !bob.client.socket.isOnline, 'the socket to close');
  await expect(bob.client.rest.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject(
    ERRORS.accountSuspended,
  );

  await runCommand(server, 'unsuspend', bob.identity.handle);
  expect(await bob.client.rest.callEndpoint(getAccountEndpoint, {})).toMatchObject({ id: bob.userId });
});

test("a suspended account's invitations are hidden", async ({ server, alice, bob }) => {
  await createTestGroup(bob, [], { inviteeIds: [alice.userId] });
  await runCommand(server, 'suspend', bob.identity.handle);

  expect(await alice.client.rest.callEndpoint(listInvitationsEndpoint, {})).toEqual([]);
});

test('a report does not keep the name of a deleted account', async ({ server, alice, createDevice }) => {
  const reportedDevice = await createDevice('Wilhelmina');
  await fileReport(alice, { kind: 'person', id: reportedDevice.userId });
  await reportedDevice.client.rest.callEndpoint(deleteAccountEndpoint, {});

  expect(await server.dumpDatabase()).not.toMatch(/wilhelmina/i);
});

test('an unlisted group stays out of Discover, even when edited, until it is relisted', async ({
  server,
  alice,
}) => {
  const groupId = await createTestGroup(alice, [], { name: 'Dubious' });
  const searchGroups = async () =>
    (await alice.client.rest.callEndpoint(discoverGroupsEndpoint, { query: 'dubious' })).items;
  await runCommand(server, 'unlist', groupId);
  await updateGroup(alice.client, groupId, { name: 'Dubious again' });
  expect(await searchGroups()).toEqual([]);

  await runCommand(server, 'relist', groupId);
  expect(await searchGroups()).toMatchObject([{ id: groupId }]);
});

test.for([
  [[], 'Usage:'],
  [['suspend'], 'Usage:'],
  [['suspend', 'nobody'], "no account has the handle 'nobody'"],
  [['unlist', 'Trail Runners'], "no public group has the id 'Trail Runners'"],
  [['reports', 'all'], 'COUNT must be a positive integer'],
] as const)(
  'the arguments %j are refused with %j',
  async ([commandArguments, expectedMessage], { server }) => {
    await expect(runCommand(server, ...commandArguments)).rejects.toThrow(expectedMessage);
  },
);
