import type { ServerContext } from '../context';

export function registerAlbums(_context: ServerContext): void {}
