import {
  addAlbumItemEndpoint,
  addAlbumKeysEndpoint,
  createAlbumEndpoint,
  listAlbumsEndpoint,
  renameAlbumEndpoint,
} from '@protocol/albums';
import { listContentBlobIds, type Attachment } from '@protocol/message-content';
import type { Client } from '../client/client';
import { generateId, generateSymmetricKey } from '../e2ee/sodium';
import { sendWithBlobs } from '../outbox/blob-uploader';
import { sealAlbumItem, sealAlbumName, unsealAlbum, wrapAlbumKey, type AlbumAccess } from './album-cipher';
import { ensureAlbumKeyring, loadAlbumKeyring } from './album-keyring';

/** Separate from `createAlbum`, so that repeating that call creates no second album. */
export function generateAlbumAccess(): AlbumAccess {
  return { id: generateId(), key: generateSymmetricKey() };
}

export async function createAlbum({ rest, store }: Client, album: AlbumAccess, name: string): Promise<void> {
  await rest.callEndpoint(createAlbumEndpoint, {
    albumId: album.id,
    wrappedKeys: wrapAlbumKey(album, await ensureAlbumKeyring(store)),
    sealedName: sealAlbumName(album, name),
  });
}

export async function renameAlbum({ rest }: Client, album: AlbumAccess, name: string): Promise<void> {
  await rest.callEndpoint(renameAlbumEndpoint, { albumId: album.id, sealedName: sealAlbumName(album, name) });
}

/** Uploads only the blobs that the server lacks, so an attachment from a chat is not stored twice. */
export async function addAlbumItem(
  { rest, blobs }: Client,
  album: AlbumAccess,
  attachment: Attachment,
): Promise<void> {
  const input = { albumId: album.id, ...sealAlbumItem(album, attachment) };
  await sendWithBlobs(blobs, listContentBlobIds({ attachments: [attachment] }), () =>
    rest.callEndpoint(addAlbumItemEndpoint, input),
  );
}

/** After a keyring merge, makes the albums of either keyring readable on the devices that hold only the other. */
export async function rewrapAlbumKeys({ rest, store }: Client): Promise<void> {
  const keyring = await loadAlbumKeyring(store);
  for (const sealedAlbum of await rest.callEndpoint(listAlbumsEndpoint, {})) {
    const album = unsealAlbum(sealedAlbum, keyring);
    if (album.isLocked || Object.keys(keyring).every((keyId) => keyId in sealedAlbum.wrappedKeys)) continue;
    await rest.callEndpoint(addAlbumKeysEndpoint, {
      albumId: album.id,
      wrappedKeys: wrapAlbumKey(album, keyring),
    });
  }
}
