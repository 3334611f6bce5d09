import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { addToAlbum } from '@/components/albums/add-to-album';
import type { Anchor } from '@/components/popups/menu-trigger';
import { showMenu, type MenuAction } from '@/components/popups/show-menu';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { canEditMessage } from '@/lib/messages/message-permissions';
import { getMessageContent, type Message } from '@/lib/storage/stored-message';
import { useConversationState, type ConversationState } from '@/state/conversation/conversation-state';
import { refusedEditTexts } from '@/state/conversation/message-edits';
import { getClient } from '@/state/session/session-state';
import { listGroupMessageActions } from '../../group-chat/group-message-actions';
import { switchToEdit, switchToReply } from '../composer/composer-modes';
import { copyMessages, forwardMessages } from './message-flows';
import { MessageMenuHeader } from './MessageMenuHeader';
import { useDeleteFlow } from './use-delete-flow';

export const MESSAGE_MENU_LABEL = 'Message options';

/** `attachmentIndex` is the pressed item of a set, which Reply then names. */
export type OpenMessageMenu = (anchor: Anchor, attachmentIndex?: number) => Promise<void>;

function listContentActions(
  state: ConversationState,
  message: Message,
  attachmentIndex?: number,
): MenuAction[] {
  const content = getMessageContent(message);
  if (!content) return [];
  const { text, attachments = [] } = content;
  const media = attachments.filter(isVisualMedia);
  const isWritable = !state.getReadOnlyReason();
  const actions: MenuAction[] = [];
  if (isWritable)
    actions.push({
      label: 'Reply',
      icon: Reply,
      onSelect: () => switchToReply(state, { messageId: message.id, attachmentIndex }),
    });
  actions.push({ label: 'Forward', icon: Forward, onSelect: () => forwardMessages([message]) });
  if (text !== '') actions.push({ label: 'Copy', icon: Copy, onSelect: () => copyMessages([message]) });
  if (isWritable && (canEditMessage(getClient(), message) || refusedEditTexts.has(message.id)))
    actions.push({ label: 'Edit', icon: Pencil, onSelect: () => switchToEdit(state, { message, text }) });
  if (media.length > 0)
    actions.push({ label: 'Add to album', icon: Images, onSelect: () => addToAlbum(media) });
  return actions;
}

export function useMessageMenu(message: Message): OpenMessageMenu {
  const state = useConversationState();
  const confirmAndDelete = useDeleteFlow();
  return (anchor, attachmentIndex) => {
    const canReact = message.body.type === 'content' && !state.getReadOnlyReason();
    return showMenu({
      label: MESSAGE_MENU_LABEL,
      anchor,
      renderHeader: (close) => <MessageMenuHeader message={message} canReact={canReact} close={close} />,
      actions: [
        ...listContentActions(state, message, attachmentIndex),
        { label: 'Select', icon: CircleCheck, onSelect: () => state.toggleSelection(message.id) },
        { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => confirmAndDelete([message]) },
        ...listGroupMessageActions(state.getConversation(), message),
      ],
    });
  };
}
