import { expect, test } from 'vitest';
import { yieldToEventLoop } from './yield-to-event-loop';
import { drainPages } from './drain-pages';

interface Page {
  index: number;
  hasMore: boolean;
}

function createStream({ failingIndex }: { failingIndex?: number } = {}) {
  const events: string[] = [];
  return {
    events,
    async fetchPage(previousPage: Page | null) {
      const index = previousPage ? previousPage.index + 1 : 0;
      if (index === failingIndex) throw new Error('offline');
      events.push(`fetched ${index}`);
      return { index, hasMore: index < 2 };
    },
    async processPage({ index }: Page) {
      await yieldToEventLoop();
      events.push(`processed ${index}`);
    },
  };
}

test('fetching stays one page ahead of processing', async () => {
  const stream = createStream();
  await drainPages(stream);
  expect(stream.events).toEqual([
    'fetched 0',
    'fetched 1',
    'processed 0',
    'fetched 2',
    'processed 1',
    'processed 2',
  ]);
});

test('a failed fetch rejects only after the page before it is processed', async () => {
  const stream = createStream({ failingIndex: 1 });
  await expect(drainPages(stream)).rejects.toThrow('offline');
  expect(stream.events).toEqual(['fetched 0', 'processed 0']);
});
