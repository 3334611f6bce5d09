import type { Client } from '../client/client';

export function startGroupServices(_client: Client): void {}
