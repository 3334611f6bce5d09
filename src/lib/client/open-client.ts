import { startDeviceSync } from '../backup/start-device-sync';
import { BlobClient } from '../blobs/blob-client';
import { ProfileCache } from '../conversations/profile-cache';
import { createDeliveryEngine } from '../delivery/delivery-engine';
import { startGroupServices } from '../groups/start-group-services';
import type { Client } from './client';
import { openClientCore, type ClientOptions } from './client-core';

/** Opens the local store and starts the client offline. `client.socket.connect()` takes it online. */
export async function openClient(options: ClientOptions): Promise<Client> {
  const core = await openClientCore(options);
  const blobs = new BlobClient(core);
  const engine = await createDeliveryEngine(core, blobs);
  const client = { ...engine, blobs, profiles: new ProfileCache(core) };
  startGroupServices(client);
  startDeviceSync(client);
  return client;
}
