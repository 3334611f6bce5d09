import { deletePostEndpoint } from '@protocol/feed';
import { createTestGroup } from '../support/test-groups';
import { addTestComment, followUser, listFeedTexts, publishTestPost } from '../support/test-posts';
import { auditScreen } from './audit-screen';
import {
  addDraftMedia,
  getComment,
  getPost,
  openProfileByHandle,
  publishDraft,
  startDraft,
} from './feed-actions';
import { expect, test } from './fixtures';

test('an empty feed says how to fill it', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Feed');
  await expect(alice.getText('Follow people or join groups to fill your feed')).toBeVisible();
  await auditScreen(alice.page, 'feed-empty');
});

test('two people follow, post, react and comment', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await openProfileByHandle(bob, alice);
  await bob.getButton('Follow').click();
  await expect(bob.getButton('Unfollow')).toBeVisible();
  await bob.getButton('Back').click();
  await bob.getButton('Clear search').click();

  const text = 'The ferns are out along the ridge path';
  await startDraft(alice, 'post', text);
  await publishDraft(alice);
  await getPost(bob, text).getByRole('button', { name: 'React' }).click();
  await bob.getButton('React with 👍').click();
  await expect(alice.getButton('👍 1')).toBeVisible();

  await bob.getButton('Comment').click();
  await bob.getField('Comment').fill('Which gate did you start from?');
  await bob.getButton('Send').click();
  await alice.getButton('1 comment').click();
  await expect(getComment(alice, 'Which gate')).toBeVisible();

  await alice.getField('Comment').fill('The north one');
  await alice.getField('Comment').press('Enter');
  await expect(getComment(bob, 'The north one')).toBeVisible();
  await auditScreen(bob.page, 'post');
});

test("a post's photos reach a follower", { tag: '@large-text' }, async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await startDraft(alice, 'post', 'From Sunday');
  await addDraftMedia(alice, ['photos/order-1.jpg', 'photos/order-2.jpg']);
  await expect(alice.getButton('Remove photo 2')).toBeVisible();
  await alice.page.getByRole('radio', { name: 'Followers' }).click();
  await auditScreen(alice.page, 'compose');
  await publishDraft(alice);

  await openProfileByHandle(bob, alice);
  await expect(bob.getText('No posts yet')).toBeVisible();
  await bob.getButton('Follow').click();
  await expect(getPost(bob, 'From Sunday').locator('img[alt="Photo"]')).toHaveCount(2);
  await auditScreen(bob.page, 'profile');
});

test('a failed publish keeps the draft across a reload, and the retry posts once', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await followUser(bob, alice);
  await startDraft(alice, 'post', 'Only once');
  await addDraftMedia(alice, ['photos/order-1.jpg']);
  await expect(alice.getButton('Remove photo 1')).toBeVisible();
  // The server stores the post, but its response is lost.
  await alice.page.route('**/api/posts/*', (route) => route.fetch().then(() => route.abort()));
  await alice.getButton('Publish').click();
  await expect(alice.getText(/Not published, but your draft is kept/)).toBeVisible();

  await alice.page.unrouteAll();
  await alice.page.reload();
  await expect(alice.getField('Text')).toHaveValue('Only once');
  await expect(alice.getButton('Remove photo 1')).toBeVisible();
  await alice.getButton('Publish').click();
  await expect(alice.getText('Your post is published')).toBeVisible();
  expect(await listFeedTexts(bob)).toEqual(['Only once']);
});

test('text over the limit is kept, and cannot be published', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await startDraft(alice, 'post', 'a'.repeat(2001));
  await expect(alice.getText('Text can have at most 2,000 characters')).toBeVisible();
  await expect(alice.getField('Text')).toHaveValue('a'.repeat(2001));
  await expect(alice.getButton('Publish')).toBeDisabled();
});

