import type { Attachment } from '@protocol/message-content';
import { useState, type ReactNode } from 'react';
import { showPopup } from '@/state/popups';
import type { MenuAction } from '../popups/show-menu';
import { MediaViewer } from './MediaViewer';

interface MediaViewerOptions {
  /** Photos and videos. */
  attachments: Attachment[];
  initialIndex: number;
  getActions?(index: number, closeViewer: () => void): MenuAction[];
}

function AttachmentListViewer({
  attachments,
  initialIndex,
  getActions,
  onClose,
}: MediaViewerOptions & { onClose(): void }): ReactNode {
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const items = attachments.map((attachment, index) => ({ key: String(index), attachment }));
  const current = items[currentIndex];
  if (!current) return null;
  return (
    <MediaViewer
      items={items}
      current={current}
      title={current.attachment.kind === 'video' ? 'Video' : 'Photo'}
      subtitle={items.length > 1 ? `${currentIndex + 1} of ${items.length}` : undefined}
      actions={getActions?.(currentIndex, onClose) ?? []}
      onSelect={({ key }) => setCurrentIndex(Number(key))}
      onClose={onClose}
    />
  );
}

/** Resolves when the viewer closes. */
export async function showViewerPopup(renderViewer: (closeViewer: () => void) => ReactNode): Promise<void> {
  await showPopup('Photos and videos', (close) => renderViewer(() => close(null)));
}

export function openMediaViewer(options: MediaViewerOptions): Promise<void> {
  return showViewerPopup((closeViewer) => <AttachmentListViewer {...options} onClose={closeViewer} />);
}
