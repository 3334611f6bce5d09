import type { LegendListRef } from '@legendapp/list/react-native';
import type { ObservablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { DelayedAppearance } from '@/components/layout/DelayedAppearance';
import type { TimelineRow } from '@/lib/messages/timeline-rows';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';
import { JumpButton } from './JumpButton';
import { useReadReceipts } from './use-read-receipts';

/** The next page loads when fewer rows than this remain beyond the viewport. */
const PREFETCH_ROW_COUNT = 15;

interface ViewportObserverProps {
  listRef: RefObject<LegendListRef | null>;
  rows: TimelineRow[];
  hasNewer: boolean;
  visibleKeys$: ObservablePrimitive<string[]>;
}

/** Everything that depends on which rows are visible: paging, read receipts and the jump button. */
export function ViewportObserver({
  listRef,
  rows,
  hasNewer,
  visibleKeys$,
}: ViewportObserverProps): ReactNode {
  const { conversationId, timeline } = useConversationState();
  const visibleKeys = useValue(visibleKeys$);
  const firstIndex = rows.findIndex(({ key }) => visibleKeys.includes(key));
  const lastIndex = rows.findLastIndex(({ key }) => visibleKeys.includes(key));
  const seenMessages = rows.slice(0, lastIndex + 1).flatMap(({ messages }) => messages);
  const lastSeenSortKey = seenMessages.at(-1)?.sortKey ?? 0;
  // The last row can be visible and still extend far below the viewport.
  const [isNearEnd, setIsNearEnd] = useState(true);
  const isAtLatest = !hasNewer && isNearEnd && lastIndex === rows.length - 1;

  useEffect(() => listRef.current?.getState().listen('isNearEnd', setIsNearEnd), [listRef]);
  useReadReceipts(conversationId, seenMessages);
  useEffect(() => timeline.pruneReturnStack(lastSeenSortKey), [timeline, lastSeenSortKey]);
  useEffect(() => {
    if (firstIndex < 0 && rows.length > 0) return;
    const { messageWindow } = timeline;
    if (firstIndex < PREFETCH_ROW_COUNT) getClient().runInBackground(messageWindow.loadOlderPage());
    if (rows.length - lastIndex <= PREFETCH_ROW_COUNT)
      getClient().runInBackground(messageWindow.loadNewerPage());
  }, [timeline, rows, firstIndex, lastIndex]);

  return isAtLatest ? null : (
    <DelayedAppearance>
      <JumpButton />
    </DelayedAppearance>
  );
}
