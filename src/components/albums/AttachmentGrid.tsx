import { LegendList } from '@legendapp/list/react-native';
import type { Attachment } from '@protocol/message-content';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MediaTile } from '../media/MediaTile';
import { createMenuTriggerProps } from '../popups/menu-trigger';
import { showMenu, type MenuAction } from '../popups/show-menu';
import { openMediaViewer } from '../viewer/open-media-viewer';

const COLUMN_COUNT = 3;
const TILE_PADDING = 1;
const FILL_STYLE = { flex: 1 };
const TILE_STYLE = { padding: TILE_PADDING };

interface AttachmentGridProps {
  attachments: Attachment[];
  header?: ReactElement;
  /** Offered on long-press and in the viewer. `onSelect` resolves to whether the attachment was removed. */
  removeAction: Omit<MenuAction, 'onSelect'> & { onSelect(attachment: Attachment): Promise<boolean> };
}

/** A scrolling grid of a user's own photos and videos, which open in the viewer. */
export function AttachmentGrid({ attachments, header, removeAction }: AttachmentGridProps): ReactNode {
  const [width, setWidth] = useState(0);
  const cellSize = width / COLUMN_COUNT;
  const tileSize = cellSize - 2 * TILE_PADDING;

  function listActions(index: number, onRemoved?: () => void): MenuAction[] {
    const attachment = attachments[index];
    if (!attachment) return [];
    const onSelect = async (): Promise<void> => {
      if (await removeAction.onSelect(attachment)) onRemoved?.();
    };
    return [{ ...removeAction, onSelect }];
  }

  return (
    <View
      style={FILL_STYLE}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LegendList
          data={attachments}
          extraData={listActions}
          key={width}
          keyExtractor={({ blob }) => blob.blobId}
          numColumns={COLUMN_COUNT}
          estimatedItemSize={cellSize}
          recycleItems={false}
          ListHeaderComponent={header}
          style={FILL_STYLE}
          renderItem={({ item, index }) => (
            <View style={TILE_STYLE}>
              <MediaTile
                attachment={item}
                width={tileSize}
                height={tileSize}
                onOpen={() => openMediaViewer({ attachments, initialIndex: index, getActions: listActions })}
                menuTriggerProps={createMenuTriggerProps((anchor) =>
                  showMenu({ label: 'Item actions', anchor, actions: listActions(index) }),
                )}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}
