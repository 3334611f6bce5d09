import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { SINGLETON_ID, type Collection } from '@/lib/storage/collection';
import { combineCleanups } from './store-binding';

/** Calls `setValue` with the collection's only record now and after each change, and with `undefined` on cleanup. */
export async function bindSingletonRecord<Value>(
  { store, events }: Client,
  collection: Collection<Value>,
  setValue: (value: Value | undefined) => void,
): Promise<Unsubscribe> {
  setValue(await store.getRecord(collection, SINGLETON_ID));
  return combineCleanups(
    events.storeChanged.addListener((changes) => {
      for (const value of changes.getRecordChanges(collection).values()) setValue(value);
    }),
    () => setValue(undefined),
  );
}
