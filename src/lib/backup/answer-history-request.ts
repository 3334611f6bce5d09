import { listDevicesEndpoint } from '@protocol/accounts';
import { BACKUP_ERRORS } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import type { Client } from '../client/client';
import { enqueueControl } from '../outbox/outbox-items';
import type { StoreTransaction } from '../storage/store-transaction';
import type { ProgressListener } from './archive-format';
import { exportArchive } from './export-archive';
import {
  historyCancellationControl,
  historyRequestControl,
  historyResponseControl,
  incomingHistoryRequests,
  loadDeviceSafetyNumber,
  type HistoryRequest,
  type HistoryResponse,
} from './history-requests';

// The side of the device that is asked for history.

/** Returns false when the request was already answered, cancelled or replaced. */
async function deleteIncomingRequest(
  transaction: StoreTransaction,
  remoteDeviceId: string,
  requestId: string,
): Promise<boolean> {
  const request = await transaction.getRecord(incomingHistoryRequests, remoteDeviceId);
  if (request?.requestId !== requestId) return false;
  transaction.deleteRecord(incomingHistoryRequests, remoteDeviceId);
  return true;
}

/** Returns whether the request was still open. If not, nothing is sent. */
function sendResponse(
  { store }: Client,
  { requestId, remoteDeviceId }: HistoryRequest,
  response: HistoryResponse,
): Promise<boolean> {
  return store.runTransaction(async (transaction) => {
    if (!(await deleteIncomingRequest(transaction, remoteDeviceId, requestId))) return false;
    await enqueueControl(
      transaction,
      historyResponseControl,
      { requestId, response },
      { deviceIds: [remoteDeviceId] },
    );
    return true;
  });
}

/** Uploads this device's history, and sends its manifest to the requesting device alone. */
export async function approveHistoryRequest(
  client: Client,
  request: HistoryRequest,
  onProgress?: ProgressListener,
): Promise<void> {
  if (request.expiresAt <= client.serverTime.now()) throw new ApiError(BACKUP_ERRORS.historyRequestExpired);
  // Entries from before the requester was linked may still be waiting for this device.
  await client.inbox.synchronize();
  const manifest = await exportArchive(client, onProgress);
  // Checked last, since the requester can be removed during the upload.
  const devices = await client.rest.callEndpoint(listDevicesEndpoint, {});
  if (!devices.some(({ id }) => id === request.remoteDeviceId))
    throw new ApiError(BACKUP_ERRORS.deviceNotLinked);
  const wasOpen = await sendResponse(client, request, { outcome: 'approved', manifest });
  if (!wasOpen) throw new ApiError(BACKUP_ERRORS.historyRequestExpired);
}

export async function declineHistoryRequest(client: Client, request: HistoryRequest): Promise<void> {
  await sendResponse(client, request, { outcome: 'declined' });
}

export function registerHistoryRequestHandlers(client: Client): void {
  client.controls.addHandler(historyRequestControl, async (transaction, request, { senderDeviceId }) => {
    transaction.putRecord(incomingHistoryRequests, senderDeviceId, {
      ...request,
      remoteDeviceId: senderDeviceId,
      safetyNumber: await loadDeviceSafetyNumber(client, transaction, senderDeviceId),
    });
  });
  client.controls.addHandler(historyCancellationControl, async (transaction, { requestId }, control) => {
    await deleteIncomingRequest(transaction, control.senderDeviceId, requestId);
  });
}
