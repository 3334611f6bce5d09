import type { ServerContext } from '../context';

export function registerAccountManagement(_context: ServerContext): void {}
