import { BACKUP_ERRORS } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import { idSchema, timestampSchema } from '@protocol/primitives';
import { z } from 'zod';
import type { ClientCore } from '../client/client-core';
import { defineControl } from '../delivery/controls';
import { computeSafetyNumber } from '../e2ee/safety-number';
import { pinnedDevices } from '../keys/pinned-devices';
import { defineCollection, type RecordReader } from '../storage/collection';
import { archiveManifestSchema } from './archive-format';

// What two devices of one account exchange and store while one asks the other for its history.

const historyResponseSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('approved'), manifest: archiveManifestSchema }),
  z.object({ outcome: z.literal('declined') }),
]);
export type HistoryResponse = z.infer<typeof historyResponseSchema>;

export const historyRequestControl = defineControl({
  type: 'historyRequest',
  scope: 'self',
  schema: z.object({ requestId: idSchema, expiresAt: timestampSchema }),
});

export const historyCancellationControl = defineControl({
  type: 'historyCancellation',
  scope: 'self',
  schema: z.object({ requestId: idSchema }),
});

export const historyResponseControl = defineControl({
  type: 'historyResponse',
  scope: 'self',
  schema: z.object({ requestId: idSchema, response: historyResponseSchema }),
});

export interface HistoryRequest {
  requestId: string;
  remoteDeviceId: string;
  safetyNumber: string;
  expiresAt: number;
}

export interface OutgoingHistoryRequest extends HistoryRequest {
  response?: HistoryResponse;
}

/** A device has at most one request of its own. */
export const outgoingHistoryRequests = defineCollection<OutgoingHistoryRequest>('outgoingHistoryRequest');

/** By the id of the requesting device. */
export const incomingHistoryRequests = defineCollection<HistoryRequest>('incomingHistoryRequests');

/** Made from this device's own keys and the pinned keys that every session with the remote device must match. */
export async function loadDeviceSafetyNumber(
  core: ClientCore,
  reader: RecordReader,
  remoteDeviceId: string,
): Promise<string> {
  const remoteDevice = await reader.getRecord(pinnedDevices, remoteDeviceId);
  if (remoteDevice?.userId !== core.userId) throw new ApiError(BACKUP_ERRORS.deviceNotLinked);
  return computeSafetyNumber([core.device], [remoteDevice]);
}
