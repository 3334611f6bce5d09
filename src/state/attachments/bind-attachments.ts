import { takeUnqueuedTexts } from '@/lib/messages/unqueued-texts';
import { getDraft, updateDraft } from '../conversation/drafts';
import type { StoreBinding } from '../session/store-binding';
import { clearAllTrays } from './tray-store';

/** Must follow `bindConversation`, which loads the drafts. */
export const bindAttachments: StoreBinding = (client) => {
  for (const { conversationId, text } of takeUnqueuedTexts(client))
    updateDraft(conversationId, { text: `${text}\n${getDraft(conversationId).text}`.trim() });
  return clearAllTrays;
};
