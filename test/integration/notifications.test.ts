import { MAX_TIMESTAMP } from '@protocol/primitives';
import { describe, expect } from 'vitest';
import { EventChannel } from '@/lib/async/event-channel';
import { setUserBlocked, updateConversation } from '@/lib/conversations/conversation-actions';
import { changeMessage } from '@/lib/messages/message-actions';
import { DEFAULT_NOTIFICATION_PREFERENCES, type AppNotification } from '@/lib/notifications/app-notification';
import { connectPushGateway } from '@/lib/notifications/connect-push-gateway';
import { Notifier } from '@/lib/notifications/notifier';
import type { PushNotification } from '@/lib/notifications/push-gateway';
import { createLocalPushGateway } from '../../dev/app-services/local-push-gateway';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { waitUntil } from '../support/wait-until';
import { test as callTest } from './call-fixtures';

class NotificationRecorder {
  readonly preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES };
  readonly dismissedIds: string[] = [];
  readonly notifier: Notifier;
  visibleConversationId: string | null = null;
  private readonly notifications: AppNotification[] = [];

  constructor(
    private readonly device: TestDevice,
    private readonly sentinel: TestDevice,
  ) {
    this.notifier = new Notifier(device.client, {
      getPreferences: () => this.preferences,
      getVisibleConversationId: () => this.visibleConversationId,
      showNotification: (notification) => this.notifications.push(notification),
      dismissNotification: (id) => this.dismissedIds.push(id),
    });
  }

  /** Everything shown before the notification of a sentinel message, which is sent last. */
  async listNotifications() {
    await this.device.synchronize();
    const sentinelChatId = await this.sentinel.openChatWith(this.device);
    await this.sentinel.sendText(sentinelChatId, 'sentinel');
    await waitUntil(() => this.notifications.at(-1)?.id === sentinelChatId, 'the sentinel notification');
    return this.notifications.slice(0, -1);
  }
}

const test = callTest.extend<{ recorder: NotificationRecorder }>({
  recorder: async ({ bob, createDevice }, provide) =>
    provide(new NotificationRecorder(bob, await createDevice('Sentinel'))),
});

describe('messages', () => {
  test('a message is announced with its sender, text and chat', async ({ alice, recorder, chatId }) => {
    await alice.sendText(chatId, 'hi');
    expect(await recorder.listNotifications()).toEqual([
      { id: chatId, title: 'Alice', body: 'hi', path: `/chat/${chatId}` },
    ]);
  });

  test('a group message names its sender and the group', async ({ bob, recorder, createDevice }) => {
    const carol = await createDevice('Carol');
    await carol.sendText(await createTestGroup(carol, [bob]), 'hi');
    expect(await recorder.listNotifications()).toMatchObject([
      { title: 'Carol in Trail Runners', body: 'hi' },
    ]);
  });

  test('the text can be hidden', async ({ alice, recorder, chatId }) => {
    recorder.preferences.messageText = false;
    await alice.sendText(chatId, 'secret');
    expect(await recorder.listNotifications()).toMatchObject([{ title: 'Alice', body: 'New message' }]);
  });

  test('a backlog is announced once per chat', async ({ alice, bob, recorder, chatId }) => {
    bob.goOffline();
    for (const text of ['one', 'two', 'three']) await alice.sendText(chatId, text);
    await bob.goOnline();
    expect(await recorder.listNotifications()).toMatchObject([{ body: 'three' }]);
  });

  test('the open chat is silent', async ({ alice, recorder, chatId }) => {
    recorder.visibleConversationId = chatId;
    await alice.sendText(chatId, 'hi');
    expect(await recorder.listNotifications()).toEqual([]);
  });

  test('a muted chat is silent', async ({ alice, bob, recorder, chatId }) => {
    await updateConversation(bob.client, chatId, { mutedUntil: MAX_TIMESTAMP });
    await alice.sendText(chatId, 'hi');
    expect(await recorder.listNotifications()).toEqual([]);
  });

  test('an own message from another device is silent', async ({ bob, recorder, chatId, createDevice }) => {
    await (await createDevice(bob)).sendText(chatId, 'hi');
    expect(await recorder.listNotifications()).toEqual([]);
  });

  test("a blocked person's group message is silent", async ({ alice, bob, recorder }) => {
    const groupId = await createTestGroup(alice, [bob]);
    await setUserBlocked(bob.client, alice.userId, true);
    await alice.sendText(groupId, 'hi');
    expect(await recorder.listNotifications()).toEqual([]);
  });

  test('a kind that is turned off is silent', async ({ alice, bob, recorder }) => {
    recorder.preferences.groupMessages = false;
    await alice.sendText(await createTestGroup(alice, [bob]), 'hi');
    expect(await recorder.listNotifications()).toEqual([]);
  });

  test('a notification is withdrawn when its message is deleted for everyone', async ({
    alice,
    recorder,
    chatId,
  }) => {
    const messageId = await alice.sendText(chatId, 'code 4471');
    await recorder.listNotifications();
    await changeMessage(alice.client, messageId, { kind: 'delete' });
    await waitUntil(() => recorder.dismissedIds.length > 0, 'a dismissal');
    expect(recorder.dismissedIds).toEqual([chatId]);
  });

  test('a notification is withdrawn when its chat is read on another device', async ({
    alice,
    bob,
    recorder,
    chatId,
    createDevice,
  }) => {
    const tablet = await createDevice(bob);
    await alice.sendText(chatId, 'hi');
    await Promise.all([recorder.listNotifications(), tablet.synchronize()]);
    await tablet.client.receipts.markRead(chatId, 1);
    await waitUntil(() => recorder.dismissedIds.length > 0, 'a dismissal');
    expect(recorder.dismissedIds).toEqual([chatId]);
  });
});

