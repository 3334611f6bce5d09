import type { ReactNode } from 'react';
import { DeliveryIcon } from '@/components/messages/DeliveryIcon';
import { MessageSnippet } from '@/components/messages/MessageSnippet';
import { Text } from '@/components/primitives/Text';
import type { ChatSummary } from '@/lib/conversations/chat-summaries';
import { getDeliveryState } from '@/lib/conversations/conversation-status';
import { getClient } from '@/state/session/session-state';

export function ChatPreview({
  summary: { conversation, lastMessage, unreadCount },
}: {
  summary: ChatSummary;
}): ReactNode {
  if (!lastMessage) {
    return (
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        No messages on this device yet
      </Text>
    );
  }
  const hasTicks = lastMessage.senderId === getClient().userId && lastMessage.body.type === 'content';
  return (
    <>
      {hasTicks && <DeliveryIcon state={getDeliveryState(lastMessage, conversation)} />}
      <MessageSnippet
        message={lastMessage}
        variant={unreadCount > 0 ? 'smallStrong' : 'small'}
        color={unreadCount > 0 ? 'text' : 'secondaryText'}
      />
    </>
  );
}
