import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BLOB_ERRORS } from '@protocol/blobs';
import { DAY_MS, LIMITS, MIB } from '@protocol/limits';
import { expect, vi } from 'vitest';
import { cancelMessageUpload } from '@/lib/blobs/cancel-upload';
import { retryMessage, sendMessage } from '@/lib/messages/message-actions';
import {
  computeSha256,
  createFileAttachment,
  runAtProgress,
  sendAttachments,
} from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { test } from './fixtures';

async function computeReceivedSha256(device: TestDevice, messageId: string) {
  await device.synchronize();
  const [{ blob }] = (await device.getMessage(messageId)).body.content.attachments;
  return computeSha256(device.client.blobs.readBlob(blob));
}

test.for([0, 1, MIB, 2 * MIB + 5, LIMITS.attachmentBytes])(
  'a file of %i bytes arrives with the same SHA-256',
  async (size, { alice, bob, chatId }) => {
    const bytes = randomBytes(size);
    const messageId = await sendAttachments(alice, chatId, [await createFileAttachment(alice, bytes)]);
    expect(await computeReceivedSha256(bob, messageId)).toBe(await computeSha256([bytes]));
  },
);

test('one byte over the limit is refused before anything is read', async ({ alice }) => {
  const source = { size: LIMITS.attachmentBytes + 1, readBytes: vi.fn() };
  await expect(alice.client.blobs.createBlob(source)).rejects.toMatchObject(BLOB_ERRORS.blobTooLarge);
  expect(source.readBytes).not.toHaveBeenCalled();
});

test('a 90 MB upload that is cut at 80% resumes, and arrives as one message', async ({
  alice,
  bob,
  chatId,
}) => {
  const bytes = randomBytes(90 * MIB);
  const attachments = [await createFileAttachment(alice, bytes)];
  const disconnection = runAtProgress(alice, 0.8, () => alice.goOffline());
  const messageId = await sendMessage(alice.client, chatId, { text: 'large', attachments });
  await disconnection;
  expect(await alice.getDeliveryState(messageId)).toBe('pending');

  await alice.goOnline();
  await alice.waitForEmptyOutbox();
  expect(alice.network.requestByteCount).toBeLessThan(92 * MIB);
  expect(await computeReceivedSha256(bob, messageId)).toBe(await computeSha256([bytes]));
  expect(await bob.listTexts(chatId)).toEqual(['large']);
});

test('an upload resumes after the app restarts', async ({ alice, bob, chatId }) => {
  const bytes = randomBytes(10 * MIB);
  const attachments = [await createFileAttachment(alice, bytes)];
  const restart = runAtProgress(alice, 0.5, () => alice.restart());
  const messageId = await sendMessage(alice.client, chatId, { text: '', attachments });
  await restart;

  await alice.goOnline();
  await alice.waitForEmptyOutbox();
  expect(alice.network.requestByteCount).toBeLessThan(12 * MIB);
  expect(await computeReceivedSha256(bob, messageId)).toBe(await computeSha256([bytes]));
});

test('an upload on a dead link continues once the socket has reconnected', async ({ alice, chatId }) => {
  const attachments = [await createFileAttachment(alice, randomBytes(4 * MIB))];
  const stall = runAtProgress(alice, 0.4, () => alice.network.dropResponses());
  const messageId = await sendMessage(alice.client, chatId, { text: '', attachments });
  await stall;
  const fractions: (number | null)[] = [];
  alice.client.blobs.progressChanged.addListener(({ fraction }) => fractions.push(fraction));

  alice.client.socket.disconnect();
  await expect.poll(() => fractions).toContain(null);
  await alice.goOnline();
  await alice.waitForEmptyOutbox();
  expect(await alice.getMessage(messageId)).toMatchObject({ sendState: 'sent' });
});

test('a cancelled upload fails its message and lets later messages go', async ({ alice, bob, chatId }) => {
  const attachments = [await createFileAttachment(alice, randomBytes(10 * MIB))];
  const messageId = await sendMessage(alice.client, chatId, { text: 'caption', attachments });
  await runAtProgress(alice, 0.3, () => cancelMessageUpload(alice.client, messageId));
  await alice.sendText(chatId, 'later');

  await bob.synchronize();
  expect(await bob.listTexts(chatId)).toEqual(['later']);
  expect(await alice.getMessage(messageId)).toMatchObject({
    sendState: 'failed',
    failure: BLOB_ERRORS.uploadCancelled,
  });
});

