import { expect, jest, test } from '@jest/globals';
import { addNotificationResponseReceivedListener, scheduleNotificationAsync } from 'expo-notifications';
import { isAppFocused$ } from '@/state/app-focus';
import { CallClient } from '../support/call-client';
import { createFakeCallServices } from '../support/fake-call-services';
import { createTestGroup } from '../support/test-groups';
import {
  createDevice,
  findListText,
  navigateTo,
  pressControl,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

async function renderAppWithPeer() {
  const calls = createFakeCallServices();
  const alice = await renderSignedInApp('Alice', { calls });
  const bob = new CallClient(await createDevice('Bob'));
  return { ...calls, alice, bob, chatId: await bob.device.openChatWith(alice) };
}

async function renderActiveVideoCall() {
  const context = await renderAppWithPeer();
  await context.bob.manager.startCall(context.chatId, 'video');
  await pressControl('Accept');
  await screen.findByLabelText('Video of Bob');
  return context;
}

test("a contact's call is answered on the system call screen", async () => {
  const { alice, bob, chatId, systemUi } = await renderAppWithPeer();
  const aliceTablet = await createDevice(alice);
  await aliceTablet.sendText(await aliceTablet.openChatWith(bob.device), 'hi');
  await bob.manager.startCall(chatId, 'audio');
  await waitFor(() =>
    expect(systemUi.call).toMatchObject({ title: 'Bob', phase: 'incoming', isVideo: false }),
  );
  systemUi.actions.emitEvent('answer');
  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test("answering a non-contact's call on the system call screen leads to the address warning", async () => {
  const { bob, chatId, systemUi, transport } = await renderAppWithPeer();
  await bob.manager.startCall(chatId, 'audio');
  await waitFor(() => expect(systemUi.call?.phase).toBe('incoming'));
  systemUi.actions.emitEvent('answer');
  expect(await screen.findByText(/will see your network address/)).toBeOnTheScreen();
  expect(systemUi.call.phase).toBe('incoming');
  expect(transport.isMicrophoneOpen).toBe(false);
});

test('Switch camera changes to the rear camera', async () => {
  const { transport } = await renderActiveVideoCall();
  await pressControl('Switch camera');
  await waitFor(() => expect(transport.cameraFacing).toBe('environment'));
});

test('a video call starts on the speaker, which can be turned off', async () => {
  const { systemUi } = await renderActiveVideoCall();
  expect(systemUi.call.isSpeakerOn).toBe(true);
  await pressControl('Speaker');
  expect(systemUi.call.isSpeakerOn).toBe(false);
});

test('a call ended on the system call screen appears in the history', async () => {
  const { systemUi } = await renderActiveVideoCall();
  systemUi.actions.emitEvent('hangUp');
  expect(systemUi.call).toBeNull();
  await pressControl('Calls', 'tab');
  expect(await findListText(/^Incoming video call · 0:\d\d$/)).toBeOnTheScreen();
});

test('a group shows its ongoing call', async () => {
  const { alice, bob } = await renderAppWithPeer();
  const groupId = await createTestGroup(bob.device, [await createDevice(alice)]);
  await bob.manager.startCall(groupId, 'audio');
  navigateTo(`/chat/${groupId}`);
  expect(await screen.findByRole('button', { name: 'Join call' })).toBeOnTheScreen();
});

test('a local notification from the background opens its chat', async () => {
  const { bob, chatId } = await renderAppWithPeer();
  isAppFocused$.set(false);
  await bob.device.sendText(chatId, 'hello there');
  const getLastRequest = () => jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0];
  await waitFor(() => expect(getLastRequest()?.content).toMatchObject({ title: 'Bob', body: 'hello there' }));

  const [handleResponse] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;
  handleResponse({ notification: { request: getLastRequest() } });
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('the Notifications screen hides the text of banners', async () => {
  const { bob, chatId } = await renderAppWithPeer();
  navigateTo('/settings/notifications');
  await pressControl('Show message text', 'switch');
  await bob.device.sendText(chatId, 'secret');
  expect(await screen.findByRole('link', { name: /New message/ })).toBeOnTheScreen();
});
