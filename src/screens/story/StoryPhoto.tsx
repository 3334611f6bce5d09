import type { Attachment } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { AttachmentImage } from '@/components/media/AttachmentImage';
import { MediaNotice, MediaOverlay } from '@/components/media/MediaOverlay';
import { Spinner } from '@/components/primitives/Spinner';
import { useMediaUri } from '@/state/blobs/use-media-uri';
import { describeError } from '@/state/toast';

export function StoryPhoto({ attachment, onLoad }: { attachment: Attachment; onLoad(): void }): ReactNode {
  const { error, isPending, refetch } = useMediaUri(attachment);
  return (
    <>
      <AttachmentImage attachment={attachment} contentFit="contain" rendition="full" onLoad={onLoad} />
      <MediaOverlay>
        {isPending && <Spinner color="white" />}
        {error && (
          <MediaNotice text={describeError(error)} action={{ label: 'Retry', onPress: () => refetch() }} />
        )}
      </MediaOverlay>
    </>
  );
}
