import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { DeliveryIcon } from '@/components/messages/DeliveryIcon';
import { getDirectionStyle } from '@/components/messages/direction-style';
import { MessageSnippet } from '@/components/messages/MessageSnippet';
import { Text, type TextProps } from '@/components/primitives/Text';
import type { ChatSummary } from '@/lib/conversations/chat-summaries';
import { getDeliveryState } from '@/lib/conversations/conversation-status';
import { PLACEHOLDER_TEXTS, toSnippet } from '@/lib/messages/describe-message';
import { useIsUserBlocked } from '@/state/account';
import { isDraftEmpty, useDraft, type Draft } from '@/state/conversation/drafts';
import { useSenderName } from '@/state/conversation/use-sender-name';
import { getClient } from '@/state/session/session-state';

const READ_TEXT_PROPS = { variant: 'small', color: 'secondaryText' } as const;
const UNREAD_TEXT_PROPS = { variant: 'smallStrong', color: 'text' } as const;

function PreviewText({ children }: { children: string }): ReactNode {
  return (
    <Text {...READ_TEXT_PROPS} numberOfLines={1} style={[styles.text, getDirectionStyle(children)]}>
      {children}
    </Text>
  );
}

function DraftPreview({ draft }: { draft: Draft }): ReactNode {
  return (
    <>
      <Text variant="small" color="danger">
        Draft:
      </Text>
      <PreviewText>{toSnippet(draft.text) || 'Reply'}</PreviewText>
    </>
  );
}

function SenderPrefix({ senderId, ...textProps }: { senderId: string } & TextProps): ReactNode {
  const name = useSenderName(senderId);
  return <Text {...textProps} numberOfLines={1} style={styles.sender}>{`${name}:`}</Text>;
}

export function ChatPreview({
  summary: { conversation, lastMessage, unreadCount },
}: {
  summary: ChatSummary;
}): ReactNode {
  const draft = useDraft(conversation.id);
  const isSenderBlocked = useIsUserBlocked(lastMessage?.senderId);
  const isGroup = conversation.kind === 'group';

  if (!isDraftEmpty(draft)) return <DraftPreview draft={draft} />;
  if (!lastMessage) return <PreviewText>No messages on this device yet</PreviewText>;
  if (isGroup && isSenderBlocked) return <PreviewText>{PLACEHOLDER_TEXTS.blocked}</PreviewText>;

  const isOutgoing = lastMessage.senderId === getClient().userId;
  const textProps = unreadCount > 0 ? UNREAD_TEXT_PROPS : READ_TEXT_PROPS;
  return (
    <>
      {isOutgoing && lastMessage.body.type === 'content' && (
        <DeliveryIcon state={getDeliveryState(lastMessage, conversation)} />
      )}
      {isGroup && !isOutgoing && <SenderPrefix senderId={lastMessage.senderId} {...textProps} />}
      <MessageSnippet message={lastMessage} {...textProps} />
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, sender: { flexShrink: 0, maxWidth: '45%' } });
