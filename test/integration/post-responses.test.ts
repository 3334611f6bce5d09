import { newActivityEvent } from '@protocol/activity';
import { ERRORS } from '@protocol/errors';
import {
  addCommentEndpoint,
  deleteCommentEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  setPostReactionEndpoint,
} from '@protocol/feed';
import { describe, expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { createTestGroup, removeTestMember } from '../support/test-groups';
import { addTestComment, publishTestPost } from '../support/test-posts';
import { test as baseTest } from './fixtures';

const test = baseTest.extend<{ postId: string }>({
  /** A public post by `alice`. */
  postId: async ({ alice }, provide) => provide(await publishTestPost(alice)),
});

async function listCommentTexts({ client }, postId: string) {
  return (await client.rest.callEndpoint(listCommentsEndpoint, { postId })).items.map(({ text }) => text);
}

function deleteComment({ client }, commentId: string) {
  return client.rest.callEndpoint(deleteCommentEndpoint, { commentId });
}

function setReaction({ client }, postId: string, emoji: string | null) {
  return client.rest.callEndpoint(setPostReactionEndpoint, { postId, emoji });
}

async function listReactions({ client }, postId: string) {
  return (await client.rest.callEndpoint(getPostEndpoint, { postId })).reactions;
}

describe('comments', () => {
  test("a comment is announced to the post's author", async ({ alice, bob, postId }) => {
    const activity = new Promise((resolve) => alice.client.socket.addListener(newActivityEvent, resolve));
    await addTestComment(bob, postId);
    expect(await activity).toMatchObject({ actorId: bob.userId, subject: { kind: 'comment', postId } });
  });

  test("a comment is not announced to an author who has left the post's group", async ({ alice, bob }) => {
    const groupId = await createTestGroup(bob, [alice], { type: 'private' });
    const postId = await publishTestPost(alice, { audience: { type: 'group', groupId } });
    await removeTestMember(bob, groupId, alice);
    const activities: unknown[] = [];
    alice.client.socket.addListener(newActivityEvent, (activity) => activities.push(activity));

    await addTestComment(bob, postId);
    await alice.synchronize();
    expect(activities).toEqual([]);
  });

  test('the limit is 1,000 characters', async ({ bob, postId }) => {
    await addTestComment(bob, postId, 'я'.repeat(1000));
    await expect(addTestComment(bob, postId, 'я'.repeat(1001))).rejects.toThrow('at most 1,000 characters');
  });

  test('a repeat adds one comment', async ({ bob, postId }) => {
    const commentId = await addTestComment(bob, postId, 'nice');
    await bob.client.rest.callEndpoint(addCommentEndpoint, { postId, commentId, text: 'nice' });
    expect(await listCommentTexts(bob, postId)).toEqual(['nice']);
  });

  test('the second page holds the earliest comments', async ({ bob, postId }) => {
    for (let index = 0; index < 52; index++) await addTestComment(bob, postId, `comment ${index}`);
    const { nextCursor: cursor } = await bob.client.rest.callEndpoint(listCommentsEndpoint, { postId });
    const page = await bob.client.rest.callEndpoint(listCommentsEndpoint, { postId, cursor });
    expect(page).toMatchObject({ items: [{ text: 'comment 1' }, { text: 'comment 0' }], nextCursor: null });
  });

  test('a commenter deletes their own comment', async ({ bob, postId }) => {
    await deleteComment(bob, await addTestComment(bob, postId));
    expect(await listCommentTexts(bob, postId)).toEqual([]);
  });

  test("a post's author deletes a comment under it", async ({ alice, bob, postId }) => {
    await deleteComment(alice, await addTestComment(bob, postId));
    expect(await listCommentTexts(bob, postId)).toEqual([]);
  });

  test('an admin deletes a comment in their group', async ({ alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob]);
    const postId = await publishTestPost(bob, { audience: { type: 'group', groupId } });
    await deleteComment(alice, await addTestComment(bob, postId));
    expect(await listCommentTexts(bob, postId)).toEqual([]);
  });

  test("a reader cannot delete someone else's comment", async ({ alice, bob, postId }) => {
    await expect(deleteComment(bob, await addTestComment(alice, postId))).rejects.toMatchObject(
      ERRORS.forbidden,
    );
  });

  test('a reader does not see the comments of someone they blocked', async ({
    bob,
    createDevice,
    postId,
  }) => {
    const carol = await createDevice('Carol');
    await addTestComment(bob, postId);
    await setUserBlocked(carol.client, bob.userId, true);
    expect(await listCommentTexts(carol, postId)).toEqual([]);
  });

  test("blocking a post's author hides one's comment from other readers", async ({
    alice,
    bob,
    createDevice,
    postId,
  }) => {
    await addTestComment(bob, postId);
    await setUserBlocked(bob.client, alice.userId, true);
    expect(await listCommentTexts(await createDevice('Carol'), postId)).toEqual([]);
  });
});

describe('reactions', () => {
  test('the same emoji from two people is counted together', async ({ alice, bob, postId }) => {
    await setReaction(alice, postId, '👍');
    await setReaction(bob, postId, '👍');
    expect(await listReactions(bob, postId)).toEqual([{ emoji: '👍', count: 2, isOwn: true }]);
  });

  test.for(['❤️', '👩🏽‍💻', '🇧🇷', '1️⃣'])(
    '%s replaces the earlier reaction',
    async (emoji, { alice, bob, postId }) => {
      await setReaction(bob, postId, '👍');
      await setReaction(bob, postId, emoji);
      expect(await listReactions(alice, postId)).toEqual([{ emoji, count: 1, isOwn: false }]);
    },
  );

  test('null withdraws the reaction', async ({ bob, postId }) => {
    await setReaction(bob, postId, '👍');
    await setReaction(bob, postId, null);
    expect(await listReactions(bob, postId)).toEqual([]);
  });

  test.for(['a', '\0', '👍👍'])('%j is refused', async (emoji, { bob, postId }) => {
    await expect(setReaction(bob, postId, emoji)).rejects.toMatchObject({ status: 400 });
  });
});
