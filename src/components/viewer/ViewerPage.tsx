import type { Attachment } from '@protocol/message-content';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { useDownloadStatus } from '@/state/blobs/transfers';
import { useMediaUri } from '@/state/blobs/use-media-uri';
import { getClient } from '@/state/session/session-state';
import { describeError } from '@/state/toast';
import { AttachmentImage } from '../media/AttachmentImage';
import { MediaNotice, MediaOverlay } from '../media/MediaOverlay';
import { ProgressButton } from '../media/ProgressButton';
import { VideoPlayer } from '../media/VideoPlayer';
import { Text } from '../primitives/Text';
import { MeasuredView } from '../layout/MeasuredView';
import type { ViewerItem } from './viewer-item';
import { ZoomablePhoto } from './ZoomablePhoto';

function PhotoDownloadControl({ attachment }: { attachment: Attachment }): ReactNode {
  const { blob } = attachment;
  const status = useDownloadStatus(blob);
  const { error, isFetching, refetch } = useMediaUri(attachment);
  // Queued too, so that it shows progress and waits for the connection.
  useEffect(() => {
    if (isFetching) getClient().blobs.downloads.startDownload(blob);
  }, [isFetching, blob]);

  if (status.phase === 'downloading') return <ProgressButton transfer={status.transfer} />;
  return (
    error && <MediaNotice text={describeError(error)} action={{ label: 'Retry', onPress: () => refetch() }} />
  );
}

interface ViewerPageProps {
  item: ViewerItem;
  isCurrent: boolean;
  startsPlaying: boolean;
  isZoomed: boolean;
  onZoomedChange(isZoomed: boolean): void;
}

/** Only the current page loads a full photo or holds a player, so one video plays at a time. */
export function ViewerPage({
  item: { attachment, caption },
  startsPlaying,
  ...photoProps
}: ViewerPageProps): ReactNode {
  const { isCurrent } = photoProps;
  return (
    <>
      <MeasuredView>
        {(viewport) =>
          attachment.kind === 'photo' ? (
            <>
              <ZoomablePhoto attachment={attachment} viewport={viewport} {...photoProps} />
              <MediaOverlay>{isCurrent && <PhotoDownloadControl attachment={attachment} />}</MediaOverlay>
            </>
          ) : isCurrent ? (
            <VideoPlayer attachment={attachment} startsPlaying={startsPlaying} />
          ) : (
            <AttachmentImage attachment={attachment} contentFit="contain" />
          )
        }
      </MeasuredView>
      {caption ? (
        <Text color="white" isCentered numberOfLines={4} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    marginTop: 12,
    paddingHorizontal: SIZES.gutter,
  },
});
