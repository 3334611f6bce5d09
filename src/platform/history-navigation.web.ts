import type { Unsubscribe } from '@/lib/async/event-channel';

/** `listener` runs on the browser's Back and Forward. `popstate` would also fire when the app itself goes back. */
export function addHistoryNavigationListener(listener: () => void): Unsubscribe {
  function handleNavigation({ navigationType, userInitiated }: NavigateEvent): void {
    if (navigationType === 'traverse' && userInitiated) listener();
  }
  window.navigation?.addEventListener('navigate', handleNavigation);
  return () => window.navigation?.removeEventListener('navigate', handleNavigation);
}
