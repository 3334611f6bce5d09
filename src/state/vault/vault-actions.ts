import type { BlobPointer } from '@protocol/blob-pointer';
import { ApiError } from '@protocol/errors';
import { VAULT_ERRORS } from '@protocol/vault';
import { writeEncryptedFile } from '@/lib/blobs/encrypted-files';
import { generateId } from '@/lib/e2ee/sodium';
import type { PickedFile } from '@/lib/media/picked-file';
import { storeAttachment } from '@/lib/media/prepared-attachment';
import type { ByteSource } from '@/lib/storage/file-store';
import { deleteVaultItem, saveVaultItem, type VaultItem, type VaultNote } from '@/lib/vault/vault-items';
import { prepareFile } from '../attachments/create-attachment';
import { getVaultSession, hideDeletedItem, showSavedItem } from './vault-state';

/** `media` keeps a photo or video at full quality without its metadata; `unchangedFile` keeps every byte. */
export type VaultImportMode = 'media' | 'unchangedFile';

export function createEmptyNote(): VaultNote {
  return { type: 'note', id: generateId(), createdAt: Date.now(), text: '' };
}

export async function saveNote(note: VaultNote): Promise<void> {
  const session = getVaultSession();
  await saveVaultItem(session, note);
  showSavedItem(session, note);
}

export async function deleteItem(item: VaultItem): Promise<void> {
  const session = getVaultSession();
  await deleteVaultItem(session, item);
  hideDeletedItem(session, item);
}

async function importFile(file: PickedFile, mode: VaultImportMode): Promise<void> {
  const session = getVaultSession();
  const { signal } = session.lockController;
  const createBlob = (source: ByteSource): Promise<BlobPointer> =>
    writeEncryptedFile(session.files, source, { signal });
  try {
    const attachment = await storeAttachment(
      { createBlob },
      await prepareFile(file, { mode, quality: 'original' }),
    );
    const item: VaultItem = { type: 'attachment', id: generateId(), createdAt: Date.now(), attachment };
    await saveVaultItem(session, item);
    showSavedItem(session, item);
  } catch (error) {
    throw signal.aborted ? new ApiError(VAULT_ERRORS.vaultLocked) : error;
  }
}

/** Stops at the first failure. Releases every file. */
export async function importFiles(
  files: PickedFile[],
  mode: VaultImportMode,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    for (const [index, file] of files.entries()) {
      onProgress(index / files.length);
      await importFile(file, mode);
    }
  } finally {
    for (const file of files) file.release();
  }
}
