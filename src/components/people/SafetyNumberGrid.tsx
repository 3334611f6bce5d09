import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { Text } from '../primitives/Text';

export function SafetyNumberGrid({ safetyNumber }: { safetyNumber: string }): ReactNode {
  return (
    <View role="group" aria-label="Safety number" style={styles.grid}>
      {safetyNumber.split(' ').map((digits, index) => (
        <Text key={index} isCentered maxScale={MAX_BAR_SCALE} style={styles.digits}>
          {digits}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    ...LEAF_CORNERS,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginHorizontal: SIZES.gutter,
    marginVertical: 8,
    paddingHorizontal: 8,
    paddingVertical: 16,
    backgroundColor: theme.colors.highlight,
  },
  digits: { width: '25%' },
}));
