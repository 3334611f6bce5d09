import { MINUTE_MS, SECOND_MS } from '@protocol/limits';
import type { AppPage } from '../support/app-page';
import { chooseFiles } from '../support/browser-attachments';
import {
  addNote,
  enterPin,
  NOTE,
  openVault,
  PIN,
  setUpVault,
  stayInBackground,
} from '../support/browser-vault';
import { readFixture } from '../support/media-fixtures';
import { expect, test } from './fixtures';

/** Returns those of `texts` that occur in a reachable string of the page's process. */
async function findInHeap({ page }: AppPage, texts: string[]) {
  const session = await page.context().newCDPSession(page);
  const chunks: string[] = [];
  session.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => chunks.push(chunk));
  await session.send('HeapProfiler.takeHeapSnapshot');
  await session.detach();
  const snapshot = chunks.join('');
  return texts.filter((text) => snapshot.includes(text));
}

test('a locked vault keeps no item in the JavaScript heap', async ({ openBrowser }) => {
  const noteLine = 'Gate code 4471';
  const photo = {
    name: 'passport-scan.jpg',
    mimeType: 'image/jpeg',
    buffer: readFixture('photos/order-2.jpg'),
  };
  const secrets = [noteLine, photo.name];
  const alice = await openBrowser('Alice');
  await alice.page.clock.install();
  await alice.signIn();
  await openVault(alice);
  await setUpVault(alice);
  await addNote(alice, `${NOTE}\n${noteLine}`);
  await alice.getButton('Add to vault').click();
  await chooseFiles(alice, 'Photo or video', photo);
  await expect(alice.getButton('Open photo')).toBeVisible();

  // Playwright's input has left copies in this heap. A reload would keep the heap; a new tab has its own.
  const newTab = await alice.moveToNewTab();
  await enterPin(newTab, PIN);
  await newTab.getButton('Open photo').click();
  expect(await findInHeap(newTab, secrets)).toEqual(secrets);

  await stayInBackground(newTab, MINUTE_MS);
  await expect(newTab.getText('Your vault is locked')).toBeVisible();
  // A pending timer of the fake clock holds a stack trace, and through it the unmounted components.
  await newTab.page.clock.runFor(SECOND_MS);
  expect(await findInHeap(newTab, secrets)).toEqual([]);
});
