import type { GroupConversation } from '@protocol/conversations';
import { resetInviteLinkEndpoint } from '@protocol/group-invitations';
import { confirmAction } from '@/components/popups/confirm-action';
import { deleteGroup, leaveGroup } from '@/lib/groups/group-actions';
import { callEndpointOrToast, runWriteOrToast } from '@/state/queries/writes';
import { showToast } from '@/state/toast';

function describeLeaving({ type, memberCount }: GroupConversation['group']): string {
  if (memberCount === 1) return "You're the last member, so the group will be deleted.";
  const rejoining =
    type === 'public' ? 'You can join again later.' : "You'll need an invitation to come back.";
  return `You keep the messages you have, and get no new ones. ${rejoining}`;
}

export async function confirmAndLeaveGroup({ id, group }: GroupConversation): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Leave ${group.name}?`,
    message: describeLeaving(group),
    confirmLabel: 'Leave',
    isDestructive: true,
  });
  return isConfirmed && runWriteOrToast((client) => leaveGroup(client, id));
}

export async function confirmAndDeleteGroup({ id, group }: GroupConversation): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Delete ${group.name}?`,
    message:
      "The group ends for everyone, and its posts are deleted. Members keep their messages, but not media that they haven't downloaded. This can't be undone.",
    confirmLabel: 'Delete group',
    isDestructive: true,
  });
  return isConfirmed && runWriteOrToast((client) => deleteGroup(client, id));
}

export async function confirmAndResetInviteLink(groupId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Reset the invite link?',
    message: 'The current link stops working, and the group gets a new one.',
    confirmLabel: 'Reset link',
    isDestructive: true,
  });
  if (isConfirmed && (await callEndpointOrToast(resetInviteLinkEndpoint, { groupId })))
    showToast('The group has a new invite link');
}
