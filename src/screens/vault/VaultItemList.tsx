import type { Attachment } from '@protocol/message-content';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AttachmentGrid } from '@/components/albums/AttachmentGrid';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import type { VaultItem } from '@/lib/vault/vault-items';
import { confirmAndDeleteItem } from './vault-flows';
import { FileRow, NoteRow } from './VaultItemRows';

export function VaultItemList({ items }: { items: VaultItem[] }): ReactNode {
  const notes = items.filter((item) => item.type === 'note');
  const attachmentItems = items.filter((item) => item.type === 'attachment');
  const fileItems = attachmentItems.filter(({ attachment }) => !isVisualMedia(attachment));
  const mediaItems = attachmentItems.filter(({ attachment }) => isVisualMedia(attachment));

  async function deleteMedia(attachment: Attachment): Promise<boolean> {
    const item = mediaItems.find((mediaItem) => mediaItem.attachment === attachment);
    return item !== undefined && confirmAndDeleteItem(item);
  }

  return (
    <AttachmentGrid
      attachments={mediaItems.map(({ attachment }) => attachment)}
      removeAction={{ label: 'Delete', icon: Trash, onSelect: deleteMedia }}
      header={
        <View style={styles.header}>
          {notes.length > 0 && <SectionHeading>Notes</SectionHeading>}
          {notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
          {fileItems.length > 0 && <SectionHeading>Files</SectionHeading>}
          {fileItems.map((item) => (
            <FileRow key={item.id} item={item} />
          ))}
          {mediaItems.length > 0 && <SectionHeading>Photos and videos</SectionHeading>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
