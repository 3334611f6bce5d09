import type { Conversation } from '@protocol/conversations';
import type { Profile } from '@protocol/users';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { MenuAction } from '@/components/popups/show-menu';
import { showReportDialog } from '@/components/reports/show-report-dialog';
import { getMessageContent, type Message } from '@/lib/storage/stored-message';
import { account$ } from '@/state/account';
import { getClient } from '@/state/session/session-state';
import { confirmAndBlockUser } from '../blocking/block-flows';
import {
  confirmAndBanMember,
  confirmAndDeleteMemberMessages,
  type ModerationTarget,
} from '../group-info/moderation-flows';
import { showReadReceipts } from './show-read-receipts';

async function loadSender({ senderId }: Message): Promise<Profile> {
  const profile = await getClient().profiles.loadProfile(senderId);
  return profile ?? { id: senderId, displayName: 'this person', handle: '', avatar: null };
}

async function loadModerationTarget(message: Message): Promise<ModerationTarget> {
  const { id, displayName } = await loadSender(message);
  return { groupId: message.conversationId, userId: id, displayName };
}

function listReportActions(message: Message): MenuAction[] {
  const content = getMessageContent(message);
  if (!content) return [];
  const attachmentLines = (content.attachments ?? []).map(({ kind, fileName }) => `[${kind}: ${fileName}]`);
  const text = [content.text, ...attachmentLines].join('\n').trim();
  return [
    {
      label: 'Report',
      icon: Flag,
      onSelect: () => showReportDialog({ kind: 'message', id: message.id, text }),
    },
  ];
}

function listAdminActions(message: Message): MenuAction[] {
  return [
    {
      label: 'Ban sender',
      icon: UserRoundX,
      isDestructive: true,
      onSelect: async () => confirmAndBanMember(await loadModerationTarget(message)),
    },
    {
      label: 'Delete all from sender',
      icon: Eraser,
      isDestructive: true,
      onSelect: async () => confirmAndDeleteMemberMessages(await loadModerationTarget(message)),
    },
  ];
}

/** The receipt and moderation items of a message's menu. In a direct chat, only Report applies. */
export function listGroupMessageActions(conversation: Conversation, message: Message): MenuAction[] {
  if (message.senderId === getClient().userId) {
    const hasReceipts =
      conversation.kind === 'group' &&
      conversation.isMember &&
      message.seq !== null &&
      message.body.type === 'content';
    return hasReceipts
      ? [{ label: 'Read by', icon: CheckCheck, onSelect: () => showReadReceipts(message) }]
      : [];
  }

  const actions = listReportActions(message);
  if (conversation.kind !== 'group') return actions;
  if (!account$.peek()?.blockedUserIds.includes(message.senderId))
    actions.push({
      label: 'Block sender',
      icon: Ban,
      onSelect: async () => confirmAndBlockUser(await loadSender(message)),
    });
  if (conversation.role === 'admin') actions.push(...listAdminActions(message));
  return actions;
}
