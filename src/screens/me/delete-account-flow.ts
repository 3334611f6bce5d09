import { deleteAccountEndpoint } from '@protocol/accounts';
import { confirmAction } from '@/components/popups/confirm-action';
import { revokeSessionAndWipe } from '@/state/session/account-lifecycle';
import { getClient } from '@/state/session/session-state';
import { showErrorToast, showToast } from '@/state/toast';

export async function confirmAndDeleteAccount(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete your account?',
    message:
      "Your profile, posts, albums and backup will be deleted, and all your devices erased, vault included. Groups you own pass to another member, or are deleted if you're the last one. Messages you sent stay with the people who got them.\n\nThis can't be undone.",
    confirmLabel: 'Delete account',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  try {
    await revokeSessionAndWipe(() => getClient().rest.callEndpoint(deleteAccountEndpoint, {}));
    showToast('Your account has been deleted');
  } catch (error) {
    showErrorToast(error);
  }
}
