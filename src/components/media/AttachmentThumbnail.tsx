import type { Attachment } from '@protocol/message-content';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getPreviewImage } from '@/lib/attachments/attachment-kind';
import { Icon } from '../primitives/Icon';
import { AttachmentImage } from './AttachmentImage';
import { getFileGlyph } from './file-glyph';

/** A passive square that stands for an attachment. */
export function AttachmentThumbnail({
  attachment,
  size,
}: {
  attachment: Attachment;
  size: number;
}): ReactNode {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {getPreviewImage(attachment) ? (
        <AttachmentImage attachment={attachment} />
      ) : (
        <Icon
          glyph={attachment.kind === 'voice' ? Mic : getFileGlyph(attachment.mimeType)}
          size={size / 2}
          color="secondaryText"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.highlight },
}));
