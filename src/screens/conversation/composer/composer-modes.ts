import type { ReplyTarget } from '@protocol/message-content';
import { confirmDiscard } from '@/components/forms/use-discard-confirmation';
import type { ConversationState } from '@/state/conversation/conversation-state';
import { startReply } from '@/state/conversation/drafts';
import { hasChangedText, refusedEditTexts, type MessageEdit } from '@/state/conversation/message-edits';

/** Asks first if the text has changed. Resolves to false when the user keeps the edit. */
export async function closeEdit({ edit$ }: ConversationState): Promise<boolean> {
  if (hasChangedText(edit$) && !(await confirmDiscard())) return false;
  edit$.set(null);
  return true;
}

export async function switchToReply(state: ConversationState, replyTo: ReplyTarget): Promise<void> {
  if (await closeEdit(state)) startReply(state.conversationId, replyTo);
}

export async function switchToEdit(state: ConversationState, { message, text }: MessageEdit): Promise<void> {
  if (!(await closeEdit(state))) return;
  state.edit$.set({ message, text: refusedEditTexts.get(message.id) ?? text });
  refusedEditTexts.delete(message.id);
}
