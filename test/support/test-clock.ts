import type { Clock } from '@protocol/clock';

interface Timer {
  dueAt: number;
  callback: () => void | Promise<void>;
  handle?: NodeJS.Timeout;
}

/** Runs at real speed, and can also jump forward. */
export class TestClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private offsetMs = 0) {}

  now() {
    return Date.now() + this.offsetMs;
  }

  setTimer(delayMs: number, callback: Timer['callback']) {
    const timer: Timer = { dueAt: this.now() + delayMs, callback };
    this.timers.add(timer);
    this.armTimer(timer);
    return () => this.removeTimer(timer);
  }

  /** Sets the clock wrong, as a user can. Timers keep their remaining delays. */
  setOffset(offsetMs: number) {
    for (const timer of this.timers) timer.dueAt += offsetMs - this.offsetMs;
    this.offsetMs = offsetMs;
  }

  /** Fires each timer that the jump makes due once, in order, and waits for it. */
  async advanceBy(durationMs: number) {
    this.offsetMs += durationMs;
    for (const timer of [...this.timers].sort((first, second) => first.dueAt - second.dueAt)) {
      if (!this.timers.has(timer)) continue;
      if (timer.dueAt <= this.now()) await this.fireTimer(timer);
      else this.armTimer(timer);
    }
  }

  private armTimer(timer: Timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => this.fireTimer(timer), Math.max(0, timer.dueAt - this.now()));
  }

  private removeTimer(timer: Timer) {
    clearTimeout(timer.handle);
    this.timers.delete(timer);
  }

  private fireTimer(timer: Timer) {
    this.removeTimer(timer);
    return timer.callback();
  }
}
