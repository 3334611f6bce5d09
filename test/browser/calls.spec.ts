import { CALL_LIMITS } from '@protocol/calls';
import { MINUTE_MS, SECOND_MS } from '@protocol/limits';
import type { BrowserUser } from '../support/browser-user';
import { CallClient } from '../support/call-client';
import { addTestMember, createTestGroup } from '../support/test-groups';
import {
  countAudiblePeers,
  installWebRtcProbe,
  listLiveCaptureKinds,
  readInboundStatistic,
} from '../support/webrtc-probe';
import { auditScreen } from './audit-screen';
import { test as baseTest, expect } from './fixtures';

const MIN_DECODED_FRAMES = 10;

const test = baseTest.extend<{ createCallUser(name: string, permissions?: string[]): Promise<BrowserUser> }>({
  createCallUser: ({ openBrowser }, provide) =>
    provide(async (name, permissions = ['microphone', 'camera']) => {
      const user = await openBrowser(name, { permissions });
      await installWebRtcProbe(user.page);
      await user.signIn();
      return user;
    }),
});

async function connectCall(caller: BrowserUser, callee: BrowserUser, buttonName: string) {
  await caller.startChatWith(callee);
  await caller.getButton(buttonName).click();
  await callee.getButton('Accept').click();
  for (const { page } of [caller, callee]) await expect(page.getByRole('timer')).toBeVisible();
}

async function countVisiblePeers({ page }: BrowserUser) {
  return (await readInboundStatistic(page, 'framesDecoded')).filter((count) => count >= MIN_DECODED_FRAMES)
    .length;
}

test('acceptance 8: a video call rings, connects both people and is logged with its duration', async ({
  server,
  createCallUser,
}) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await connectCall(alice, bob, 'Video call');
  for (const user of [alice, bob]) {
    await expect.poll(() => countVisiblePeers(user)).toBe(1);
    await expect.poll(() => countAudiblePeers(user.page)).toBe(1);
    const remoteVideo = user.page.getByRole('img', { name: 'Video of' }).locator('video');
    await expect
      .poll(() => remoteVideo.evaluate((video: HTMLVideoElement) => video.videoWidth))
      .toBeGreaterThan(0);
  }

  await server.clock.advanceBy(10 * MINUTE_MS);
  await alice.getButton('Hang up').click();
  await expect(alice.getText(/^Outgoing video call · 1\d:\d\d$/)).toBeVisible();
  await bob.openTab('Calls');
  await expect(bob.getText(/^Incoming video call · 1\d:\d\d$/)).toBeVisible();
  for (const { page } of [alice, bob]) expect(await listLiveCaptureKinds(page)).toEqual([]);
});

test('mute silences the sound until it is turned off', async ({ createCallUser }) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await connectCall(alice, bob, 'Audio call');
  await expect.poll(() => countAudiblePeers(bob.page)).toBe(1);

  await alice.getButton('Mute').click();
  await expect(bob.getText('Alice is muted')).toBeVisible();
  await expect.poll(() => countAudiblePeers(bob.page)).toBe(0);

  await alice.getButton('Mute').click();
  await expect.poll(() => countAudiblePeers(bob.page)).toBe(1);
});

test('acceptance 9: a call ignored for 45 seconds is missed for both', async ({ server, createCallUser }) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await alice.startChatWith(bob);
  await alice.getButton('Audio call').click();
  await expect(alice.getText('Ringing…')).toBeVisible();
  await expect(bob.getText('Incoming audio call')).toBeVisible();

  await server.clock.advanceBy(45 * SECOND_MS);
  await expect(alice.getText('No answer')).toBeVisible();
  await expect(bob.page).toHaveTitle('(1) Chats · Fernline');
  await bob.openTab('Calls');
  await expect(bob.getText('Incoming audio call · Missed')).toBeVisible();
  await expect(bob.page).toHaveTitle('Calls · Fernline');
  await alice.page.goto('/calls');
  await expect(alice.getText('Outgoing audio call · Missed')).toBeVisible();
  await auditScreen(bob.page, 'call-history');
});

test('three people hold a group call', async ({ server, createCallUser, createDevice }) => {
  const users = await Promise.all(['Alice', 'Bob', 'Carol'].map((name) => createCallUser(name)));
  const [alice, ...joiners] = users;
  const groupId = await createTestGroup(await createDevice('Owner'));
  for (const user of users) {
    await addTestMember(server, groupId, user);
    await user.getChatRow('Trail Runners').click();
  }

  await alice.getButton('Audio call').click();
  for (const joiner of joiners) {
    await joiner.getButton('Join call').click();
    await expect(joiner.page.getByRole('dialog')).toContainText('will see your network address');
    await joiner.confirmDialog('Join');
  }
  await Promise.all(users.map(({ page }) => expect.poll(() => countAudiblePeers(page)).toBe(2)));
  await auditScreen(alice.page, 'call-group');

  for (const user of users) await user.getButton('Camera').click();
  for (const user of users) await expect.poll(() => countVisiblePeers(user)).toBe(2);
});

