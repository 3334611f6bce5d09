import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS } from '@/constants/layout';
import type { Album } from '@/lib/albums/album-cipher';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { Icon } from '../primitives/Icon';

export function AlbumCover({ album, size }: { album: Album; size: number }): ReactNode {
  return (
    <View aria-hidden style={styles.cover(size)}>
      {!album.isLocked && album.cover ? (
        <AttachmentThumbnail attachment={album.cover} size={size} />
      ) : (
        <Icon glyph={album.isLocked ? Lock : Images} size={Math.max(20, size / 5)} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: (size: number) => ({
    ...LEAF_CORNERS,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.incomingBubble,
  }),
}));
