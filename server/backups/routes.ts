import type { ServerContext } from '../context';

export function registerBackups(_context: ServerContext): void {}
