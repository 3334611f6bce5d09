import { useEffect, useEffectEvent } from 'react';
import type { KeyHandlers } from './desktop-input-types';

const WHEEL_PIXELS_PER_DOUBLING = 250;
// A trackpad pinch arrives as a wheel event with `ctrlKey` set and much smaller deltas.
const PINCH_PIXELS_PER_DOUBLING = 70;

export function useKeyHandlers(handlers: KeyHandlers): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    // A focused video seeks with the arrow keys.
    if (
      !handler ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      event.target instanceof HTMLVideoElement
    )
      return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('keydown', (event) => handleKeyDown(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);
}

export function useWheelZoom(onZoom: (factor: number) => void): void {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    if (event.ctrlKey) event.preventDefault();
    onZoom(2 ** (-event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING)));
  });
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('wheel', (event) => handleWheel(event), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
