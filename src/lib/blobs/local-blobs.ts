import { defineCollection } from '../storage/collection';

export interface LocalBlob {
  digest: string;
  /** Plaintext length in bytes. */
  size: number;
  needsUpload: boolean;
  storedAt: number;
}

/** By blob id: the blobs whose whole, verified ciphertext is on this device. */
export const localBlobs = defineCollection<LocalBlob>('localBlobs');
