import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';

interface IdentitySummaryProps {
  avatar: ReactNode;
  name: string;
  subtitle: string;
}

/** The large avatar and name at the top of a person's or a group's screen. */
export function IdentitySummary({ avatar, name, subtitle }: IdentitySummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      {avatar}
      <View style={styles.texts}>
        <Text headingLevel={2} variant="title">
          {name}
        </Text>
        <Text color="secondaryText" selectable>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 12,
  },
  texts: { flexShrink: 1 },
});
