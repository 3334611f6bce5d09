import { savePushTokensEndpoint } from '@protocol/push';
import { coalesceCalls } from '../async/coalesce-calls';
import type { ClientCore } from '../client/client-core';
import type { Notifier } from './notifier';
import type { PushGateway } from './push-gateway';

/** Stores the gateway's tokens on the server, and handles its reports until the client closes. */
export function connectPushGateway(core: ClientCore, gateway: PushGateway, notifier: Notifier): void {
  let isRegistered = false;
  const registerDevice = coalesceCalls(async () => {
    if (isRegistered) return;
    await core.rest.callEndpoint(savePushTokensEndpoint, await gateway.register(core.device.id));
    isRegistered = true;
  });
  core.socket.onlineChanged.addListener((isOnline) => isOnline && core.runInBackground(registerDevice()));

  // A live socket delivers the message or ring by itself, and a reconnected one catches up. Either announces it once.
  const restoreConnection = coalesceCalls(async () => void (await core.socket.probeConnection()));
  const unsubscribe = gateway.onNotification((notification) => {
    core.runInBackground(
      notification.kind === 'activity'
        ? notifier.announceActivity(notification.activity)
        : restoreConnection(),
    );
  });
  core.closeSignal.addEventListener('abort', unsubscribe);
}
