import type { ServerContext } from '../context';

export function registerLinkPreviews(_context: ServerContext): void {}
