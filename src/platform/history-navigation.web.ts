import type { Unsubscribe } from '@/lib/async/event-channel';

/** `listener` runs on the browser's Back and Forward. */
export function addHistoryNavigationListener(listener: () => void): Unsubscribe {
  window.addEventListener('popstate', listener);
  return () => window.removeEventListener('popstate', listener);
}
