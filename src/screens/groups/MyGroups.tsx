import { useValue } from '@legendapp/state/react';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { StatusView } from '@/components/layout/StatusView';
import { compareChats } from '@/lib/conversations/chat-list';
import { chats$ } from '@/state/chats';
import { invitationCount$ } from '@/state/groups/invitation-count';
import { ChatList } from '../chats/ChatList';
import { FIND_GROUP_BUTTON } from './group-flows';

/** Unlike Chats, this includes archived groups and those whose messages were deleted. */
function listJoinedGroupIds(): string[] {
  return Object.values(chats$.get())
    .filter(({ conversation }) => conversation.kind === 'group' && conversation.isMember)
    .sort(compareChats)
    .map(({ conversation }) => conversation.id);
}

export function MyGroups(): ReactNode {
  const groupIds = useValue(listJoinedGroupIds);
  const invitationCount = useValue(invitationCount$);
  return (
    <>
      <NavigationRow icon={MailOpen} title="Invitations" pendingCount={invitationCount} href="/invitations" />
      {groupIds.length > 0 ? (
        <ChatList conversationIds={groupIds} />
      ) : (
        <StatusView
          icon={UsersRound}
          title="No groups yet"
          description="Join a public group with one tap, or start your own."
          action={FIND_GROUP_BUTTON}
        />
      )}
    </>
  );
}
