import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { BLOB_ERRORS } from '@protocol/blobs';
import { LIMITS, MIB } from '@protocol/limits';
import { invertLastByte } from '../support/blob-faults';
import { attachFromPicker } from '../support/browser-attachments';
import { dumpBrowserStorage } from '../support/browser-storage';
import type { BrowserUser } from '../support/browser-user';
import { computeSha256, createFileAttachment, getBlobPath } from '../support/test-attachments';
import { dumpServerStorage } from '../support/test-history';
import { auditScreen } from './audit-screen';
import { captureSavedFile, expect, getButton, stallAfterFirstChunk, test } from './media-chat';

function getFileCard({ page }: BrowserUser, fileName = 'data.bin') {
  return page.getByRole('article').getByRole('group', { name: fileName, exact: true });
}

async function sendFileFromBrowser(user: BrowserUser, fileName: string, bytes: Buffer) {
  const path = test.info().outputPath(fileName);
  await writeFile(path, bytes);
  await attachFromPicker(user, 'File', path);
  await user.getButton('Send').click();
}

test('files are saved with the same name and bytes', async ({ alice, noor, sendToAlice }) => {
  const contentsByName = {
    'empty.txt': '',
    'Отчёт 2026 (финал).txt': 'отчёт',
    '見積書 #3 100% & more.txt': '見積書',
    'subs.srt': 'subtitles',
    'data.xyz123': 'data',
    'notes.tar.gz': 'archive',
    Makefile: 'all:',
  };
  for (const [fileName, content] of Object.entries(contentsByName)) {
    await sendToAlice([await createFileAttachment(noor, content, { fileName, mimeType: 'text/plain' })]);
    await expect(getFileCard(alice, fileName)).toContainText(fileName);
    const saved = await captureSavedFile(alice.page, () =>
      getButton(getFileCard(alice, fileName), 'Save').click(),
    );
    expect(saved).toEqual({ fileName, sha256: await computeSha256([Buffer.from(content)]) });
  }
});

test('a card names the size and type, and keeps the extension of a long name in view', async ({
  alice,
  noor,
  sendToAlice,
}) => {
  const longName = `${'long-name-'.repeat(24)}.pdf`;
  await sendToAlice([
    await createFileAttachment(noor, '', { fileName: 'empty.txt', mimeType: 'text/plain' }),
  ]);
  await sendToAlice(
    [await createFileAttachment(noor, 'pdf', { fileName: longName, mimeType: 'application/pdf' })],
    'The lease',
  );

  await expect(getFileCard(alice, 'empty.txt')).toContainText('0 B · TXT');
  await expect(getFileCard(alice, longName).getByText('.pdf', { exact: true })).toBeInViewport({ ratio: 1 });
  await auditScreen(alice.page, 'file-cards');
});

test('a 100 MB file goes from one browser to another with the same SHA-256', async ({
  alice,
  createUser,
}) => {
  test.slow();
  const bob = await createUser('Bob');
  const bytes = randomBytes(LIMITS.attachmentBytes);
  await alice.startChatWith(bob);
  await sendFileFromBrowser(alice, 'data.bin', bytes);
  await bob.getChatRow('Alice').click({ timeout: 180_000 });

  const saved = await captureSavedFile(bob.page, () => getButton(getFileCard(bob), 'Save').click());
  expect(saved).toEqual({ fileName: 'data.bin', sha256: await computeSha256([bytes]) });
});

test("neither the browser's traffic nor its storage holds a file's content or name", async ({
  server,
  alice,
  noor,
  chatId,
}) => {
  const traffic: string[] = [];
  alice.page.on('request', (request) =>
    traffic.push(request.url(), JSON.stringify(request.headers()), request.postData() ?? ''),
  );
  alice.page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => traffic.push(String(payload)));
    socket.on('framereceived', ({ payload }) => traffic.push(String(payload)));
  });
  await alice.page.reload();
  await sendFileFromBrowser(alice, 'confidential.txt', Buffer.from('confidential content'));
  await expect.poll(() => noor.listTexts(chatId)).toHaveLength(1);

  expect(traffic.join()).toContain('message:send');
  expect(traffic.join()).not.toContain('confidential');
  // Playwright does not report a body that is uploaded from a file.
  expect(await dumpServerStorage(server)).not.toContain('confidential');
  expect(await dumpBrowserStorage(alice.page)).not.toContain('confidential');
});

