import { MEDIA_ERRORS } from '@protocol/media';
import type { Attachment } from '@protocol/message-content';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { VideoSurface } from '@/platform/video/VideoSurface';
import type { VideoSurfaceProps } from '@/platform/video/video-surface-props';
import { claimPlayback } from '@/state/blobs/exclusive-playback';
import { useDownloadStatus } from '@/state/blobs/transfers';
import { useMediaUri } from '@/state/blobs/use-media-uri';
import { useIsVideoBlocked } from '@/state/calls/use-is-video-blocked';
import { getClient } from '@/state/session/session-state';
import { describeError } from '@/state/toast';
import { Spinner } from '../primitives/Spinner';
import { Touchable } from '../primitives/Touchable';
import { AttachmentImage } from './AttachmentImage';
import { saveAttachment } from './export-flows';
import { MediaNotice, MediaOverlay, PlayMark } from './MediaOverlay';
import { ProgressButton } from './ProgressButton';

interface VideoPlayerProps extends Partial<
  Pick<VideoSurfaceProps, 'isPaused' | 'hasControls' | 'onProgress' | 'onEnd'>
> {
  attachment: Attachment;
  /** When false, nothing downloads until the user presses play. */
  startsPlaying: boolean;
}

/** Fills its parent: the poster, then the download, then the video. Give it a `key` per attachment. */
export function VideoPlayer({
  attachment,
  startsPlaying,
  isPaused = false,
  hasControls = true,
  ...playbackCallbacks
}: VideoPlayerProps): ReactNode {
  const { blob } = attachment;
  const [isRequested, setIsRequested] = useState(startsPlaying);
  const [playback, setPlayback] = useState<'loading' | 'started' | 'interrupted' | 'unsupported'>('loading');
  const status = useDownloadStatus(blob);
  const isBlockedByCall = useIsVideoBlocked();
  const video = useMediaUri(isRequested && status.phase === 'local' ? attachment : null);

  useEffect(() => {
    if (isRequested) getClient().blobs.downloads.startDownload(blob);
  }, [isRequested, blob]);
  useEffect(
    () => (playback === 'started' ? claimPlayback(() => setPlayback('interrupted')) : undefined),
    [playback],
  );

  function renderControl(): ReactNode {
    if (isBlockedByCall) return <MediaNotice text={MEDIA_ERRORS.callInProgress.message} />;
    if (playback === 'unsupported') {
      const action = { label: 'Save', icon: Download, onPress: () => saveAttachment(attachment) };
      return (
        <MediaNotice text="This video can't play here. Save it to watch in another app." action={action} />
      );
    }
    if (status.phase === 'downloading') {
      const cancelTransfer = (): void => {
        setIsRequested(false);
        status.transfer.cancelTransfer();
      };
      return <ProgressButton transfer={{ ...status.transfer, cancelTransfer }} />;
    }
    const requestVideo = (): void => {
      setIsRequested(true);
      getClient().blobs.downloads.startDownload(blob);
    };
    if (status.phase === 'failed')
      return <MediaNotice text={status.reason} action={{ label: 'Retry', onPress: requestVideo }} />;
    if (video.error)
      return (
        <MediaNotice
          text={describeError(video.error)}
          action={{ label: 'Retry', onPress: () => video.refetch() }}
        />
      );
    if (isRequested) return video.data ? null : <Spinner color="white" />;
    return (
      <Touchable aria-label="Play video" feedback="fade" onPress={requestVideo} style={styles.playButton}>
        <PlayMark />
      </Touchable>
    );
  }

  return (
    <MediaOverlay>
      {(playback === 'loading' || playback === 'unsupported') && (
        <AttachmentImage attachment={attachment} contentFit="contain" />
      )}
      {video.data !== undefined && playback !== 'unsupported' && !isBlockedByCall && (
        <VideoSurface
          {...playbackCallbacks}
          uri={video.data}
          label={attachment.description || 'Video'}
          isPaused={isPaused || playback === 'interrupted'}
          hasControls={hasControls}
          onPlay={() => setPlayback('started')}
          onUnsupported={() => setPlayback('unsupported')}
        />
      )}
      {renderControl()}
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  playButton: { padding: 16, transform: [{ scale: 1.4 }] },
});
