import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 999;

export function Badge({ count, label = `${count} unread` }: { count: number; label?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Text variant="captionStrong" color="onAccent" maxScale={MAX_COMPACT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.accent,
  },
}));
