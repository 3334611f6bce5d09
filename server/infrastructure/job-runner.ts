import type { CancelTimer, Clock } from '@protocol/clock';
import type { Logger } from 'pino';

/** Runs periodic jobs on the server clock. Every process runs every job, so jobs must be idempotent. */
export class JobRunner {
  private readonly timers = new Map<string, CancelTimer>();
  private readonly activeRuns = new Map<string, Promise<void>>();
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  addJob(name: string, intervalMs: number, runJob: () => Promise<unknown>): void {
    if (this.isStopped) return;
    const runAndReschedule = async (): Promise<void> => {
      await runJob().catch((error: unknown) => this.logger.error({ err: error, job: name }, 'job failed'));
      this.addJob(name, intervalMs, runJob);
    };
    const cancelTimer = this.clock.setTimer(intervalMs, () => {
      const run = runAndReschedule();
      this.activeRuns.set(name, run);
      return run;
    });
    this.timers.set(name, cancelTimer);
  }

  async stopJobs(): Promise<void> {
    this.isStopped = true;
    for (const cancelTimer of this.timers.values()) cancelTimer();
    await Promise.all(this.activeRuns.values());
  }
}
