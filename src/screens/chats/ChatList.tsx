import type { ReactElement, ReactNode } from 'react';
import { VirtualList } from '@/components/layout/VirtualList';
import { SIZES } from '@/constants/layout';
import { ChatRow } from './ChatRow';

interface ChatListProps {
  conversationIds: string[];
  selectedId?: string;
  header?: ReactElement | null;
}

/** The list gets ids only; each row observes its own chat. */
export function ChatList({ conversationIds, selectedId, header }: ChatListProps): ReactNode {
  return (
    <VirtualList
      data={conversationIds}
      extraData={selectedId}
      keyExtractor={(id) => id}
      renderItem={({ item: id }) => <ChatRow conversationId={id} isSelected={id === selectedId} />}
      estimatedItemSize={SIZES.chatRow}
      ListHeaderComponent={header}
    />
  );
}
