import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { formatDayLabel } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';

export function DayLabel({ timestamp }: { timestamp: number }): ReactNode {
  const label = useValue(() => formatDayLabel(timestamp, coarseNow$.get()));
  return (
    <Text headingLevel={2} variant="caption" color="secondaryText" isCentered style={styles.dayLabel}>
      {label}
    </Text>
  );
}

export function LabeledDivider({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="captionStrong" color="accentText">
        {label}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dayLabel: { paddingTop: 14, paddingBottom: 8 },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.conversationGutter,
    paddingTop: 14,
    paddingBottom: 4,
  },
  rule: { flex: 1, height: 1, backgroundColor: theme.colors.hairline },
}));
