import { deleteAccountEndpoint, removeDeviceEndpoint } from '@protocol/accounts';
import {
  CALL_LIMITS,
  listCallHistoryEndpoint,
  endCallRequest,
  markMissedCallsSeenEndpoint,
  ringCallRequest,
} from '@protocol/calls';
import { MINUTE_MS, SECOND_MS } from '@protocol/limits';
import { updatePrivacySettingsEndpoint } from '@protocol/privacy';
import { describe, expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { createServer } from '../../server/create-server';
import { CallClient, connectCall } from '../support/call-client';
import { waitUntil } from '../support/wait-until';
import { countBusyUsers, test } from './call-fixtures';

describe('an answered call', () => {
  test('is logged for both people with its duration', async ({ server, callerApp, calleeApp, chatId }) => {
    await connectCall(chatId, callerApp, calleeApp);
    await server.clock.advanceBy(10 * MINUTE_MS);
    calleeApp.manager.hangUp();

    const record = await callerApp.waitForLatestRecord();
    expect(record).toMatchObject({ direction: 'outgoing', media: 'video', outcome: 'ended' });
    expect(Math.floor(record.durationMs / MINUTE_MS)).toBe(10);
    expect(await calleeApp.waitForLatestRecord()).toEqual({ ...record, direction: 'incoming' });
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('adds a line to the chat', async ({ callerApp, calleeApp, bob, chatId }) => {
    await connectCall(chatId, callerApp, calleeApp);
    callerApp.manager.hangUp();
    await calleeApp.waitForPhase('ended');
    await bob.synchronize();
    expect(await bob.listMessages(chatId)).toMatchObject([
      { body: { notice: { type: 'call', outcome: 'ended' } } },
    ]);
  });

  test('releases both microphones and cameras when it ends', async ({ callerApp, calleeApp, chatId }) => {
    await connectCall(chatId, callerApp, calleeApp);
    callerApp.manager.hangUp();
    await calleeApp.waitForPhase('ended');
    for (const { transport } of [callerApp, calleeApp])
      expect(transport).toMatchObject({
        isMicrophoneOpen: false,
        cameraFacing: null,
        connections: [{ isClosed: true }],
      });
  });

  test('shows the peer that the microphone is muted', async ({ callerApp, calleeApp, chatId }) => {
    await connectCall(chatId, callerApp, calleeApp);
    callerApp.manager.localMedia.setMuted(true);
    await waitUntil(() => calleeApp.state.peers[0].isMuted, 'the mute state');
    expect(callerApp.transport.isMuted).toBe(true);
  });

  test('can be the first thing in a chat', async ({ callerApp, calleeApp, alice, bob }) => {
    const chatId = await alice.openChatWith(bob);
    await connectCall(chatId, callerApp, calleeApp);
    expect((await bob.getChat(chatId)).conversation.peer.displayName).toBe('Alice');
  });
});

describe('an unanswered call', () => {
  test('still rings after 30 seconds', async ({ server, callerApp, calleeApp, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await server.clock.advanceBy(30 * SECOND_MS);
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(2);
  });

  test('is missed for both after 45 seconds', async ({ server, callerApp, calleeApp, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await server.clock.advanceBy(45 * SECOND_MS);
    expect(await callerApp.waitForEndReason()).toBe('missed');
    for (const client of [callerApp, calleeApp])
      expect((await client.waitForLatestRecord()).outcome).toBe('missed');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('is declined for both when the callee declines', async ({ server, callerApp, calleeApp, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await calleeApp.declineIncomingCall();
    expect(await callerApp.waitForEndReason()).toBe('declined');
    for (const client of [callerApp, calleeApp])
      expect((await client.waitForLatestRecord()).outcome).toBe('declined');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('is missed when the caller cancels', async ({ server, callerApp, calleeApp, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await calleeApp.waitForPhase('incoming');
    callerApp.manager.hangUp();
    expect(await calleeApp.waitForEndReason()).toBe('dismissed');
    expect((await calleeApp.waitForLatestRecord()).outcome).toBe('missed');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('is cancelled by hanging up before the server has answered', async ({
    server,
    callerApp,
    calleeApp,
    alice,
    chatId,
  }) => {
    alice.network.holdRequests();
    const pendingStart = callerApp.manager.startCall(chatId, 'audio');
    await waitUntil(() => callerApp.transport.isMicrophoneOpen, 'the microphone');
    callerApp.manager.hangUp();
    alice.network.goOnline();
    await pendingStart;
    expect((await calleeApp.waitForLatestRecord()).outcome).toBe('missed');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('counts as unseen until the callee has looked', async ({ callerApp, calleeApp, bob, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    callerApp.manager.hangUp();
    await calleeApp.waitForLatestRecord();
    expect([await callerApp.countUnseenMissedCalls(), await calleeApp.countUnseenMissedCalls()]).toEqual([
      0, 1,
    ]);
    await bob.client.rest.callEndpoint(markMissedCallsSeenEndpoint, {});
    expect(await calleeApp.countUnseenMissedCalls()).toBe(0);
  });
});

describe('concurrent calls', () => {
  test('a call to a busy person is declined, and their call goes on', async ({
    server,
    callerApp,
    calleeApp,
    bob,
    chatId,
    createCallClient,
  }) => {
    const carol = await createCallClient('Carol');
    await connectCall(chatId, callerApp, calleeApp);
    await carol.manager.startCall(await carol.device.openChatWith(bob), 'audio');

    expect(await carol.waitForEndReason()).toBe('declined');
    expect((await carol.waitForLatestRecord()).outcome).toBe('declined');
    expect((await calleeApp.waitForLatestRecord()).outcome).toBe('missed');
    expect(calleeApp.state.phase).toBe('active');
    expect(await countBusyUsers(server, carol)).toBe(0);
  });

  test('two people who call each other at once get one call', async ({ callerApp, calleeApp, chatId }) => {
    await Promise.all([callerApp, calleeApp].map(({ manager }) => manager.startCall(chatId, 'audio')));
    await Promise.all([callerApp, calleeApp].map((client) => client.waitForPhase('active')));
    expect(callerApp.state.callId).toBe(calleeApp.state.callId);
  });

  test('every device of the callee rings until one answers', async ({
    callerApp,
    calleeApp,
    bob,
    chatId,
    createCallClient,
  }) => {
    const tablet = await createCallClient(bob);
    await callerApp.manager.startCall(chatId, 'audio');
    await calleeApp.waitForPhase('incoming');
    await tablet.acceptIncomingCall();
    await callerApp.waitForPhase('active');
    expect(await calleeApp.waitForEndReason()).toBe('dismissed');
    expect(calleeApp.transport.connections).toEqual([]);
  });

  test('a second device cannot start a call during the first', async ({
    callerApp,
    calleeApp,
    alice,
    chatId,
    createCallClient,
  }) => {
    const tablet = await createCallClient(alice);
    await connectCall(chatId, callerApp, calleeApp);
    await expect(tablet.manager.startCall(chatId, 'audio')).rejects.toThrow(
      'Finish your current call first.',
    );
  });
});

describe('interruptions', () => {
  test('a participant who stays disconnected ends the call', async ({
    server,
    callerApp,
    calleeApp,
    bob,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    bob.goOffline();
    await waitUntil(
      () => !server.context.realtime.hasLocalSocket(`device:${bob.deviceId}`),
      'the disconnect',
    );
    await server.clock.advanceBy(CALL_LIMITS.disconnectTimeoutMs);
    expect(await callerApp.waitForEndReason()).toBe('ended');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('a restarted app leaves the call that it was in', async ({
    server,
    callerApp,
    calleeApp,
    bob,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    await bob.restart();
    const restartedCallee = new CallClient(bob);
    await bob.goOnline();
    expect(await callerApp.waitForEndReason()).toBe('ended');
    expect(await countBusyUsers(server, callerApp, restartedCallee)).toBe(0);
  });

  test('hanging up offline reaches the server on reconnecting', async ({
    callerApp,
    calleeApp,
    bob,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    bob.goOffline();
    calleeApp.manager.hangUp();
    await bob.goOnline();
    expect(await callerApp.waitForEndReason()).toBe('ended');
  });

  test('a device that comes online rings for a call that is still ringing', async ({
    callerApp,
    calleeApp,
    bob,
    chatId,
  }) => {
    bob.goOffline();
    await callerApp.manager.startCall(chatId, 'audio');
    await bob.goOnline();
    await calleeApp.waitForPhase('incoming');
    expect(calleeApp.state.callId).toBe(callerApp.state.callId);
  });

  test('an active call survives a long server outage', async ({
    server,
    callerApp,
    calleeApp,
    alice,
    bob,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    for (const device of [alice, bob]) device.goOffline();
    await server.stop();
    await server.clock.advanceBy(5 * MINUTE_MS);
    await server.start();
    await server.clock.advanceBy(SECOND_MS);
    await Promise.all([alice.goOnline(), bob.goOnline()]);
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(2);

    callerApp.manager.hangUp();
    expect(await calleeApp.waitForEndReason()).toBe('ended');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('a second server process keeps the calls of the first alive', async ({
    server,
    callerApp,
    calleeApp,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    const secondServer = await createServer(server.context.services);
    for (let elapsedMs = 0; elapsedMs < 2 * CALL_LIMITS.disconnectTimeoutMs; elapsedMs += SECOND_MS)
      await server.clock.advanceBy(SECOND_MS);
    await secondServer.close();
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(2);
  });

  test("deleting a participant's account ends the call", async ({
    server,
    callerApp,
    calleeApp,
    bob,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    bob.client.socket.disconnect();
    await bob.client.rest.callEndpoint(deleteAccountEndpoint, {});
    expect(await callerApp.waitForEndReason()).toBe('ended');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test("removing a participant's device ends the call before the disconnect timeout", async ({
    server,
    callerApp,
    calleeApp,
    bob,
    chatId,
    createDevice,
  }) => {
    const laptop = await createDevice(bob);
    await connectCall(chatId, callerApp, calleeApp);
    await laptop.client.rest.callEndpoint(removeDeviceEndpoint, { deviceId: bob.deviceId });
    await server.clock.advanceBy(SECOND_MS);
    await expect
      .poll(() => countBusyUsers(server, callerApp, calleeApp), {
        timeout: CALL_LIMITS.disconnectTimeoutMs / 2,
      })
      .toBe(0);
  });

  test('the ring deadline survives a server restart', async ({ server, callerApp, calleeApp, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await server.stop();
    await server.start();
    await server.clock.advanceBy(CALL_LIMITS.ringTimeoutMs);
    expect(await callerApp.waitForEndReason()).toBe('missed');
    expect((await calleeApp.waitForLatestRecord()).outcome).toBe('missed');
    expect(await countBusyUsers(server, callerApp, calleeApp)).toBe(0);
  });

  test('a device that stays offline stops ringing', async ({ callerApp, calleeApp, bob, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    await calleeApp.waitForPhase('incoming');
    bob.goOffline();
    await bob.clock.advanceBy(CALL_LIMITS.disconnectTimeoutMs);
    expect(calleeApp.state.endReason).toBe('dismissed');
  });

  test('a media connection that stays down fails the call', async ({
    callerApp,
    calleeApp,
    alice,
    chatId,
  }) => {
    await connectCall(chatId, callerApp, calleeApp);
    callerApp.transport.connections[0].options.onConnectedChange(false);
    expect(callerApp.state.phase).toBe('reconnecting');
    await alice.clock.advanceBy(CALL_LIMITS.connectTimeoutMs);
    expect(callerApp.state.endReason).toBe('failed');
    await calleeApp.waitForPhase('ended');
  });
});

describe('refusals', () => {
  test('calling offline is refused', async ({ callerApp, alice, chatId }) => {
    alice.goOffline();
    await expect(callerApp.manager.startCall(chatId, 'audio')).rejects.toThrow("You're offline");
  });

  test('"Who can call me" refuses the caller', async ({ callerApp, bob, chatId }) => {
    await bob.client.rest.callEndpoint(updatePrivacySettingsEndpoint, { callPolicy: 'nobody' });
    await expect(callerApp.manager.startCall(chatId, 'audio')).rejects.toThrow(
      "This person isn't accepting messages",
    );
  });

  test('a block refuses the caller with the same notice', async ({ callerApp, alice, bob, chatId }) => {
    await setUserBlocked(bob.client, alice.userId, true);
    await expect(callerApp.manager.startCall(chatId, 'audio')).rejects.toThrow(
      "This person isn't accepting messages",
    );
  });

  test('a caller who accepts no messages or calls can still be answered', async ({
    callerApp,
    calleeApp,
    alice,
    chatId,
  }) => {
    await alice.client.rest.callEndpoint(updatePrivacySettingsEndpoint, {
      callPolicy: 'nobody',
      messagePolicy: 'nobody',
    });
    await connectCall(chatId, callerApp, calleeApp);
    expect(callerApp.state.phase).toBe('active');
  });

  test('a call keeps ringing when the microphone is denied on accepting', async ({
    callerApp,
    calleeApp,
    chatId,
  }) => {
    calleeApp.transport.deniedDevices.add('microphone');
    await callerApp.manager.startCall(chatId, 'audio');
    await expect(calleeApp.acceptIncomingCall()).rejects.toMatchObject({
      device: 'microphone',
      reason: 'denied',
    });
    expect(calleeApp.state.phase).toBe('incoming');
  });

  test('a video call connects without a denied camera', async ({ callerApp, calleeApp, chatId }) => {
    calleeApp.transport.deniedDevices.add('camera');
    await connectCall(chatId, callerApp, calleeApp);
    expect(callerApp.state.peers[0].video).toBeNull();
    expect(calleeApp.state.peers[0].video).not.toBeNull();
  });
});

test('the history is paged, newest first', async ({ alice, chatId }) => {
  const { socket, rest } = alice.client;
  const callIds: string[] = [];
  for (let index = 0; index <= CALL_LIMITS.historyPageSize; index++) {
    const call = await socket.sendRequest(ringCallRequest, { conversationId: chatId, media: 'audio' });
    await socket.sendRequest(endCallRequest, { callId: call.id });
    callIds.unshift(call.id);
  }
  const firstPage = await rest.callEndpoint(listCallHistoryEndpoint, {});
  const secondPage = await rest.callEndpoint(listCallHistoryEndpoint, { cursor: firstPage.nextCursor });
  expect([...firstPage.records, ...secondPage.records].map(({ callId }) => callId)).toEqual(callIds);
  expect(secondPage.nextCursor).toBeNull();
});
