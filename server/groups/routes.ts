import type { ServerContext } from '../context';

export function registerGroups(_context: ServerContext): void {}
