import type { Unsubscribe } from '@/lib/async/event-channel';

export function hasMouse(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

export function hasTouchScreen(): boolean {
  return navigator.maxTouchPoints > 0;
}

export function addCancelKeyListener(listener: () => boolean): Unsubscribe {
  const controller = new AbortController();
  // In the capture phase, because text inputs stop the propagation of key events.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && !event.isComposing && listener()) event.preventDefault();
    },
    { capture: true, signal: controller.signal },
  );
  return () => controller.abort();
}
