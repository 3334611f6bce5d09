import type { Conversation } from '@protocol/conversations';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DeliveryIcon } from '@/components/messages/DeliveryIcon';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { getDeliveryState } from '@/lib/conversations/conversation-status';
import { PLACEHOLDER_TEXTS } from '@/lib/messages/describe-message';
import { retryMessage } from '@/lib/messages/message-actions';
import type { Message } from '@/lib/storage/stored-message';
import { formatClockTime } from '@/lib/text/time-labels';
import { getClient } from '@/state/session/session-state';
import { showErrorToast } from '@/state/toast';
import { DeviceNoticeLine } from './DeviceNoticeLine';

export function MessageRow({
  message,
  conversation,
}: {
  message: Message;
  conversation: Conversation;
}): ReactNode {
  const { body, failure } = message;
  if (body.type === 'notice')
    return body.notice.type === 'deviceAdded' && <DeviceNoticeLine notice={body.notice} />;

  const isOutgoing = message.senderId === getClient().userId;
  return (
    <View role="article" style={[styles.row, isOutgoing && styles.outgoingRow]}>
      <View style={styles.bubbleLine}>
        {failure && (
          <IconButton
            label="Retry"
            icon={RotateCw}
            color="danger"
            onPress={() => retryMessage(getClient(), message.id).catch(showErrorToast)}
          />
        )}
        <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
          <Text color={isOutgoing ? 'onOutgoingBubble' : 'text'} style={styles.text}>
            {body.type === 'content' ? body.content.text : PLACEHOLDER_TEXTS[body.type]}
          </Text>
          <View style={styles.status}>
            <Text variant="timestamp" color={isOutgoing ? 'onOutgoingBubble' : 'secondaryText'}>
              {formatClockTime(message.sentAt)}
            </Text>
            {isOutgoing && <DeliveryIcon state={getDeliveryState(message, conversation)} isOnBubble />}
          </View>
        </View>
      </View>
      {failure && (
        <Text role="alert" variant="caption" color="danger">
          {failure.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: 'flex-start', gap: 2, paddingHorizontal: SIZES.conversationGutter, paddingVertical: 3 },
  outgoingRow: { alignItems: 'flex-end' },
  bubbleLine: { flexDirection: 'row', alignItems: 'center', maxWidth: '82%' },
  bubble: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 12,
    maxWidth: SIZES.bubbleMaxWidth,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: SIZES.bubbleRadius,
  },
  outgoingBubble: {
    borderBottomLeftRadius: SIZES.bubbleTailRadius,
    backgroundColor: theme.colors.outgoingBubble,
  },
  incomingBubble: {
    borderBottomRightRadius: SIZES.bubbleTailRadius,
    backgroundColor: theme.colors.incomingBubble,
  },
  text: { maxWidth: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: 'auto' },
}));
