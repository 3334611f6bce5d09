import { ApiError } from '@protocol/errors';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { StorageError } from '@/lib/storage/sealed-tables';
import type { TestServer } from '../support/test-server';
import { ACTIONS, chooseItem } from './actions';
import { assertDeviceState } from './expected-state';
import { World } from './world';

// A send, a repair request and its response each take one round.
const SETTLING_ROUND_COUNT = 3;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  deviceChoice: fc.nat(999),
  choice: fc.nat(999),
});

export function generateSteps(seed: number) {
  return fc.sample(stepArbitrary, { seed, numRuns: 50, unbiased: true });
}

async function settleWorld(world: World) {
  for (const device of world.devices) {
    if (world.crashedDevices.has(device)) await world.restartDevice(device);
    await device.goOnline();
  }
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    await Promise.all(world.devices.map((device) => device.waitForEmptyOutbox()));
    await Promise.all(world.devices.map((device) => device.synchronize()));
  }
}

/** Runs the steps, lifts every fault, and asserts each device's state. Returns how many messages it compared. */
export async function runSimulation(server: TestServer, steps: ReturnType<typeof generateSteps>) {
  const world = new World(server);
  try {
    await world.setUp();
    for (const { action, deviceChoice, choice } of steps) {
      try {
        await ACTIONS[action][1]({ world, device: chooseItem(world.devices, deviceChoice), choice });
      } catch (error) {
        // The user is told of these, so nothing is expected of the action.
        if (!(error instanceof StorageError || (error instanceof ApiError && error.status < 500)))
          throw error;
      }
    }
    await settleWorld(world);

    let messageCount = 0;
    for (const device of world.devices) {
      messageCount += await assertDeviceState(world, device);
      expect(device.reportedErrors.filter((error) => !(error instanceof StorageError))).toEqual([]);
    }
    expect(server.takeLoggedErrors()).toEqual([]);
    return messageCount;
  } finally {
    await world.deviceFactory.closeDevices();
  }
}
