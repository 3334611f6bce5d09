import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useHover } from '@/components/popups/HoverButton';
import { Text } from '@/components/primitives/Text';
import { ReactionChips } from '@/components/reactions/ReactionChips';
import { SIZES } from '@/constants/layout';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';
import { switchToReply } from '../composer/composer-modes';
import { useMessageMenu } from '../menu/use-message-menu';
import { Bubble } from './Bubble';
import { AVATAR_COLUMN_WIDTH, useMaxBubbleWidth } from './bubble-layout';
import { RowActions } from './RowActions';
import { SELECTION_COLUMN_WIDTH, SelectionOverlay } from './SelectionOverlay';
import { SenderAvatar } from './Sender';
import { SwipeToReply } from './SwipeToReply';

interface MessageRowProps {
  message: Message;
  isRunStart: boolean;
  isRunEnd: boolean;
}

export function MessageRow({ message, isRunStart, isRunEnd }: MessageRowProps): ReactNode {
  const state = useConversationState();
  const { id, senderId, failure } = message;
  const isOutgoing = senderId === getClient().userId;
  const showsSender = state.isGroup && !isOutgoing;
  const maxWidth = useMaxBubbleWidth(showsSender);
  const openMenu = useMessageMenu(message);
  const { isHovered, hoverProps } = useHover();
  const isHighlighted = useValue(() => state.timeline.highlightedId$.get() === id);
  const isSelecting = useValue(() => state.selectedIds$.get().length > 0);
  const isWritable = useValue(() => state.getReadOnlyReason() === null);
  const canReply = isWritable && !isSelecting && message.body.type === 'content';
  const startReply = (): Promise<void> => switchToReply(state, { messageId: id });
  const indent = (showsSender ? AVATAR_COLUMN_WIDTH : 0) + (isSelecting ? SELECTION_COLUMN_WIDTH : 0);

  return (
    <View role="article" aria-current={isHighlighted} {...hoverProps} style={isRunStart && styles.runStart}>
      <SwipeToReply isEnabled={canReply} onReply={startReply}>
        <View style={styles.content(isOutgoing, indent)}>
          {isHighlighted && <View style={styles.highlight} />}
          <View style={isOutgoing ? styles.outgoingLine : styles.incomingLine}>
            {showsSender && isRunEnd && <SenderAvatar senderId={senderId} />}
            <Bubble
              message={message}
              isOutgoing={isOutgoing}
              showsSenderName={showsSender && isRunStart}
              maxWidth={maxWidth}
              onOpenMenu={openMenu}
            />
            {!isSelecting && (
              <RowActions
                message={message}
                isOutgoing={isOutgoing}
                isHovered={isHovered}
                onOpenMenu={openMenu}
                onReply={canReply ? startReply : undefined}
              />
            )}
          </View>
          {message.reactions && <ReactionChips message={message} />}
          {failure && (
            <Text role="alert" variant="caption" color="danger" style={styles.failure}>
              {failure.message}
            </Text>
          )}
          {isSelecting && <SelectionOverlay message={message} />}
        </View>
      </SwipeToReply>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  runStart: { paddingTop: 7 },
  content: (isOutgoing: boolean, indent: number) => ({
    alignItems: isOutgoing ? 'flex-end' : 'flex-start',
    paddingTop: 1,
    paddingBottom: 2,
    paddingLeft: SIZES.conversationGutter + indent,
    paddingRight: SIZES.conversationGutter,
  }),
  highlight: {
    position: 'absolute',
    top: -2,
    right: 0,
    bottom: -1,
    left: 0,
    opacity: 0.22,
    backgroundColor: theme.colors.accent,
  },
  incomingLine: { alignSelf: 'stretch', flexDirection: 'row' },
  outgoingLine: { alignSelf: 'stretch', flexDirection: 'row-reverse' },
  failure: { marginTop: 2 },
}));
