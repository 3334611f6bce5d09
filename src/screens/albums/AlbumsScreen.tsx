import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { promptAndCreateAlbum } from '@/components/albums/album-name-flows';
import { AlbumCover } from '@/components/albums/AlbumCover';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { Button, type ButtonProps } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import type { Album } from '@/lib/albums/album-cipher';
import { formatItemCount, getAlbumTitle } from '@/lib/albums/album-labels';
import { useAlbums } from '@/state/albums/albums';

const MAX_COVER_SIZE = 200;
const COLUMN_GAP = 16;

function navigateToAlbum(albumId: string): void {
  router.push({ pathname: '/albums/[id]', params: { id: albumId } });
}

const NEW_ALBUM_BUTTON: ButtonProps = {
  label: 'New album',
  icon: Plus,
  async onPress() {
    const album = await promptAndCreateAlbum();
    if (album) navigateToAlbum(album.id);
  },
};

function AlbumTile({ album, size }: { album: Album; size: number }): ReactNode {
  return (
    <Touchable feedback="fade" onPress={() => navigateToAlbum(album.id)} style={styles.tile(size)}>
      <AlbumCover album={album} size={size} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {getAlbumTitle(album)}
      </Text>
      <Text variant="small" color="secondaryText">
        {formatItemCount(album.itemCount)}
      </Text>
    </Touchable>
  );
}

function AlbumGrid({ albums }: { albums: Album[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const columnCount = Math.ceil(width / MAX_COVER_SIZE);
  const tileSize = Math.floor((width + COLUMN_GAP) / columnCount - COLUMN_GAP);
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && albums.map((album) => <AlbumTile key={album.id} album={album} size={tileSize} />)}
    </View>
  );
}

export function AlbumsScreen(): ReactNode {
  const albumsQuery = useAlbums();
  return (
    <ScrollScreen
      title="Albums"
      backHref="/me"
      actions={Boolean(albumsQuery.data?.length) && <Button {...NEW_ALBUM_BUTTON} variant="leaf" />}
    >
      <QueryView query={albumsQuery}>
        {(albums) =>
          albums.length > 0 ? (
            <AlbumGrid albums={albums} />
          ) : (
            <StatusView
              icon={Images}
              title="No albums yet"
              description="Keep photos and videos from this device or from your chats. They're encrypted, and only you can see them."
              action={NEW_ALBUM_BUTTON}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: 20,
    marginHorizontal: SIZES.gutter,
    marginTop: 8,
  },
  tile: (size: number) => ({ width: size }),
  title: { marginTop: 8 },
});
