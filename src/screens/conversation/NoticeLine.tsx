import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';

/** A centred line between messages. */
export function NoticeLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="secondaryText" isCentered>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 32, paddingTop: 12, paddingBottom: 4 } });
