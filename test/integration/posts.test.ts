import { randomUUID } from 'node:crypto';
import { ERRORS } from '@protocol/errors';
import { deletePostEndpoint, FEED_ERRORS, getPostEndpoint, listFeedEndpoint } from '@protocol/feed';
import { DAY_MS, MINUTE_MS } from '@protocol/limits';
import { saveProfileEndpoint } from '@protocol/users';
import { describe, expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { deleteGroup, joinGroup, leaveGroup } from '@/lib/groups/group-actions';
import { sendMessage } from '@/lib/messages/message-actions';
import { createTestGroup } from '../support/test-groups';
import {
  addTestComment,
  createTestPhoto,
  followUser,
  getMediaStatus,
  listFeedTexts,
  publishTestPost,
} from '../support/test-posts';
import { test } from './fixtures';

function publishToGroup(author, groupId: string, text = 'hello') {
  return publishTestPost(author, { audience: { type: 'group', groupId }, text });
}

function deletePost({ client }, postId: string) {
  return client.rest.callEndpoint(deletePostEndpoint, { postId });
}

describe('feed', () => {
  test('pages list own, followed and group posts once each, newest first', async ({
    alice,
    bob,
    createDevice,
  }) => {
    const carol = await createDevice('Carol');
    const groupId = await createTestGroup(carol, [alice, bob]);
    await followUser(alice, bob);
    const publishers = [
      (text) => publishTestPost(alice, { text }),
      (text) => publishTestPost(bob, { text }),
      (text) => publishToGroup(bob, groupId, text),
      (text) => publishToGroup(carol, groupId, text),
    ];
    const texts = Array.from({ length: 45 }, (_, index) => `post ${index}`);
    for (const [index, text] of texts.entries()) await publishers[index % publishers.length](text);

    const pages = [await alice.client.rest.callEndpoint(listFeedEndpoint, {})];
    while (pages.at(-1).nextCursor)
      pages.push(await alice.client.rest.callEndpoint(listFeedEndpoint, { cursor: pages.at(-1).nextCursor }));
    expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
    expect(pages.flatMap(({ items }) => items.map(({ text }) => text))).toEqual(texts.toReversed());
  });

  test("a blocked member's group posts do not use up the page", async ({ alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob]);
    await publishToGroup(alice, groupId, 'oldest');
    for (let index = 0; index < 25; index++) await publishToGroup(bob, groupId, 'spam');
    await setUserBlocked(alice.client, bob.userId, true);
    expect(await listFeedTexts(alice)).toEqual(['oldest']);
  });

  test("a suspended author's posts are hidden", async ({ server, alice, bob }) => {
    await followUser(alice, bob);
    await publishTestPost(bob);
    await server.context.database
      .updateTable('users')
      .set({ suspendedAt: new Date() })
      .where('id', '=', bob.userId)
      .execute();
    expect(await listFeedTexts(alice)).toEqual([]);
  });
});

describe('publishing', () => {
  test('2,000 joined emoji count as 2,000 characters', async ({ alice }) => {
    const text = '👩🏽‍💻'.repeat(2000);
    await publishTestPost(alice, { text });
    expect(await listFeedTexts(alice)).toEqual([text]);
  });

  test.for([
    ['2,001 characters', 'a'.repeat(2001), 'Text can have at most 2,000 characters'],
    ['only whitespace', ' \n ', 'Write something, or add a photo or video.'],
  ])('text with %s is refused', async ([, text, message], { alice }) => {
    await expect(publishTestPost(alice, { text })).rejects.toMatchObject({ status: 400, message });
  });

  test('an eleventh photo is refused', async ({ alice }) => {
    const media = Array(11).fill(await createTestPhoto(alice));
    await expect(publishTestPost(alice, { media })).rejects.toThrow('at most 10 photos or videos');
  });

  test('concurrent repeats publish once', async ({ alice }) => {
    const fields = { postId: randomUUID(), media: [await createTestPhoto(alice)] };
    await Promise.all([1, 2, 3].map(() => publishTestPost(alice, fields)));
    expect(await listFeedTexts(alice)).toEqual(['hello']);
  });

  test('a repeat keeps the comments', async ({ alice, bob }) => {
    const fields = { postId: randomUUID(), media: [await createTestPhoto(alice)] };
    await addTestComment(bob, await publishTestPost(alice, fields));
    const postId = await publishTestPost(alice, fields);
    expect(await alice.client.rest.callEndpoint(getPostEndpoint, { postId })).toMatchObject({
      commentCount: 1,
    });
  });

  test('a draft edited after a lost response replaces the first version', async ({ alice, bob }) => {
    const photo = await createTestPhoto(alice);
    const postId = await publishTestPost(alice, { media: [photo] });
    await publishTestPost(alice, { postId, media: [photo], text: 'edited', audience: { type: 'followers' } });
    expect(await listFeedTexts(alice)).toEqual(['edited']);
    expect(await getMediaStatus(bob, photo)).toBe(404);
  });

  test("another user's post id is refused", async ({ alice, bob }) => {
    const postId = await publishTestPost(alice);
    await expect(publishTestPost(bob, { postId })).rejects.toMatchObject(ERRORS.forbidden);
  });

  test('a reader cannot delete a post', async ({ alice, bob }) => {
    await expect(deletePost(bob, await publishTestPost(alice))).rejects.toMatchObject(ERRORS.forbidden);
  });
});

