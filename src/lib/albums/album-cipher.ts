import type { NewAlbumItem, SealedAlbum, SealedAlbumItem } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { CryptoError } from '../e2ee/crypto-error';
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

/** Null for a value that fails authentication: one damaged row must not hide all the others. */
function unsealField<Value>({ id, key }: AlbumAccess, field: string, sealed: string): Value | null {
  try {
    return new Sealer(key).unsealValue<Value>(encodeAssociatedData(id, field), sealed);
  } catch (error) {
    if (error instanceof CryptoError) return null;
    throw error;
  }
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
    const key = wrappingKey && unsealField<string>({ id, key: wrappingKey }, 'key', wrappedKey);
    if (key) return key;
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

export function unsealAlbumItems(album: AlbumAccess, items: SealedAlbumItem[]): Attachment[] {
  return items.flatMap((item) => unsealField<Attachment>(album, item.blobId, item.sealedAttachment) ?? []);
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
    name: unsealField<string>({ id, key }, 'name', sealedName) ?? 'Untitled album',
    cover: unsealAlbumItems({ id, key }, latestItem ? [latestItem] : [])[0] ?? null,
  };
}
