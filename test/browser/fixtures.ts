import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import type { TestIdentity } from '../../dev/node-client/open-node-client';
import type { ServerServices } from '../../server/services';
import { BrowserUser } from '../support/browser-user';
import { createDeviceFactory, createTestIdentity, type CreateDevice } from '../support/test-device';
import { startTestServer, type TestServer } from '../support/test-server';
import { startWebAppServer } from '../support/web-app-server';

/** A display name makes a new account; anything with an `identity` gets a further device. */
type CreateUser = (
  owner: string | { identity: TestIdentity },
  options?: BrowserContextOptions,
) => Promise<BrowserUser>;

interface Fixtures {
  serverOverrides: Partial<ServerServices>;
  /** One per test. */
  server: TestServer;
  /** A browser with a blank page. */
  openBrowser: CreateUser;
  /** A browser that is signed in and shows Chats. */
  createUser: CreateUser;
  /** The real client in Node: a cheap other party. */
  createDevice: CreateDevice;
}

export const test = baseTest.extend<Fixtures, { webAppUrl: string }>({
  webAppUrl: [
    async ({}, provide) => {
      const webApp = await startWebAppServer();
      await provide(webApp.url);
      await webApp.close();
    },
    { scope: 'worker' },
  ],
  serverOverrides: [{}, { option: true }],
  server: async ({ serverOverrides }, provide) => {
    const server = await startTestServer(serverOverrides);
    await provide(server);
    await server.close();
    expect(server.takeLoggedErrors()).toEqual([]);
  },
  openBrowser: async ({ browser, server, webAppUrl }, provide) => {
    const users: BrowserUser[] = [];
    await provide(async (owner, options) => {
      const identity = typeof owner === 'string' ? createTestIdentity(owner) : owner.identity;
      const user = await BrowserUser.open(browser, server, identity, { baseURL: webAppUrl, ...options });
      users.push(user);
      return user;
    });
    await Promise.all(users.map((user) => user.close()));
    expect(users.flatMap((user) => user.pageErrors)).toEqual([]);
  },
  createUser: async ({ openBrowser }, provide) =>
    provide(async (owner, options) => {
      const user = await openBrowser(owner, options);
      await user.signIn();
      return user;
    }),
  createDevice: async ({ server }, provide) => {
    const { createDevice, closeDevices } = createDeviceFactory(server);
    await provide(createDevice);
    expect(await closeDevices()).toEqual([]);
  },
});

export { expect };
