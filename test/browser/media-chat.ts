import { createReadStream } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import type { Attachment } from '@protocol/message-content';
import type { BrowserUser } from '../support/browser-user';
import { computeSha256, sendAttachments } from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { expect, test as baseTest } from './fixtures';

interface Fixtures {
  /** The recipient, in a browser. */
  alice: BrowserUser;
  /** The sender, in Node. */
  noor: TestDevice;
  /** Their chat, which is open in the browser. */
  chatId: string;
  sendToAlice(attachments: Attachment[], caption?: string): Promise<string>;
  viewer: Locator;
}

export const test = baseTest.extend<Fixtures>({
  alice: async ({ createUser }, provide) => provide(await createUser('Alice')),
  noor: async ({ createDevice }, provide) => provide(await createDevice('Noor')),
  chatId: async ({ alice, noor }, provide) => {
    await alice.startChatWith(noor);
    await provide(await noor.openChatWith(alice));
  },
  sendToAlice: ({ noor, chatId }, provide) =>
    provide((attachments, caption) => sendAttachments(noor, chatId, attachments, caption)),
  viewer: ({ alice }, provide) => provide(alice.page.getByRole('dialog', { name: 'Photos and videos' })),
});

export function getButton(scope: Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

/** The name and SHA-256 of the file that `action` makes the browser save. */
export async function captureSavedFile(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), action()]);
  return {
    fileName: download.suggestedFilename(),
    sha256: await computeSha256(createReadStream(await download.path())),
  };
}

/** Leaves every chunk request after the first unanswered, until the returned function is called. */
export async function stallAfterFirstChunk(page: Page) {
  let isStalled = true;
  await page.route('**/blobs/*', async (route) => {
    const { range = '', 'upload-offset': uploadOffset } = route.request().headers();
    const offset = Number(uploadOffset ?? /\d+/.exec(range)?.[0] ?? 0);
    if (offset === 0 || !isStalled) await route.continue();
  });
  return () => void (isStalled = false);
}

export { expect };
