interface QueuedItem<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatcherOptions<Item, Result> {
  maxBatchSize: number;
  /** Resolves when the next batch may start; items that arrive until then join it. */
  waitForItems(): Promise<unknown>;
  /** Returns one result per item, in order. An Error result rejects that item alone. */
  processBatch(items: Item[]): Promise<(Result | Error)[]>;
}

/** Groups concurrent calls into batches, and runs one batch at a time in arrival order. */
export class Batcher<Item, Result> {
  private readonly queue: QueuedItem<Item, Result>[] = [];
  private isRunning = false;

  constructor(private readonly options: BatcherOptions<Item, Result>) {}

  submitItem(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue.push({ item, resolve, reject });
      if (!this.isRunning) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isRunning = true;
    while (this.queue.length > 0) {
      await this.options.waitForItems();
      await this.runBatch(this.queue.splice(0, this.options.maxBatchSize));
    }
    this.isRunning = false;
  }

  private async runBatch(batch: QueuedItem<Item, Result>[]): Promise<void> {
    try {
      const results = await this.options.processBatch(batch.map(({ item }) => item));
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
