import type { GroupConversation } from '@protocol/conversations';
import { matchesError } from '@protocol/errors';
import { getGroupEndpoint, GROUP_ERRORS } from '@protocol/groups';
import type { ReactNode } from 'react';
import { ReadOnlyNotice } from '@/components/messages/ReadOnlyNotice';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { joinGroup } from '@/lib/groups/group-actions';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { runWriteOrToast } from '@/state/queries/writes';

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
    <ReadOnlyNotice text={STATUS_TEXTS[status]}>
      {status === 'left' && conversation.group.type === 'public' && (
        <AsyncButton
          label="Rejoin"
          variant="leaf"
          onPress={() => runWriteOrToast((client) => joinGroup(client, conversation.id))}
        />
      )}
    </ReadOnlyNotice>
  );
}
