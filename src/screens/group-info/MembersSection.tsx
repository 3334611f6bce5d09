import type { GroupConversation } from '@protocol/conversations';
import type { GroupDetails } from '@protocol/groups';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { MemberRow } from './MemberRow';

const MAX_INLINE_MEMBERS = 8;

interface MembersSectionProps {
  conversation: GroupConversation;
  details: GroupDetails;
}

export function MembersSection({
  conversation,
  details: { members, ownerId },
}: MembersSectionProps): ReactNode {
  return (
    <>
      <SectionHeading>Members</SectionHeading>
      {members.slice(0, MAX_INLINE_MEMBERS).map((member) => (
        <MemberRow key={member.profile.id} conversation={conversation} member={member} ownerId={ownerId} />
      ))}
      {members.length > MAX_INLINE_MEMBERS && (
        <NavigationRow
          icon={UsersRound}
          title={`Show all ${members.length} members`}
          href={`/group/${conversation.id}/members`}
        />
      )}
    </>
  );
}
