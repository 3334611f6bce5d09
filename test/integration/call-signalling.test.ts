import {
  acceptCallRequest,
  CALL_EVENTS,
  CALL_LIMITS,
  endCallRequest,
  getCallRoutingRequest,
  listCallsRequest,
} from '@protocol/calls';
import { SECOND_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { callSignalControl } from '@/lib/calls/call-signals';
import { buildControl } from '@/lib/delivery/controls';
import { connectCall, type CallClient } from '../support/call-client';
import { corruptEnvelope, rewriteMailbox } from '../support/server-faults';
import type { TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { countBusyUsers, test } from './call-fixtures';

// The callee's media state and its offer.
const INITIAL_SIGNAL_COUNT = 2;

async function countStoredSignals(server: TestServer, deviceId: string) {
  const rows = await server.context.database
    .selectFrom('mailbox')
    .select('item')
    .where('deviceId', '=', deviceId)
    .execute();
  return rows.filter(({ item }) => item.kind === 'control' && item.scope === 'call').length;
}

/** Leaves the callee's offer on the server, with the caller offline. */
async function acceptWhileCallerIsOffline(
  server: TestServer,
  callerApp: CallClient,
  calleeApp: CallClient,
  chatId: string,
) {
  await callerApp.manager.startCall(chatId, 'audio');
  callerApp.device.goOffline();
  await calleeApp.acceptIncomingCall();
  await waitUntil(
    async () => (await countStoredSignals(server, callerApp.device.deviceId)) === INITIAL_SIGNAL_COUNT,
    'the offer',
  );
}

test('an offer that waited on the server connects the call', async ({
  server,
  callerApp,
  calleeApp,
  alice,
  chatId,
}) => {
  await acceptWhileCallerIsOffline(server, callerApp, calleeApp, chatId);
  await alice.goOnline();
  await calleeApp.waitForPhase('active');
  expect(callerApp.transport.connections[0].receivedSignals).toEqual(['fake-offer']);
});

test('hanging up before the media connects is an ordinary end for the peer', async ({
  callerApp,
  alice,
  bob,
  chatId,
}) => {
  await callerApp.manager.startCall(chatId, 'audio');
  const { callId } = callerApp.state;
  // Without a call manager, the callee sends no offer.
  await bob.client.socket.sendRequest(acceptCallRequest, { callId });
  await callerApp.waitForPhase('connecting');
  await alice.clock.advanceBy(SECOND_MS);
  await bob.client.socket.sendRequest(endCallRequest, { callId });
  expect(await callerApp.waitForEndReason()).toBe('ended');
});

test('the server stores an offer only as ciphertext', async ({ server, callerApp, calleeApp, chatId }) => {
  await acceptWhileCallerIsOffline(server, callerApp, calleeApp, chatId);
  expect(await server.dumpDatabase()).not.toContain('fake-offer');
});

test('an offer altered by the server is refused, and the call fails', async ({
  server,
  callerApp,
  calleeApp,
  alice,
  bob,
  chatId,
}) => {
  await acceptWhileCallerIsOffline(server, callerApp, calleeApp, chatId);
  await rewriteMailbox(server, alice.deviceId, corruptEnvelope);
  await alice.goOnline();
  await waitUntil(() => callerApp.transport.connections.length > 0, 'the peer connection');
  // The caller's timeout fires while the callee is still waiting.
  await bob.clock.advanceBy(CALL_LIMITS.connectTimeoutMs / 2);
  await alice.clock.advanceBy(CALL_LIMITS.connectTimeoutMs);

  expect(callerApp.transport.connections[0].receivedSignals).toEqual([]);
  expect([await callerApp.waitForEndReason(), await calleeApp.waitForEndReason()]).toEqual([
    'failed',
    'failed',
  ]);
  expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
});

test("someone else's device that the server presents as the callee's gets no connection", async ({
  server,
  callerApp,
  alice,
  bob,
  chatId,
  createDevice,
}) => {
  const mallory = await createDevice('Mallory');
  await callerApp.manager.startCall(chatId, 'audio');
  const call = callerApp.manager.directory.findOngoingCall(chatId);
  server.context.realtime.emitEvent(`user:${alice.userId}`, CALL_EVENTS.accept, {
    ...call,
    state: 'active',
    participants: [...call.participants, { userId: bob.userId, deviceId: mallory.deviceId, joinVersion: 1 }],
  });
  expect(await callerApp.waitForEndReason()).toBe('failed');
  expect(callerApp.transport.connections).toEqual([]);
});

test('undelivered signals are deleted with the call', async ({
  server,
  callerApp,
  calleeApp,
  alice,
  chatId,
}) => {
  await acceptWhileCallerIsOffline(server, callerApp, calleeApp, chatId);
  calleeApp.manager.hangUp();
  await calleeApp.waitForLatestRecord();
  expect(await countStoredSignals(server, alice.deviceId)).toBe(0);
});

test('no connection is opened before the callee accepts', async ({ callerApp, calleeApp, chatId }) => {
  await callerApp.manager.startCall(chatId, 'video');
  await calleeApp.waitForPhase('incoming');
  expect([...callerApp.transport.connections, ...calleeApp.transport.connections]).toEqual([]);
  expect(calleeApp.transport.isMicrophoneOpen).toBe(false);
});

test('the server discards a signal to a callee who has not accepted', async ({
  server,
  callerApp,
  alice,
  bob,
  chatId,
}) => {
  bob.goOffline();
  await callerApp.manager.startCall(chatId, 'audio');
  const address = { conversationId: chatId, callId: callerApp.state.callId, deviceIds: [bob.deviceId] };
  await alice.client.controls.sendControl(
    buildControl(
      callSignalControl,
      { linkVersion: 1, body: { type: 'transport', signal: 'early' } },
      address,
    ),
  );
  expect(await countStoredSignals(server, bob.deviceId)).toBe(0);
});

test('someone outside the chat cannot see, join or end its call', async ({
  server,
  callerApp,
  calleeApp,
  chatId,
  createDevice,
}) => {
  const { socket } = (await createDevice('Mallory')).client;
  await connectCall(chatId, callerApp, calleeApp);
  const { callId } = callerApp.state;
  expect(await socket.sendRequest(listCallsRequest, { knownCallIds: [callId] })).toEqual([]);
  await expect(socket.sendRequest(acceptCallRequest, { callId })).rejects.toMatchObject({ status: 403 });
  await expect(socket.sendRequest(getCallRoutingRequest, { callId })).rejects.toMatchObject({ status: 403 });
  await socket.sendRequest(endCallRequest, { callId });
  expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(2);
});

test("without a TURN server, a non-contact's call carries the address warning", async ({
  callerApp,
  calleeApp,
  chatId,
}) => {
  await callerApp.manager.startCall(chatId, 'audio');
  await calleeApp.waitForPhase('incoming');
  expect(calleeApp.state.exposesAddress).toBe(true);
});

test("a contact's call carries no address warning", async ({ callerApp, calleeApp, bob, chatId }) => {
  await bob.sendText(chatId, 'hi');
  await callerApp.manager.startCall(chatId, 'audio');
  await calleeApp.waitForPhase('incoming');
  expect(calleeApp.state.exposesAddress).toBe(false);
});
