import { useValue } from '@legendapp/state/react';
import Download from 'lucide-react-native/icons/download';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { saveAttachment } from '@/components/media/export-flows';
import { FileCard } from '@/components/media/FileCard';
import { MenuButton } from '@/components/popups/MenuButton';
import { Icon } from '@/components/primitives/Icon';
import { SIZES } from '@/constants/layout';
import { formatListTime } from '@/lib/text/time-labels';
import { truncateText } from '@/lib/text/truncate-text';
import type { VaultAttachment, VaultItem, VaultNote } from '@/lib/vault/vault-items';
import { coarseNow$ } from '@/state/connection';
import { editNote } from './NoteDialog';
import { confirmAndDeleteItem, exportNote } from './vault-flows';

const MAX_TITLE_GRAPHEMES = 100;

function ItemMenuButton({
  label,
  item,
  onExport,
}: {
  label: string;
  item: VaultItem;
  onExport(): unknown;
}): ReactNode {
  const actions = [
    { label: 'Save to device', icon: Download, onSelect: onExport },
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => confirmAndDeleteItem(item) },
  ];
  return <MenuButton label={label} actions={actions} />;
}

export function NoteRow({ note }: { note: VaultNote }): ReactNode {
  const now = useValue(coarseNow$);
  const [firstLine = ''] = truncateText(note.text, MAX_TITLE_GRAPHEMES).split('\n');
  return (
    <ListRow
      leading={
        <View style={styles.noteIcon}>
          <Icon glyph={StickyNote} color="accentText" />
        </View>
      }
      title={firstLine}
      subtitle={formatListTime(note.createdAt, now)}
      onPress={() => editNote(note)}
      actions={<ItemMenuButton label="Note options" item={note} onExport={() => exportNote(note)} />}
    />
  );
}

export function FileRow({ item }: { item: VaultAttachment }): ReactNode {
  return (
    <View style={styles.fileRow}>
      <View style={styles.fileCard}>
        <FileCard attachment={item.attachment} surface="page" />
      </View>
      <ItemMenuButton label="File options" item={item} onExport={() => saveAttachment(item.attachment)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  noteIcon: {
    // Aligns the title with the name on a file card.
    marginRight: -2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.highlight,
  },
  fileRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
  },
  fileCard: { flex: 1 },
}));
