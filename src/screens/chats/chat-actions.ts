import type { Conversation, ConversationSettings } from '@protocol/conversations';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { confirmAction } from '@/components/popups/confirm-action';
import type { MenuAction } from '@/components/popups/show-menu';
import { clearConversation, updateConversation } from '@/lib/conversations/conversation-actions';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { listUnsentTrayItems, removeTrayItem } from '@/state/attachments/tray-store';
import { updateDraft } from '@/state/conversation/drafts';
import { getEditObservable } from '@/state/conversation/message-edits';
import { runWriteOrToast } from '@/state/queries/writes';

export function changeChatSettings({ id }: Conversation, settings: ConversationSettings): Promise<boolean> {
  return runWriteOrToast((client) => updateConversation(client, id, settings));
}

/** A draft would keep the chat listed. */
function clearComposer(conversationId: string): void {
  updateDraft(conversationId, { text: '', replyTo: undefined });
  getEditObservable(conversationId).set(null);
  for (const { id } of listUnsentTrayItems(conversationId)) removeTrayItem(id);
}

/** Resolves to whether the chat was deleted. */
export async function confirmAndDeleteChat(conversation: Conversation): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Delete this chat?',
    message: `Your copy of the chat with ${getConversationTitle(conversation)} will be removed from all your devices. Others keep theirs.`,
    confirmLabel: 'Delete for me',
    isDestructive: true,
  });
  const isDeleted =
    isConfirmed && (await runWriteOrToast((client) => clearConversation(client, conversation.id)));
  if (isDeleted) clearComposer(conversation.id);
  return isDeleted;
}

/** What a swipe on a chat row, and its menu, offer. */
export function listChatActions(conversation: Conversation): MenuAction[] {
  const isPinned = conversation.pinnedAt !== null;
  const { isArchived } = conversation;
  return [
    {
      label: isPinned ? 'Unpin' : 'Pin',
      icon: isPinned ? PinOff : Pin,
      onSelect: () => changeChatSettings(conversation, { isPinned: !isPinned }),
    },
    {
      label: isArchived ? 'Unarchive' : 'Archive',
      icon: isArchived ? ArchiveRestore : Archive,
      onSelect: () => changeChatSettings(conversation, { isArchived: !isArchived }),
    },
    {
      label: 'Delete for me',
      icon: Trash,
      isDestructive: true,
      onSelect: () => confirmAndDeleteChat(conversation),
    },
  ];
}
