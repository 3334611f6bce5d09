import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { getMessageContent } from '@/lib/storage/stored-message';
import { MessageAttachments } from '../../chat-media/MessageAttachments';
import type { BubblePartProps } from './bubble-part-props';
import { MessageStatus } from './MessageStatus';

/** Without a caption, the attachments also carry the message's time and delivery state. */
export function BubbleAttachments({
  maxWidth,
  ...partProps
}: BubblePartProps & { maxWidth: number }): ReactNode {
  const { text = '', attachments = [] } = getMessageContent(partProps.message) ?? {};
  const hasCaption = text !== '';
  const endsWithMedia = attachments.every(isVisualMedia);
  return (
    <View>
      <MessageAttachments
        {...partProps}
        maxWidth={maxWidth}
        footer={!hasCaption && !endsWithMedia ? <MessageStatus {...partProps} /> : undefined}
      />
      {!hasCaption && endsWithMedia && (
        <View style={styles.statusOverlay}>
          <MessageStatus {...partProps} isOnMedia />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  statusOverlay: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: theme.colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
