import type { ServerContext } from '../context';

export function registerPushTokens(_context: ServerContext): void {}
