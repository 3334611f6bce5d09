import type { Endpoint } from '@protocol/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import {
  authenticateSession,
  readBearerToken,
  requireLinkedDevice,
  type Caller,
  type Session,
} from '../auth/sessions';
import type { Database } from '../database/schema';
import type { RateLimiter } from './rate-limiter';
import { parseInput } from './request-errors';
import type { TaskTracker } from './task-tracker';

type Handler<Input extends z.ZodType, Output extends z.ZodType, Principal> = (
  input: z.output<Input>,
  principal: Principal,
) => Promise<z.output<Output>>;

/** Binds protocol endpoints to handlers, with authentication, rate limiting and input validation. */
export class RestRouter {
  constructor(
    private readonly http: FastifyInstance,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly tasks: TaskTracker,
  ) {}

  /** For callers with a linked device. */
  addRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handler: Handler<Input, Output, Caller>,
  ): void {
    this.registerRoute(endpoint, handler, (request) => this.authenticateCaller(request));
  }

  /** For signed-in callers who may not have finished setup. */
  addSetupRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handler: Handler<Input, Output, Session>,
  ): void {
    this.registerRoute(endpoint, handler, (request) => this.authenticateRequest(request));
  }

  addPublicRoute<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handler: Handler<Input, Output, void>,
  ): void {
    this.registerRoute(endpoint, handler, (request) => this.rateLimiter.consumePoints('signIn', request.ip));
  }

  async authenticateCaller(request: FastifyRequest): Promise<Caller> {
    return requireLinkedDevice(await this.authenticateRequest(request));
  }

  async authenticateRequest(request: FastifyRequest): Promise<Session> {
    const session = await authenticateSession(this.database, readBearerToken(request.headers.authorization));
    await this.rateLimiter.consumePoints('request', session.userId);
    return session;
  }

  private registerRoute<Input extends z.ZodType, Output extends z.ZodType, Principal>(
    endpoint: Endpoint<Input, Output>,
    handler: Handler<Input, Output, Principal>,
    authenticate: (request: FastifyRequest) => Promise<Principal>,
  ): void {
    const hasBody = endpoint.method !== 'GET' && endpoint.method !== 'DELETE';
    async function handleRequest(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const principal = await authenticate(request);
      const fields = hasBody ? (request.body ?? {}) : request.query;
      const input =
        typeof fields === 'object' && !Array.isArray(fields)
          ? { ...fields, ...(request.params as object) }
          : fields;
      reply.header('cache-control', 'no-store');
      return handler(parseInput(endpoint.input, input), principal);
    }
    this.http.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: (request, reply) => this.tasks.trackTask(handleRequest(request, reply)),
    });
  }
}
