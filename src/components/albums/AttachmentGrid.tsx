import { splitIntoChunks } from '@protocol/collections';
import type { Attachment } from '@protocol/message-content';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TILE_GAP } from '@/lib/attachments/media-layout';
import { MeasuredView } from '../layout/MeasuredView';
import { MediaTile } from '../media/MediaTile';
import { createMenuTriggerProps } from '../popups/menu-trigger';
import { showMenu, type MenuAction } from '../popups/show-menu';
import { openMediaViewer } from '../viewer/open-media-viewer';

const COLUMN_COUNT = 3;
// Every rendered tile holds a decrypted file.
const RENDERED_SCREEN_COUNT = 3;

interface AttachmentGridProps {
  attachments: Attachment[];
  /** Keyed elements above the grid. Like its rows, they are rendered only near the screen. */
  leadingRows?: ReactElement[];
  /** Offered on long-press and in the viewer. `onSelect` resolves to whether the attachment was removed. */
  removeAction: Pick<MenuAction, 'label' | 'icon'> & { onSelect(attachment: Attachment): Promise<boolean> };
}

/**
 * A scrolling grid of a user's own photos and videos, which open in the viewer. It uses FlatList because
 * LegendList, in a browser, retains the props of the page's first list, which would outlive a vault lock.
 */
export function AttachmentGrid({
  attachments,
  leadingRows = [],
  removeAction,
}: AttachmentGridProps): ReactNode {
  function listActions(index: number, onRemoved?: () => void): MenuAction[] {
    const attachment = attachments[index];
    async function removeAttachment(): Promise<void> {
      if (attachment && (await removeAction.onSelect(attachment))) onRemoved?.();
    }
    return [{ ...removeAction, isDestructive: true, onSelect: removeAttachment }];
  }

  function renderTile(attachment: Attachment, gridWidth: number): ReactNode {
    const index = attachments.indexOf(attachment);
    const tileSize = (gridWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
    return (
      <MediaTile
        key={attachment.blob.blobId}
        attachment={attachment}
        width={tileSize}
        height={tileSize}
        onOpen={() => openMediaViewer({ attachments, initialIndex: index, getActions: listActions })}
        menuTriggerProps={createMenuTriggerProps((anchor) =>
          showMenu({ label: 'Photo or video', anchor, actions: listActions(index) }),
        )}
      />
    );
  }

  return (
    <MeasuredView>
      {({ width }) => (
        <FlatList
          data={[...leadingRows, ...splitIntoChunks(attachments, COLUMN_COUNT)]}
          // By index, so that an added photo remounts only the tile that it pushes into each next row.
          keyExtractor={(row, index) => `${Array.isArray(row) ? index - leadingRows.length : row.key}`}
          renderItem={({ item: row }) =>
            Array.isArray(row) ? (
              <View style={styles.row}>{row.map((attachment) => renderTile(attachment, width))}</View>
            ) : (
              row
            )
          }
          windowSize={RENDERED_SCREEN_COUNT}
          style={styles.list}
        />
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
