import type { Attachment } from '@protocol/message-content';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { canAutoDownload } from '@/lib/attachments/auto-download';
import { formatByteSize, formatDuration } from '@/lib/text/quantity-labels';
import { useDownloadStatus } from '@/state/blobs/transfers';
import { usePreviewUri } from '@/state/blobs/use-media-uri';
import { describeError } from '@/state/toast';
import type { MenuTriggerProps } from '../popups/menu-trigger';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { AttachmentImage } from './AttachmentImage';
import { MediaOverlay, PlayMark } from './MediaOverlay';
import { ProgressButton } from './ProgressButton';

// Most photos arrive sooner, and a progress ring would only flash.
const SLOW_PHOTO_DELAY_MS = 1500;

interface MediaTileProps {
  attachment: Attachment;
  width: number;
  height: number;
  /** The number of further items that have no tile. */
  overflowCount?: number;
  isUploading?: boolean;
  menuTriggerProps?: MenuTriggerProps;
  onOpen(): void;
}

/** A video's length, and the size of anything that a tap would download. */
function getBadgeText({ kind, durationMs, blob }: Attachment, isLocal: boolean): string {
  const needsTap = !isLocal && (kind === 'video' || !canAutoDownload(blob));
  const hasDuration = kind === 'video' && durationMs !== undefined;
  return [hasDuration && formatDuration(durationMs), needsTap && formatByteSize(blob.size)]
    .filter(Boolean)
    .join(' · ');
}

function useIsSlow(isWaiting: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), SLOW_PHOTO_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isWaiting && hasDelayElapsed;
}

/** One pressable photo or video, with the state of its download. */
export function MediaTile({
  attachment,
  width,
  height,
  overflowCount = 0,
  isUploading = false,
  menuTriggerProps,
  onOpen,
}: MediaTileProps): ReactNode {
  const { blob, description, kind } = attachment;
  const imageId = useId();
  const labelsId = useId();
  const status = useDownloadStatus(blob);
  const preview = usePreviewUri(attachment);
  const isVideo = kind === 'video';
  const isPhotoSlow = useIsSlow(status.phase === 'downloading' && !preview.data);
  const showsProgress = status.phase === 'downloading' && (isVideo || isPhotoSlow);
  // A video without its poster still plays.
  const errorText =
    preview.error && !isVideo && status.phase !== 'downloading' ? describeError(preview.error) : '';
  const overflowText = overflowCount > 0 && !showsProgress ? `+${overflowCount}` : '';
  const badgeText = getBadgeText(attachment, status.phase === 'local');

  return (
    <View style={{ width, height }}>
      <Touchable
        {...menuTriggerProps}
        aria-label={errorText ? 'Retry download' : isVideo ? 'Play video' : 'Open photo'}
        aria-describedby={`${imageId} ${labelsId}`}
        accessibilityValue={{ text: [description, badgeText, errorText].filter(Boolean).join(', ') }}
        feedback="fade"
        onPress={() => (errorText ? preview.refetch() : onOpen())}
        style={styles.button}
      >
        <View id={imageId} style={[styles.layer, styles.imageLayer]}>
          <AttachmentImage attachment={attachment} />
        </View>
      </Touchable>
      <View
        aria-hidden
        id={labelsId}
        style={[styles.layer, Boolean(errorText || overflowText) && styles.scrim]}
      >
        {errorText ? (
          <>
            <Icon glyph={RotateCw} color="white" />
            <Text variant="caption" color="white" isCentered numberOfLines={3}>
              {errorText}
            </Text>
          </>
        ) : overflowText ? (
          <Text variant="title" color="white">
            {overflowText}
          </Text>
        ) : (
          isVideo && !showsProgress && !isUploading && <PlayMark />
        )}
        {badgeText ? (
          <View style={styles.badge}>
            <Text variant="timestamp" color="white" maxScale={MAX_BAR_SCALE}>
              {badgeText}
            </Text>
          </View>
        ) : null}
      </View>
      {showsProgress && (
        <MediaOverlay>
          <ProgressButton transfer={status.transfer} />
        </MediaOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { flex: 1 },
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Beneath the button's focus ring.
  imageLayer: { _web: { zIndex: -1 } },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: theme.colors.mediaOverlay,
  },
  scrim: { gap: 4, padding: 6, backgroundColor: theme.colors.mediaOverlay },
}));
