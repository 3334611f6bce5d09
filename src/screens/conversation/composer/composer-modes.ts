import type { ReplyTarget } from '@protocol/message-content';
import { confirmDiscard } from '@/components/forms/use-discard-confirmation';
import { getMessageContent } from '@/lib/storage/stored-message';
import type { ConversationState } from '@/state/conversation/conversation-state';
import { startReply } from '@/state/conversation/drafts';
import type { MessageEdit } from '@/state/conversation/message-edits';

/** Asks only when the open edit has changed the text. */
async function confirmEndOfEdit({ edit$ }: ConversationState): Promise<boolean> {
  const edit = edit$.peek();
  return !edit || edit.text === getMessageContent(edit.message)?.text || confirmDiscard();
}

export async function switchToReply(state: ConversationState, replyTo: ReplyTarget): Promise<void> {
  if (!(await confirmEndOfEdit(state))) return;
  state.edit$.set(null);
  startReply(state.conversationId, replyTo);
}

export async function switchToEdit(state: ConversationState, edit: MessageEdit): Promise<void> {
  if (await confirmEndOfEdit(state)) state.edit$.set(edit);
}
