import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { accountStates, type AccountState } from '@/lib/conversations/stored-conversations';
import { SINGLETON_ID } from '@/lib/storage/collection';
import { combineCleanups } from './session/store-binding';

/** Undefined until the device's first sync. */
export const account$ = observable<AccountState | undefined>();

export async function bindAccount(client: Client): Promise<Unsubscribe> {
  account$.set(await client.store.getRecord(accountStates, SINGLETON_ID));
  return combineCleanups(
    client.events.storeChanged.addListener((changes) => {
      for (const account of changes.getRecordChanges(accountStates).values()) account$.set(account);
    }),
    () => account$.set(undefined),
  );
}

export function useIsUserBlocked(userId: string | undefined): boolean {
  return useValue(() => userId !== undefined && Boolean(account$.get()?.blockedUserIds.includes(userId)));
}
