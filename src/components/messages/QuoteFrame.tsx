import type { Attachment } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/constants/theme';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { Text } from '../primitives/Text';
import { getDirectionStyle } from './direction-style';

const THUMBNAIL_SIZE = 44;

const SURFACE_COLORS = {
  page: { background: 'highlight', bar: 'accentText', text: 'text' },
  incoming: { background: 'incomingInset', bar: 'accentText', text: 'text' },
  outgoing: { background: 'outgoingInset', bar: 'onOutgoingBubble', text: 'onOutgoingBubble' },
} satisfies Record<string, Record<string, ColorName>>;
export type QuoteSurface = keyof typeof SURFACE_COLORS;

interface QuoteFrameProps {
  title?: string;
  snippet: string;
  /** A photo or video is shown as a thumbnail. */
  attachment?: Attachment;
  /** What the frame is drawn on. */
  surface?: QuoteSurface;
}

export function QuoteFrame({ title, snippet, attachment, surface = 'page' }: QuoteFrameProps): ReactNode {
  const color = SURFACE_COLORS[surface].text;
  return (
    <View style={styles.frame(surface)}>
      <View style={styles.bar(surface)} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="quote" color={color} numberOfLines={1} style={getDirectionStyle(snippet)}>
          {snippet}
        </Text>
      </View>
      {attachment && isVisualMedia(attachment) && (
        <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (surface: QuoteSurface) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: 10,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: theme.colors[SURFACE_COLORS[surface].background],
  }),
  bar: (surface: QuoteSurface) => ({
    width: 3,
    alignSelf: 'stretch',
    backgroundColor: theme.colors[SURFACE_COLORS[surface].bar],
  }),
  texts: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4 },
  title: { textAlign: 'left' },
}));
