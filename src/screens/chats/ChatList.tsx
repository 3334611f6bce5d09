import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SIZES } from '@/constants/layout';
import { ChatRow } from './ChatRow';

const LIST_STYLE = { flex: 1 };

interface ChatListProps {
  conversationIds: string[];
  selectedId?: string;
  header?: ReactElement | null;
}

/** The list gets ids only; each row observes its own chat. */
export function ChatList({ conversationIds, selectedId, header }: ChatListProps): ReactNode {
  return (
    <LegendList
      data={conversationIds}
      extraData={selectedId}
      keyExtractor={(id) => id}
      renderItem={({ item: id }) => <ChatRow conversationId={id} isSelected={id === selectedId} />}
      estimatedItemSize={SIZES.chatRow}
      recycleItems={false}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={LIST_STYLE}
    />
  );
}
