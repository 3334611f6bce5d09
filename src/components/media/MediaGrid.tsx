import type { Attachment } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layOutTileRows, TILE_GAP } from '@/lib/attachments/media-layout';
import type { Transfer } from '@/state/blobs/transfers';
import type { MenuTriggerProps } from '../popups/menu-trigger';
import { MediaOverlay } from './MediaOverlay';
import { MediaTile } from './MediaTile';
import { ProgressButton } from './ProgressButton';

interface MediaGridProps {
  /** Photos and videos, in order. */
  attachments: Attachment[];
  width: number;
  upload?: Transfer | null;
  getMenuTriggerProps?(index: number): MenuTriggerProps;
  onOpen(index: number): void;
}

export function MediaGrid({
  attachments,
  width,
  upload,
  getMenuTriggerProps,
  onOpen,
}: MediaGridProps): ReactNode {
  const rows = layOutTileRows(attachments, width);
  const shownCount = rows.reduce((count, { tileCount }) => count + tileCount, 0);
  return (
    <View style={[styles.grid, { width }]}>
      {rows.map(({ firstIndex, tileCount, tileSize }) => (
        <View key={firstIndex} style={styles.row}>
          {attachments.slice(firstIndex, firstIndex + tileCount).map((attachment, columnIndex) => {
            const index = firstIndex + columnIndex;
            return (
              <MediaTile
                key={index}
                attachment={attachment}
                {...tileSize}
                overflowCount={index === shownCount - 1 ? attachments.length - shownCount : 0}
                isUploading={Boolean(upload)}
                menuTriggerProps={getMenuTriggerProps?.(index)}
                onOpen={() => onOpen(index)}
              />
            );
          })}
        </View>
      ))}
      {upload && (
        <MediaOverlay>
          <ProgressButton transfer={upload} />
        </MediaOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP, borderRadius: 16, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
