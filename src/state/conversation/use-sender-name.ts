import { useProfile } from '../profiles';
import { getClient } from '../session/session-state';

/** `ownName` stands for the signed-in user. */
export function useSenderName(senderId: string, ownName = 'You'): string {
  const profile = useProfile(senderId);
  return senderId === getClient().userId ? ownName : (profile?.displayName ?? '…');
}
