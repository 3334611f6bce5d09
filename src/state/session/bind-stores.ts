import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { bindAccount } from '../account';
import { bindChats } from '../chats';
import { bindConnection } from '../connection';
import { bindProfiles } from '../profiles';
import { bindQueryCache } from '../queries/query-cache';
import type { AppServices } from '../services';
import { combineCleanups, type StoreBinding } from './store-binding';

const STORE_BINDINGS: StoreBinding[] = [bindAccount, bindChats, bindConnection, bindProfiles, bindQueryCache];

/** Runs before the socket connects, so that no store misses an event. */
export async function bindStores(client: Client, services: AppServices): Promise<Unsubscribe> {
  return combineCleanups(
    ...(await Promise.all(STORE_BINDINGS.map((bindStore) => bindStore(client, services)))),
  );
}
