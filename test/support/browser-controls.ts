import type { AppPage } from './app-page';

/** Unlike `page.goBack`, this does not wait for a navigation. */
export async function pressBrowserBack({ page }: AppPage) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  const previousEntry = entries[currentIndex - 1];
  if (!previousEntry) throw new Error('the history has no entry before currentIndex');
  await session.send('Page.navigateToHistoryEntry', { entryId: previousEntry.id });
}

/** Accepts the browser's own dialogs, and resolves to their types. */
export async function reloadAndListDialogs({ page }: AppPage) {
  const dialogTypes: string[] = [];
  page.on('dialog', async (dialog) => {
    dialogTypes.push(dialog.type());
    await dialog.accept();
  });
  await page.reload();
  return dialogTypes;
}

/** Headless Chromium never hides a page, so this reports the state as a browser would. */
export function setPageVisibility({ page }: AppPage, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}
