import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { accountStates, type AccountState } from '@/lib/conversations/stored-conversations';
import { bindSingletonRecord } from './session/bind-singleton-record';

/** Undefined until the device's first sync. */
export const account$ = observable<AccountState | undefined>();

export function bindAccount(client: Client): Promise<Unsubscribe> {
  return bindSingletonRecord(client, accountStates, (account) => account$.set(account));
}

export function useIsUserBlocked(userId: string | undefined): boolean {
  return useValue(() => userId !== undefined && Boolean(account$.get()?.blockedUserIds.includes(userId)));
}
