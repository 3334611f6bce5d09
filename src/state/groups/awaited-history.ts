import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { GroupConversation } from '@protocol/conversations';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { isSharingHistory } from '@/lib/groups/history-keys';
import { awaitedHistories } from '@/lib/groups/history-offers';
import { SINGLETON_ID } from '@/lib/storage/collection';
import { combineCleanups } from '../session/store-binding';

const awaitedGroupIds$ = observable<string[]>([]);

export async function bindAwaitedHistory(client: Client): Promise<Unsubscribe> {
  const setGroupIds = (groupIds: string[] = []): void => awaitedGroupIds$.set([...groupIds]);
  setGroupIds(await client.store.getRecord(awaitedHistories, SINGLETON_ID));
  return combineCleanups(
    client.events.storeChanged.addListener((changes) => {
      for (const groupIds of changes.getRecordChanges(awaitedHistories).values()) setGroupIds(groupIds);
    }),
    () => setGroupIds([]),
  );
}

export function useIsHistoryAwaited(conversation: GroupConversation): boolean {
  const isAwaited = useValue(() => awaitedGroupIds$.get().includes(conversation.id));
  return isAwaited && isSharingHistory(conversation);
}
