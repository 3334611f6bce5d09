import { readdir } from 'node:fs/promises';
import {
  FEED_ERRORS,
  FEED_LIMITS,
  listStoryAuthorsEndpoint,
  listUserStoriesEndpoint,
  markStorySeenEndpoint,
} from '@protocol/feed';
import { DAY_MS, MINUTE_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { deleteExpiredStoryMedia } from '@/lib/feed/story-media';
import {
  createTestPhoto,
  followUser,
  getMediaStatus,
  listFeedTexts,
  publishTestPost,
} from '../support/test-posts';
import { test } from './fixtures';

function publishStory(author, media = []) {
  return publishTestPost(author, { kind: 'story', media });
}

function listOwnStories({ client, userId }) {
  return client.rest.callEndpoint(listUserStoriesEndpoint, { userId });
}

async function listStrip({ client }) {
  const storyAuthors = await client.rest.callEndpoint(listStoryAuthorsEndpoint, {});
  return storyAuthors.map(
    ({ author, hasUnseen }) => `${author.displayName} ${hasUnseen ? 'unseen' : 'seen'}`,
  );
}

test('a story is not listed among the posts', async ({ alice }) => {
  await publishStory(alice);
  expect(await listFeedTexts(alice)).toEqual([]);
});

test('the strip lists the viewer, then unseen stories, then seen ones', async ({
  alice,
  bob,
  createDevice,
}) => {
  const carol = await createDevice('Carol');
  await followUser(alice, bob);
  await followUser(alice, carol);
  await publishStory(alice);
  await publishStory(bob);
  await alice.client.rest.callEndpoint(markStorySeenEndpoint, { storyId: await publishStory(carol) });
  expect(await listStrip(alice)).toEqual(['Alice unseen', 'Bob unseen', 'Carol seen']);
});

test('a further story makes its author unseen again', async ({ alice, bob }) => {
  await followUser(alice, bob);
  await alice.client.rest.callEndpoint(markStorySeenEndpoint, { storyId: await publishStory(bob) });
  await publishStory(bob);
  expect(await listStrip(alice)).toEqual(['Bob unseen']);
});

test('a story is still there shortly before 24 hours', async ({ server, alice }) => {
  await publishStory(alice);
  await server.clock.advanceBy(DAY_MS - MINUTE_MS);
  expect(await listOwnStories(alice)).toHaveLength(1);
});

test('an expired story and its media are refused before the deletion job runs', async ({ server, alice }) => {
  const photo = await createTestPhoto(alice);
  const storyId = await publishStory(alice, [photo]);
  await server.context.database
    .updateTable('posts')
    .set({ expiresAt: new Date(server.clock.now()) })
    .where('id', '=', storyId)
    .execute();
  expect(await listOwnStories(alice)).toEqual([]);
  expect(await getMediaStatus(alice, photo)).toBe(404);
});

test("after 24 hours the server deletes a story's rows and files", async ({ server, alice }) => {
  const photo = await createTestPhoto(alice);
  const storyId = await publishStory(alice, [photo]);
  const { blobDirectory } = server.context.services;
  expect(await readdir(blobDirectory)).toContain(photo.blob.blobId);
  await server.clock.advanceBy(DAY_MS);
  await server.clock.advanceBy(MINUTE_MS);
  expect(await server.dumpDatabase()).not.toContain(storyId);
  expect(await readdir(blobDirectory)).not.toContain(photo.blob.blobId);
});

test("an offline device deletes a story's media at its expiry", async ({ alice }) => {
  const photo = await createTestPhoto(alice);
  await publishStory(alice, [photo]);
  alice.goOffline();
  await deleteExpiredStoryMedia(alice.client);
  expect(await alice.client.files.listFileNames()).toContain(photo.blob.blobId);
  await alice.clock.advanceBy(DAY_MS + MINUTE_MS);
  await deleteExpiredStoryMedia(alice.client);
  expect(await alice.client.files.listFileNames()).not.toContain(photo.blob.blobId);
});

test('a story past the limit of active stories is refused', async ({ alice }) => {
  for (let index = 0; index < FEED_LIMITS.activeStoriesPerAuthor; index++) await publishStory(alice);
  await expect(publishStory(alice)).rejects.toMatchObject(FEED_ERRORS.tooManyStories);
});
