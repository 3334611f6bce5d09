import { randomBytes } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import { BLOB_ERRORS, BLOB_LIMITS, ENCRYPTED_CHUNK_BYTES } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { MIB } from '@protocol/limits';
import { expect, vi } from 'vitest';
import { AbortError } from '@/lib/async/abort';
import { startPhotoAutoDownload } from '@/lib/attachments/auto-download';
import { generateSymmetricKey } from '@/lib/e2ee/sodium';
import { invertLastByte } from '../support/blob-faults';
import {
  computeSha256,
  createFileAttachment,
  createMediaAttachment,
  getBlobPath,
  runAtProgress,
  sendAttachments,
} from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { test } from './fixtures';

async function uploadRandomBlob(device: TestDevice, size = 6 * MIB) {
  const bytes = randomBytes(size);
  const { blob } = await createFileAttachment(device, bytes);
  await device.client.blobs.uploadBlobs([blob.blobId]);
  return { blob, sha256: await computeSha256([bytes]) };
}

/** The returned function gives the first byte that the device has requested since. */
function trackFirstRequestedOffset({ client }: TestDevice) {
  const get = vi.spyOn(client.rest.http, 'get');
  return () => Number(/\d+/.exec(get.mock.calls[0][1].headers.range)[0]);
}

test('a queued download that is cut resumes when the connection returns', async ({ alice, bob }) => {
  const { blob, sha256 } = await uploadRandomBlob(alice);
  const download = bob.client.blobs.downloads.requestDownload(blob);
  await runAtProgress(bob, 0.6, () => bob.goOffline());

  const getFirstOffset = trackFirstRequestedOffset(bob);
  await bob.goOnline();
  await download;
  expect(getFirstOffset()).toBeGreaterThanOrEqual(3 * ENCRYPTED_CHUNK_BYTES);
  expect(await computeSha256(bob.client.blobs.readBlob(blob))).toBe(sha256);
});

test('a queued download resumes after the app restarts', async ({ alice, bob }) => {
  const { blob } = await uploadRandomBlob(alice);
  bob.client.blobs.downloads.startDownload(blob);
  await runAtProgress(bob, 0.6, () => bob.restart());

  const getFirstOffset = trackFirstRequestedOffset(bob);
  await bob.client.blobs.downloads.resumeDownloads();
  await bob.goOnline();
  await expect.poll(() => bob.client.blobs.hasBlob(blob)).toBe(true);
  expect(getFirstOffset()).toBeGreaterThanOrEqual(3 * ENCRYPTED_CHUNK_BYTES);
});

test('a cancelled download stays cancelled after a restart', async ({ alice, bob }) => {
  const { blob } = await uploadRandomBlob(alice);
  void runAtProgress(bob, 0.3, () => bob.client.blobs.cancelDownload(blob.blobId));
  await expect(bob.client.blobs.downloads.requestDownload(blob)).rejects.toThrow(AbortError);

  await bob.restart();
  const startDownload = vi.spyOn(bob.client.blobs.downloads, 'startDownload');
  await bob.client.blobs.downloads.resumeDownloads();
  expect(startDownload).not.toHaveBeenCalled();
});

test('cancelling also stops a reader that waits for the same blob', async ({ alice, bob }) => {
  const { blob } = await uploadRandomBlob(alice);
  bob.client.blobs.downloads.startDownload(blob);
  const read = runAtProgress(bob, 0, () => computeSha256(bob.client.blobs.readBlob(blob)));
  void runAtProgress(bob, 0.5, () => bob.client.blobs.cancelDownload(blob.blobId));
  await expect(read).rejects.toMatchObject(BLOB_ERRORS.downloadCancelled);
});

test('a download whose last write was interrupted starts over', async ({ alice, bob }) => {
  const { blob, sha256 } = await uploadRandomBlob(alice, 2 * MIB);
  await bob.client.files.appendBytes(blob.blobId, new Uint8Array(1000));
  expect(await computeSha256(bob.client.blobs.readBlob(blob))).toBe(sha256);
});

test('simultaneous readers share one download', async ({ alice, bob }) => {
  const { blob, sha256 } = await uploadRandomBlob(alice, 2 * MIB);
  const get = vi.spyOn(bob.client.rest.http, 'get');
  const digests = await Promise.all([1, 2, 3].map(() => computeSha256(bob.client.blobs.readBlob(blob))));
  expect(digests).toEqual([sha256, sha256, sha256]);
  expect(get).toHaveBeenCalledTimes(2);
});

