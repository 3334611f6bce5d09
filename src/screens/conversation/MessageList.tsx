import { LegendList } from '@legendapp/list/react-native';
import type { Conversation } from '@protocol/conversations';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { LoadingView, StatusView } from '@/components/layout/StatusView';
import { getClient } from '@/state/session/session-state';
import { useTimeline } from '@/state/timeline';
import { MessageRow } from './MessageRow';
import { useReadReceipts } from './use-read-receipts';

const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = { paddingVertical: 8 };
const ESTIMATED_ROW_HEIGHT = 44;

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const { messages, loadOlderMessages } = useTimeline(conversation.id);
  const lastIncoming = messages?.findLast(
    ({ senderId, seq }) => senderId !== getClient().userId && seq !== null,
  );
  useReadReceipts(conversation.id, lastIncoming?.seq ?? 0);

  if (!messages) return <LoadingView />;
  if (messages.length === 0)
    return <StatusView icon={Lock} title="Say hello" description="Messages here are end-to-end encrypted." />;
  return (
    <LegendList
      data={messages}
      extraData={conversation}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow message={item} conversation={conversation} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      onStartReached={loadOlderMessages}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      style={LIST_STYLE}
    />
  );
}
