import type { GroupConversation } from '@protocol/conversations';
import { canInviteToGroup } from '@protocol/groups';
import Link from 'lucide-react-native/icons/link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { Button } from '@/components/primitives/Button';
import { shareGroupLink } from '@/state/groups/group-links';
import { confirmAndResetInviteLink } from './group-info-flows';

interface InviteRowsProps {
  conversation: GroupConversation;
  inviteCode: string | null;
}

export function InviteRows({ conversation: { id, role, group }, inviteCode }: InviteRowsProps): ReactNode {
  if (!canInviteToGroup(group.type, role)) return null;
  const resetButton = (
    <Button
      label="Reset"
      aria-label="Reset link"
      variant="text"
      onPress={() => confirmAndResetInviteLink(id)}
    />
  );
  return (
    <>
      <NavigationRow icon={UserRoundPlus} title="Invite people" href={`/group/${id}/invite`} />
      {group.type === 'public' && (
        <ListRow icon={Link} title="Share link" onPress={() => shareGroupLink(`/group/${id}`)} />
      )}
      {inviteCode !== null && (
        <ListRow
          icon={Link}
          title="Share invite link"
          onPress={() => shareGroupLink(`/invite/${inviteCode}`)}
          actions={role === 'admin' && resetButton}
        />
      )}
    </>
  );
}
