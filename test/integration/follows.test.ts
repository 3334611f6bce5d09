import { newActivityEvent } from '@protocol/activity';
import { ERRORS } from '@protocol/errors';
import { DEFAULT_RATE_LIMITS } from '@protocol/limits';
import {
  acceptFollowerEndpoint,
  getProfileDetailsEndpoint,
  listFollowersEndpoint,
  listFollowRequestsEndpoint,
  removeFollowerEndpoint,
  SOCIAL_ERRORS,
  unfollowUserEndpoint,
} from '@protocol/social';
import { USER_ERRORS } from '@protocol/users';
import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { followUser, listFeedTexts, publishTestPost, setPrivacySettings } from '../support/test-posts';
import { test } from './fixtures';

function getProfileDetails({ client }, { userId }) {
  return client.rest.callEndpoint(getProfileDetailsEndpoint, { userId });
}

function acceptFollower({ client }, { userId }) {
  return client.rest.callEndpoint(acceptFollowerEndpoint, { userId });
}

async function listNames({ client }, endpoint) {
  return (await client.rest.callEndpoint(endpoint, {})).items.map(({ displayName }) => displayName);
}

test('a follow is immediate under the default settings', async ({ alice, bob }) => {
  expect(await followUser(alice, bob)).toBe('following');
  expect(await listNames(bob, listFollowersEndpoint)).toEqual(['Alice']);
});

test('a follow is announced', async ({ alice, bob }) => {
  const activity = new Promise((resolve) => bob.client.socket.addListener(newActivityEvent, resolve));
  await followUser(alice, bob);
  expect(await activity).toMatchObject({ actorId: alice.userId, subject: { kind: 'follow' } });
});

test.for([{ profileVisibility: 'followers' }, { messagePolicy: 'contacts' }, { callPolicy: 'nobody' }])(
  'a follow is a request under %j',
  async (settings, { alice, bob }) => {
    await setPrivacySettings(bob, settings);
    expect(await followUser(alice, bob)).toBe('requested');
    expect(await listNames(bob, listFollowRequestsEndpoint)).toEqual(['Alice']);
  },
);

test('a request gives access only once it is accepted', async ({ alice, bob }) => {
  await setPrivacySettings(bob, { profileVisibility: 'followers', messagePolicy: 'contacts' });
  await followUser(alice, bob);
  expect(await getProfileDetails(alice, bob)).toMatchObject({ isVisible: false, canMessage: false });
  await acceptFollower(bob, alice);
  expect(await getProfileDetails(alice, bob)).toMatchObject({ isVisible: true, canMessage: true });
});

test('a withdrawn request cannot be accepted', async ({ alice, bob }) => {
  await setPrivacySettings(bob, { profileVisibility: 'followers' });
  await followUser(alice, bob);
  await alice.client.rest.callEndpoint(unfollowUserEndpoint, { userId: bob.userId });
  await expect(acceptFollower(bob, alice)).rejects.toMatchObject(SOCIAL_ERRORS.followRequestNotFound);
});

test('a removed follower loses the posts', async ({ alice, bob }) => {
  await followUser(alice, bob);
  await publishTestPost(bob, { audience: { type: 'followers' } });
  await bob.client.rest.callEndpoint(removeFollowerEndpoint, { userId: alice.userId });
  expect(await listFeedTexts(alice)).toEqual([]);
});

test('following oneself is refused', async ({ alice }) => {
  await expect(followUser(alice, alice)).rejects.toMatchObject(USER_ERRORS.userNotFound);
});

test('a block ends follows in both directions', async ({ alice, bob }) => {
  await followUser(alice, bob);
  await followUser(bob, alice);
  await setUserBlocked(bob.client, alice.userId, true);
  await setUserBlocked(bob.client, alice.userId, false);
  expect(await getProfileDetails(alice, bob)).toMatchObject({
    outgoingFollow: 'none',
    incomingFollow: 'none',
  });
});

test('a follow does not outlive a concurrent block', async ({ alice, bob }) => {
  await Promise.all([followUser(alice, bob), setUserBlocked(bob.client, alice.userId, true)]);
  expect((await getProfileDetails(alice, bob)).outgoingFollow).not.toBe('following');
});

test('a block looks the same as the strictest settings', async ({ alice, bob, createDevice }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  await followUser(alice, bob);
  const detailsWhenBlocked = await getProfileDetails(alice, bob);

  const carol = await createDevice('Carol');
  await setPrivacySettings(bob, { profileVisibility: 'nobody', messagePolicy: 'nobody' });
  await followUser(carol, bob);
  expect(await getProfileDetails(carol, bob)).toEqual(detailsWhenBlocked);
});

test("a blocked person's request is not listed", async ({ alice, bob }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  await followUser(alice, bob);
  expect(await listNames(bob, listFollowRequestsEndpoint)).toEqual([]);
});

test('unfollowing is rate-limited', async ({ server, alice, bob }) => {
  await server.context.rateLimiter.consumePoints(
    'relationship',
    alice.userId,
    DEFAULT_RATE_LIMITS.relationship.points,
  );
  await expect(
    alice.client.rest.callEndpoint(unfollowUserEndpoint, { userId: bob.userId }),
  ).rejects.toMatchObject(ERRORS.rateLimited);
});
