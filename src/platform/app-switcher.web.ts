import type { Unsubscribe } from '@/lib/async/event-channel';

/** A page has no control over its browser's tab previews. */
export function hideFromAppSwitcher(): Unsubscribe {
  return () => undefined;
}
