import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { FileCard } from '@/components/media/FileCard';
import { listSharedFiles } from '@/lib/attachments/shared-items';
import { SharedItemList } from './SharedItemList';
import { SHARED_ITEM_ROW_HEIGHT, SharedItemRow } from './SharedItemRow';

const SOURCE = { requiresBlobs: true, listItems: listSharedFiles };
const EMPTY_STATE = {
  icon: FileText,
  title: 'No files yet',
  description: 'Files sent in this chat appear here.',
};

export function FilesSection({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <SharedItemList
      conversationId={conversationId}
      source={SOURCE}
      emptyState={EMPTY_STATE}
      estimatedRowHeight={SHARED_ITEM_ROW_HEIGHT}
      renderItem={({ key, message, attachment }) => (
        <SharedItemRow key={key} message={message}>
          <FileCard attachment={attachment} surface="page" />
        </SharedItemRow>
      )}
    />
  );
}
