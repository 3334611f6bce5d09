import type { BlobClient } from '../blobs/blob-client';
import type { ProfileCache } from '../conversations/profile-cache';
import type { DeliveryEngine } from '../delivery/delivery-engine';

/** What the app, the sample members, tests and benchmarks all drive. Actions are functions that take it. */
export interface Client extends DeliveryEngine {
  blobs: BlobClient;
  profiles: ProfileCache;
}
