import type { GroupSummary } from '@protocol/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { describeGroupSize } from '@/lib/groups/group-labels';
import { GroupAvatar } from './GroupAvatar';

interface GroupHeadingProps {
  group: Pick<GroupSummary, 'id' | 'name' | 'avatar' | 'type' | 'memberCount' | 'description'>;
}

/** The large avatar, name and description at the top of a group's screen. */
export function GroupHeading({ group }: GroupHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <GroupAvatar group={group} size={80} />
        <View style={styles.texts}>
          <Text headingLevel={2} variant="title">
            {group.name}
          </Text>
          <Text color="secondaryText">{describeGroupSize(group)}</Text>
        </View>
      </View>
      {group.description !== '' && <Text selectable>{group.description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 16, paddingHorizontal: SIZES.gutter, paddingVertical: 12 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flexShrink: 1 },
});
