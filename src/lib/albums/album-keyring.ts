import { generateId, generateSymmetricKey } from '../e2ee/sodium';
import { defineCollection, SINGLETON_ID, type RecordReader } from '../storage/collection';
import type { LocalStore } from '../storage/local-store';
import type { StoreTransaction } from '../storage/store-transaction';

/** By key id: the keys that wrap album keys. They leave a device only inside a history archive. */
export type AlbumKeyring = Record<string, string>;

export const albumKeyrings = defineCollection<AlbumKeyring>('albumKeyring');

export async function loadAlbumKeyring(reader: RecordReader): Promise<AlbumKeyring> {
  return (await reader.getRecord(albumKeyrings, SINGLETON_ID)) ?? {};
}

/** Returns the keyring, after generating its first key if it has none. */
export function ensureAlbumKeyring(store: LocalStore): Promise<AlbumKeyring> {
  return store.runTransaction(async (transaction) => {
    const storedKeyring = await transaction.getRecord(albumKeyrings, SINGLETON_ID);
    if (storedKeyring) return storedKeyring;
    const keyring = { [generateId()]: generateSymmetricKey() };
    transaction.putRecord(albumKeyrings, SINGLETON_ID, keyring);
    return keyring;
  });
}

export async function mergeAlbumKeyring(transaction: StoreTransaction, keyring: AlbumKeyring): Promise<void> {
  transaction.putRecord(albumKeyrings, SINGLETON_ID, {
    ...keyring,
    ...(await loadAlbumKeyring(transaction)),
  });
}
