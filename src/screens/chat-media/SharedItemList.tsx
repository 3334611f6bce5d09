import { groupBy, splitIntoChunks } from '@protocol/collections';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigateToChat } from '@/components/layout/navigation';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LoadingView, StatusView } from '@/components/layout/StatusView';
import { VirtualList } from '@/components/layout/VirtualList';
import type { IconGlyph } from '@/components/primitives/Icon';
import { TILE_GAP } from '@/lib/attachments/media-layout';
import type { SharedItem } from '@/lib/attachments/shared-items';
import { formatTimestamp } from '@/lib/text/time-labels';
import { useSharedItems, type SharedItemSource } from '@/state/blobs/shared-items';

interface SharedItemListProps<Item extends SharedItem> {
  conversationId: string;
  source: SharedItemSource<Item>;
  emptyState: { icon: IconGlyph; title: string; description: string };
  columnCount?: number;
  estimatedRowHeight: number;
  /** Returns an element with `item.key` as its key. */
  renderItem(item: Item): ReactNode;
}

type Row<Item> = { key: string; month: string } | { key: string; items: Item[] };

function buildRows<Item extends SharedItem>(items: Item[], columnCount: number): Row<Item>[] {
  const itemsByMonth = groupBy(items, ({ message }) => {
    const date = new Date(message.sentAt);
    return new Date(date.getFullYear(), date.getMonth()).getTime();
  });
  return [...itemsByMonth].flatMap(([monthStart, monthItems]) => [
    { key: String(monthStart), month: formatTimestamp(monthStart, { month: 'long', year: 'numeric' }) },
    ...splitIntoChunks(monthItems, columnCount).map((rowItems) => ({
      key: rowItems.map(({ key }) => key).join(),
      items: rowItems,
    })),
  ]);
}

/** One kind of shared item under month headings, newest first. */
export function SharedItemList<Item extends SharedItem>({
  conversationId,
  source,
  emptyState,
  columnCount = 1,
  estimatedRowHeight,
  renderItem,
}: SharedItemListProps<Item>): ReactNode {
  const { items, isComplete, loadOlderItems } = useSharedItems(conversationId, source);
  if (items.length === 0 && !isComplete) return <LoadingView />;
  if (items.length === 0)
    return (
      <StatusView
        {...emptyState}
        action={{ label: 'Open chat', onPress: () => navigateToChat(conversationId) }}
      />
    );

  return (
    <VirtualList
      data={buildRows(items, columnCount)}
      extraData={renderItem}
      keyExtractor={({ key }) => key}
      renderItem={({ item: row }) =>
        'month' in row ? (
          <View style={styles.heading}>
            <SectionHeading>{row.month}</SectionHeading>
          </View>
        ) : (
          <View style={columnCount > 1 && styles.gridRow}>{row.items.map(renderItem)}</View>
        )
      }
      estimatedItemSize={estimatedRowHeight}
      onEndReached={loadOlderItems}
      ListFooterComponent={isComplete ? null : <LoadingView />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 4 },
  gridRow: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