describe('media', () => {
  test("another user's blob is refused", async ({ alice, bob }) => {
    const photo = await createTestPhoto(alice);
    await alice.client.blobs.uploadBlobs([photo.blob.blobId]);
    await expect(publishTestPost(bob, { media: [photo] })).rejects.toMatchObject(FEED_ERRORS.postMediaInUse);
  });

  test('a blob that a message references is refused', async ({ alice, bob, chatId }) => {
    const photo = await createTestPhoto(alice);
    await sendMessage(alice.client, chatId, { text: '', attachments: [photo] });
    await alice.waitForEmptyOutbox();
    await expect(publishTestPost(alice, { media: [photo] })).rejects.toMatchObject(
      FEED_ERRORS.postMediaInUse,
    );
    expect(await getMediaStatus(bob, photo)).toBe(200);
  });

  test('post media accept no further reference', async ({ alice }) => {
    const photo = await createTestPhoto(alice);
    await publishTestPost(alice, { media: [photo] });
    const request = alice.client.rest.callEndpoint(saveProfileEndpoint, {
      ...alice.identity,
      avatar: photo.blob,
    });
    await expect(request).rejects.toMatchObject({ code: 'blobsMissing' });
  });

  test('deleting a post makes its media unavailable at once', async ({ alice }) => {
    const photo = await createTestPhoto(alice);
    await deletePost(alice, await publishTestPost(alice, { media: [photo] }));
    expect(await getMediaStatus(alice, photo)).toBe(404);
  });

  test('a draft whose upload was garbage-collected uploads again', async ({ server, alice, bob }) => {
    const photo = await createTestPhoto(alice);
    await alice.client.blobs.uploadBlobs([photo.blob.blobId]);
    await server.clock.advanceBy(DAY_MS + MINUTE_MS);
    expect(await getMediaStatus(bob, photo)).toBe(404);
    await publishTestPost(alice, { media: [photo] });
    expect(await getMediaStatus(bob, photo)).toBe(200);
  });
});

describe('group posts', () => {
  test('a new member of a public group can post to its feed at once', async ({ alice, bob }) => {
    const groupId = await createTestGroup(alice);
    await joinGroup(bob.client, groupId);
    await publishToGroup(bob, groupId);
    expect(await listFeedTexts(alice)).toEqual(['hello']);
  });

  test('a non-member cannot post', async ({ alice, bob }) => {
    const groupId = await createTestGroup(alice);
    await expect(publishToGroup(bob, groupId)).rejects.toMatchObject(FEED_ERRORS.postGroupUnavailable);
  });

  test('a direct chat is not an audience', async ({ alice, chatId }) => {
    await expect(publishToGroup(alice, chatId)).rejects.toMatchObject(FEED_ERRORS.postGroupUnavailable);
  });

  test("an admin deletes a member's post", async ({ alice, bob }) => {
    await deletePost(alice, await publishToGroup(bob, await createTestGroup(alice, [bob])));
    expect(await listFeedTexts(bob)).toEqual([]);
  });

  test("a member cannot delete another member's post", async ({ alice, bob }) => {
    const postId = await publishToGroup(alice, await createTestGroup(alice, [bob]));
    await expect(deletePost(bob, postId)).rejects.toMatchObject(ERRORS.forbidden);
  });

  test('blocking an admin does not hide a group post from that admin', async ({ alice, bob }) => {
    await publishToGroup(bob, await createTestGroup(alice, [bob]));
    await setUserBlocked(bob.client, alice.userId, true);
    expect(await listFeedTexts(alice)).toEqual(['hello']);
  });

  test('an author who left can delete the post, but gets none of its responses', async ({ alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob]);
    const postId = await publishToGroup(bob, groupId);
    await leaveGroup(bob.client, groupId);
    await addTestComment(alice, postId);
    const post = await bob.client.rest.callEndpoint(getPostEndpoint, { postId });
    expect(post).toMatchObject({ canDelete: true, canRespond: false, commentCount: 0 });
  });

  test('deleting a group deletes its posts', async ({ server, alice }) => {
    const groupId = await createTestGroup(alice);
    const postId = await publishToGroup(alice, groupId);
    await deleteGroup(alice.client, groupId);
    expect(await server.dumpDatabase()).not.toContain(postId);
  });
});

test("the account deletion hooks remove the user's posts and comments", async ({ server, alice, bob }) => {
  const postId = await publishTestPost(alice, { media: [await createTestPhoto(alice)] });
  const commentId = await addTestComment(alice, await publishTestPost(bob));
  await server.context.runTransaction(async (transaction) => {
    for (const runHook of server.context.hooks.accountDeletion) await runHook(transaction, alice.userId);
  });
  expect(await server.dumpDatabase()).not.toMatch(new RegExp(`${postId}|${commentId}`));
});
