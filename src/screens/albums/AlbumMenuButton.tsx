import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { promptAndRenameAlbum } from '@/components/albums/album-name-flows';
import { getPressAnchor } from '@/components/popups/menu-trigger';
import { showMenu, type MenuAction } from '@/components/popups/show-menu';
import { IconButton } from '@/components/primitives/IconButton';
import type { Album } from '@/lib/albums/album-cipher';
import { confirmAndDeleteAlbum } from './album-flows';

const LABEL = 'Album actions';

function listAlbumActions(album: Album): MenuAction[] {
  const deleteAction = {
    label: 'Delete album',
    icon: Trash,
    isDestructive: true,
    onSelect: () => confirmAndDeleteAlbum(album),
  };
  if (album.isLocked) return [deleteAction];
  return [{ label: 'Rename', icon: Pencil, onSelect: () => promptAndRenameAlbum(album) }, deleteAction];
}

export function AlbumMenuButton({ album }: { album: Album }): ReactNode {
  return (
    <IconButton
      label={LABEL}
      icon={Ellipsis}
      onPress={(event) =>
        showMenu({ label: LABEL, anchor: getPressAnchor(event), actions: listAlbumActions(album) })
      }
    />
  );
}
