import type { NewAlbumItem, SealedAlbum, SealedAlbumItem } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { Sealer } from '../storage/sealer';
import type { AlbumKeyring } from './album-keyring';

// Each album has a random key, which encrypts its name and its items. The keyring wraps that key.

export interface AlbumAccess {
  id: string;
  key: string;
}

export interface UnlockedAlbum extends AlbumAccess {
  isLocked: false;
  name: string;
  itemCount: number;
  cover: Attachment | null;
}

/** An album that no key of this device's keyring opens. */
interface LockedAlbum {
  isLocked: true;
  id: string;
  itemCount: number;
}

export type Album = UnlockedAlbum | LockedAlbum;

function encodeAssociatedData(albumId: string, field: string): string {
  return `fernline-album-1|${albumId}|${field}`;
}

export function wrapAlbumKey({ id, key }: AlbumAccess, keyring: AlbumKeyring): SealedAlbum['wrappedKeys'] {
  return Object.fromEntries(
    Object.entries(keyring).map(([keyId, wrappingKey]) => [
      keyId,
      new Sealer(wrappingKey).sealValue(encodeAssociatedData(id, 'key'), key),
    ]),
  );
}

function unwrapAlbumKey({ id, wrappedKeys }: SealedAlbum, keyring: AlbumKeyring): string | null {
  for (const [keyId, wrappedKey] of Object.entries(wrappedKeys)) {
    const wrappingKey = keyring[keyId];
    if (wrappingKey) return new Sealer(wrappingKey).unsealValue(encodeAssociatedData(id, 'key'), wrappedKey);
  }
  return null;
}

export function sealAlbumName({ id, key }: AlbumAccess, name: string): string {
  return new Sealer(key).sealValue(encodeAssociatedData(id, 'name'), name);
}

export function sealAlbumItem({ id, key }: AlbumAccess, attachment: Attachment): NewAlbumItem {
  const { blobId } = attachment.blob;
  return {
    blobId,
    thumbnailBlobId: attachment.thumbnail?.blob.blobId,
    sealedAttachment: new Sealer(key).sealValue(encodeAssociatedData(id, blobId), attachment),
  };
}

export function unsealAlbumItem({ id, key }: AlbumAccess, item: SealedAlbumItem): Attachment {
  return new Sealer(key).unsealValue(encodeAssociatedData(id, item.blobId), item.sealedAttachment);
}

export function unsealAlbum(album: SealedAlbum, keyring: AlbumKeyring): Album {
  const { id, itemCount, sealedName, latestItem } = album;
  const key = unwrapAlbumKey(album, keyring);
  if (key === null) return { isLocked: true, id, itemCount };
  return {
    isLocked: false,
    id,
    key,
    itemCount,
    name: new Sealer(key).unsealValue(encodeAssociatedData(id, 'name'), sealedName),
    cover: latestItem && unsealAlbumItem({ id, key }, latestItem),
  };
}
