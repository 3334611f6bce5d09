import type { GroupSummary } from '@protocol/groups';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { GroupAvatar } from '@/components/people/Avatar';
import { IdentitySummary } from '@/components/people/IdentitySummary';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { describeGroupSize } from '@/lib/groups/group-labels';

interface GroupHeadingProps {
  group: Pick<GroupSummary, 'id' | 'name' | 'avatar' | 'type' | 'memberCount' | 'description'>;
}

export function GroupHeading({ group }: GroupHeadingProps): ReactNode {
  return (
    <>
      <IdentitySummary
        avatar={<GroupAvatar group={group} size={SIZES.largeAvatar} />}
        name={group.name}
        subtitle={describeGroupSize(group)}
      />
      {group.description !== '' && (
        <Text selectable style={styles.description}>
          {group.description}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SIZES.gutter, paddingTop: 4, paddingBottom: 12 },
});
