import { router, useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { navigateBack } from '@/components/layout/navigation';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { getAlbumTitle } from '@/lib/albums/album-labels';
import { useAlbums } from '@/state/albums/albums';
import { AlbumMenuButton } from './AlbumMenuButton';
import { UnlockedAlbumScreen } from './UnlockedAlbumScreen';

export function AlbumScreen(): ReactNode {
  const { id: albumId } = useLocalSearchParams<{ id: string }>();
  const albumsQuery = useAlbums();
  const album = albumsQuery.data?.find(({ id }) => id === albumId);

  if (!album) {
    return (
      <ScrollScreen title="Album" backHref="/albums">
        <QueryView query={albumsQuery}>
          {() => (
            <StatusView
              icon={Images}
              title="This album is no longer there"
              action={{ label: 'Go back', onPress: () => navigateBack('/albums') }}
            />
          )}
        </QueryView>
      </ScrollScreen>
    );
  }
  if (!album.isLocked) return <UnlockedAlbumScreen album={album} />;
  return (
    <ScrollScreen title={getAlbumTitle(album)} backHref="/albums" actions={<AlbumMenuButton album={album} />}>
      <StatusView
        icon={Lock}
        title="This device doesn't have the key"
        description="Albums open here once you restore a backup or get your history from another device."
        action={{ label: 'Get history', onPress: () => router.push('/settings/backup') }}
      />
    </ScrollScreen>
  );
}
