import type { Observable } from '@legendapp/state';
import { useEffect, useEffectEvent } from 'react';

interface SlideTimerOptions {
  fraction$: Observable<number>;
  durationMs: number;
  isRunning: boolean;
  onEnd(): void;
}

/** Raises `fraction$` to 1 over `durationMs` of running time, then calls `onEnd`. */
export function useSlideTimer({ fraction$, durationMs, isRunning, onEnd }: SlideTimerOptions): void {
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isRunning) return;
    const startTime = performance.now() - fraction$.peek() * durationMs;
    const advanceFrame = (): void => {
      fraction$.set(Math.min(1, (performance.now() - startTime) / durationMs));
      if (fraction$.peek() < 1) frameId = requestAnimationFrame(advanceFrame);
      else handleEnd();
    };
    let frameId = requestAnimationFrame(advanceFrame);
    return () => cancelAnimationFrame(frameId);
  }, [fraction$, durationMs, isRunning]);
}
