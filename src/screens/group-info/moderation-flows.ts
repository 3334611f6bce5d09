import type { GroupType } from '@protocol/conversations';
import {
  banMemberEndpoint,
  deleteMemberMessagesEndpoint,
  promoteMemberEndpoint,
  removeMemberEndpoint,
} from '@protocol/groups';
import { confirmAction } from '@/components/popups/confirm-action';
import { callEndpointOrToast } from '@/state/queries/writes';
import { showToast } from '@/state/toast';

export interface ModerationTarget {
  groupId: string;
  userId: string;
  displayName: string;
}

export async function confirmAndPromoteMember({ displayName, ...address }: ModerationTarget): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Make ${displayName} an admin?`,
    message:
      'Admins can remove people, delete messages, and edit or delete the group. They stay an admin for as long as they are in it.',
    confirmLabel: 'Make admin',
  });
  if (isConfirmed) await callEndpointOrToast(promoteMemberEndpoint, address);
}

export async function confirmAndRemoveMember(
  { displayName, ...address }: ModerationTarget,
  groupType: GroupType,
): Promise<void> {
  const rejoining =
    groupType === 'public' ? "They're also banned, until an admin lifts it." : 'They can be invited again.';
  const isConfirmed = await confirmAction({
    title: `Remove ${displayName}?`,
    message: `They won't be able to read or send new messages. ${rejoining}`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) await callEndpointOrToast(removeMemberEndpoint, address);
}

export async function confirmAndBanMember({ displayName, ...address }: ModerationTarget): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Ban ${displayName}?`,
    message:
      "They're removed if they're still here, and can't come back until an admin lifts the ban in Group info.",
    confirmLabel: 'Ban',
    isDestructive: true,
  });
  if (isConfirmed && (await callEndpointOrToast(banMemberEndpoint, address)))
    showToast(`${displayName} is banned`);
}

export async function confirmAndDeleteMemberMessages({
  displayName,
  ...address
}: ModerationTarget): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete all messages from ${displayName}?`,
    message: "Every message that they sent in this group is deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete all',
    isDestructive: true,
  });
  if (isConfirmed) await callEndpointOrToast(deleteMemberMessagesEndpoint, address);
}
