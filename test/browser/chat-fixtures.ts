import type { BrowserContextOptions } from '@playwright/test';
import type { BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { test as baseTest, expect } from './fixtures';

interface ChatFixtures {
  aliceOptions: BrowserContextOptions;
  bob: TestDevice;
  /** Has her chat with `bob` open. */
  alice: BrowserUser;
  chatId: string;
}

export const test = baseTest.extend<ChatFixtures>({
  aliceOptions: [{ permissions: ['clipboard-read', 'clipboard-write'] }, { option: true }],
  bob: async ({ createDevice }, provide) => provide(await createDevice('Bob')),
  alice: async ({ createUser, aliceOptions, bob }, provide) => {
    const alice = await createUser('Alice', aliceOptions);
    await alice.startChatWith(bob);
    await provide(alice);
  },
  chatId: async ({ alice, bob }, provide) => provide(await bob.openChatWith(alice)),
});

export function readClipboard({ page }: BrowserUser) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export { expect };
