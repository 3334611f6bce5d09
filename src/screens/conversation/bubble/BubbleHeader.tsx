import type { ReplyTarget } from '@protocol/message-content';
import Forward from 'lucide-react-native/icons/forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { createMenuTriggerProps } from '@/components/popups/menu-trigger';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { getMessageContent } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { useQuote } from '@/state/conversation/use-quote';
import { showErrorToast } from '@/state/toast';
import { Quote } from '../Quote';
import { TEXT_INSET } from './bubble-layout';
import type { BubblePartProps } from './bubble-part-props';
import { SenderName } from './Sender';

function ForwardedLabel({ isOutgoing }: { isOutgoing: boolean }): ReactNode {
  const color = isOutgoing ? 'onOutgoingBubble' : 'secondaryText';
  return (
    <View style={styles.forwarded}>
      <Icon glyph={Forward} size={13} color={color} />
      <Text variant="caption" color={color}>
        Forwarded
      </Text>
    </View>
  );
}

function BubbleQuote({
  message,
  replyTo,
  isOutgoing,
  onOpenMenu,
}: BubblePartProps & { replyTo: ReplyTarget }): ReactNode {
  const { timeline } = useConversationState();
  const quote = useQuote(replyTo.messageId);
  const frame = (
    <Quote
      quote={quote}
      attachmentIndex={replyTo.attachmentIndex}
      surface={isOutgoing ? 'outgoing' : 'incoming'}
    />
  );
  if (quote?.status !== 'available') return <View style={styles.quote}>{frame}</View>;
  return (
    <Touchable
      feedback="fade"
      accessibilityHint="Goes to the original message"
      {...createMenuTriggerProps(onOpenMenu)}
      onPress={() => timeline.followQuote(message, replyTo.messageId).catch(showErrorToast)}
      style={styles.quote}
    >
      {frame}
    </Touchable>
  );
}

/** What stands above a bubble's content: the sender's name, the Forwarded label and the quote. */
export function BubbleHeader({
  showsSenderName,
  ...partProps
}: BubblePartProps & { showsSenderName: boolean }): ReactNode {
  const { message, isOutgoing } = partProps;
  const { isForwarded, replyTo, attachments, linkPreview } = getMessageContent(message) ?? {};
  if (!showsSenderName && !isForwarded && !replyTo) return null;
  const isAboveText = !attachments?.length && !linkPreview;
  return (
    <View style={[styles.header, isAboveText && styles.headerAboveText]}>
      {showsSenderName && <SenderName senderId={message.senderId} />}
      {isForwarded && <ForwardedLabel isOutgoing={isOutgoing} />}
      {replyTo && <BubbleQuote {...partProps} replyTo={replyTo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: TEXT_INSET, paddingTop: 4, marginBottom: 3 },
  headerAboveText: { marginBottom: -3 },
  forwarded: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  quote: { minWidth: 140, marginTop: 1, marginBottom: 3 },
});
