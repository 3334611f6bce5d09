import type { GroupConversation } from '@protocol/conversations';
import { getGroupDetailsEndpoint, GROUP_ERRORS, type GroupDetails } from '@protocol/groups';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { navigateToChat } from '@/components/layout/navigation';
import { QueryView } from '@/components/layout/QueryView';
import { StatusView } from '@/components/layout/StatusView';
import { useGroupConversation } from '@/state/groups/use-group-conversation';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { FIND_GROUP_BUTTON } from '../groups/group-flows';

export function NotMemberView(): ReactNode {
  return <StatusView icon={Lock} title="You're not in this group" action={FIND_GROUP_BUTTON} />;
}

interface GroupDetailsGateProps {
  groupId: string;
  isPermitted?(conversation: GroupConversation): boolean;
  children(conversation: GroupConversation, details: GroupDetails): ReactNode;
}

/** Loads a group's details for a current member whose role passes `isPermitted`, and refuses anyone else. */
export function GroupDetailsGate({ groupId, isPermitted, children }: GroupDetailsGateProps): ReactNode {
  const conversation = useGroupConversation(groupId);
  const query = useEndpointQuery(
    getGroupDetailsEndpoint,
    { groupId },
    { enabled: conversation?.isMember === true },
  );
  if (!conversation?.isMember) return <NotMemberView />;
  if (isPermitted && !isPermitted(conversation))
    return (
      <StatusView
        icon={Lock}
        title={GROUP_ERRORS.adminOnly.message}
        action={{ label: 'Open chat', onPress: () => navigateToChat(groupId) }}
      />
    );
  return <QueryView query={query}>{(details) => children(conversation, details)}</QueryView>;
}
