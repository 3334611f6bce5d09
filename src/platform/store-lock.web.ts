// One tab at a time may open the store: two would advance the same ratchets.

const LOCK_NAME = 'fernline-store';
const takeoverChannel = new BroadcastChannel(LOCK_NAME);

function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, options, (lock) => {
      resolve(lock !== null);
      if (!lock) return undefined;
      // SQLite's worker frees its file handles only when the page unloads, which also frees the lock.
      takeoverChannel.onmessage = () => location.reload();
      return new Promise<never>(() => undefined);
    });
  });
}

export function tryAcquireStoreLock(): Promise<boolean> {
  return requestLock({ ifAvailable: true });
}

export async function takeOverStoreLock(): Promise<void> {
  const acquisition = requestLock({});
  takeoverChannel.postMessage('takeover');
  await acquisition;
}
