import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { formatByteSize, formatDuration } from '@/lib/text/quantity-labels';
import { removeTrayItem, type TrayItem } from '@/state/attachments/tray-store';
import { getFileGlyph } from '../media/file-glyph';
import { FileName } from '../media/FileName';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RemoveTileButton } from './RemoveTileButton';
import { reviewTrayItem } from './review-tray-item';

const TILE_EDGE = 96;
const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

function TileBadge({ icon, label }: { icon?: IconGlyph; label: string }): ReactNode {
  return (
    <View style={styles.badge}>
      {icon && <Icon glyph={icon} size={12} color="white" />}
      <Text variant="captionStrong" color="white" maxScale={MAX_BAR_SCALE}>
        {label}
      </Text>
    </View>
  );
}

function MediaTileContent({ item }: { item: TrayItem }): ReactNode {
  const { file, prepared, preview, description, sendProgress } = item;
  return (
    <>
      <Touchable
        aria-label={`Describe ${file.name}`}
        feedback="fade"
        disabled={sendProgress !== undefined}
        onPress={() => reviewTrayItem(item)}
        style={[styles.square, preview && styles.backdrop]}
      >
        {preview ? (
          <Image source={{ uri: preview.uri }} cachePolicy="none" accessibilityLabel="" style={IMAGE_STYLE} />
        ) : (
          <Icon glyph={Video} size={28} color="secondaryText" />
        )}
      </Touchable>
      {description !== '' ? (
        <TileBadge icon={Check} label="Described" />
      ) : prepared?.durationMs ? (
        <TileBadge icon={Play} label={formatDuration(prepared.durationMs)} />
      ) : (
        <TileBadge label="Describe" />
      )}
    </>
  );
}

function TileContent({ item }: { item: TrayItem }): ReactNode {
  const { file, prepared } = item;
  if (!prepared) {
    return (
      <View style={styles.square}>
        <Spinner label={`Preparing ${file.name}`} />
      </View>
    );
  }
  if (prepared.kind !== 'file') return <MediaTileContent item={item} />;
  return (
    <View style={styles.fileCard}>
      <Icon glyph={getFileGlyph(prepared.mimeType)} color="accentText" />
      <View>
        <FileName fileName={file.name} variant="smallStrong" />
        <Text variant="caption" color="secondaryText">
          {formatByteSize(prepared.source.size)}
        </Text>
      </View>
    </View>
  );
}

export function TrayTile({ item }: { item: TrayItem }): ReactNode {
  const percentage = item.sendProgress === undefined ? null : Math.round(item.sendProgress * 100);
  return (
    <View style={styles.tile}>
      <TileContent item={item} />
      <RemoveTileButton label={`Remove ${item.file.name}`} onPress={() => removeTrayItem(item.id)} />
      {percentage !== null && (
        <View
          role="progressbar"
          aria-label={`Encrypting ${item.file.name}`}
          aria-valuenow={percentage}
          style={[styles.progress, { width: `${percentage}%` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: SIZES.popupRadius,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.highlight,
  },
  square: { width: TILE_EDGE, height: TILE_EDGE, alignItems: 'center', justifyContent: 'center' },
  backdrop: { backgroundColor: theme.colors.mediaBackdrop },
  fileCard: { width: 168, minHeight: TILE_EDGE, justifyContent: 'space-between', padding: 12 },
  badge: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    pointerEvents: 'none',
    backgroundColor: theme.colors.mediaOverlay,
  },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4, backgroundColor: theme.colors.accent },
}));
