import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';

/** A centred line between messages. */
export function NoticeLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.line}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 32, paddingVertical: 10 } });
