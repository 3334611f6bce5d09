import type { ServerContext } from '../context';

export function registerCalls(_context: ServerContext): void {}
