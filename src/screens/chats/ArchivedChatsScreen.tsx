import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { ChatList } from './ChatList';
import { useChatIds } from './use-chat-ids';

export function ArchivedChatsScreen(): ReactNode {
  const conversationIds = useChatIds(({ conversation }) => conversation.isArchived);
  return (
    <Screen title="Archived" backHref="/">
      {conversationIds.length > 0 ? (
        <ChatList conversationIds={conversationIds} />
      ) : (
        <StatusView
          icon={Archive}
          title="No archived chats"
          description="Chats that you archive wait here, out of your main list."
          action={{ label: 'Go to Chats', onPress: () => navigateBack('/') }}
        />
      )}
    </Screen>
  );
}
