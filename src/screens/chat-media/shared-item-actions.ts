import Forward from 'lucide-react-native/icons/forward';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Reply from 'lucide-react-native/icons/reply';
import { addToAlbum } from '@/components/albums/add-to-album';
import { openForwardPicker } from '@/components/forwarding/open-forward-picker';
import { navigateToChat } from '@/components/layout/navigation';
import type { MenuAction } from '@/components/popups/show-menu';
import type { SharedAttachment } from '@/lib/attachments/shared-items';
import type { Message } from '@/lib/storage/stored-message';
import { chats$ } from '@/state/chats';
import { startReply } from '@/state/conversation/drafts';
import { dismissAllPopups } from '@/state/popups';

/** The screen beneath the viewer or menu. */
export type MediaOrigin = 'conversation' | 'chatMedia';

export function createShowInChatAction({ id, conversationId }: Message): MenuAction {
  return {
    label: 'Show in chat',
    icon: MessageSquareText,
    onSelect() {
      dismissAllPopups();
      navigateToChat(conversationId, { messageId: id });
    },
  };
}

/** Each applies to this one photo or video, not to the rest of its message. */
export function listMediaActions(
  { message, attachment, attachmentIndex }: SharedAttachment,
  origin: MediaOrigin,
): MenuAction[] {
  const { conversationId } = message;
  const target = { messageId: message.id, attachmentIndex };
  const isSent = message.sendState === 'sent';
  const isMember = chats$.peek()[conversationId]?.conversation.isMember === true;

  function replyToMedia(): void {
    dismissAllPopups();
    startReply(conversationId, target);
    if (origin === 'chatMedia') navigateToChat(conversationId);
  }

  return [
    isSent && isMember && { label: 'Reply', icon: Reply, onSelect: replyToMedia },
    isSent && { label: 'Forward', icon: Forward, onSelect: () => openForwardPicker([target]) },
    isSent && { label: 'Add to album', icon: Images, onSelect: () => addToAlbum([attachment]) },
    origin === 'chatMedia' && createShowInChatAction(message),
  ].filter((action) => action !== false);
}
