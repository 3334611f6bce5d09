import type { Unsubscribe } from '@/lib/async/event-channel';

/** Phones have no browser history. Android's Back button goes to the open modal instead. */
export function addHistoryNavigationListener(_listener: () => void): Unsubscribe {
  return () => undefined;
}
