import { CallClient } from '../support/call-client';
import type { CreateDevice } from '../support/test-device';
import type { TestServer } from '../support/test-server';
import { findBusyCallIds } from '../../server/calls/call-queries';
import { test as baseTest } from './fixtures';

interface CallFixtures {
  /** On `alice`'s device. */
  callerApp: CallClient;
  /** On `bob`'s device. */
  calleeApp: CallClient;
  createCallClient(owner: Parameters<CreateDevice>[0]): Promise<CallClient>;
}

export const test = baseTest.extend<CallFixtures>({
  callerApp: ({ alice }, provide) => provide(new CallClient(alice)),
  calleeApp: ({ bob }, provide) => provide(new CallClient(bob)),
  createCallClient: ({ createDevice }, provide) =>
    provide(async (owner) => new CallClient(await createDevice(owner))),
});

export async function countBusyUsers(server: TestServer, ...clients: CallClient[]) {
  const userIds = clients.map(({ device }) => device.userId);
  return (await findBusyCallIds(server.context.database, userIds)).size;
}
