import {
  acceptFollowerEndpoint,
  followUserEndpoint,
  removeFollowerEndpoint,
  unfollowUserEndpoint,
} from '@protocol/social';
import type { Profile } from '@protocol/users';
import { confirmAction } from '@/components/popups/confirm-action';
import { callEndpointOrToast } from '@/state/queries/writes';

export function followUser(userId: string): Promise<boolean> {
  return callEndpointOrToast(followUserEndpoint, { userId });
}

export function unfollowUser(userId: string): Promise<boolean> {
  return callEndpointOrToast(unfollowUserEndpoint, { userId });
}

export function acceptFollower(userId: string): Promise<boolean> {
  return callEndpointOrToast(acceptFollowerEndpoint, { userId });
}

export function removeFollower(userId: string): Promise<boolean> {
  return callEndpointOrToast(removeFollowerEndpoint, { userId });
}

export async function confirmAndRemoveFollower({ id, displayName }: Profile): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove ${displayName} as a follower?`,
    message: "They'll no longer see what you share with followers. They aren't told.",
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) await removeFollower(id);
}
