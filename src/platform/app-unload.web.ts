import type { Unsubscribe } from '@/lib/async/event-channel';

export function addAppUnloadListener(listener: () => void): Unsubscribe {
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
}
