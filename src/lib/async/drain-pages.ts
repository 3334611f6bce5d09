interface PagedStream<Page> {
  /** `previousPage` is null for the first page. */
  fetchPage(previousPage: Page | null): Promise<Page>;
  processPage(page: Page): Promise<void>;
}

/** Processes the pages in order, and fetches each one while the one before it is being processed. */
export async function drainPages<Page extends { hasMore: boolean }>({
  fetchPage,
  processPage,
}: PagedStream<Page>): Promise<void> {
  let page = await fetchPage(null);
  while (page.hasMore) {
    const nextPage = fetchPage(page);
    // A failure surfaces below, once `page` is processed.
    nextPage.catch(() => undefined);
    await processPage(page);
    page = await nextPage;
  }
  await processPage(page);
}
