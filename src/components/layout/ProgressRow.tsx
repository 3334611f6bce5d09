import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';

/** `fraction` is the completed share, from 0 to 1. */
export function ProgressRow({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="smallStrong">{`${label}…`}</Text>
        <Text variant="small" color="secondaryText">{`${percentage}%`}</Text>
      </View>
      <View style={styles.track}>
        <View style={{ width: `${percentage}%` }}>
          <View style={styles.fill} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 4, paddingBottom: 12 },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: 3, backgroundColor: theme.colors.incomingBubble },
  fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: theme.colors.accent },
}));
