import { splitIntoChunks } from '@protocol/collections';
import { yieldToEventLoop } from './yield-to-event-loop';

/** Processes `items` in order, and yields to the event loop after every `sliceSize` of them. */
export async function runInSlices<Item>(
  items: Item[],
  sliceSize: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, slice] of splitIntoChunks(items, sliceSize).entries()) {
    if (index > 0) await yieldToEventLoop();
    for (const item of slice) await processItem(item);
  }
}
