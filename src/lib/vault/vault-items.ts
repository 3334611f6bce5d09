import { listContentBlobIds, type Attachment } from '@protocol/message-content';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { FileStore } from '../storage/file-store';
import type { LocalStore } from '../storage/local-store';
import { Sealer } from '../storage/sealer';
import { vaultHeaders } from './vault-key';

export interface VaultNote {
  type: 'note';
  id: string;
  createdAt: number;
  text: string;
}

/** A photo, video or file. Its blob pointers name files of the vault's own file store, which are never uploaded. */
export interface VaultAttachment {
  type: 'attachment';
  id: string;
  createdAt: number;
  attachment: Attachment;
}

export type VaultItem = VaultNote | VaultAttachment;

interface VaultStorage {
  store: LocalStore;
  files: FileStore;
}

export interface UnlockedVault extends VaultStorage {
  key: string;
}

/** By item id: the item, sealed under the vault key. The store key alone does not open it. */
const sealedVaultItems = defineCollection<string>('vaultItems');

export function listVaultFileNames(items: VaultItem[]): string[] {
  return listContentBlobIds({
    attachments: items.flatMap((item) => (item.type === 'attachment' ? [item.attachment] : [])),
  });
}

/** Newest first. */
export function compareVaultItems(first: VaultItem, second: VaultItem): number {
  return second.createdAt - first.createdAt;
}

export async function loadVaultItems({ store, key }: UnlockedVault): Promise<VaultItem[]> {
  const sealer = new Sealer(key);
  return [...(await store.listRecords(sealedVaultItems))]
    .map(([id, sealedItem]) => sealer.unsealValue<VaultItem>(id, sealedItem))
    .sort(compareVaultItems);
}

export function saveVaultItem({ store, key }: UnlockedVault, item: VaultItem): Promise<void> {
  const sealedItem = new Sealer(key).sealValue(item.id, item);
  return store.runTransaction((transaction) => transaction.putRecord(sealedVaultItems, item.id, sealedItem));
}

export async function deleteVaultItem({ store, files }: VaultStorage, item: VaultItem): Promise<void> {
  await store.runTransaction((transaction) => transaction.deleteRecord(sealedVaultItems, item.id));
  for (const fileName of listVaultFileNames([item])) await files.deleteFile(fileName);
}

/** Deletes the files that none of `items` names, such as those of an interrupted import. */
export async function deleteUnreferencedVaultFiles(files: FileStore, items: VaultItem[]): Promise<void> {
  const referencedNames = new Set(listVaultFileNames(items));
  for (const fileName of await files.listFileNames())
    if (!referencedNames.has(fileName)) await files.deleteFile(fileName);
}

/** Needs no key, so it also serves a user who has forgotten the PIN. */
export async function deleteVault({ store, files }: VaultStorage): Promise<void> {
  await store.runTransaction(async (transaction) => {
    transaction.deleteRecord(vaultHeaders, SINGLETON_ID);
    for (const id of (await transaction.listRecords(sealedVaultItems)).keys())
      transaction.deleteRecord(sealedVaultItems, id);
  });
  await deleteUnreferencedVaultFiles(files, []);
}
