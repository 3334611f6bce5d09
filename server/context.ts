import type { Clock } from '@protocol/clock';
import type { ControlHeader, ControlScope } from '@protocol/entries';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Caller } from './auth/sessions';
import type { Database } from './database/schema';
import type { RunTransaction, Transaction } from './database/transaction';
import type { JobRunner } from './infrastructure/job-runner';
import type { RateLimiter } from './infrastructure/rate-limiter';
import type { Realtime } from './infrastructure/realtime';
import type { RestRouter } from './infrastructure/rest-router';
import type { SocketRouter } from './infrastructure/socket-router';
import type { TaskTracker } from './infrastructure/task-tracker';
import type { ServerServices } from './services';

/** Returns the users whose devices `caller` may address in the scope, or throws an ApiError. */
type ControlScopeResolver = (caller: Caller, header: ControlHeader) => Promise<string[]>;

type LifecycleHook = (transaction: Transaction, id: string) => Promise<void>;

/** Lets a domain take part in another's operation without that one importing it. */
export interface ServerHooks {
  /** Run with the user id in the transaction that deletes an account. */
  accountDeletion: LifecycleHook[];
  /** Run with the group id in the transaction that deletes a group. */
  groupDeletion: LifecycleHook[];
  /** Decides access to a blob that is marked as post media. */
  canReadPostMedia(userId: string, blobId: string): Promise<boolean>;
}

/** What each domain module receives when it registers its routes, events and jobs. */
export interface ServerContext {
  services: ServerServices;
  clock: Clock;
  logger: Logger;
  database: Database;
  /** See `openDeliveryDatabase`. */
  deliveryDatabase: Database;
  /** The pool under `deliveryDatabase`. */
  deliveryPool: Pool;
  runTransaction: RunTransaction;
  rateLimiter: RateLimiter;
  realtime: Realtime;
  /** A route outside `rest` and `sockets` tracks its own use of the database. */
  tasks: TaskTracker;
  rest: RestRouter;
  sockets: SocketRouter;
  jobs: JobRunner;
  controlScopes: Map<ControlScope, ControlScopeResolver>;
  hooks: ServerHooks;
  /** For routes that are not JSON endpoints. */
  http: FastifyInstance;
}
