import type { Attachment } from '@protocol/message-content';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { addAlbumItem } from '@/lib/albums/album-actions';
import { formatItemCount } from '@/lib/albums/album-labels';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { runAlbumWrite, useAlbums } from '@/state/albums/albums';
import { showPopup, type ClosePopup } from '@/state/popups';
import { showErrorToast, showToast } from '@/state/toast';
import { ListRow } from '../layout/ListRow';
import { QueryView } from '../layout/QueryView';
import { SectionNote } from '../layout/SectionHeading';
import { Dialog } from '../popups/Dialog';
import { promptAndCreateAlbum, type NamedAlbum } from './album-name-flows';
import { AlbumCover } from './AlbumCover';

const TITLE = 'Add to album';

function AlbumPicker({ close }: { close: ClosePopup<NamedAlbum | 'newAlbum'> }): ReactNode {
  const albumsQuery = useAlbums();
  const albums = albumsQuery.data?.filter((album) => !album.isLocked);
  return (
    <Dialog
      title={TITLE}
      confirmButton={{ label: 'New album', icon: Plus, onPress: () => close('newAlbum') }}
      onDismiss={() => close(null)}
    >
      <View style={styles.list}>
        <QueryView query={{ ...albumsQuery, data: albums }}>
          {(unlockedAlbums) =>
            unlockedAlbums.length > 0 ? (
              unlockedAlbums.map((album) => (
                <ListRow
                  key={album.id}
                  title={album.name}
                  subtitle={formatItemCount(album.itemCount)}
                  leading={<AlbumCover album={album} size={SIZES.avatar} />}
                  onPress={() => close(album)}
                />
              ))
            ) : (
              <SectionNote>You have no albums yet.</SectionNote>
            )
          }
        </QueryView>
      </View>
    </Dialog>
  );
}

/** Asks for an album, and adds the photos and videos among `attachments` to it. Never rejects. */
export async function addToAlbum(attachments: Attachment[]): Promise<void> {
  const selection = await showPopup<NamedAlbum | 'newAlbum'>(TITLE, (close) => <AlbumPicker close={close} />);
  const album = selection === 'newAlbum' ? await promptAndCreateAlbum() : selection;
  if (!album) return;
  try {
    await runAlbumWrite(async (client) => {
      for (const attachment of attachments.filter(isVisualMedia))
        await addAlbumItem(client, album, attachment);
    });
    showToast(`Added to ${album.name}`);
  } catch (error) {
    showErrorToast(error);
  }
}

// The rows run to the edges of the dialog.
const styles = StyleSheet.create({ list: { marginHorizontal: -SIZES.gutter } });
