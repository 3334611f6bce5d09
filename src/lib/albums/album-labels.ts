import type { Album } from './album-cipher';

export function getAlbumTitle(album: Album): string {
  return album.isLocked ? 'Locked album' : album.name;
}

export function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? '1 item' : `${itemCount.toLocaleString()} items`;
}
