import { test as baseTest, expect } from 'vitest';
import { createDeviceFactory, type CreateDevice, type TestDevice } from '../support/test-device';
import { startTestServer, type TestServer } from '../support/test-server';

interface Fixtures {
  /** One per test file. */
  server: TestServer;
  createDevice: CreateDevice;
  alice: TestDevice;
  bob: TestDevice;
  /** The direct conversation of `alice` and `bob`. */
  chatId: string;
}

export const test = baseTest.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  createDevice: async ({ server }, provide) => {
    const { createDevice, closeDevices } = createDeviceFactory(server);
    await provide(createDevice);
    expect(await closeDevices()).toEqual([]);
    expect(server.takeLoggedErrors()).toEqual([]);
  },
  alice: async ({ createDevice }, provide) => provide(await createDevice('Alice')),
  bob: async ({ createDevice }, provide) => provide(await createDevice('Bob')),
  chatId: async ({ alice, bob }, provide) => {
    await bob.openChatWith(alice);
    await provide(await alice.openChatWith(bob));
  },
});
