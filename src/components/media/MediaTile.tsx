import type { Attachment } from '@protocol/message-content';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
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
  const contentId = useId();
  const status = useDownloadStatus(blob);
  const preview = usePreviewUri(attachment);
  const isVideo = kind === 'video';
  const showsProgress = status.phase === 'downloading' && (isVideo || !preview.data);
  // A video without its poster still plays.
  const photoError = isVideo || showsProgress ? null : preview.error;
  const badgeText = getBadgeText(attachment, status.phase === 'local');

  return (
    <View style={{ width, height }}>
      <Touchable
        {...menuTriggerProps}
        aria-label={photoError ? 'Retry download' : isVideo ? 'Play video' : 'Open photo'}
        aria-describedby={contentId}
        accessibilityValue={{ text: photoError ? describeError(photoError) : description }}
        feedback="fade"
        onPress={() => (photoError ? preview.refetch() : onOpen())}
        style={styles.fill}
      >
        <View id={contentId} style={[styles.fill, styles.centered]}>
          <AttachmentImage attachment={attachment} />
          {isVideo && !showsProgress && !isUploading && overflowCount === 0 && <PlayMark />}
          {badgeText ? (
            <View style={styles.badge}>
              <Text variant="timestamp" color="white" maxFontSizeMultiplier={1.3}>
                {badgeText}
              </Text>
            </View>
          ) : null}
          {photoError ? (
            <View style={[styles.scrim, styles.centered]}>
              <Icon glyph={RotateCw} color="white" />
              <Text variant="caption" color="white" isCentered numberOfLines={3}>
                {describeError(photoError)}
              </Text>
            </View>
          ) : (
            overflowCount > 0 && (
              <View style={[styles.scrim, styles.centered]}>
                <Text variant="title" color="white">{`+${overflowCount}`}</Text>
              </View>
            )
          )}
        </View>
      </Touchable>
      {showsProgress && (
        <MediaOverlay>
          <ProgressButton transfer={status.transfer} />
        </MediaOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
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
  scrim: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    gap: 4,
    padding: 6,
    backgroundColor: theme.colors.mediaOverlay,
  },
}));
