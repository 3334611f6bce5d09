import type { Unsubscribe } from '@/lib/async/event-channel';

/** Cancels the browser's Back and Forward. A browser allows that once per interaction with the page. */
export function preventHistoryNavigation(listener: (isPrevented: boolean) => void): Unsubscribe {
  function handleNavigation(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    listener(event.defaultPrevented);
  }
  window.navigation?.addEventListener('navigate', handleNavigation);
  return () => window.navigation?.removeEventListener('navigate', handleNavigation);
}
