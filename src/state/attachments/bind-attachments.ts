import { takeUnqueuedTexts } from '@/lib/messages/unqueued-texts';
import { confirmAppUnloadWhile } from '@/platform/app-unload';
import { getDraft, updateDraft } from '../conversation/drafts';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { showToast } from '../toast';
import { clearAllTrays, hasAnyTrayItem } from './tray-store';

/** Must follow `bindConversation`, which loads the drafts. */
export const bindAttachments: StoreBinding = (client) => {
  for (const { conversationId, text, hasAttachments } of takeUnqueuedTexts(client)) {
    updateDraft(conversationId, { text: `${text}\n${getDraft(conversationId).text}`.trim() });
    if (hasAttachments) showToast('Fernline closed before your attachments were sent. Attach them again.');
  }
  return combineCleanups(confirmAppUnloadWhile(hasAnyTrayItem), clearAllTrays);
};
