import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_RATE_LIMITS, MINUTE_MS } from '@protocol/limits';
import { sql } from 'kysely';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database';
import { createDevServerServices } from '../../dev/server-services';
import { createServer, type FernlineServer } from '../../server/create-server';
import { createLogger } from '../../server/infrastructure/logger';
import type { ServerServices } from '../../server/services';
import { TestClock } from './test-clock';

const PINO_ERROR_LEVEL = 50;
// Every test user signs in from the same address.
const RATE_LIMITS = { ...DEFAULT_RATE_LIMITS, signIn: { points: 1_000_000, durationMs: MINUTE_MS } };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a temporary database, with test logins and a clock that tests can advance. */
export async function startTestServer(overrides: Partial<ServerServices> = {}) {
  let database = await createTemporaryDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'fernline-test-'));
  const clock = new TestClock();
  const logLines: string[] = [];
  const services = createDevServerServices({
    databaseUrl: database.url,
    blobDirectory: join(directory, 'blobs'),
    clock,
    logger: createLogger('info', { write: (line) => void logLines.push(line) }),
    rateLimits: RATE_LIMITS,
    ...overrides,
  });

  let instance: FernlineServer = await createServer(services);
  const port = await instance.listen({ host: '127.0.0.1', port: 0 });
  let isRunning = true;

  async function stop() {
    if (!isRunning) return;
    isRunning = false;
    await instance.close();
  }

  /** Starts a stopped server again, on the same port and database. */
  async function start() {
    if (isRunning) return;
    instance = await createServer({ ...services, databaseUrl: database.url });
    await instance.listen({ host: '127.0.0.1', port });
    isRunning = true;
  }

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    directory,
    clock,
    logLines,
    get context() {
      return instance.context;
    },
    stop,
    start,
    /** Restarts the server, because PostgreSQL copies only a database without connections. */
    async backUpDatabase() {
      await stop();
      const backup = await createTemporaryDatabase(database);
      await start();
      return backup;
    },
    async restoreDatabase(backup: TemporaryDatabase) {
      await stop();
      await database.drop();
      database = backup;
      await start();
    },
    /** Returns the errors logged since the last call. */
    takeLoggedErrors: () => logLines.splice(0).filter((line) => JSON.parse(line).level >= PINO_ERROR_LEVEL),
    /** Every row of every table, as text. */
    async dumpDatabase() {
      const { database: connection } = instance.context;
      const tables = await connection.introspection.getTables();
      const results = await Promise.all(
        tables.map(({ name }) => sql`select item::text from ${sql.table(name)} item`.execute(connection)),
      );
      return JSON.stringify(results.map(({ rows }) => rows));
    },
    async close() {
      await stop();
      await database.drop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
