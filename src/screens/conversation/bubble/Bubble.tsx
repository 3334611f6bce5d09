import type { MessageContent } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LINK_CARD_WIDTH, LinkCard } from '@/components/links/LinkCard';
import { createMenuTriggerProps } from '@/components/popups/menu-trigger';
import { SIZES } from '@/constants/layout';
import { getMessageMediaWidth } from '@/lib/attachments/media-layout';
import { getMessageContent } from '@/lib/storage/stored-message';
import { BUBBLE_PADDING } from './bubble-layout';
import type { BubblePartProps } from './bubble-part-props';
import { BubbleAttachments } from './BubbleAttachments';
import { BubbleHeader } from './BubbleHeader';
import { BubbleText } from './BubbleText';

interface BubbleProps extends BubblePartProps {
  showsSenderName: boolean;
  maxWidth: number;
}

/** Text wraps to the width of the media or card above it. */
function getContentWidthLimit(content: MessageContent | null, availableWidth: number): number {
  const mediaWidth = getMessageMediaWidth(content?.attachments ?? [], availableWidth);
  return mediaWidth ?? (content?.linkPreview ? Math.min(LINK_CARD_WIDTH, availableWidth) : availableWidth);
}

export function Bubble({
  message,
  isOutgoing,
  showsSenderName,
  maxWidth,
  onOpenMenu,
}: BubbleProps): ReactNode {
  const content = getMessageContent(message);
  const availableWidth = maxWidth - 2 * BUBBLE_PADDING;
  const hasAttachments = Boolean(content?.attachments?.length);
  const menuTriggerProps = createMenuTriggerProps(onOpenMenu);
  const partProps = { message, isOutgoing, onOpenMenu };
  return (
    // Not one accessible element, so that screen readers reach the links and buttons inside.
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...menuTriggerProps}
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        { maxWidth: getContentWidthLimit(content, availableWidth) + 2 * BUBBLE_PADDING },
      ]}
    >
      <BubbleHeader {...partProps} showsSenderName={showsSenderName} />
      {content?.linkPreview && (
        <LinkCard content={content} isOutgoing={isOutgoing} menuTriggerProps={menuTriggerProps} />
      )}
      {hasAttachments && <BubbleAttachments {...partProps} maxWidth={availableWidth} />}
      {(!hasAttachments || content?.text !== '') && <BubbleText {...partProps} />}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    flexShrink: 1,
    padding: BUBBLE_PADDING,
    borderRadius: SIZES.bubbleRadius,
    _web: { cursor: 'auto', outlineStyle: 'none' },
  },
  outgoing: { borderBottomLeftRadius: SIZES.bubbleTailRadius, backgroundColor: theme.colors.outgoingBubble },
  incoming: { borderBottomRightRadius: SIZES.bubbleTailRadius, backgroundColor: theme.colors.incomingBubble },
}));
