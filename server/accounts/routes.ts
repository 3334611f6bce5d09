import { deleteAccountEndpoint, listDevicesEndpoint, removeDeviceEndpoint } from '@protocol/accounts';
import { HOUR_MS } from '@protocol/limits';
import type { ServerContext } from '../context';
import { listLinkedDevices, revokeDevice } from '../devices/device-lifecycle';
import { deleteAccount } from './delete-account';
import { retryPendingRevocations, revokeProviderTokens } from './token-revocation';

export function registerAccountManagement(context: ServerContext): void {
  const { rest, database, jobs, hooks, runTransaction } = context;

  rest.addRoute(listDevicesEndpoint, (_input, { userId }) => listLinkedDevices(database, userId));

  rest.addRoute(removeDeviceEndpoint, async ({ deviceId }, { userId }) => {
    await runTransaction((transaction) => revokeDevice(transaction, userId, deviceId));
    return {};
  });

  rest.addSetupRoute(deleteAccountEndpoint, async (_input, { userId }) => {
    await runTransaction((transaction) => deleteAccount(transaction, hooks, userId));
    await revokeProviderTokens(context, userId);
    return {};
  });

  jobs.addJob('retry provider token revocations', HOUR_MS, () => retryPendingRevocations(context));
}