test('the camera can be turned on and off during a call', async ({ createCallUser }) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await connectCall(alice, bob, 'Audio call');
  for (const user of [alice, bob]) {
    await user.getButton('Camera').click();
    await expect(user.getButton('Camera')).toHaveAttribute('aria-pressed', 'true');
    await expect(bob.page.getByRole('img', { name: 'Video of Alice' })).toBeVisible();
  }
  await expect.poll(() => countVisiblePeers(bob)).toBe(1);
  await auditScreen(bob.page, 'call-video');

  await alice.getButton('Camera').click();
  await expect(bob.page.getByRole('img', { name: 'Video of Alice' })).toBeHidden();
  expect(await listLiveCaptureKinds(alice.page)).toEqual(['audio']);
});

test('the sound continues while reading a chat', { tag: '@large-text' }, async ({ createCallUser }) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await connectCall(alice, bob, 'Audio call');
  await alice.getButton('Back').click();
  await expect(alice.getField('Message')).toBeVisible();
  await expect.poll(() => countAudiblePeers(alice.page)).toBe(1);
  await auditScreen(alice.page, 'call-bar');

  await alice.getButton(/Return to call/).click();
  await expect(alice.getButton('Hang up')).toBeVisible();
});

test('a closed tab ends the call, and the other person can call again', async ({
  server,
  createCallUser,
}) => {
  const [alice, bob] = await Promise.all([createCallUser('Alice'), createCallUser('Bob')]);
  await connectCall(alice, bob, 'Audio call');
  await bob.page.close();
  await expect.poll(() => server.context.realtime.hasLocalSocket(`user:${bob.userId}`)).toBe(false);
  await server.clock.advanceBy(CALL_LIMITS.disconnectTimeoutMs);
  await expect(alice.getText(/^Outgoing audio call · \d:\d\d$/)).toBeVisible();

  await alice.getButton('Audio call').click();
  await expect(alice.getText('Ringing…')).toBeVisible();
});

test("a non-contact's call warns about the network address before it is accepted", async ({
  createCallUser,
  createDevice,
}) => {
  const alice = await createCallUser('Alice');
  const bob = new CallClient(await createDevice('Bob'));
  await bob.manager.startCall(await bob.device.openChatWith(alice), 'video');
  await expect(alice.getText(/they will see your network address/)).toBeVisible();
  await auditScreen(alice.page, 'call-incoming');
});

test('tapping a history entry calls back', async ({ createCallUser, createDevice }) => {
  const alice = await createCallUser('Alice');
  await alice.openTab('Calls');
  await expect(alice.getText('No calls yet')).toBeVisible();
  const bob = new CallClient(await createDevice('Bob'));
  await bob.manager.startCall(await bob.device.openChatWith(alice), 'video');
  await alice.getButton('Decline').click();

  await alice.getText('Incoming video call · Declined').click();
  await bob.waitForPhase('incoming');
  expect(bob.state.media).toBe('video');
  await auditScreen(alice.page, 'call-ringing');
});

test('a call that cannot connect says so', async ({ createCallUser, createDevice }) => {
  const alice = await createCallUser('Alice');
  // The fake transport's offer is not one that WebRTC can use.
  const bob = new CallClient(await createDevice('Bob'));
  await alice.startChatWith(bob.device);
  await alice.getButton('Audio call').click();
  await bob.acceptIncomingCall();
  await expect(alice.getText("Couldn't connect")).toBeVisible();
  await auditScreen(alice.page, 'call-failed');
  await alice.getButton('Close').click();
  await expect(alice.getField('Message')).toBeVisible();
});

test('a refused microphone is explained, and nobody is rung', async ({ createCallUser, createDevice }) => {
  const alice = await createCallUser('Alice', []);
  const bob = new CallClient(await createDevice('Bob'));
  await alice.startChatWith(bob.device);
  await alice.getButton('Audio call').click();
  await expect(alice.page.getByRole('dialog')).toContainText('Microphone access is off');
  await alice.confirmDialog('Close');
  await expect(alice.getField('Message')).toBeVisible();
  expect(bob.state).toBeUndefined();
});

test('a refused camera is explained, and the call goes ahead', async ({ createCallUser, createDevice }) => {
  const alice = await createCallUser('Alice', ['microphone']);
  await alice.startChatWith(await createDevice('Bob'));
  await alice.getButton('Video call').click();
  await expect(alice.page.getByRole('dialog')).toContainText('Camera access is off');
  await alice.confirmDialog('Close');
  await expect(alice.getText('Ringing…')).toBeVisible();
});

test('calling offline says so', async ({ createCallUser, createDevice }) => {
  const alice = await createCallUser('Alice');
  await alice.startChatWith(await createDevice('Bob'));
  alice.network.goOffline();
  await expect(alice.getButton('Reconnect')).toBeVisible();
  await alice.getButton('Audio call').click();
  await expect(alice.page.getByRole('alert')).toHaveText("You're offline");
});
