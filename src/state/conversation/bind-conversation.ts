import type { SendFailure } from '@/lib/client/client-core';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { showToast } from '../toast';
import { bindDrafts } from './drafts';
import { bindMessageEdits, retainRefusedEdit } from './message-edits';

const REFUSED_CHANGE_TEXTS = {
  // A link card that loads after sending is an edit too.
  edit: "The message wasn't updated.",
  delete: "The message wasn't deleted.",
  reaction: "Your reaction wasn't sent.",
};

function reportRefusedChange(failure: SendFailure): void {
  const { header, error } = failure;
  // A failed message shows its reason under its own bubble.
  if (header.kind === 'message') return;
  const hint = retainRefusedEdit(failure) ? ' Choose Edit to get your text back.' : '';
  showToast(`${REFUSED_CHANGE_TEXTS[header.kind]} ${error.message}${hint}`);
}

export const bindConversation: StoreBinding = (client) =>
  combineCleanups(
    bindDrafts(client),
    bindMessageEdits(client),
    client.events.sendFailed.addListener(reportRefusedChange),
  );
