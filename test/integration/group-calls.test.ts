import { CALL_LIMITS, getCallRoutingRequest } from '@protocol/calls';
import { SECOND_MS } from '@protocol/limits';
import { MAX_TIMESTAMP } from '@protocol/primitives';
import { expect } from 'vitest';
import { setUserBlocked, updateConversation } from '@/lib/conversations/conversation-actions';
import { deleteGroup } from '@/lib/groups/group-actions';
import { signInWithTestLogin } from '../../dev/node-client/open-node-client';
import { connectCall, type CallClient } from '../support/call-client';
import { createTestIdentity } from '../support/test-device';
import { addTestMember, createTestGroup, removeTestMember } from '../support/test-groups';
import { countBusyUsers, test as callTest } from './call-fixtures';

const test = callTest.extend<{ carol: CallClient; groupId: string }>({
  carol: async ({ createCallClient }, provide) => provide(await createCallClient('Carol')),
  groupId: async ({ alice, bob, carol }, provide) =>
    provide(await createTestGroup(alice, [bob, carol.device], { type: 'private' })),
});

async function listRungUserIds(callerApp: CallClient, groupId: string) {
  await callerApp.manager.startCall(groupId, 'audio');
  return callerApp.manager.directory.findOngoingCall(groupId).ringingUserIds;
}

test('three people connect in a mesh with one offer per pair', async ({
  callerApp,
  calleeApp,
  carol,
  groupId,
}) => {
  await connectCall(groupId, callerApp, calleeApp, carol);
  const connections = [callerApp, calleeApp, carol].flatMap(({ transport }) => transport.connections);
  expect(connections).toHaveLength(6);
  expect(connections.filter(({ options }) => options.isOfferer)).toHaveLength(3);
});

test('the call outlasts the caller, and ends with the second to last person', async ({
  server,
  callerApp,
  calleeApp,
  carol,
  groupId,
}) => {
  await connectCall(groupId, callerApp, calleeApp, carol);
  callerApp.manager.hangUp();
  await carol.waitForConnectedPeers(1);
  calleeApp.manager.hangUp();
  expect(await carol.waitForEndReason()).toBe('ended');
  expect(await countBusyUsers(server, callerApp, calleeApp, carol)).toBe(0);
});

test('someone who left can rejoin', async ({ callerApp, calleeApp, carol, groupId }) => {
  await connectCall(groupId, callerApp, calleeApp, carol);
  callerApp.manager.hangUp();
  await carol.waitForConnectedPeers(1);
  await callerApp.manager.startCall(groupId, 'audio');
  await callerApp.waitForConnectedPeers(2);
  expect(callerApp.state.callId).toBe(carol.state.callId);
});

test('one decline leaves the others ringing', async ({ callerApp, calleeApp, carol, groupId }) => {
  await callerApp.manager.startCall(groupId, 'audio');
  await calleeApp.declineIncomingCall();
  expect((await calleeApp.waitForLatestRecord()).outcome).toBe('declined');
  await carol.acceptIncomingCall();
  await callerApp.waitForPhase('active');
});

test('a member who does not answer has missed a call that goes on', async ({
  server,
  callerApp,
  calleeApp,
  carol,
  groupId,
}) => {
  await connectCall(groupId, callerApp, calleeApp);
  await carol.waitForPhase('incoming');
  await server.clock.advanceBy(CALL_LIMITS.ringTimeoutMs);
  expect(await carol.waitForEndReason()).toBe('dismissed');
  expect((await carol.waitForLatestRecord()).outcome).toBe('missed');
  expect(await countBusyUsers(server, callerApp, calleeApp, carol)).toBe(2);
});

test('a member who muted the group is not rung', async ({ callerApp, bob, carol, groupId }) => {
  await updateConversation(bob.client, groupId, { mutedUntil: MAX_TIMESTAMP });
  expect(await listRungUserIds(callerApp, groupId)).toEqual([carol.device.userId]);
});

test('a member who blocked the caller is not rung', async ({ callerApp, alice, bob, carol, groupId }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  expect(await listRungUserIds(callerApp, groupId)).toEqual([carol.device.userId]);
});

test('a public group rings nobody', async ({ callerApp, alice, bob }) => {
  expect(await listRungUserIds(callerApp, await createTestGroup(alice, [bob]))).toEqual([]);
});

test.for([
  { memberCount: 16, expectedRungCount: 15 },
  { memberCount: 17, expectedRungCount: 0 },
])(
  'a private group of $memberCount rings $expectedRungCount',
  async ({ memberCount, expectedRungCount }, { server, callerApp, alice }) => {
    const groupId = await createTestGroup(alice, [], { type: 'private' });
    for (let index = 1; index < memberCount; index++)
      await addTestMember(
        server,
        groupId,
        await signInWithTestLogin(server.url, createTestIdentity('Member')),
      );
    expect(await listRungUserIds(callerApp, groupId)).toHaveLength(expectedRungCount);
  },
);

test('a seventh person is refused', async ({ callerApp, calleeApp, alice, bob, createCallClient }) => {
  const members = await Promise.all(
    ['Carol', 'Dave', 'Erin', 'Frank', 'Grace'].map((name) => createCallClient(name)),
  );
  const groupId = await createTestGroup(alice, [bob, ...members.map(({ device }) => device)]);
  await callerApp.manager.startCall(groupId, 'audio');
  await Promise.all(members.map(({ manager }) => manager.startCall(groupId, 'audio')));
  await Promise.all(members.map((member) => member.waitForConnectedPeers(5)));
  await expect(calleeApp.manager.startCall(groupId, 'audio')).rejects.toThrow('This call is full');
});

test('a group of one cannot be called', async ({ callerApp, alice }) => {
  await expect(callerApp.manager.startCall(await createTestGroup(alice), 'audio')).rejects.toThrow(
    'nobody else',
  );
});

test('a member removed from the group is removed from its call', async ({
  server,
  callerApp,
  calleeApp,
  carol,
  alice,
  bob,
  groupId,
}) => {
  await connectCall(groupId, callerApp, calleeApp, carol);
  await removeTestMember(alice, groupId, bob);
  await server.clock.advanceBy(SECOND_MS);
  expect(await calleeApp.waitForEndReason()).toBe('ended');
  await callerApp.waitForConnectedPeers(1);
});

test('a member removed from the group stops ringing', async ({
  server,
  callerApp,
  calleeApp,
  alice,
  bob,
  groupId,
}) => {
  await callerApp.manager.startCall(groupId, 'audio');
  await calleeApp.waitForPhase('incoming');
  await removeTestMember(alice, groupId, bob);
  await server.clock.advanceBy(SECOND_MS);
  expect(await calleeApp.waitForEndReason()).toBe('dismissed');
  expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(1);
});

test('deleting the group ends its call', async ({ server, callerApp, calleeApp, carol, alice, groupId }) => {
  await connectCall(groupId, callerApp, calleeApp, carol);
  await deleteGroup(alice.client, groupId);
  expect(await calleeApp.waitForEndReason()).toBe('ended');
  expect(await countBusyUsers(server, callerApp, calleeApp, carol)).toBe(0);
});

test("a contact's block is not revealed by the call's routing", async ({
  callerApp,
  alice,
  bob,
  chatId,
  groupId,
}) => {
  await alice.sendText(chatId, 'hi');
  await setUserBlocked(bob.client, alice.userId, true);
  await callerApp.manager.startCall(groupId, 'audio');
  const routing = await alice.client.socket.sendRequest(getCallRoutingRequest, {
    callId: callerApp.state.callId,
  });
  expect(routing.contactIds).toEqual([bob.userId]);
});