test('a new member of a public group posts to its feed at once', async ({ createUser, createDevice }) => {
  const [carol, ivo] = await Promise.all([createUser('Carol'), createDevice('Ivo')]);
  await carol.page.goto(`/group/${await createTestGroup(ivo)}`);
  await carol.getButton('Join').click();
  await expect(carol.getField('Message')).toBeVisible();
  await carol.page.goto('/feed');

  await startDraft(carol, 'post', 'Count me in for Sunday');
  await carol.page.getByRole('radio', { name: 'Trail Runners' }).click();
  await publishDraft(carol);
  await expect(getPost(carol, 'Count me in for Sunday')).toContainText('Trail Runners');
  expect(await listFeedTexts(ivo)).toEqual(['Count me in for Sunday']);
});

test('scrolling loads older pages', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  const aliceDevice = await createDevice(alice);
  for (let index = 0; index < 45; index++) await publishTestPost(aliceDevice, { text: `post ${index}` });
  await alice.openTab('Feed');
  await getPost(alice, 'post 44').hover();
  await expect(async () => {
    await alice.page.mouse.wheel(0, 3000);
    await expect(getPost(alice, 'post 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the feed is shown from the cache after an offline restart', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await startDraft(alice, 'post', 'Cached');
  await publishDraft(alice);
  await expect(getPost(alice, 'Cached')).toBeVisible();
  alice.network.goOffline();
  await expect(alice.getButton('Reconnect')).toBeVisible();
  await alice.page.reload();
  await expect(getPost(alice, 'Cached')).toBeVisible();
});

test('a long post is collapsed until Read more', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await publishTestPost(await createDevice(alice), { text: `${'A line\n'.repeat(30)}The end` });
  await alice.openTab('Feed');
  await expect(alice.page.getByRole('article')).not.toContainText('The end');
  await auditScreen(alice.page, 'feed-long-post');
  await alice.getButton('Read more').click();
  await expect(alice.page.getByRole('article')).toContainText('The end');
});

test('a comment leaves the field even if typing went on while it was sent', async ({
  createUser,
  createDevice,
}) => {
  const alice = await createUser('Alice');
  await publishTestPost(await createDevice(alice));
  await alice.openTab('Feed');
  await alice.getButton('Comment').click();
  await alice.getField('Comment').fill('first');
  alice.network.holdRequests();
  await alice.getButton('Send').click();
  await alice.getField('Comment').fill('first second');
  alice.network.goOnline();
  await expect(alice.getField('Comment')).toHaveValue('second');
});

test('an author deletes a comment under their post, and then the post', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await addTestComment(bob, await publishTestPost(await createDevice(alice)), 'spam');
  await alice.openTab('Feed');
  await alice.getButton('1 comment').click();
  await alice.getButton('Comment options').click();
  await alice.chooseMenuItem('Delete');
  await alice.confirmDialog('Delete');
  await expect(alice.getText(/No comments yet/)).toBeVisible();

  await alice.getButton('Back').click();
  await alice.getButton('Post options').click();
  await alice.chooseMenuItem('Delete');
  await alice.confirmDialog('Delete');
  await expect(alice.getText('Follow people or join groups to fill your feed')).toBeVisible();
});

test('a reader reports a post', async ({ server, createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const postId = await publishTestPost(bob, { text: 'Buy followers' });
  await alice.page.goto(`/post/${postId}`);
  await alice.getButton('Post options').click();
  await alice.chooseMenuItem('Report');
  await alice.confirmDialog('Report');
  await expect(alice.getText(/Report sent/)).toBeVisible();
  const reports = await server.context.database.selectFrom('reports').selectAll().execute();
  expect(JSON.stringify(reports)).toContain(postId);
});

test('the cached copy of a deleted post is replaced by a notice', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const postId = await publishTestPost(bob);
  await openProfileByHandle(alice, bob);
  await alice.getButton('Follow').click();
  await expect(alice.getButton('Unfollow')).toBeVisible();
  await alice.getButton('Comment').click();
  await expect(alice.getField('Comment')).toBeVisible();
  await bob.client.rest.callEndpoint(deletePostEndpoint, { postId });
  await expect(alice.getText("This post isn't available")).toBeVisible();
});
