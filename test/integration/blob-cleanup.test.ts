import { randomBytes, randomUUID } from 'node:crypto';
import { BLOB_LIMITS } from '@protocol/blobs';
import { DAY_MS, MIB } from '@protocol/limits';
import { expect, vi } from 'vitest';
import { cancelMessageUpload } from '@/lib/blobs/cancel-upload';
import { clearConversation } from '@/lib/conversations/conversation-actions';
import { changeMessage, deleteMessagesForMe, sendMessage } from '@/lib/messages/message-actions';
import { createFileAttachment, runAtProgress, sendAttachments } from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { test } from './fixtures';

function pollFileNames(device: TestDevice) {
  return expect.poll(async () => (await device.client.files.listFileNames()).sort());
}

/** Restarts the device and waits for its sweep, which deletes a file that has no record. */
async function restartAndSweep(device: TestDevice, beforeConnecting?: () => unknown) {
  const orphanName = randomUUID();
  await device.restart();
  await device.client.files.appendBytes(orphanName, new Uint8Array(10));
  beforeConnecting?.();
  await device.goOnline();
  await pollFileNames(device).not.toContain(orphanName);
}

test('delete for everyone removes the blob from both devices', async ({ alice, bob, chatId }) => {
  const attachment = await createFileAttachment(alice, 'content');
  const messageId = await sendAttachments(alice, chatId, [attachment]);
  await bob.synchronize();
  await bob.client.blobs.downloadBlob(attachment.blob);

  await changeMessage(alice.client, messageId, { kind: 'delete' });
  await pollFileNames(alice).toEqual([]);
  await pollFileNames(bob).toEqual([]);
});

test('deleting a chat removes its blobs', async ({ alice, chatId }) => {
  await sendAttachments(alice, chatId, [await createFileAttachment(alice, 'content')]);
  await clearConversation(alice.client, chatId);
  await pollFileNames(alice).toEqual([]);
});

test('a blob stays until the last message that holds it is deleted', async ({ alice, chatId }) => {
  const shared = await createFileAttachment(alice, 'shared');
  const firstId = await sendAttachments(alice, chatId, [
    shared,
    await createFileAttachment(alice, 'unshared'),
  ]);
  const secondId = await sendAttachments(alice, chatId, [shared]);

  await deleteMessagesForMe(alice.client, [firstId]);
  await pollFileNames(alice).toEqual([shared.blob.blobId]);
  expect(await alice.client.blobs.hasBlob(shared.blob)).toBe(true);
  await deleteMessagesForMe(alice.client, [secondId]);
  await pollFileNames(alice).toEqual([]);
});

test('removing a link card removes its image', async ({ alice, chatId }) => {
  const { blob } = await createFileAttachment(alice, 'image');
  const image = { blob, mimeType: 'image/png', width: 1, height: 1 };
  const linkPreview = { url: 'https://example.org/', title: 'Example', description: '', image };
  const messageId = await sendMessage(alice.client, chatId, { text: linkPreview.url, linkPreview });

  await changeMessage(alice.client, messageId, { kind: 'edit', linkPreview: null });
  await pollFileNames(alice).toEqual([]);
});

test('deleting a message stops its download and removes the part that arrived', async ({
  alice,
  bob,
  chatId,
}) => {
  const attachment = await createFileAttachment(alice, randomBytes(5 * MIB));
  const messageId = await sendAttachments(alice, chatId, [attachment]);
  await bob.synchronize();
  bob.client.blobs.downloads.startDownload(attachment.blob);
  await runAtProgress(bob, 0.3, () => bob.network.holdRequests());

  await deleteMessagesForMe(bob.client, [messageId]);
  await pollFileNames(bob).toEqual([]);
  expect(bob.client.blobs.downloads.isQueued(attachment.blob.blobId)).toBe(false);
});

test('a clean-up that a restart interrupts is completed afterwards', async ({ alice, chatId }) => {
  const messageId = await sendAttachments(alice, chatId, [await createFileAttachment(alice, 'content')]);
  const stalledHolder = vi.fn(() => new Promise<string[]>(() => undefined));
  alice.client.blobs.addHolder(stalledHolder);
  await deleteMessagesForMe(alice.client, [messageId]);
  await expect.poll(() => stalledHolder).toHaveBeenCalled();

  await restartAndSweep(alice);
  await pollFileNames(alice).toEqual([]);
});

test('releaseBlobs spares what a message or a holder needs', async ({ alice, chatId }) => {
  const [inMessage, inHolder, unheld] = await Promise.all(
    ['a', 'b', 'c'].map((content) => createFileAttachment(alice, content)),
  );
  await sendAttachments(alice, chatId, [inMessage]);
  alice.client.blobs.addHolder(() => [inHolder.blob.blobId]);

  await alice.client.blobs.releaseBlobs([inMessage, inHolder, unheld].map(({ blob }) => blob.blobId));
  await pollFileNames(alice).toEqual([inMessage.blob.blobId, inHolder.blob.blobId].sort());
});

test('a recent unsent blob survives a restart without any holder', async ({ alice }) => {
  const { blob } = await createFileAttachment(alice, 'unsent');
  await restartAndSweep(alice);
  expect(await alice.client.blobs.hasBlob(blob)).toBe(true);
});

test('of old unsent blobs, only those that nothing holds are deleted', async ({ server, alice, chatId }) => {
  const [inFailedMessage, inDraft] = await Promise.all(
    ['a', 'b', 'c'].map((content) => createFileAttachment(alice, content)),
  );
  alice.goOffline();
  const messageId = await sendMessage(alice.client, chatId, { text: '', attachments: [inFailedMessage] });
  await cancelMessageUpload(alice.client, messageId);
  await server.clock.advanceBy(BLOB_LIMITS.abandonedBlobLifetimeMs + DAY_MS);

  await restartAndSweep(alice, () => alice.client.blobs.addHolder(() => [inDraft.blob.blobId]));
  await pollFileNames(alice).toEqual([inFailedMessage.blob.blobId, inDraft.blob.blobId].sort());
});
