import type { Unsubscribe } from '@/lib/async/event-channel';

export function addAppUnloadListener(listener: () => void): Unsubscribe {
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
}

/** Makes the browser ask before it closes or reloads the page. */
export function confirmAppUnloadWhile(hasUnsavedWork: () => boolean): Unsubscribe {
  function handleUnload(event: BeforeUnloadEvent): void {
    if (hasUnsavedWork()) event.preventDefault();
  }
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
