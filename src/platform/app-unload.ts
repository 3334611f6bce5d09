import type { Unsubscribe } from '@/lib/async/event-channel';

/** A phone app is never unloaded from a process that keeps running. */
export function addAppUnloadListener(_listener: () => void): Unsubscribe {
  return () => undefined;
}

/** A phone ends an app without asking. */
export function confirmAppUnloadWhile(_hasUnsavedWork: () => boolean): Unsubscribe {
  return () => undefined;
}
