import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { saveChunks } from '@/components/media/export-flows';
import { confirmAction } from '@/components/popups/confirm-action';
import type { VaultItem, VaultNote } from '@/lib/vault/vault-items';
import { showErrorToast } from '@/state/toast';
import { deleteItem } from '@/state/vault/vault-actions';

/** Resolves to whether the item was deleted. */
export async function confirmAndDeleteItem(item: VaultItem): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Delete this ${item.type === 'note' ? 'note' : item.attachment.kind}?`,
    message: "The vault has no other copy, so this can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await deleteItem(item);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

async function* encodeNote({ text }: VaultNote): AsyncGenerator<Uint8Array> {
  yield utf8fromStringLoose(text);
}

export function exportNote(note: VaultNote): Promise<void> {
  return saveChunks(encodeNote(note), { fileName: 'Note.txt', mimeType: 'text/plain' });
}
