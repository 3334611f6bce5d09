import type { CancelTimer, Clock } from '@protocol/clock';
import { VAULT_LIMITS } from '@protocol/vault';

/** Calls `lockVault` once the app has been in the background for `backgroundLockDelayMs`. */
export class BackgroundLock {
  private backgroundedAt: number | null = null;
  private cancelTimer: CancelTimer | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly lockVault: () => void,
  ) {}

  enterBackground(): void {
    this.backgroundedAt = this.clock.now();
    this.cancelTimer = this.clock.setTimer(VAULT_LIMITS.backgroundLockDelayMs, this.lockVault);
  }

  /** Phones suspend timers in the background, so the elapsed time is checked here as well. */
  enterForeground(): void {
    if (this.backgroundedAt === null) return;
    const elapsedMs = this.clock.now() - this.backgroundedAt;
    this.resetTimer();
    // A negative value means that the clock was set back, and the real duration is unknown.
    if (elapsedMs < 0 || elapsedMs >= VAULT_LIMITS.backgroundLockDelayMs) this.lockVault();
  }

  resetTimer(): void {
    this.cancelTimer?.();
    this.backgroundedAt = null;
  }
}
