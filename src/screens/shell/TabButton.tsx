import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { navigateToTab } from '@/components/layout/navigation';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { isTabActive, type TabDefinition } from './tabs';

const LABEL_VARIANTS = {
  bar: { active: 'tabLabelStrong', inactive: 'tabLabel' },
  sidebar: { active: 'bodyStrong', inactive: 'body' },
} as const;

export function TabButton({
  tab,
  placement,
}: {
  tab: TabDefinition;
  placement: 'bar' | 'sidebar';
}): ReactNode {
  const isActive = isTabActive(tab, usePathname());
  const badgeCount = useValue(() => tab.getBadgeCount?.() ?? 0);
  const inactiveColor = placement === 'bar' ? 'secondaryText' : 'text';
  const color = isActive ? 'accentText' : inactiveColor;
  const badgeId = useId();
  return (
    <View style={placement === 'bar' ? styles.barItem : styles.sidebarItem}>
      <Touchable
        role="tab"
        aria-selected={isActive}
        aria-describedby={badgeId}
        accessibilityHint={badgeCount > 0 ? `${badgeCount} unread` : undefined}
        onPress={() => navigateToTab(tab.href)}
        style={placement === 'bar' ? styles.barButton : styles.sidebarButton}
      >
        <Icon glyph={tab.icon} size={placement === 'bar' ? 24 : 22} color={color} />
        <Text
          variant={LABEL_VARIANTS[placement][isActive ? 'active' : 'inactive']}
          color={color}
          maxScale={MAX_COMPACT_SCALE}
        >
          {tab.label}
        </Text>
      </Touchable>
      <View id={badgeId} aria-hidden style={placement === 'bar' ? styles.barBadge : styles.sidebarBadge}>
        <Badge count={badgeCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barItem: { flex: 1 },
  barButton: { alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  barBadge: { position: 'absolute', top: 2, left: '54%', pointerEvents: 'none' },
  sidebarItem: { justifyContent: 'center' },
  sidebarButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 46,
    paddingHorizontal: 24,
  },
  sidebarBadge: { position: 'absolute', right: 24, pointerEvents: 'none' },
});
