import type {
  LegendListProps,
  LegendListRef,
  OnViewableItemsChangedInfo,
} from '@legendapp/list/react-native';
import { observablePrimitive } from '@legendapp/state';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '@/components/layout/VirtualList';
import { FILL_STYLE } from '@/constants/layout';
import type { WindowSnapshot } from '@/lib/messages/message-window';
import { findMessageRowIndex, type TimelineRow } from '@/lib/messages/timeline-rows';
import { useConversationState } from '@/state/conversation/conversation-state';
import { TimelineRowView } from './TimelineRowView';
import { useTimelineRows } from './use-timeline-rows';
import { ViewportObserver } from './ViewportObserver';

const CONTENT_STYLE = { paddingBottom: 10 };
const ESTIMATED_ROW_HEIGHT = 52;
// Enough that a row's padding alone does not make it count as seen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 2 };
// Dividers and collapsed rows can change their key or extent when a page loads.
const POSITION_ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: ({ type }: TimelineRow) => type === 'bubble' || type === 'notice',
};
const CENTERED = { viewPosition: 0.5, viewPositionFallback: 'start' } as const;
// Leaves the end of the last read message in view.
const UNREAD_DIVIDER_OFFSET = 48;

type InitialScrollProps = Pick<LegendListProps<TimelineRow>, 'initialScrollAtEnd' | 'initialScrollIndex'>;

function getInitialScrollProps(rows: TimelineRow[], anchorId: string | null): InitialScrollProps {
  const index = findMessageRowIndex(rows, anchorId);
  if (index < 0) return { initialScrollAtEnd: true };
  if (rows[index - 1]?.type === 'unread')
    return { initialScrollIndex: { index: index - 1, viewPosition: 0, viewOffset: UNREAD_DIVIDER_OFFSET } };
  return { initialScrollIndex: { index, ...CENTERED } };
}

/** A negative `index` means the end. */
function scrollToRow(list: LegendListRef, index: number): void {
  const { isAtEnd, isFollowingEnd } = list.getState();
  if (index >= 0) void list.scrollToIndex({ index, animated: false, ...CENTERED });
  // A redundant scroll would delay following the next message by several frames.
  else if (!isAtEnd || !isFollowingEnd) void list.scrollToEnd({ animated: false });
}

/** Mount it anew for each `snapshot.generation`. */
export function MessageList({ snapshot }: { snapshot: WindowSnapshot }): ReactNode {
  const { timeline } = useConversationState();
  const { hasNewer, anchorId } = snapshot;
  const rows = useTimelineRows(snapshot);
  const listRef = useRef<LegendListRef>(null);
  const [initialScrollProps] = useState(() => getInitialScrollProps(rows, anchorId));
  // An observable, so that scrolling does not re-render the list.
  const [visibleKeys$] = useState(() => observablePrimitive<string[]>([]));
  const [isPositioned, setIsPositioned] = useState(false);
  // Without this, the last page of a long scroll would be followed like a new message.
  const [hasReachedEnd, setHasReachedEnd] = useState(!hasNewer);

  useEffect(
    () =>
      timeline.scrollRequested.addListener((messageId) => {
        if (listRef.current) scrollToRow(listRef.current, findMessageRowIndex(rows, messageId));
      }),
    [timeline, rows],
  );

  useEffect(
    () =>
      timeline.anchorRequested.addListener((messageId) => {
        // The list ignores an anchor while it follows its end.
        listRef.current?.cancelScroll();
        listRef.current?.anchorVisibleContent({ key: messageId });
      }),
    [timeline],
  );

  function handleViewableItems({ viewableItems }: OnViewableItemsChangedInfo<TimelineRow>): void {
    visibleKeys$.set(viewableItems.map(({ key }) => key));
    if (hasNewer) setHasReachedEnd(false);
    else if (viewableItems.at(-1)?.key === rows.at(-1)?.key) setHasReachedEnd(true);
  }

  return (
    <View style={FILL_STYLE}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <TimelineRowView row={item} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        alignItemsAtEnd
        {...initialScrollProps}
        maintainScrollAtEnd={hasReachedEnd && !hasNewer}
        maintainVisibleContentPosition={POSITION_ANCHORING}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onReady={() => setIsPositioned(true)}
        keyboardDismissMode="interactive"
        contentContainerStyle={CONTENT_STYLE}
      />
      {isPositioned && (
        <ViewportObserver listRef={listRef} rows={rows} hasNewer={hasNewer} visibleKeys$={visibleKeys$} />
      )}
    </View>
  );
}
