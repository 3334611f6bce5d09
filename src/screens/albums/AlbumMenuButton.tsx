import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { promptAndRenameAlbum } from '@/components/albums/album-name-flows';
import { MenuButton } from '@/components/popups/MenuButton';
import type { MenuAction } from '@/components/popups/show-menu';
import type { Album } from '@/lib/albums/album-cipher';
import { confirmAndDeleteAlbum } from './album-flows';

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
  return <MenuButton label="Album options" actions={listAlbumActions(album)} />;
}
