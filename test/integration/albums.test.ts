import { existsSync } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import { ALBUM_ERRORS, ALBUM_LIMITS, deleteAlbumEndpoint, removeAlbumItemEndpoint } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addAlbumItem, createAlbum, renameAlbum } from '@/lib/albums/album-actions';
import { loadAlbumKeyring } from '@/lib/albums/album-keyring';
import { changeMessage } from '@/lib/messages/message-actions';
import { deleteUnreferencedBlobs } from '../../server/blobs/garbage-collection';
import { createFileAttachment, getBlobPath, sendAttachments } from '../support/test-attachments';
import {
  backUpDevice,
  createTestAlbum,
  deliverOutbox,
  dumpServerStorage,
  listAlbumAttachments,
  listAlbumTitles,
  restoreDevice,
  transferHistory,
} from '../support/test-history';
import { test as baseTest } from './fixtures';

/** `photo` is on the device of `alice`, and not uploaded yet. */
const test = baseTest.extend<{ photo: Attachment }>({
  photo: async ({ alice }, provide) =>
    provide(await createFileAttachment(alice, 'ridge pixels', { kind: 'photo', fileName: 'ridge.jpg' })),
});

test('repeating the creation of an album makes no second one', async ({ alice }) => {
  await createAlbum(alice.client, await createTestAlbum(alice, 'Alps'), 'Alps');
  expect(await listAlbumTitles(alice)).toEqual(['Alps']);
});

test('an album can be renamed', async ({ alice }) => {
  await renameAlbum(alice.client, await createTestAlbum(alice, 'Alps'), 'Горы 🏔️');
  expect(await listAlbumTitles(alice)).toEqual(['Горы 🏔️']);
});

test('a photo that is added twice is listed once', async ({ alice, photo }) => {
  const album = await createTestAlbum(alice, 'Alps', [photo, photo]);
  expect(await listAlbumAttachments(alice, album)).toEqual([photo]);
});

test('a damaged item does not hide the rest of its album', async ({ server, alice, photo }) => {
  const damagedPhoto = await createFileAttachment(alice, 'other pixels', { kind: 'photo' });
  const album = await createTestAlbum(alice, 'Alps', [photo, damagedPhoto]);
  await server.context.database
    .updateTable('albumItems')
    .set({ sealedAttachment: 'AAAA' })
    .where('blobId', '=', damagedPhoto.blob.blobId)
    .execute();
  expect(await listAlbumTitles(alice)).toEqual(['Alps']);
  expect(await listAlbumAttachments(alice, album)).toEqual([photo]);
});

test('the server holds no name, content or key of an album', async ({ server, alice, photo }) => {
  const album = await createTestAlbum(alice, 'Secret trip', [photo]);
  const keyringKeys = Object.values(await loadAlbumKeyring(alice.client.store));
  const secrets = ['Secret trip', 'ridge.jpg', 'ridge pixels', photo.blob.key, album.key, ...keyringKeys];

  const serverStorage = await dumpServerStorage(server);
  expect(serverStorage).toContain(album.id);
  expect(secrets.filter((secret) => serverStorage.includes(secret))).toEqual([]);
});

test('an item outlives the message that it came from', async ({ server, alice, bob, chatId, photo }) => {
  const messageId = await sendAttachments(alice, chatId, [photo]);
  const album = await createTestAlbum(bob, 'From Alice', [photo]);
  await changeMessage(alice.client, messageId, { kind: 'delete' });
  await deliverOutbox(alice, bob);
  await deleteUnreferencedBlobs(server.context);

  const [item] = await listAlbumAttachments(bob, album);
  expect(await readText(bob.client.blobs.readBlob(item.blob))).toBe('ridge pixels');
});

test('removing an item frees its blob', async ({ server, alice, photo }) => {
  const album = await createTestAlbum(alice, 'Alps', [photo]);
  await alice.client.rest.callEndpoint(removeAlbumItemEndpoint, {
    albumId: album.id,
    blobId: photo.blob.blobId,
  });
  await deleteUnreferencedBlobs(server.context);
  expect(existsSync(getBlobPath(server, photo.blob))).toBe(false);
});

