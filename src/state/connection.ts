import { observable } from '@legendapp/state';
import { MINUTE_MS } from '@protocol/limits';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { addNetworkChangeListener } from '@/platform/network-changes';
import { isAppFocused$ } from './app-focus';
import { combineCleanups } from './session/store-binding';

/** Online means that the socket is connected, whatever the system reports. */
export const isOnline$ = observable(false);

/** The server's time, to about a minute, for labels such as "Today". */
export const coarseNow$ = observable(Date.now());

export function bindConnection(client: Client): Unsubscribe {
  const updateTime = (): void => coarseNow$.set(client.serverTime.now());
  const timer = setInterval(updateTime, MINUTE_MS);
  updateTime();

  function checkConnection(): void {
    updateTime();
    client.runInBackground(
      client.socket.probeConnection().then((isAlive) => (isAlive ? client.inbox.synchronize() : undefined)),
    );
  }

  return combineCleanups(
    client.socket.onlineChanged.addListener((isOnline) => isOnline$.set(isOnline)),
    client.events.synced.addListener(updateTime),
    addNetworkChangeListener(checkConnection),
    isAppFocused$.onChange(({ value: isFocused }) => isFocused && checkConnection()),
    () => clearInterval(timer),
    () => isOnline$.set(false),
  );
}
