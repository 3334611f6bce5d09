import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  /** The `cursor` input that returns the following page. Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