test('deleting an album frees its blobs', async ({ server, alice, photo }) => {
  const album = await createTestAlbum(alice, 'Alps', [photo]);
  await alice.client.rest.callEndpoint(deleteAlbumEndpoint, { albumId: album.id });
  await deleteUnreferencedBlobs(server.context);
  expect(existsSync(getBlobPath(server, photo.blob))).toBe(false);
});

test('a photo that the server no longer has is uploaded again', async ({ server, alice, photo }) => {
  const album = await createTestAlbum(alice, 'Alps', [photo]);
  await alice.client.rest.callEndpoint(deleteAlbumEndpoint, { albumId: album.id });
  await deleteUnreferencedBlobs(server.context);
  await createTestAlbum(alice, 'Alps again', [photo]);
  expect(existsSync(getBlobPath(server, photo.blob))).toBe(true);
});

test('an album is locked on a device that is not approved', async ({ createDevice, alice }) => {
  await createTestAlbum(alice, 'Alps');
  expect(await listAlbumTitles(await createDevice(alice))).toEqual(['Locked album']);
});

test('an album made after an approval opens on the approved device', async ({ createDevice, alice }) => {
  const laptop = await createDevice(alice);
  await transferHistory(alice, laptop);
  await createTestAlbum(alice, 'Alps');
  expect(await listAlbumTitles(laptop)).toEqual(['Alps']);
});

test('an album made after the backup opens on a restored device', async ({ createDevice, alice }) => {
  await backUpDevice(alice);
  await createTestAlbum(alice, 'Alps');
  const laptop = await createDevice(alice);
  await restoreDevice(laptop);
  expect(await listAlbumTitles(laptop)).toEqual(['Alps']);
});

test('an album made on a device before its approval opens on the approving device', async ({
  createDevice,
  alice,
}) => {
  const laptop = await createDevice(alice);
  await createTestAlbum(laptop, 'Scans');
  await transferHistory(alice, laptop);
  expect(await listAlbumTitles(alice)).toEqual(['Scans']);
});

test("another person's album can be neither read nor changed", async ({ alice, bob, photo }) => {
  const album = await createTestAlbum(alice, 'Alps', [photo]);
  const itemAddress = { albumId: album.id, blobId: photo.blob.blobId };
  const { albumNotFound } = ALBUM_ERRORS;
  await expect(listAlbumAttachments(bob, album)).rejects.toMatchObject(albumNotFound);
  await expect(renameAlbum(bob.client, album, 'Mine')).rejects.toMatchObject(albumNotFound);
  await expect(addAlbumItem(bob.client, album, photo)).rejects.toMatchObject(albumNotFound);
  await expect(bob.client.rest.callEndpoint(removeAlbumItemEndpoint, itemAddress)).rejects.toMatchObject(
    albumNotFound,
  );
});

test("deleting another person's album has no effect", async ({ alice, bob }) => {
  const album = await createTestAlbum(alice, 'Alps');
  await bob.client.rest.callEndpoint(deleteAlbumEndpoint, { albumId: album.id });
  expect(await listAlbumTitles(alice)).toEqual(['Alps']);
});

test('a full album refuses a further item', async ({ server, alice, photo }) => {
  const album = await createTestAlbum(alice, 'Alps');
  await sql`
    insert into album_items (id, album_id, blob_id, sealed_attachment, added_at)
    select gen_random_uuid(), ${album.id}, gen_random_uuid(), '', now()
    from generate_series(1, ${ALBUM_LIMITS.itemsPerAlbum})`.execute(server.context.database);
  await expect(addAlbumItem(alice.client, album, photo)).rejects.toMatchObject(ALBUM_ERRORS.albumFull);
});

test('an album past the account limit is refused', async ({ server, alice }) => {
  await sql`
    insert into albums select gen_random_uuid(), ${alice.userId}, '{}', '', now()
    from generate_series(1, ${ALBUM_LIMITS.albumsPerAccount})`.execute(server.context.database);
  await expect(createTestAlbum(alice, 'Alps')).rejects.toMatchObject(ALBUM_ERRORS.albumLimitReached);
});
