import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function Sidebar(): ReactNode {
  return (
    <View role="navigation" style={styles.sidebar}>
      <Text variant="wordmark" color="accentText" style={styles.wordmark}>
        Fernline
      </Text>
      <View role="tablist" aria-orientation="vertical">
        {TABS.map((tab) => (
          <TabButton key={tab.label} tab={tab} placement="sidebar" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  sidebar: {
    width: SIZES.sidebar,
    paddingTop: runtime.insets.top,
    borderRightWidth: 1,
    borderColor: theme.colors.hairline,
  },
  wordmark: { paddingHorizontal: 24, paddingVertical: 17 },
}));
