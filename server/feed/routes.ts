import type { ServerContext } from '../context';

export function registerFeed(_context: ServerContext): void {}