test('an SVG that claims to be a photo is a file that waits for a tap', async ({
  alice,
  noor,
  sendToAlice,
}) => {
  const svg = await createFileAttachment(noor, '<svg xmlns="http://www.w3.org/2000/svg"/>', {
    kind: 'photo',
    mimeType: 'image/svg+xml',
    fileName: 'drawing.svg',
  });
  const requestUrls: string[] = [];
  alice.page.on('request', (request) => requestUrls.push(request.url()));
  await sendToAlice([svg]);

  await expect(getButton(getFileCard(alice, 'drawing.svg'), 'Save')).toBeVisible();
  await expect(alice.getButton('Open photo')).toBeHidden();
  expect(requestUrls.join()).not.toContain(svg.blob.blobId);
});

test('an upload shows progress, and can be cancelled and retried', async ({ alice, noor, chatId }) => {
  const endStall = await stallAfterFirstChunk(alice.page);
  await sendFileFromBrowser(alice, 'data.bin', randomBytes(4 * MIB));
  await expect(getFileCard(alice)).toContainText('1 MB of 4 MB');
  await auditScreen(alice.page, 'file-upload');
  await alice.getButton('Cancel upload').click();
  await expect(alice.page.getByRole('article')).toContainText('Upload cancelled');

  endStall();
  await alice.getButton('Retry').click();
  await expect.poll(() => noor.listTexts(chatId)).toHaveLength(1);
});

test('a download shows progress, and continues from where it was cancelled', async ({
  alice,
  noor,
  sendToAlice,
}) => {
  const bytes = randomBytes(4 * MIB);
  await sendToAlice([await createFileAttachment(noor, bytes)]);
  const endStall = await stallAfterFirstChunk(alice.page);
  const secondChunkRequest = alice.page.waitForRequest((request) =>
    /^bytes=[1-9]/.test(request.headers().range ?? ''),
  );
  await alice.getButton('Save').click();
  await secondChunkRequest;
  await expect(alice.page.getByRole('progressbar', { name: 'Downloading' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
  await alice.getButton('Cancel download').click();

  endStall();
  const nextRequest = alice.page.waitForRequest('**/blobs/*');
  const { sha256 } = await captureSavedFile(alice.page, () => alice.getButton('Save').click());
  expect((await nextRequest).headers().range).toBe((await secondChunkRequest).headers().range);
  expect(sha256).toBe(await computeSha256([bytes]));
});

test('a download resumes by itself after a reload', async ({ alice, noor, sendToAlice }) => {
  await sendToAlice([await createFileAttachment(noor, randomBytes(4 * MIB))]);
  await stallAfterFirstChunk(alice.page);
  await alice.getButton('Save').click();
  await expect(getFileCard(alice)).toContainText('1 MB of 4 MB');

  await alice.page.reload();
  await expect(getFileCard(alice)).toContainText('1 MB of 4 MB');
});

test('a download requested offline waits for the connection', async ({ alice, noor, sendToAlice }) => {
  await sendToAlice([await createFileAttachment(noor, 'content')]);
  await expect(getFileCard(alice)).toBeVisible();
  alice.network.goOffline();
  await alice.getButton('Save').click();
  await expect(getFileCard(alice)).toContainText('Waiting for connection');

  const { fileName } = await captureSavedFile(alice.page, async () => alice.network.goOnline());
  expect(fileName).toBe('data.bin');
});

test('a damaged file says so, and can be retried', async ({ server, alice, noor, sendToAlice }) => {
  const file = await createFileAttachment(noor, 'content');
  await sendToAlice([file]);
  await invertLastByte(getBlobPath(server, file.blob));
  await alice.getButton('Save').click();
  await expect(getFileCard(alice)).toContainText(BLOB_ERRORS.blobCorrupt.message);

  await invertLastByte(getBlobPath(server, file.blob));
  const { sha256 } = await captureSavedFile(alice.page, () => alice.getButton('Retry download').click());
  expect(sha256).toBe(await computeSha256([Buffer.from('content')]));
});

test('a download that does not fit says that the device is full', async ({
  alice,
  noor,
  webAppUrl,
  sendToAlice,
}) => {
  const messageId = await sendToAlice([await createFileAttachment(noor, randomBytes(8 * MIB))]);
  await expect(getFileCard(alice)).toBeVisible();
  // The read receipt ends with a database write, which would fail while the quota is exhausted.
  await expect.poll(() => noor.getDeliveryState(messageId)).toBe('read');
  const devTools = await alice.page.context().newCDPSession(alice.page);
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin: webAppUrl });
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: webAppUrl, quotaSize: usage + 3 * MIB });

  await alice.getButton('Save').click();
  await expect(getFileCard(alice)).toContainText(BLOB_ERRORS.storageFull.message);
});
