// A phone runs one instance of the app, so the store is always free.

export async function tryAcquireStoreLock(): Promise<boolean> {
  return true;
}

export async function takeOverStoreLock(): Promise<void> {}
