import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { showToast } from '../toast';
import { bindDrafts } from './drafts';

const REFUSED_CHANGE_TEXTS = {
  // A link card that loads after sending is an edit too.
  edit: "The message wasn't updated.",
  delete: "The message wasn't deleted.",
  reaction: "Your reaction wasn't sent.",
};

export const bindConversation: StoreBinding = (client) =>
  combineCleanups(
    bindDrafts(client),
    client.events.sendFailed.addListener(({ header, error }) => {
      // A failed message shows its reason under its own bubble.
      if (header.kind !== 'message') showToast(`${REFUSED_CHANGE_TEXTS[header.kind]} ${error.message}`);
    }),
  );