describe('activity', () => {
  test('a missed call is announced', async ({ callerApp, recorder, chatId }) => {
    await callerApp.manager.startCall(chatId, 'audio');
    callerApp.manager.hangUp();
    await callerApp.waitForLatestRecord();
    expect(await recorder.listNotifications()).toMatchObject([
      { title: 'Alice', body: 'Missed call', path: '/calls' },
    ]);
  });

  test('an invitation is announced', async ({ alice, bob, recorder }) => {
    await createTestGroup(alice, [bob], { type: 'private' });
    expect(await recorder.listNotifications()).toMatchObject([
      { title: 'Alice', body: 'Invited you to Trail Runners', path: '/invitations' },
    ]);
  });
});

describe('a push gateway', () => {
  function connectLocalGateway({ client }: TestDevice, { notifier }: NotificationRecorder) {
    connectPushGateway(
      client,
      createLocalPushGateway(() => client.socket),
      notifier,
    );
  }

  test('has its tokens stored on the device record', async ({ server, bob, recorder }) => {
    connectLocalGateway(bob, recorder);
    await bob.goOnline();
    const tokenQuery = server.context.database
      .selectFrom('devices')
      .select(['pushToken', 'voipToken'])
      .where('id', '=', bob.deviceId);
    await waitUntil(async () => (await tokenQuery.executeTakeFirst()).pushToken, 'the push token');
    expect(await tokenQuery.executeTakeFirst()).toEqual({
      pushToken: `local-push-${bob.deviceId}`,
      voipToken: `local-voip-${bob.deviceId}`,
    });
  });

  test('does not duplicate what the socket also delivers', async ({
    callerApp,
    alice,
    bob,
    recorder,
    chatId,
  }) => {
    connectLocalGateway(bob, recorder);
    await alice.sendText(chatId, 'hi');
    await callerApp.manager.startCall(chatId, 'audio');
    callerApp.manager.hangUp();
    await callerApp.waitForLatestRecord();
    expect((await recorder.listNotifications()).map(({ body }) => body).sort()).toEqual([
      'Missed call',
      'hi',
    ]);
  });

  test('makes a device with a dead socket ring', async ({ callerApp, calleeApp, bob, recorder, chatId }) => {
    const pushes = new EventChannel<PushNotification>();
    const gateway = {
      register: async () => ({ pushToken: null, voipToken: null }),
      onNotification: (handler) => pushes.addListener(handler),
    };
    connectPushGateway(bob.client, gateway, recorder.notifier);
    bob.network.dropResponses();
    await callerApp.manager.startCall(chatId, 'audio');

    pushes.emitEvent({ kind: 'call' });
    await waitUntil(() => !bob.client.socket.isOnline, 'the failed probe', 15_000);
    bob.network.goOnline();
    await calleeApp.waitForPhase('incoming');
    expect(calleeApp.state.callId).toBe(callerApp.state.callId);
  });
});
