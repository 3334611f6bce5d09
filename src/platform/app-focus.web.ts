import type { Unsubscribe } from '@/lib/async/event-channel';

export function isAppFocused(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus();
}

export function addAppFocusListener(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of ['focus', 'blur', 'visibilitychange']) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}
