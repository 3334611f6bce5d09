import { deletePostEndpoint } from '@protocol/feed';
import { DAY_MS, MINUTE_MS } from '@protocol/limits';
import { setPageVisibility } from '../support/browser-controls';
import type { BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { createTestPhoto, publishTestPost } from '../support/test-posts';
import { auditScreen } from './audit-screen';
import { addDraftMedia, publishDraft, startDraft } from './feed-actions';
import { expect, test as baseTest } from './fixtures';

const test = baseTest.extend<{ alice: BrowserUser; noor: TestDevice }>({
  alice: async ({ createUser }, provide) => provide(await createUser('Alice')),
  /** Followed by `alice`. */
  noor: async ({ server, alice, createDevice }, provide) => {
    const noor = await createDevice('Noor');
    await server.context.database
      .insertInto('follows')
      .values({ followerId: alice.userId, followeeId: noor.userId, createdAt: new Date() })
      .execute();
    await provide(noor);
  },
});

async function openTextStories(viewer: BrowserUser, author: TestDevice, texts: string[]) {
  const storyIds = [];
  for (const text of texts) storyIds.push(await publishTestPost(author, { kind: 'story', text }));
  await viewer.openTab('Feed');
  await viewer.getButton(`Unseen story by ${author.identity.displayName}`).click();
  await expect(viewer.getText(texts[0])).toBeVisible();
  return storyIds;
}

function listOpfsEntryNames({ page }: BrowserUser) {
  return page.evaluate(async () => {
    const names = [];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        names.push(handle.name);
      }
    }
    return names;
  });
}

test('acceptance 10: a story is visible in the strip, and after 24 hours it is gone', async ({
  server,
  alice,
}) => {
  await startDraft(alice, 'story', 'On the ridge until sunset');
  await publishDraft(alice);
  await expect(alice.getButton('Your story')).toBeVisible();

  await server.clock.advanceBy(DAY_MS - 5 * MINUTE_MS);
  await alice.page.reload();
  await alice.getButton('Your story').click();
  await expect(alice.getText('On the ridge until sunset')).toBeVisible();
  await expect(alice.getButton('Your story')).toBeVisible();

  await server.clock.advanceBy(5 * MINUTE_MS);
  await expect(alice.getButton('Your story')).toBeHidden();
  await expect(alice.getButton('New story')).toBeVisible();
  expect(await server.dumpDatabase()).not.toContain('On the ridge');
});

test('an offline device drops a story and its media after 24 hours', async ({ alice, noor }) => {
  const photo = await createTestPhoto(noor, 'photos/order-1.jpg');
  await publishTestPost(noor, { kind: 'story', text: 'The ridge last spring', media: [photo] });
  await alice.openTab('Feed');
  await alice.getButton('Unseen story by Noor').click();
  await alice.getButton('Pause').click();
  await expect(alice.page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await auditScreen(alice.page, 'story-photo');
  await alice.getButton('Close').click();
  await expect(alice.getButton('Seen story by Noor')).toBeVisible();
  expect(await listOpfsEntryNames(alice)).toContain(photo.blob.blobId);

  alice.network.goOffline();
  await expect(alice.getButton('Reconnect')).toBeVisible();
  await alice.page.clock.install();
  await alice.page.reload();
  await expect(alice.getButton('Seen story by Noor')).toBeVisible();
  await alice.page.clock.fastForward(DAY_MS);
  await expect(alice.getButton('Seen story by Noor')).toBeHidden();
  // The listing throws when a directory is deleted during it.
  await expect(async () => expect(await listOpfsEntryNames(alice)).not.toContain(photo.blob.blobId)).toPass();
});

test('taps move between stories, and the ring then shows as seen', async ({ alice, noor }) => {
  await publishTestPost(noor, { text: 'The route for Sunday: https://example.org/lake' });
  await openTextStories(alice, noor, ['first', 'second']);
  await alice.getButton('Pause').click();
  await alice.getButton('Next story').click();
  await expect(alice.page.getByRole('progressbar', { name: 'Story 2 of 2' })).toBeVisible();
  await auditScreen(alice.page, 'story-text');
  await alice.getButton('Previous story').click();
  await expect(alice.getText('first')).toBeVisible();
  await alice.page.keyboard.press('Escape');
  await expect(alice.getButton('Seen story by Noor')).toBeVisible();
  await auditScreen(alice.page, 'feed');
});

test('a story that is deleted while it shows gives way to the next one', async ({ alice, noor }) => {
  const storyIds = await openTextStories(alice, noor, ['first', 'second', 'third']);
  await alice.getButton('Pause').click();
  await alice.getButton('Next story').click();
  await noor.client.rest.callEndpoint(deletePostEndpoint, { postId: storyIds[1] });
  await expect(alice.getText('third')).toBeVisible();
});

test('a story advances by itself only while it is not paused', async ({ alice, noor }) => {
  await alice.page.clock.install();
  await openTextStories(alice, noor, ['first', 'second']);
  await alice.getButton('Pause').click();
  await alice.page.clock.fastForward(10_000);
  await expect(alice.getText('first')).toBeVisible();
  await alice.getButton('Play').click();
  await expect(alice.getText('second')).toBeVisible();
});

test('a video story closes when its video ends', async ({ alice }) => {
  await startDraft(alice, 'story', '');
  await addDraftMedia(alice, ['video/vp9.webm']);
  await expect(alice.getButton('Remove video 1')).toBeVisible();
  await publishDraft(alice);
  // A hidden page pauses the story, so the video cannot end before the assertion samples it.
  await setPageVisibility(alice, 'hidden');
  await alice.getButton('Your story').click();
  await expect(alice.page.locator('video')).toBeVisible();
  await setPageVisibility(alice, 'visible');
  await expect(alice.page).toHaveURL(/\/feed$/);
});
