import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { Text } from '../primitives/Text';

/** Decorative: the control around it carries the role and the name. */
export function ReactionChip({ text, isOwn = false }: { text: string; isOwn?: boolean }): ReactNode {
  return (
    <View style={styles.outline}>
      <View style={[styles.chip, isOwn && styles.ownChip]}>
        <Text variant={isOwn ? 'smallStrong' : 'small'} selectable={false} maxScale={MAX_COMPACT_SCALE}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  outline: { padding: 2, marginHorizontal: -1, borderRadius: 16, backgroundColor: theme.colors.page },
  chip: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.colors.highlight,
    backgroundColor: theme.colors.highlight,
  },
  ownChip: { borderColor: theme.colors.accentText },
}));
