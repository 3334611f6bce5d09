import type { Unsubscribe } from '@/lib/async/event-channel';

/** Phones have no browser history. Android's Back button goes to the open modal instead. */
export function preventHistoryNavigation(_listener: (isPrevented: boolean) => void): Unsubscribe {
  return () => undefined;
}
