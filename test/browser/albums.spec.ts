import { reloadAndListDialogs } from '../support/browser-controls';
import type { BrowserUser } from '../support/browser-user';
import { getFixturePath } from '../support/media-fixtures';
import { createMediaAttachment, sendAttachments } from '../support/test-attachments';
import { createTestAlbum } from '../support/test-history';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

async function openAlbums(user: BrowserUser) {
  await user.openTab('Me');
  await user.getButton('Albums').click();
}

async function createAlbum(user: BrowserUser, name: string) {
  await user.getButton('New album').click();
  await user.getField('Name').fill(name);
  await user.confirmDialog('Create');
}

async function addTwoPhotos(user: BrowserUser) {
  const [fileChooser] = await Promise.all([
    user.page.waitForEvent('filechooser'),
    user.getButton('Add photos or videos').click(),
  ]);
  await fileChooser.setFiles(['photos/order-1.jpg', 'photos/order-2.jpg'].map(getFixturePath));
}

async function startHeldUpload(user: BrowserUser) {
  await openAlbums(user);
  await createAlbum(user, 'Alps');
  await expect(user.getText('Nothing here yet')).toBeVisible();
  user.network.holdRequests();
  await addTwoPhotos(user);
  await expect(user.getText(/^Adding to album/)).toBeVisible();
}

test('photos from the device are added to an album, viewed and removed', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await openAlbums(alice);
  await createAlbum(alice, 'Alps');
  await addTwoPhotos(alice);
  await expect(alice.getButton('Open photo')).toHaveCount(2);
  await auditScreen(alice.page, 'album');

  await alice.getButton('Open photo').first().click();
  await alice.getButton('Remove from album').click();
  await alice.confirmDialog('Remove');
  await expect(alice.page.getByRole('dialog')).toHaveCount(0);
  await expect(alice.getButton('Open photo')).toHaveCount(1);
});

test('an upload still shows after leaving the album and returning', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await startHeldUpload(alice);
  await alice.getButton('Back').click();
  await alice.getButton(/Alps/).click();
  await expect(alice.getText(/^Adding to album/)).toBeVisible();
});

test('the browser asks before a reload ends an upload', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await startHeldUpload(alice);
  expect(await reloadAndListDialogs(alice)).toEqual(['beforeunload']);
});

test('an album is renamed and deleted', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await openAlbums(alice);
  await createAlbum(alice, 'Alps');
  await alice.getButton('Album options').click();
  await alice.chooseMenuItem('Rename');
  await alice.getField('Name').fill('Dolomites');
  await alice.confirmDialog('Save');
  await expect(alice.page.getByRole('heading', { name: 'Dolomites' })).toBeVisible();

  await alice.getButton('Album options').click();
  await alice.chooseMenuItem('Delete album');
  await alice.confirmDialog('Delete');
  await expect(alice.getText('No albums yet')).toBeVisible();
});

test('a photo from a chat is added to a new album', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await sendAttachments(bob, await bob.openChatWith(alice), [
    await createMediaAttachment(bob, 'photos/order-3.jpg'),
  ]);
  await alice.getChatRow('Bob').click();
  await alice.getButton('Open photo').click({ button: 'right' });
  await alice.chooseMenuItem('Add to album');
  await expect(alice.getText('You have no albums yet.')).toBeVisible();
  await auditScreen(alice.page, 'album-picker');
  await createAlbum(alice, 'From Bob');
  await expect(alice.getText('Added to From Bob')).toBeVisible();

  await alice.page.goto('/albums');
  await expect(alice.getButton(/From Bob/)).toContainText('1 item');
  await auditScreen(alice.page, 'albums');
});

test('an album is locked on a device without its key', async ({ createUser, createDevice }) => {
  const phone = await createDevice('Alice');
  await createTestAlbum(phone, 'Alps');
  const laptop = await createUser(phone);
  await openAlbums(laptop);
  await laptop.getButton(/Locked album/).click();
  await expect(laptop.getText("This device doesn't have the key")).toBeVisible();
});
