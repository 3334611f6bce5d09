import type { Client } from '../client/client';
import { registerHistoryRequestHandlers } from './answer-history-request';
import { registerHistoryResponseHandler } from './request-history';

/** Stores the history requests and responses of the user's other devices as they arrive. */
export function startDeviceSync(client: Client): void {
  registerHistoryRequestHandlers(client);
  registerHistoryResponseHandler(client);
}
