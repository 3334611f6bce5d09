import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest, expect } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../dev/server-process/start-server-process';
import { createDeviceFactory, type CreateDevice } from '../support/test-device';
import { startPostgres, startRedis } from './system-servers';

interface Fixtures {
  postgres: Awaited<ReturnType<typeof startPostgres>>;
  redisUrl: string;
  /** Every process of one test shares a database and a blob directory. */
  startProcess(options?: {
    port?: number;
    redisUrl?: string;
  }): Promise<ServerProcess & { createDevice: CreateDevice }>;
}

export const test = baseTest.extend<Fixtures>({
  postgres: [
    async ({}, provide) => {
      const postgres = await startPostgres();
      await provide(postgres);
      await postgres.close();
    },
    { scope: 'file' },
  ],
  redisUrl: [
    async ({}, provide) => {
      const redis = await startRedis();
      await provide(redis.url);
      await redis.close();
    },
    { scope: 'file' },
  ],
  startProcess: async ({ postgres }, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'fernline-test-'));
    const started = [];
    await provide(async (options) => {
      const server = await startServerProcess({
        databaseUrl: postgres.url,
        blobDirectory: join(directory, 'blobs'),
        ...options,
      });
      started.push({ ...server, ...createDeviceFactory({ port: server.port, directory }) });
      return started.at(-1);
    });
    const reportedErrors = await Promise.all(started.map((server) => server.closeDevices()));
    await Promise.all(started.map((server) => server.stop()));
    await rm(directory, { recursive: true });
    expect(reportedErrors.flat()).toEqual([]);
  },
});
