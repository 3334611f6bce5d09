import { reportDeliveredRequest } from '@protocol/receipts';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { MailboxReader } from '@/lib/inbox/mailbox-reader';
import { startTestServer, type TestServer } from '../support/test-server';
import { generateSteps, runSimulation } from './run-simulation';
import { installEntitlementAudit } from './world';

// SIMULATION_SEEDS=1-1000 selects a longer run.
const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-8').split('-').map(Number);
const SEEDS = Array.from({ length: lastSeed - firstSeed + 1 }, (_value, index) => firstSeed + index);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await installEntitlementAudit(server);
});
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

test.for(SEEDS)('seed %i: every device shows what it was entitled to, once and in order', async (seed) => {
  expect(await runSimulation(server, generateSteps(seed))).toBeGreaterThan(0);
});

test('the simulation detects a client that acknowledges before it stores', { timeout: 240_000 }, async () => {
  const { storeRows } = MailboxReader.prototype;
  vi.spyOn(MailboxReader.prototype, 'storeRows').mockImplementation(async function (rows) {
    await this.core.socket.sendRequest(reportDeliveredRequest, {
      rowIds: rows.map(({ rowId }) => rowId),
      watermarks: [],
    });
    return storeRows.call(this, rows);
  });

  async function runSeeds() {
    for (let seed = 1; seed <= 30; seed++) await runSimulation(server, generateSteps(seed));
  }
  await expect(runSeeds()).rejects.toMatchObject({
    name: 'AssertionError',
    stack: expect.stringContaining('assertDeviceState'),
  });
});
