import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FileCard } from '@/components/media/FileCard';
import { MediaGrid } from '@/components/media/MediaGrid';
import { createMenuTriggerProps, type Anchor, type MenuTriggerProps } from '@/components/popups/menu-trigger';
import { VoiceNotePlayer } from '@/components/voice/VoiceNotePlayer';
import { getMessageMediaWidth } from '@/lib/attachments/media-layout';
import { listSharedFiles, listSharedMedia, type SharedAttachment } from '@/lib/attachments/shared-items';
import { getMessageContent, type Message } from '@/lib/storage/stored-message';
import { useMessageUpload } from '@/state/blobs/transfers';
import { openChatViewer } from './open-chat-viewer';

const MAX_FILE_CARD_WIDTH = 340;

interface MessageAttachmentsProps {
  message: Message;
  isOutgoing: boolean;
  /** The space inside the bubble. */
  maxWidth: number;
  /** Shown at the end of the last file card or voice note. */
  footer?: ReactNode;
  onOpenMenu(anchor: Anchor, attachmentIndex?: number): unknown;
}

interface MessageFileProps extends Pick<MessageAttachmentsProps, 'isOutgoing' | 'footer'> {
  item: SharedAttachment;
  menuTriggerProps: MenuTriggerProps;
}

function MessageFile({
  item: { message, attachment },
  isOutgoing,
  ...cardProps
}: MessageFileProps): ReactNode {
  const upload = useMessageUpload(message, [attachment]);
  const surface = isOutgoing ? 'outgoingBubble' : 'incomingBubble';
  return <FileCard {...cardProps} attachment={attachment} surface={surface} upload={upload} />;
}

/** A message's photos and videos as one grid, followed by its files and voice notes. */
export function MessageAttachments({
  message,
  isOutgoing,
  maxWidth,
  footer,
  onOpenMenu,
}: MessageAttachmentsProps): ReactNode {
  const attachments = getMessageContent(message)?.attachments ?? [];
  const mediaItems = listSharedMedia(message);
  const fileItems = listSharedFiles(message);
  const voiceNotes = attachments.filter(({ kind }) => kind === 'voice');
  const media = mediaItems.map(({ attachment }) => attachment);
  const mediaWidth = getMessageMediaWidth(attachments, maxWidth);
  const mediaUpload = useMessageUpload(message, media);

  function getMenuTriggerProps(item: SharedAttachment | undefined): MenuTriggerProps {
    return createMenuTriggerProps((anchor) => onOpenMenu(anchor, item?.attachmentIndex));
  }

  return (
    <>
      {mediaWidth !== null && (
        <MediaGrid
          attachments={media}
          width={mediaWidth}
          upload={mediaUpload}
          getMenuTriggerProps={(index) => getMenuTriggerProps(mediaItems[index])}
          onOpen={(index) => mediaItems[index] && openChatViewer(mediaItems[index], 'conversation')}
        />
      )}
      {fileItems.map((item) => (
        <View
          key={item.key}
          style={[styles.file, { maxWidth: mediaWidth ?? Math.min(maxWidth, MAX_FILE_CARD_WIDTH) }]}
        >
          <MessageFile
            item={item}
            isOutgoing={isOutgoing}
            footer={item === fileItems.at(-1) && voiceNotes.length === 0 && footer}
            menuTriggerProps={getMenuTriggerProps(item)}
          />
        </View>
      ))}
      {voiceNotes.map((attachment, index) => (
        <VoiceNotePlayer key={index} attachment={attachment} isOutgoing={isOutgoing} />
      ))}
      {footer && voiceNotes.length > 0 ? <View style={styles.voiceFooter}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  file: { minWidth: 180, paddingHorizontal: 10, paddingVertical: 4 },
  voiceFooter: { alignItems: 'flex-end', paddingRight: 8, paddingBottom: 2 },
});
