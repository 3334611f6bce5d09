import type { GroupConversation } from '@protocol/conversations';
import { matchesError } from '@protocol/errors';
import { getGroupEndpoint, GROUP_ERRORS } from '@protocol/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { joinGroup } from '@/lib/groups/group-actions';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { runWriteOrToast } from '@/state/queries/writes';
import { AsyncButton } from '../groups/AsyncButton';

const STATUS_TEXTS = {
  deleted: 'This group was deleted.',
  banned: 'An admin banned you from this group.',
  left: "You're no longer in this group.",
};

function useFormerMemberStatus({ id, group }: GroupConversation): keyof typeof STATUS_TEXTS {
  const isListed = group.type === 'public' && !group.isDeleted;
  const { data, error } = useEndpointQuery(getGroupEndpoint, { groupId: id }, { enabled: isListed });
  if (group.isDeleted || matchesError(error, GROUP_ERRORS.groupNotFound)) return 'deleted';
  return data?.viewerStatus === 'banned' ? 'banned' : 'left';
}

/** Replaces the composer for a former member. */
export function LeftGroupBar({ conversation }: { conversation: GroupConversation }): ReactNode {
  const status = useFormerMemberStatus(conversation);
  return (
    <View style={styles.bar}>
      <Text variant="small" color="secondaryText" style={styles.text}>
        {STATUS_TEXTS[status]}
      </Text>
      {status === 'left' && conversation.group.type === 'public' && (
        <AsyncButton
          label="Rejoin"
          onPress={() => runWriteOrToast((client) => joinGroup(client, conversation.id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    minHeight: SIZES.header,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
  text: { flexShrink: 1 },
}));
