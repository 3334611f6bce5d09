import { splitIntoChunks } from '@protocol/collections';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { getEmojiVariant, type CatalogEmoji } from '@/lib/reactions/emoji-catalog';
import { VirtualList } from '../layout/VirtualList';
import { EmojiButton } from './EmojiButton';

const CONTENT_STYLE = { paddingTop: 8, paddingBottom: 8 };
const MIN_COLUMN_COUNT = 7;

interface EmojiGridProps {
  entries: CatalogEmoji[];
  skinTone: number;
  onSelect(emoji: string): void;
}

export function EmojiGrid({ entries, skinTone, onSelect }: EmojiGridProps): ReactNode {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / SIZES.touchTarget));
  const cells = entries.map((entry) => ({ label: entry.label, emoji: getEmojiVariant(entry, skinTone) }));
  return (
    <VirtualList
      data={splitIntoChunks(cells, columnCount)}
      keyExtractor={(row) => row.map(({ emoji }) => emoji).join()}
      extraData={columnCount}
      renderItem={({ item: row }) => (
        <View style={styles.row(columnCount)}>
          {row.map(({ emoji, label }) => (
            <EmojiButton key={emoji} emoji={emoji} label={label} onPress={() => onSelect(emoji)} />
          ))}
        </View>
      )}
      estimatedItemSize={SIZES.touchTarget}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  row: (columnCount: number) => ({
    flexDirection: 'row',
    width: columnCount * SIZES.touchTarget,
    marginHorizontal: 'auto',
  }),
});