test.for([
  { fault: 'a changed byte', corruptFile: invertLastByte },
  { fault: 'a missing last chunk', corruptFile: (path: string) => truncate(path, ENCRYPTED_CHUNK_BYTES) },
  { fault: 'no bytes', corruptFile: (path: string) => truncate(path, 0) },
])(
  'a blob with $fault on the server is reported as damaged, and not kept',
  async ({ corruptFile }, { server, alice, bob }) => {
    const { blob } = await uploadRandomBlob(alice, 2 * MIB);
    await corruptFile(getBlobPath(server, blob));
    await expect(bob.client.blobs.downloads.requestDownload(blob)).rejects.toMatchObject(
      BLOB_ERRORS.blobCorrupt,
    );
    expect(await bob.client.files.listFileNames()).toEqual([]);
  },
);

test('a damaged local copy is downloaded again on the next read', async ({ alice }) => {
  const { blob, sha256 } = await uploadRandomBlob(alice, 1000);
  await invertLastByte(getBlobPath(alice, blob));
  await expect(computeSha256(alice.client.blobs.readBlob(blob))).rejects.toMatchObject(
    BLOB_ERRORS.blobCorrupt,
  );
  expect(await computeSha256(alice.client.blobs.readBlob(blob))).toBe(sha256);
});

test.for(['key', 'digest'])(
  'a pointer with a wrong %s leaves the verified copy alone',
  async (field, { alice }) => {
    const { blob } = await uploadRandomBlob(alice, 1000);
    const read = computeSha256(alice.client.blobs.readBlob({ ...blob, [field]: generateSymmetricKey() }));
    await expect(read).rejects.toMatchObject(BLOB_ERRORS.blobCorrupt);
    expect(await alice.client.blobs.hasBlob(blob)).toBe(true);
  },
);

test('a blob that the server lacks is reported as no longer available', async ({ alice, bob }) => {
  const { blob } = await createFileAttachment(alice, 'never uploaded');
  await expect(bob.client.blobs.downloads.requestDownload(blob)).rejects.toMatchObject(
    BLOB_ERRORS.blobUnavailable,
  );
});

test('a download that fills the disk gives its space back', async ({ alice, bob }) => {
  const { blob } = await uploadRandomBlob(alice);
  void runAtProgress(bob, 0.5, () =>
    vi.spyOn(bob.client.files, 'appendBytes').mockRejectedValue(new ApiError(BLOB_ERRORS.storageFull)),
  );
  await expect(bob.client.blobs.downloads.requestDownload(blob)).rejects.toMatchObject(
    BLOB_ERRORS.storageFull,
  );
  expect(await bob.client.files.listFileNames()).toEqual([]);
});

test('photos and posters download on arrival; videos, files and very large photos do not', async ({
  alice,
  bob,
  chatId,
}) => {
  const startDownload = vi.spyOn(bob.client.blobs.downloads, 'startDownload');
  startPhotoAutoDownload(bob.client);
  const photo = await createMediaAttachment(alice, 'photos/order-2.jpg');
  const poster = await createMediaAttachment(alice, 'photos/order-3.jpg');
  await sendAttachments(alice, chatId, [
    photo,
    await createMediaAttachment(alice, 'video/vp9.webm', { thumbnail: poster }),
    await createFileAttachment(alice, 'a photo sent as a file', { mimeType: 'image/jpeg' }),
    await createFileAttachment(alice, new Uint8Array(BLOB_LIMITS.autoDownloadBytes + 1), {
      kind: 'photo',
      mimeType: 'image/gif',
    }),
  ]);

  await expect.poll(() => bob.client.blobs.hasBlob(photo.blob)).toBe(true);
  const requestedIds = new Set(startDownload.mock.calls.map(([{ blobId }]) => blobId));
  expect(requestedIds).toEqual(new Set([photo.blob.blobId, poster.blob.blobId]));
});

test('photos in a public group do not download on arrival', async ({ alice, bob, chatId }) => {
  const groupId = await createTestGroup(alice, [bob]);
  startPhotoAutoDownload(bob.client);
  await sendAttachments(alice, groupId, [await createMediaAttachment(alice, 'photos/order-2.jpg')]);
  await bob.synchronize();
  const directPhoto = await createMediaAttachment(alice, 'photos/order-3.jpg');
  await sendAttachments(alice, chatId, [directPhoto]);

  await expect.poll(() => bob.client.files.listFileNames()).toEqual([directPhoto.blob.blobId]);
});
