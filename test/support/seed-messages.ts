import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { splitIntoChunks } from '@protocol/collections';
import { MIB, MINUTE_MS } from '@protocol/limits';
import type { MessageContent } from '@protocol/message-content';
import { conversations } from '@/lib/conversations/stored-conversations';
import { loadSodium } from '@/lib/e2ee/sodium';
import { LocalStore } from '@/lib/storage/local-store';
import { migrateLocalDatabase } from '@/lib/storage/migrations';
import { SealedTables } from '@/lib/storage/sealed-tables';
import { Sealer } from '@/lib/storage/sealer';
import { getSortKeyOfSeq } from '@/lib/storage/stored-message';
import { openNodeDatabase } from '../../dev/node-client/node-storage';
import type { AppPage } from './app-page';
import type { BrowserUser } from './browser-user';
import type { TestServer } from './test-server';

const MESSAGES_PER_TRANSACTION = 5000;
const MESSAGES_PER_RUN = 3;
// expo-sqlite keeps a pool of OPFS files, each with a header that names the database in it.
const POOL_DIRECTORY_NAME = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;
const TRANSFER_CHUNK_BYTES = 8 * MIB;

export interface SeedOptions {
  /** A direct conversation that the device already has. */
  conversationId: string;
  messageCount: number;
  /** How many of the last messages are unread, all from the peer. */
  unreadCount?: number;
  /** Defaults to the texts `message 0`, `message 1` and so on. */
  createContent?(index: number, messageIds: string[]): MessageContent;
}

function createNumberedText(index: number): MessageContent {
  return { text: `message ${index}` };
}

/** Appends history, one message a minute up to now, to `store` alone. Resolves to the ids, oldest first. */
export async function seedMessages(
  server: TestServer,
  { store, userId }: { store: LocalStore; userId: string },
  { conversationId, messageCount, unreadCount = 0, createContent = createNumberedText }: SeedOptions,
) {
  const conversation = await store.getRecord(conversations, conversationId);
  if (conversation?.kind !== 'direct')
    throw new Error(`${conversationId} is not a stored direct conversation`);
  const { lastSeq } = await server.context.database
    .updateTable('conversations')
    .set((update) => ({ lastSeq: update('lastSeq', '+', messageCount) }))
    .where('id', '=', conversationId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const readSeq = lastSeq - unreadCount;
  const now = server.clock.now();

  const messageIds: string[] = Array.from({ length: messageCount }, () => randomUUID());
  for (const chunk of splitIntoChunks([...messageIds.entries()], MESSAGES_PER_TRANSACTION)) {
    await store.runTransaction((transaction) => {
      transaction.putRecord(conversations, conversationId, {
        ...conversation,
        lastSeq,
        readSeq,
        othersReadSeq: lastSeq,
      });
      for (const [index, id] of chunk) {
        const seq = lastSeq - messageCount + 1 + index;
        const isOutgoing = seq <= readSeq && Math.floor(index / MESSAGES_PER_RUN) % 2 === 1;
        transaction.putMessage({
          id,
          conversationId,
          senderId: isOutgoing ? userId : conversation.peer.id,
          senderDeviceId: null,
          seq,
          sortKey: getSortKeyOfSeq(seq),
          sentAt: now - (lastSeq - seq) * MINUTE_MS,
          sendState: 'sent',
          body: { type: 'content', content: createContent(index, messageIds) },
        });
      }
    });
  }
  return messageIds;
}

function readStoreKey(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const openRequest = indexedDB.open('fernline');
    await new Promise((resolve) => openRequest.addEventListener('success', resolve));
    const readRequest = openRequest.result.transaction('secrets').objectStore('secrets').get('session');
    await new Promise((resolve) => readRequest.addEventListener('success', resolve));
    const { key, iv, ciphertext } = readRequest.result;
    const session = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext);
    return JSON.parse(new TextDecoder().decode(session)).storeKey;
  });
}

function findDatabaseFile(page: Page) {
  return page.evaluateHandle(async (directoryName) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
    for await (const handle of directory.values()) {
      const header = handle.kind === 'file' ? await (await handle.getFile()).slice(0, 512).text() : '';
      if (handle.kind === 'file' && header.includes('fernline.db\0')) return handle;
    }
    throw new Error(`${directoryName} holds no fernline.db`);
  }, POOL_DIRECTORY_NAME);
}

/** Runs `editStore` on a copy of the browser's database that then replaces it. Leaves the app on Chats. */
export async function editBrowserStore<Result>(
  server: TestServer,
  user: AppPage,
  editStore: (store: LocalStore) => Promise<Result>,
) {
  const { page } = user;
  // A document of the same origin that does not run the app.
  await Promise.all([page.goto('/metadata.json'), loadSodium()]);
  const fileHandle = await findDatabaseFile(page);
  const databasePath = join(server.directory, `${randomUUID()}.db`);
  const originalBase64 = await fileHandle.evaluate(
    async (handle, offset) =>
      new Uint8Array(await (await handle.getFile()).slice(offset).arrayBuffer()).toBase64(),
    POOL_HEADER_BYTES,
  );
  await writeFile(databasePath, originalBase64, 'base64');

  const database = openNodeDatabase(databasePath);
  await migrateLocalDatabase(database);
  const tables = new SealedTables(database, new Sealer(await readStoreKey(page)));
  const store = new LocalStore(tables, () => undefined);
  const result = await editStore(store);
  await store.close();

  const bytes = await readFile(databasePath);
  const writable = await fileHandle.evaluateHandle((handle) =>
    handle.createWritable({ keepExistingData: true }),
  );
  await writable.evaluate((stream, offset) => stream.seek(offset), POOL_HEADER_BYTES);
  for (let offset = 0; offset < bytes.length; offset += TRANSFER_CHUNK_BYTES) {
    const base64 = bytes.subarray(offset, offset + TRANSFER_CHUNK_BYTES).toString('base64');
    await writable.evaluate((stream, chunk) => stream.write(Uint8Array.fromBase64(chunk)), base64);
  }
  await writable.evaluate((stream) => stream.close());

  await page.goto('/');
  await user.getField('Search chats').waitFor();
  return result;
}

/** `seedMessages` in the browser's store. Leaves the app on Chats. */
export function seedBrowserMessages(server: TestServer, user: BrowserUser, options: SeedOptions) {
  return editBrowserStore(server, user, (store) =>
    seedMessages(server, { store, userId: user.userId }, options),
  );
}
