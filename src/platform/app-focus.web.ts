import type { Unsubscribe } from '@/lib/async/event-channel';

export function isAppFocused(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus();
}

export function addAppFocusListener(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('focus', listener, options);
  window.addEventListener('blur', listener, options);
  document.addEventListener('visibilitychange', listener, options);
  return () => controller.abort();
}
