import type { ServerContext } from '../context';

export function registerReports(_context: ServerContext): void {}
