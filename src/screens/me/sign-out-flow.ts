import { confirmAction } from '@/components/popups/confirm-action';
import { signOut, signOutOffline } from '@/state/session/account-lifecycle';

export async function confirmAndSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message:
      'Everything on this device will be erased. Unsent messages, and history that is on no other device, will be lost.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  try {
    await signOut();
  } catch {
    const isOfflineConfirmed = await confirmAction({
      title: "Can't reach the server",
      message:
        'You can still erase this device, but it stays on your account until you remove it from another one.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
    if (isOfflineConfirmed) await signOutOffline();
  }
}
