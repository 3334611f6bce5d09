import type { Client } from '../client/client';

export function startDeviceSync(_client: Client): void {}
