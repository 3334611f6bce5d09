import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from './context';
import { openDatabase, openDeliveryDatabase } from './database/open-database';
import { recoverFromRestore } from './database/restore-recovery';
import { createTransactionRunner } from './database/transaction';
import { createHttpServer } from './infrastructure/http-server';
import { JobRunner } from './infrastructure/job-runner';
import { RateLimiter } from './infrastructure/rate-limiter';
import { Realtime } from './infrastructure/realtime';
import { RestRouter } from './infrastructure/rest-router';
import { SocketRouter } from './infrastructure/socket-router';
import { createSocketServer } from './infrastructure/socket-server';
import { TaskTracker } from './infrastructure/task-tracker';
import { MODULES } from './modules';
import type { ServerServices } from './services';

const SHUTDOWN_GRACE_MS = 2000;

export interface FernlineServer {
  context: ServerContext;
  /** Resolves to the bound port. */
  listen(address: { host: string; port: number }): Promise<number>;
  close(): Promise<void>;
}

export async function createServer(services: ServerServices): Promise<FernlineServer> {
  const { clock, logger } = services;
  const database = await openDatabase(services.databaseUrl, logger);
  await recoverFromRestore(database, clock.now(), logger);
  const { deliveryDatabase, deliveryPool } = openDeliveryDatabase(services.databaseUrl, logger);
  const tasks = new TaskTracker();
  const http = await createHttpServer(services);
  const io = await createSocketServer(http, services);
  const realtime = new Realtime(io);
  const rateLimiter = new RateLimiter(services.rateLimits);
  const context: ServerContext = {
    services,
    clock,
    logger,
    database,
    deliveryDatabase,
    deliveryPool,
    runTransaction: createTransactionRunner(database, clock, realtime),
    rateLimiter,
    realtime,
    tasks,
    rest: new RestRouter(http, database, rateLimiter, tasks),
    sockets: new SocketRouter(io, deliveryDatabase, rateLimiter, tasks, logger),
    jobs: new JobRunner(clock, logger),
    controlScopes: new Map(),
    hooks: { accountDeletion: [], groupDeletion: [], canReadPostMedia: async () => false },
    http,
  };
  for (const registerModule of MODULES) await registerModule(context);

  return {
    context,
    async listen(address) {
      await http.listen(address);
      return (http.server.address() as AddressInfo).port;
    },
    async close() {
      await context.jobs.stopJobs();
      // A device on a dead link never completes the closing handshake, so the wait is bounded.
      await Promise.race([
        io.close().then(() => http.close()),
        sleep(SHUTDOWN_GRACE_MS, null, { ref: false }),
      ]);
      http.server.closeAllConnections();
      await tasks.waitForTasks();
      await Promise.all([database.destroy(), deliveryDatabase.destroy()]);
    },
  };
}
