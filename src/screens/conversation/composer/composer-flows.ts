import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import type { Attachment } from '@protocol/message-content';
import { sendMessage, validateMessageText } from '@/lib/messages/message-actions';
import { canEditMessage } from '@/lib/messages/message-permissions';
import { getMessageContent } from '@/lib/storage/stored-message';
import { playLightHaptic } from '@/platform/haptics';
import { sendWithTray } from '@/state/attachments/tray';
import type { ConversationState } from '@/state/conversation/conversation-state';
import { getDraft, updateDraft } from '@/state/conversation/drafts';
import type { MessageEdit } from '@/state/conversation/message-edits';
import { editWithLinkPreview, sendWithLinkPreview } from '@/state/links/composer-link-previews';
import { getClient } from '@/state/session/session-state';

function revealOutgoingMessage({ timeline }: ConversationState): void {
  playLightHaptic();
  timeline.unreadMarker$.set(null);
  getClient().runInBackground(timeline.jumpToLatest());
}

/** Clears the draft at once, so that typing can continue, and restores it if the message cannot be queued. */
export async function sendDraft(state: ConversationState, hasAttachments: boolean): Promise<void> {
  const { conversationId } = state;
  const { text: typedText, replyTo } = getDraft(conversationId);
  const text = typedText.trim();
  if (text === '' && !hasAttachments) return;
  validateMessageText(text);

  const queued = hasAttachments
    ? sendWithTray(conversationId, { text, replyTo })
    : sendWithLinkPreview(conversationId, text, (linkPreview) =>
        sendWithTray(conversationId, { text, replyTo, linkPreview }),
      );
  updateDraft(conversationId, { text: '', replyTo: undefined });
  revealOutgoingMessage(state);
  try {
    await queued;
  } catch (error) {
    updateDraft(conversationId, { text: typedText + getDraft(conversationId).text, replyTo });
    throw error;
  }
}

export async function sendVoiceNote(state: ConversationState, attachment: Attachment): Promise<void> {
  const { conversationId } = state;
  const { replyTo } = getDraft(conversationId);
  await sendMessage(getClient(), conversationId, { text: '', attachments: [attachment], replyTo });
  updateDraft(conversationId, { replyTo: undefined });
  revealOutgoingMessage(state);
}

/** On a refusal the edit stays open, with its text. */
export async function saveEdit(
  state: ConversationState,
  { message, text: typedText }: MessageEdit,
): Promise<void> {
  const text = typedText.trim();
  if (text !== getMessageContent(message)?.text) {
    if (!canEditMessage(getClient(), message)) throw new ApiError(ENTRY_ERRORS.editWindowExpired);
    await editWithLinkPreview(message, text);
  }
  state.edit$.set(null);
}
