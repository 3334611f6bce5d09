import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

function TabBar(): ReactNode {
  if (useLayoutMode().hasSidebar) return null;
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map((tab) => (
        <TabButton key={tab.label} tab={tab} placement="bar" />
      ))}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => <TabBar />} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: 'row',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
}));
