import type { Page } from '@playwright/test';

/** Everything in the page's localStorage, sessionStorage, IndexedDB and OPFS, as text. */
export async function dumpBrowserStorage(page: Page) {
  const storageState = await page.evaluate(async () => {
    const parts = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];

    // A write invalidates the snapshot that `getFile` returned, so a new one is taken.
    const readFileText = async (handle) =>
      (await handle.getFile()).text().catch((error) => {
        if (error.name !== 'NotReadableError') throw error;
        return readFileText(handle);
      });
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else parts.push(await readFileText(handle));
      }
    }

    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const decodeBuffers = (_key, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? new TextDecoder().decode(value) : value;
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        parts.push(
          JSON.stringify(
            await awaitRequest(database.transaction(storeName).objectStore(storeName).getAll()),
            decodeBuffers,
          ),
        );
      }
      database.close();
    }
    return parts;
  });
  return storageState.join('\n');
}
