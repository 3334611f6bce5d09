import { useValue } from '@legendapp/state/react';
import type { GroupSummary } from '@protocol/groups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GroupAvatar } from '@/components/people/Avatar';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { isTextLarge } from '@/components/primitives/large-text';
import { Text } from '@/components/primitives/Text';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { describeGroupActivity, formatMemberCount } from '@/lib/groups/group-labels';
import { coarseNow$ } from '@/state/connection';
import { joinAndOpenGroup } from './group-flows';
import { useJoinState } from './use-join-state';

export const DISCOVER_ROW_HEIGHT = 82;

const STATE_LABELS = { joined: 'Joined', full: 'Full', banned: 'Banned' };

export function DiscoverRow({ group }: { group: GroupSummary }): ReactNode {
  const joinState = useJoinState(group);
  const activity = useValue(() => describeGroupActivity(group.lastMessageAt, coarseNow$.get()));
  return (
    <View role="group" aria-label={group.name} style={styles.container}>
      <Touchable onPress={() => router.push(`/group/${group.id}`)} style={styles.row}>
        <GroupAvatar group={group} />
        <View style={styles.lines}>
          <Text numberOfLines={isTextLarge() ? 2 : 1} style={styles.line}>
            {group.name}
          </Text>
          {group.description !== '' && (
            <Text variant="small" color="secondaryText" numberOfLines={1} style={styles.line}>
              {group.description}
            </Text>
          )}
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {formatMemberCount(group.memberCount)} · {activity}
          </Text>
        </View>
      </Touchable>
      <TextScaleLimit value={MAX_COMPACT_SCALE}>
        <View style={styles.action}>
          {joinState === 'open' ? (
            <AsyncButton
              label="Join"
              variant="leaf"
              accessibilityHint={group.name}
              onPress={() => joinAndOpenGroup(group.id)}
            />
          ) : (
            <Text variant="small" color="secondaryText" isCentered>
              {STATE_LABELS[joinState]}
            </Text>
          )}
        </View>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, paddingRight: SIZES.gutter },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: DISCOVER_ROW_HEIGHT,
    padding: 8,
    borderRadius: SIZES.popupRadius,
  },
  lines: { flex: 1, gap: 2 },
  line: { textAlign: 'left' },
  action: { minWidth: 66 },
});
