import { readFile } from 'node:fs/promises';
import { MINUTE_MS, SECOND_MS } from '@protocol/limits';
import { VAULT_LIMITS } from '@protocol/vault';
import { chooseFiles } from '../support/browser-attachments';
import { dumpBrowserStorage } from '../support/browser-storage';
import type { BrowserUser } from '../support/browser-user';
import {
  addNote,
  enterPin,
  NOTE,
  openVault,
  PIN,
  setUpVault,
  stayInBackground,
  typeNote,
} from '../support/browser-vault';
import { getFixturePath } from '../support/media-fixtures';
import { auditScreen } from './audit-screen';
import { test as baseTest, expect } from './fixtures';

const SECRET_FILE = {
  name: 'recovery-codes.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('alpha bravo charlie'),
};

/** `alice` is on the set-up screen of the vault. Her page's clock can be advanced. */
const test = baseTest.extend<{ alice: BrowserUser }>({
  alice: async ({ openBrowser }, provide) => {
    const alice = await openBrowser('Alice');
    await alice.page.clock.install();
    await alice.signIn();
    await openVault(alice);
    await provide(alice);
  },
});

async function addFile(user: BrowserUser) {
  await user.getButton('Add to vault').click();
  await chooseFiles(user, 'File', SECRET_FILE);
  await expect(user.getButton('File options')).toBeVisible();
}

async function addMedia(user: BrowserUser, ...fixturePaths: string[]) {
  await user.getButton('Add to vault').click();
  await chooseFiles(user, 'Photo or video', fixturePaths.map(getFixturePath));
  await expect(user.getButton(/^(Open photo|Play video)$/)).toHaveCount(fixturePaths.length);
}

function decodeImage({ page }: BrowserUser, url: string) {
  return page.evaluate((src) => Object.assign(new Image(), { src }).decode(), url);
}

test('acceptance 11: the PIN is required after locking, and after over 60 seconds in the background', async ({
  alice,
}) => {
  await setUpVault(alice);
  await addNote(alice);

  await alice.getButton('Lock').click();
  await expect(alice.getText('Your vault is locked')).toBeVisible();
  await stayInBackground(alice, MINUTE_MS + SECOND_MS);
  await expect(alice.getText('Your vault is locked')).toBeVisible();
  await enterPin(alice, PIN);
  await expect(alice.getText(NOTE)).toBeVisible();

  await stayInBackground(alice, MINUTE_MS + SECOND_MS);
  await expect(alice.getText('Your vault is locked')).toBeVisible();
  await expect(alice.page.getByText(NOTE)).toHaveCount(0);
});

test('locking closes the viewer and revokes the decrypted photo', async ({ alice }) => {
  await setUpVault(alice);
  await addMedia(alice, 'photos/order-1.jpg');
  await alice.getButton('Open photo').click();
  const photoUrl = await alice.page.getByRole('dialog').getByAltText('Photo').getAttribute('src');
  await decodeImage(alice, `${photoUrl}#unlocked`);

  await stayInBackground(alice, MINUTE_MS);
  await expect(alice.page.getByRole('dialog')).toHaveCount(0);
  await expect(decodeImage(alice, `${photoUrl}#locked`)).rejects.toThrow('cannot be decoded');
});

test('the vault locks when its page is unloaded', async ({ alice }) => {
  await setUpVault(alice);
  await alice.page.evaluate(() => window.dispatchEvent(new PageTransitionEvent('pagehide')));
  await expect(alice.getText('Your vault is locked')).toBeVisible();
});

test('a note that is being typed when the vault locks is kept', async ({ alice }) => {
  await setUpVault(alice);
  await typeNote(alice);
  await auditScreen(alice.page, 'vault-note');
  await stayInBackground(alice, MINUTE_MS);
  await enterPin(alice, PIN);
  await expect(alice.getText(NOTE)).toBeVisible();
});

test('Esc asks before discarding a typed note', async ({ alice }) => {
  await setUpVault(alice);
  await typeNote(alice);
  await alice.page.keyboard.press('Escape');
  await expect(alice.getText('Discard your changes?')).toBeVisible();
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Note')).toHaveValue(NOTE);
});

test(
  'vault items are neither uploaded nor readable in browser storage',
  { tag: '@large-text' },
  async ({ alice, server }) => {
    await setUpVault(alice);
    await addNote(alice);
    await addFile(alice);
    await addMedia(alice, 'photos/order-1.jpg', 'photos/order-2.jpg', 'video/vp9.webm');
    await auditScreen(alice.page, 'vault');

    const browserStorage = await dumpBrowserStorage(alice.page);
    const secrets = [NOTE, SECRET_FILE.name, SECRET_FILE.buffer.toString()];
    expect(secrets.filter((secret) => browserStorage.includes(secret))).toEqual([]);
    expect(await server.context.database.selectFrom('blobs').select('id').execute()).toEqual([]);
  },
);

test('after a restart and the PIN, a file is saved back out unchanged', async ({ alice }) => {
  await setUpVault(alice);
  await addFile(alice);
  await alice.page.reload();
  await enterPin(alice, PIN);

  const [download] = await Promise.all([
    alice.page.waitForEvent('download'),
    alice.getButton('Save').click(),
  ]);
  expect(download.suggestedFilename()).toBe(SECRET_FILE.name);
  expect(await readFile(await download.path())).toEqual(SECRET_FILE.buffer);
});

test('wrong PINs disable the field, across a restart, until the delay has passed', async ({ alice }) => {
  await setUpVault(alice);
  await alice.getButton('Lock').click();
  await alice.page.clock.setFixedTime(Date.now());
  for (let attempt = 0; attempt < VAULT_LIMITS.attemptsBeforeDelay; attempt++)
    await enterPin(alice, '000000');
  await expect(alice.getText('Too many wrong tries. Try again in 0:30.')).toBeVisible();

  await alice.page.reload();
  await expect(alice.page.getByLabel('PIN', { exact: true })).not.toBeEditable();
  await auditScreen(alice.page, 'vault-locked');
  await alice.page.clock.setFixedTime(Date.now() + VAULT_LIMITS.firstRetryDelayMs);
  await enterPin(alice, PIN);
  await expect(alice.getText('Your vault is empty')).toBeVisible();
});

test('a repeated PIN that differs restarts the set-up', async ({ alice }) => {
  await enterPin(alice, PIN);
  await enterPin(alice, '111111', 'Repeat PIN');
  await expect(alice.page.getByRole('alert')).toHaveText("The PINs didn't match. Start again.");
  await auditScreen(alice.page, 'vault-setup');
});

test('a user who forgot the PIN can erase the vault and start again', async ({ alice }) => {
  await setUpVault(alice);
  await addNote(alice);
  await alice.getButton('Lock').click();
  await alice.getButton('Forgot PIN?').click();
  await alice.confirmDialog('Erase vault');
  await expect(alice.getText('Choose a 6-digit PIN')).toBeVisible();
  await setUpVault(alice);
});
