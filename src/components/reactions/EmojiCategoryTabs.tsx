import Apple from 'lucide-react-native/icons/apple';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plane from 'lucide-react-native/icons/plane';
import Smile from 'lucide-react-native/icons/smile';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SMILEYS_GROUP } from '@/lib/reactions/emoji-catalog';
import { IconButton } from '../primitives/IconButton';

/** `group` is Emojibase's group number. */
const CATEGORIES = [
  { group: SMILEYS_GROUP, label: 'Smileys and people', icon: Smile },
  { group: 3, label: 'Animals and nature', icon: Leaf },
  { group: 4, label: 'Food and drink', icon: Apple },
  { group: 5, label: 'Travel and places', icon: Plane },
  { group: 6, label: 'Activities', icon: Volleyball },
  { group: 7, label: 'Objects', icon: Lightbulb },
  { group: 8, label: 'Symbols', icon: Hash },
  { group: 9, label: 'Flags', icon: Flag },
];

const CENTERED_CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center' } as const;

export function EmojiCategoryTabs({
  selectedGroup,
  onSelect,
}: {
  selectedGroup: number;
  onSelect(group: number): void;
}): ReactNode {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CENTERED_CONTENT_STYLE}
      >
        <View role="tablist" aria-label="Emoji categories" style={styles.tabs}>
          {CATEGORIES.map(({ group, label, icon }) => (
            <IconButton
              key={group}
              role="tab"
              aria-selected={group === selectedGroup}
              label={label}
              icon={icon}
              color={group === selectedGroup ? 'accentText' : 'secondaryText'}
              onPress={() => onSelect(group)}
              style={[styles.tab, group === selectedGroup && styles.selectedTab]}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { borderBottomWidth: 1, borderColor: theme.colors.hairline },
  tabs: { flexDirection: 'row' },
  tab: { borderRadius: 0, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: theme.colors.accentText },
}));
