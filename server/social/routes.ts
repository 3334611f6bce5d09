import type { ServerContext } from '../context';

export function registerSocial(_context: ServerContext): void {}
