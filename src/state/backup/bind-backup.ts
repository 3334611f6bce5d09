import { bindAlbumKeyring } from '../albums/albums';
import type { StoreBinding } from '../session/store-binding';

export const bindBackup: StoreBinding = bindAlbumKeyring;
