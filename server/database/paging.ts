import type { Page } from '@protocol/paging';

/** `rows` comes from a query limited to `pageSize + 1`; the extra row shows that another page exists. */
export function buildPage<Item>(
  rows: { item: Item; cursor: string | number | null }[],
  pageSize: number,
): Page<Item> {
  const pageRows = rows.slice(0, pageSize);
  return {
    items: pageRows.map(({ item }) => item),
    nextCursor: rows.length > pageSize ? String(pageRows.at(-1)?.cursor) : null,
  };
}
