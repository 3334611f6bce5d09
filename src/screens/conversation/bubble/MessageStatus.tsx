import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DELIVERY_ICON_SIZE, DeliveryIcon } from '@/components/messages/DeliveryIcon';
import { Text } from '@/components/primitives/Text';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { getDeliveryState } from '@/lib/conversations/conversation-status';
import { isMessageSaved } from '@/lib/messages/message-actions';
import type { Message } from '@/lib/storage/stored-message';
import { formatClockTime } from '@/lib/text/time-labels';
import { getTextScale } from '@/platform/text-scale';
import { useConversationState } from '@/state/conversation/conversation-state';
import { MESSAGE_MENU_LABEL } from '../menu/use-message-menu';
import type { BubblePartProps } from './bubble-part-props';

const EDITED_LABEL = 'Edited';
const CHARACTER_WIDTH = 6.2;
const ITEM_GAP = 4;
const GAP_AFTER_TEXT = 10;
const MENU_ACTIONS = [{ name: 'openMenu', label: MESSAGE_MENU_LABEL }];
// A screen reader's action has no pointer position.
const MENU_ACTION_ANCHOR = { x: Infinity, y: Infinity };

function hasDeliveryIcon({ body }: Message, isOutgoing: boolean): boolean {
  return isOutgoing && body.type === 'content';
}

function LiveDeliveryIcon({ message }: { message: Message }): ReactNode {
  const state = useConversationState();
  const deliveryState = useValue(() => getDeliveryState(message, state.getConversation()));
  // The pending clock promises that the message survives a restart.
  if (!isMessageSaved(message)) return <View style={styles.iconPlaceholder} />;
  return <DeliveryIcon state={deliveryState} isOnBubble />;
}

/** Ends a text, and reserves room for the status on its last line. Measuring instead would shift the list. */
export function StatusSpacer({ message, isOutgoing }: BubblePartProps): ReactNode {
  const characterCount =
    formatClockTime(message.sentAt).length + (message.textEdit ? EDITED_LABEL.length : 0);
  const textWidth = characterCount * CHARACTER_WIDTH * getTextScale();
  const iconWidth = hasDeliveryIcon(message, isOutgoing) ? ITEM_GAP + DELIVERY_ICON_SIZE : 0;
  return <View style={{ width: Math.ceil(GAP_AFTER_TEXT + textWidth + iconWidth), height: 1 }} />;
}

/** The edited mark, the time and the delivery state. The time also offers the menu to screen readers on phones. */
export function MessageStatus({
  message,
  isOutgoing,
  onOpenMenu,
  isOnMedia = false,
}: BubblePartProps & { isOnMedia?: boolean }): ReactNode {
  const color = isOutgoing || isOnMedia ? 'white' : 'secondaryText';
  return (
    <View style={styles.status}>
      {message.textEdit && (
        <Text variant="timestamp" color={color}>
          {EDITED_LABEL}
        </Text>
      )}
      <Text
        accessible
        variant="timestamp"
        color={color}
        maxScale={isOnMedia ? MAX_BAR_SCALE : undefined}
        accessibilityActions={MENU_ACTIONS}
        onAccessibilityAction={() => onOpenMenu(MENU_ACTION_ANCHOR)}
      >
        {formatClockTime(message.sentAt)}
      </Text>
      {hasDeliveryIcon(message, isOutgoing) && <LiveDeliveryIcon message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: ITEM_GAP, _web: { userSelect: 'none' } },
  iconPlaceholder: { width: DELIVERY_ICON_SIZE },
});
