import type { SendFailure } from '@/lib/client/client-core';
import { getMessageContent } from '@/lib/storage/stored-message';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { showToast } from '../toast';
import { bindDrafts } from './drafts';
import { clearAllEdits, getEditObservable } from './message-edits';

const REFUSED_CHANGE_TEXTS = {
  // A link card that loads after sending is an edit too.
  edit: "The message wasn't updated.",
  delete: "The message wasn't deleted.",
  reaction: "Your reaction wasn't sent.",
};

/** Gives the user back the text of a refused edit. */
function reopenRefusedEdit({ header, message }: SendFailure): void {
  const payload = message.pendingChanges?.find(({ id }) => id === header.id)?.payload;
  if (payload?.kind !== 'edit' || payload.text === undefined || !getMessageContent(message)) return;
  const edit$ = getEditObservable(header.conversationId);
  if (!edit$.peek()) edit$.set({ message, text: payload.text });
}

export const bindConversation: StoreBinding = (client) =>
  combineCleanups(
    bindDrafts(client),
    clearAllEdits,
    client.events.sendFailed.addListener(reopenRefusedEdit),
    client.events.sendFailed.addListener(({ header, error }) => {
      // A failed message shows its reason under its own bubble.
      if (header.kind !== 'message') showToast(`${REFUSED_CHANGE_TEXTS[header.kind]} ${error.message}`);
    }),
  );
