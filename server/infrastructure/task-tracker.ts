/** Lets shutdown wait for handlers that are still using the database, even if their client has gone. */
export class TaskTracker {
  private readonly tasks = new Set<Promise<unknown>>();

  async trackTask<Result>(task: Promise<Result>): Promise<Result> {
    this.tasks.add(task);
    try {
      return await task;
    } finally {
      this.tasks.delete(task);
    }
  }

  async waitForTasks(): Promise<void> {
    while (this.tasks.size > 0) await Promise.allSettled(this.tasks);
  }
}
