/** Lets shutdown wait for handlers that are still using the database, even if their client has gone. */
export class TaskTracker {
  private readonly tasks = new Set<Promise<unknown>>();

  trackTask<Result>(task: Promise<Result>): Promise<Result> {
    const removeTask = (): void => void this.tasks.delete(task);
    this.tasks.add(task);
    task.then(removeTask, removeTask);
    return task;
  }

  async waitForTasks(): Promise<void> {
    while (this.tasks.size > 0) await Promise.allSettled(this.tasks);
  }
}
