import { HOUR_MS } from '@protocol/limits';
import { getPresenceEndpoint } from '@protocol/social';
import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { setPrivacySettings } from '../support/test-posts';
import { test } from './fixtures';

function getPresence({ client }, { userId }) {
  return client.rest.callEndpoint(getPresenceEndpoint, { userId });
}

test('last seen is hidden by default', async ({ alice, bob }) => {
  expect(await getPresence(alice, bob)).toEqual({ status: 'hidden' });
});

test('a connected person who shows last seen is online', async ({ alice, bob }) => {
  await setPrivacySettings(bob, { isLastSeenVisible: true });
  expect(await getPresence(alice, bob)).toEqual({ status: 'online' });
});

test('last seen is the time of the disconnect', async ({ server, alice, bob }) => {
  await setPrivacySettings(bob, { isLastSeenVisible: true });
  await server.clock.advanceBy(HOUR_MS);
  const disconnectTime = server.clock.now();
  bob.goOffline();
  await expect
    .poll(async () => (await getPresence(alice, bob)).lastSeenAt)
    .toBeGreaterThanOrEqual(disconnectTime);
});

test('last seen is hidden from a blocked person', async ({ alice, bob }) => {
  await setPrivacySettings(bob, { isLastSeenVisible: true });
  await setUserBlocked(bob.client, alice.userId, true);
  expect(await getPresence(alice, bob)).toEqual({ status: 'hidden' });
});

test('last seen is hidden from someone that the message policy excludes', async ({ alice, bob }) => {
  await setPrivacySettings(bob, { isLastSeenVisible: true, messagePolicy: 'contacts' });
  expect(await getPresence(alice, bob)).toEqual({ status: 'hidden' });
});
