import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { MeasuredView } from '@/components/layout/MeasuredView';
import { MediaTile } from '@/components/media/MediaTile';
import { createMenuTriggerProps } from '@/components/popups/menu-trigger';
import { showMenu } from '@/components/popups/show-menu';
import { TILE_GAP } from '@/lib/attachments/media-layout';
import type { SharedAttachment } from '@/lib/attachments/shared-items';
import { MEDIA_SOURCE } from '@/state/blobs/shared-items';
import { openChatViewer } from './open-chat-viewer';
import { listMediaActions } from './shared-item-actions';
import { SharedItemList } from './SharedItemList';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;
const EMPTY_STATE = {
  icon: Images,
  title: 'No photos or videos yet',
  description: 'Those sent in this chat appear here.',
};

function SharedMediaTile({ item, size }: { item: SharedAttachment; size: number }): ReactNode {
  return (
    <MediaTile
      attachment={item.attachment}
      width={size}
      height={size}
      menuTriggerProps={createMenuTriggerProps((anchor) =>
        showMenu({ label: 'Photo or video', anchor, actions: listMediaActions(item, 'chatMedia') }),
      )}
      onOpen={() => openChatViewer(item, 'chatMedia')}
    />
  );
}

export function MediaSection({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <MeasuredView>
      {({ width }) => {
        const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
        const tileSize = (width - TILE_GAP * (columnCount - 1)) / columnCount;
        return (
          <SharedItemList
            conversationId={conversationId}
            source={MEDIA_SOURCE}
            emptyState={EMPTY_STATE}
            columnCount={columnCount}
            estimatedRowHeight={tileSize}
            renderItem={(item) => <SharedMediaTile key={item.key} item={item} size={tileSize} />}
          />
        );
      }}
    </MeasuredView>
  );
}
