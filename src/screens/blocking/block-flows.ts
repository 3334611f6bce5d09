import type { Profile } from '@protocol/users';
import { confirmAction } from '@/components/popups/confirm-action';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { runWriteOrToast } from '@/state/queries/writes';

export async function confirmAndBlockUser({ id, displayName }: Profile): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Block ${displayName}?`,
    message:
      "You won't be able to message, call or invite each other, and you'll stop following each other. They aren't told.",
    confirmLabel: 'Block',
    isDestructive: true,
  });
  return isConfirmed && runWriteOrToast((client) => setUserBlocked(client, id, true));
}

export function unblockUser(userId: string): Promise<boolean> {
  return runWriteOrToast((client) => setUserBlocked(client, userId, false));
}
