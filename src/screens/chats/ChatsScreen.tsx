import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { ChatListPane } from './ChatListPane';

export function ChatsScreen(): ReactNode {
  // In the split view the shell shows the list, and this screen is the empty pane beside it.
  const { hasSplitView } = useLayoutMode();
  return (
    <Screen title="Chats" header={null} isFullWidth>
      {hasSplitView ? (
        <StatusView
          icon={Lock}
          title="Your people, on a private line"
          description="Only you and the people you write to can read your chats."
        />
      ) : (
        <ChatListPane />
      )}
    </Screen>
  );
}
