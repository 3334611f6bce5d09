import type { Attachment } from '@protocol/message-content';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AttachmentGrid } from '@/components/albums/AttachmentGrid';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import type { VaultItem } from '@/lib/vault/vault-items';
import { confirmAndDeleteItem } from './vault-flows';
import { FileRow, NoteRow } from './VaultItemRows';

/** An empty section has no heading. */
function renderHeading(title: string, sectionItems: VaultItem[]): ReactElement[] {
  return sectionItems.length > 0 ? [<SectionHeading key={title}>{title}</SectionHeading>] : [];
}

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
      leadingRows={[
        ...renderHeading('Notes', notes),
        ...notes.map((note) => <NoteRow key={note.id} note={note} />),
        ...renderHeading('Files', fileItems),
        ...fileItems.map((item) => <FileRow key={item.id} item={item} />),
        ...renderHeading('Photos and videos', mediaItems),
        <View key="gap" style={styles.gap} />,
      ]}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: 8 } });
