import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { Header } from '@/components/layout/Header';
import { ListRow } from '@/components/layout/ListRow';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { StatusView } from '@/components/layout/StatusView';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { Button, type ButtonProps } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { matchesChatQuery } from '@/lib/conversations/chat-list';
import { HistoryBanner } from '../backup/HistoryBanner';
import { ChatList } from './ChatList';
import { useChatIds } from './use-chat-ids';

const NEW_CHAT_BUTTON: ButtonProps = {
  label: 'New chat',
  icon: Plus,
  onPress: () => router.push('/new-chat'),
};

function ArchivedChatsRow({ chatCount }: { chatCount: number }): ReactNode {
  return (
    <ListRow
      icon={Archive}
      title="Archived"
      trailing={
        <Text variant="small" color="secondaryText">
          {chatCount}
        </Text>
      }
      onPress={() => router.push('/archived')}
    />
  );
}

export function ChatListPane({ selectedId }: { selectedId?: string }): ReactNode {
  const { hasSidebar } = useLayoutMode();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const conversationIds = useChatIds((summary) =>
    isSearching ? matchesChatQuery(summary, query) : !summary.conversation.isArchived,
  );
  const archivedCount = useChatIds(({ conversation }) => conversation.isArchived).length;
  const hasNoChats = !isSearching && conversationIds.length + archivedCount === 0;

  function renderContent(): ReactNode {
    if (hasNoChats) {
      return (
        <StatusView
          icon={MessageCircle}
          title="No chats yet"
          description="Find someone by their handle and say hello."
          action={NEW_CHAT_BUTTON}
        />
      );
    }
    if (isSearching && conversationIds.length === 0) {
      return (
        <StatusView
          icon={SearchX}
          title="No chats match"
          description="Try another name, or start a new chat."
        />
      );
    }
    const header = !isSearching && archivedCount > 0 ? <ArchivedChatsRow chatCount={archivedCount} /> : null;
    return <ChatList conversationIds={conversationIds} selectedId={selectedId} header={header} />;
  }

  return (
    <>
      <Header
        title={hasSidebar ? 'Chats' : 'Fernline'}
        actions={!hasNoChats && <Button {...NEW_CHAT_BUTTON} variant="leaf" />}
      />
      <OfflineBanner />
      <HistoryBanner />
      <SearchField label="Search chats" value={query} onChangeText={setQuery} />
      {renderContent()}
    </>
  );
}
