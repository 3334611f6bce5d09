interface PagedStream<Page> {
  /** `previousPage` is null for the first page. */
  fetchPage(previousPage: Page | null): Promise<Page>;
  storePage(page: Page): Promise<void>;
}

/** Stores the pages in order, and fetches each one while the one before it is being stored. */
export async function drainPages<Page extends { hasMore: boolean }>({
  fetchPage,
  storePage,
}: PagedStream<Page>): Promise<void> {
  let page = await fetchPage(null);
  while (page.hasMore) {
    const nextPage = fetchPage(page);
    // A failure surfaces below, once `page` is stored.
    nextPage.catch(() => undefined);
    await storePage(page);
    page = await nextPage;
  }
  await storePage(page);
}