test('retrying a cancelled upload resumes it', async ({ alice, bob, chatId }) => {
  const bytes = randomBytes(10 * MIB);
  const attachments = [await createFileAttachment(alice, bytes)];
  const messageId = await sendMessage(alice.client, chatId, { text: '', attachments });
  await runAtProgress(alice, 0.5, () => cancelMessageUpload(alice.client, messageId));

  await retryMessage(alice.client, messageId);
  await alice.waitForEmptyOutbox();
  expect(alice.network.requestByteCount).toBeLessThan(13 * MIB);
  expect(await computeReceivedSha256(bob, messageId)).toBe(await computeSha256([bytes]));
});

test('attachments keep their order when the first upload is the slowest', async ({ alice, bob, chatId }) => {
  const attachments = [
    await createFileAttachment(alice, randomBytes(5 * MIB), { fileName: '1' }),
    await createFileAttachment(alice, 'small', { fileName: '2' }),
    await createFileAttachment(alice, 'small', { fileName: '3' }),
  ];
  const messageId = await sendMessage(alice.client, chatId, { text: 'first', attachments });
  await alice.sendText(chatId, 'second');

  await bob.synchronize();
  expect(await bob.listTexts(chatId)).toEqual(['first', 'second']);
  expect((await bob.getMessage(messageId)).body.content.attachments).toEqual(attachments);
});

test('the sender can read a blob while its upload is stalled', async ({ alice }) => {
  const bytes = randomBytes(3 * MIB);
  const { blob } = await createFileAttachment(alice, bytes);
  const stall = runAtProgress(alice, 0, () => alice.network.holdRequests());
  const upload = alice.client.blobs.uploadBlobs([blob.blobId]);
  await stall;

  expect(await computeSha256(alice.client.blobs.readBlob(blob))).toBe(await computeSha256([bytes]));
  alice.network.goOnline();
  await upload;
});

test('a blob that the server has deleted is uploaded again from the local copy', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  const bytes = randomBytes(1000);
  const attachment = await createFileAttachment(alice, bytes);
  await alice.client.blobs.uploadBlobs([attachment.blob.blobId]);
  await bob.client.blobs.downloadBlob(attachment.blob);
  await alice.client.blobs.releaseBlobs([attachment.blob.blobId]);
  await server.clock.advanceBy(2 * DAY_MS);

  const messageId = await sendAttachments(bob, chatId, [attachment]);
  expect(await computeReceivedSha256(alice, messageId)).toBe(await computeSha256([bytes]));
});

test('a message fails as no longer available when neither side has its blob', async ({
  alice,
  bob,
  chatId,
}) => {
  const messageId = await sendAttachments(bob, chatId, [await createFileAttachment(alice, 'never uploaded')]);
  expect(await bob.getMessage(messageId)).toMatchObject({
    sendState: 'failed',
    failure: { message: 'No longer available' },
  });
});

test('no blob, row, frame or log line holds content, a file name or a link title', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  const sendRequest = vi.spyOn(alice.client.socket, 'sendRequest');
  bob.goOffline();
  const attachment = await createFileAttachment(alice, 'confidential content', {
    fileName: 'confidential.txt',
    mimeType: 'text/confidential',
    description: 'confidential description',
  });
  const url = 'https://confidential.example.org/';
  const linkPreview = { url, title: 'confidential title', description: '' };
  await sendMessage(alice.client, chatId, { text: url, attachments: [attachment], linkPreview });
  await alice.waitForEmptyOutbox();

  const { blobDirectory } = server.context.services;
  const fileNames = (await readdir(blobDirectory)).filter((name) => name.startsWith(attachment.blob.blobId));
  const serverViews = {
    files: (await Promise.all(fileNames.map((name) => readFile(join(blobDirectory, name), 'latin1')))).join(),
    rows: await server.dumpDatabase(),
    frames: JSON.stringify(sendRequest.mock.calls.map(([, input]) => input)),
  };
  for (const [name, text] of Object.entries(serverViews)) {
    expect(text, name).toContain(attachment.blob.blobId);
    expect(text, name).not.toContain('confidential');
  }
  expect(server.logLines.join()).not.toContain('confidential');
});
