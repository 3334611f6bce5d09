import type { GroupConversation } from '@protocol/conversations';
import type { GroupDetails } from '@protocol/groups';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { MenuButton } from '@/components/popups/MenuButton';
import type { MenuAction } from '@/components/popups/show-menu';
import { Text } from '@/components/primitives/Text';
import { getClient } from '@/state/session/session-state';
import {
  confirmAndBanMember,
  confirmAndDeleteMemberMessages,
  confirmAndPromoteMember,
  confirmAndRemoveMember,
} from './moderation-flows';

type Member = GroupDetails['members'][number];

function listAdminActions(
  { id: groupId, group }: GroupConversation,
  { profile, role }: Member,
): MenuAction[] {
  const target = { groupId, userId: profile.id, displayName: profile.displayName };
  const actions: MenuAction[] = [];
  if (role !== 'admin')
    actions.push({ label: 'Make admin', icon: ShieldCheck, onSelect: () => confirmAndPromoteMember(target) });
  actions.push({
    label: 'Remove',
    icon: UserRoundMinus,
    isDestructive: true,
    onSelect: () => confirmAndRemoveMember(target, group.type),
  });
  // In a public group, removing already bans.
  if (group.type !== 'public')
    actions.push({
      label: 'Ban',
      icon: Ban,
      isDestructive: true,
      onSelect: () => confirmAndBanMember(target),
    });
  actions.push({
    label: 'Delete all their messages',
    icon: Eraser,
    isDestructive: true,
    onSelect: () => confirmAndDeleteMemberMessages(target),
  });
  return actions;
}

interface MemberRowProps {
  conversation: GroupConversation;
  member: Member;
  ownerId: string;
}

export function MemberRow({ conversation, member, ownerId }: MemberRowProps): ReactNode {
  const { profile, role } = member;
  const isOwner = profile.id === ownerId;
  const isSelf = profile.id === getClient().userId;
  return (
    <ProfileRow
      profile={profile}
      title={isSelf ? `${profile.displayName} (you)` : profile.displayName}
      onPress={() => navigateToProfile(profile.id)}
      trailing={
        role === 'admin' && (
          <Text variant="smallStrong" color="accentText">
            {isOwner ? 'Owner' : 'Admin'}
          </Text>
        )
      }
      actions={
        conversation.role === 'admin' &&
        !isOwner &&
        !isSelf && (
          <MenuButton
            label={`Manage ${profile.displayName}`}
            actions={listAdminActions(conversation, member)}
          />
        )
      }
    />
  );
}
