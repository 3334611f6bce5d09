import { LIMITS } from '@protocol/limits';
import type { PickedFile } from '@/lib/media/picked-file';
import { addToTray } from '@/state/attachments/tray';
import { listUnsentTrayItems } from '@/state/attachments/tray-store';
import { showToast } from '@/state/toast';
import { askAboutLocation } from './ask-about-location';

/** Adds to a conversation's tray what `getFiles` returns, given how many more files fit. */
export async function attachFiles(
  conversationId: string,
  mode: 'media' | 'file',
  getFiles: (maxCount: number) => PickedFile[] | Promise<PickedFile[]>,
): Promise<void> {
  const maxCount = LIMITS.attachmentsPerMessage - listUnsentTrayItems(conversationId).length;
  if (maxCount <= 0) {
    showToast(`A message can carry at most ${LIMITS.attachmentsPerMessage} attachments. Send these first.`);
    return;
  }
  await addToTray(conversationId, await getFiles(maxCount), mode, askAboutLocation);
}
