import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import type { AppServices } from '../services';

/** Fills a store from the client and keeps it current. The returned function detaches and resets the store. */
export type StoreBinding = (client: Client, services: AppServices) => Unsubscribe | Promise<Unsubscribe>;

export function combineCleanups(...cleanups: Unsubscribe[]): Unsubscribe {
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
