import { useValue } from '@legendapp/state/react';
import { useEffect, useState, type ReactNode } from 'react';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import { showViewerPopup } from '@/components/viewer/open-media-viewer';
import { listSharedMedia, type SharedAttachment } from '@/lib/attachments/shared-items';
import { getMessageContent } from '@/lib/storage/stored-message';
import { formatClockTime, formatDayLabel } from '@/lib/text/time-labels';
import { useMediaAround } from '@/state/blobs/shared-items';
import { coarseNow$ } from '@/state/connection';
import { useProfile } from '@/state/profiles';
import { getClient } from '@/state/session/session-state';
import { listMediaActions, type MediaOrigin } from './shared-item-actions';

interface ChatViewerProps {
  initialItem: SharedAttachment;
  origin: MediaOrigin;
  onClose(): void;
}

function formatSubtitle({ key, message }: SharedAttachment, now: number): string {
  const time = `${formatDayLabel(message.sentAt, now)}, ${formatClockTime(message.sentAt)}`;
  const keys = listSharedMedia(message).map((item) => item.key);
  return keys.length > 1 ? `${time} · ${keys.indexOf(key) + 1} of ${keys.length}` : time;
}

function ChatViewer({ initialItem, origin, onClose }: ChatViewerProps): ReactNode {
  const [selected, setSelected] = useState(initialItem);
  const { senderId } = selected.message;
  const sender = useProfile(senderId);
  const now = useValue(coarseNow$);
  const items = useMediaAround(selected.message).map((item) => ({
    ...item,
    caption: getMessageContent(item.message)?.text,
  }));
  const current = items.find(({ key }) => key === selected.key);
  const isDeleted = current === undefined;
  useEffect(() => {
    if (isDeleted) onClose();
  }, [isDeleted, onClose]);
  if (isDeleted) return null;

  return (
    <MediaViewer
      items={items}
      current={current}
      title={senderId === getClient().userId ? 'You' : (sender?.displayName ?? '')}
      subtitle={formatSubtitle(current, now)}
      actions={listMediaActions(current, origin)}
      onSelect={(item) => setSelected(item)}
      onClose={onClose}
    />
  );
}

/** Opens the viewer at one photo or video, from which it swipes through the rest of the chat's. */
export function openChatViewer(initialItem: SharedAttachment, origin: MediaOrigin): Promise<void> {
  return showViewerPopup((closeViewer) => (
    <ChatViewer initialItem={initialItem} origin={origin} onClose={closeViewer} />
  ));
}
