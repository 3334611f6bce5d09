import { observablePrimitive } from '@legendapp/state';
import { ApiError } from '@protocol/errors';
import { VAULT_ERRORS } from '@protocol/vault';
import type { FileStore } from '@/lib/storage/file-store';
import {
  compareVaultItems,
  deleteUnreferencedVaultFiles,
  listVaultFileNames,
  loadVaultItems,
  type UnlockedVault,
  type VaultItem,
} from '@/lib/vault/vault-items';
import type { VaultHeader } from '@/lib/vault/vault-key';
import { openFileStore } from '@/platform/files/file-store';
import { mountBlobStore } from '../blobs/use-blob-uri';
import { getClient } from '../session/session-state';

/** Null until the vault is set up. */
export const vaultHeader$ = observablePrimitive<VaultHeader | null>(null);

/** Newest first. Null while the vault is locked. */
export const vaultItems$ = observablePrimitive<VaultItem[] | null>(null);

/** The time from an unlock to the next lock. It is the only holder of the vault key. */
interface VaultSession extends UnlockedVault {
  /** Aborts when the vault locks. */
  lockController: AbortController;
  fileNames: Set<string>;
}

let currentSession: VaultSession | null = null;

export function openVaultFileStore(): Promise<FileStore> {
  return openFileStore('vault');
}

export function getVaultSession(): VaultSession {
  if (!currentSession) throw new ApiError(VAULT_ERRORS.vaultLocked);
  return currentSession;
}

function publishVaultItems(session: VaultSession, items: VaultItem[]): void {
  if (session !== currentSession) return;
  session.fileNames = new Set(listVaultFileNames(items));
  vaultItems$.set(items);
}

function listOtherItems({ id }: VaultItem): VaultItem[] {
  return (vaultItems$.peek() ?? []).filter((item) => item.id !== id);
}

export function showSavedItem(session: VaultSession, item: VaultItem): void {
  publishVaultItems(session, [item, ...listOtherItems(item)].sort(compareVaultItems));
}

export function hideDeletedItem(session: VaultSession, item: VaultItem): void {
  publishVaultItems(session, listOtherItems(item));
}

/** Drops the key, the items and every decrypted file, and aborts imports. */
export function lockVault(): void {
  vaultItems$.set(null);
  currentSession?.lockController.abort();
  currentSession = null;
}

export async function startVaultSession(key: string): Promise<void> {
  const files = await openVaultFileStore();
  lockVault();
  const session: VaultSession = {
    store: getClient().store,
    files,
    key,
    lockController: new AbortController(),
    fileNames: new Set(),
  };
  currentSession = session;
  const unmountFiles = mountBlobStore({ files, hasBlob: (blobId) => session.fileNames.has(blobId) });
  session.lockController.signal.addEventListener('abort', unmountFiles);

  const items = await loadVaultItems(session);
  await deleteUnreferencedVaultFiles(files, items);
  publishVaultItems(session, items);
}
