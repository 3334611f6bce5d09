import { useValue } from '@legendapp/state/react';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AttachmentGrid } from '@/components/albums/AttachmentGrid';
import { pickFiles } from '@/components/attachments/pick-files';
import { ProgressRow } from '@/components/layout/ProgressRow';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { IconButton } from '@/components/primitives/IconButton';
import type { UnlockedAlbum } from '@/lib/albums/album-cipher';
import { albumUploadProgress$ } from '@/state/albums/album-uploads';
import { useAlbumItems } from '@/state/albums/albums';
import { addPickedFiles, confirmAndRemoveAlbumItem } from './album-flows';
import { AlbumMenuButton } from './AlbumMenuButton';

export function UnlockedAlbumScreen({ album }: { album: UnlockedAlbum }): ReactNode {
  const itemsQuery = useAlbumItems(album);
  const addedFraction = useValue(() => albumUploadProgress$.get()[album.id] ?? null);

  async function addFromDevice(): Promise<void> {
    await addPickedFiles(album, await pickFiles('library'));
  }

  const addButton = {
    label: 'Add photos or videos',
    icon: Plus,
    disabled: addedFraction !== null,
    onPress: addFromDevice,
  };
  return (
    <Screen
      title={album.name}
      backHref="/albums"
      actions={
        <>
          <AlbumMenuButton album={album} />
          {Boolean(itemsQuery.data?.length) && <IconButton {...addButton} isFilled />}
        </>
      }
    >
      {addedFraction !== null && <ProgressRow label="Adding to album" fraction={addedFraction} />}
      <QueryView query={itemsQuery}>
        {(attachments) =>
          attachments.length > 0 ? (
            <AttachmentGrid
              attachments={attachments}
              removeAction={{
                label: 'Remove from album',
                icon: ImageMinus,
                onSelect: (attachment) => confirmAndRemoveAlbumItem(album.id, attachment),
              }}
            />
          ) : (
            <StatusView
              icon={Images}
              title="Nothing here yet"
              description="Add from this device, or choose “Add to album” on a photo or video in a chat."
              action={addButton}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
