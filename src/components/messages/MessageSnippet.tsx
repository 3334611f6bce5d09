import FileText from 'lucide-react-native/icons/file-text';
import ImageGlyph from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { getDisplayKind } from '@/lib/attachments/attachment-kind';
import { describeMessage, getLeadAttachment } from '@/lib/messages/describe-message';
import type { Message } from '@/lib/storage/stored-message';
import { Icon } from '../primitives/Icon';
import { Text, type TextProps } from '../primitives/Text';
import { getDirectionStyle } from './direction-style';

const KIND_GLYPHS = { photo: ImageGlyph, video: Video, file: FileText, voice: Mic };
const FILL_STYLE = { flexGrow: 1, flexShrink: 1 };

/** One line that stands for a message. Its parent lays out the icon and the text as a row. */
export function MessageSnippet({
  message,
  ...textProps
}: { message: Message } & Pick<TextProps, 'variant' | 'color'>): ReactNode {
  const attachment = getLeadAttachment(message);
  const description = describeMessage(message);
  return (
    <>
      {attachment && (
        <Icon glyph={KIND_GLYPHS[getDisplayKind(attachment)]} size={15} color={textProps.color} />
      )}
      <Text {...textProps} numberOfLines={1} style={[FILL_STYLE, getDirectionStyle(description)]}>
        {description}
      </Text>
    </>
  );
}
