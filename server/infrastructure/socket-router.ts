import { socketAuthSchema } from '@protocol/auth';
import type { Acknowledgement, SocketRequest } from '@protocol/contract';
import { ApiError, ERRORS } from '@protocol/errors';
import { SECOND_MS, type RateLimitName } from '@protocol/limits';
import type { Logger } from 'pino';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { z } from 'zod';
import { authenticateSession, requireLinkedDevice, type Caller } from '../auth/sessions';
import type { Database } from '../database/schema';
import type { RateLimiter } from './rate-limiter';
import { getDeviceRoom, getGroupRoom, getUserRoom } from './realtime';
import { parseInput, toErrorBody } from './request-errors';
import type { TaskTracker } from './task-tracker';

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;
type DeviceSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;
type ConnectionListener = (caller: Caller) => Promise<unknown>;

/** Per socket. It bounds the memory that one device's unanswered requests can hold. */
export const MAX_CONCURRENT_REQUESTS = 64;
const TOO_MANY_REQUESTS: Acknowledgement = {
  error: { ...ERRORS.rateLimited, details: { retryAfterMs: SECOND_MS } },
};

/** Binds protocol socket requests to handlers, with authentication, rate limiting and input validation. */
export class SocketRouter {
  private readonly handlers = new Map<string, (input: unknown, caller: Caller) => Promise<unknown>>();
  private readonly disconnectListeners: ConnectionListener[] = [];

  constructor(
    io: SocketServer,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly tasks: TaskTracker,
    private readonly logger: Logger,
  ) {
    io.use((socket, next) => {
      this.tasks.trackTask(this.authenticateSocket(socket)).then(
        () => next(),
        (error: unknown) =>
          next(Object.assign(new Error('handshake refused'), { data: toErrorBody(error, logger) })),
      );
    });
    io.on('connection', (socket) => this.acceptSocket(socket));
  }

  addHandler<Input extends z.ZodType, Output extends z.ZodType>(
    request: SocketRequest<Input, Output>,
    handler: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
    rateLimitName: RateLimitName = 'request',
  ): void {
    const inputSchema = z.compile(request.input);
    this.handlers.set(request.event, async (input, caller) => {
      await this.rateLimiter.consumePoints(rateLimitName, caller.userId);
      return handler(parseInput(inputSchema, input), caller);
    });
  }

  /** Listeners do not run for sockets that close because the server is shutting down. */
  addDisconnectListener(listener: ConnectionListener): void {
    this.disconnectListeners.push(listener);
  }

  private async authenticateSocket(socket: DeviceSocket): Promise<void> {
    const auth = socketAuthSchema.safeParse(socket.handshake.auth);
    socket.data = requireLinkedDevice(await authenticateSession(this.database, auth.data?.token ?? null));
  }

  private acceptSocket(socket: DeviceSocket): void {
    // Requests wait for the rooms, so a device that has synced cannot miss a later broadcast.
    const roomsJoined = this.tasks.trackTask(this.joinRooms(socket)).catch((error: unknown) => {
      this.logger.warn({ err: error }, 'joining socket rooms failed');
      socket.conn.close();
    });
    let concurrentCount = 0;
    socket.onAny(async (event: string, input: unknown, acknowledge: unknown) => {
      if (typeof acknowledge !== 'function') return;
      await roomsJoined;
      if (!socket.connected) return;
      if (concurrentCount >= MAX_CONCURRENT_REQUESTS) return acknowledge(TOO_MANY_REQUESTS);
      concurrentCount++;
      acknowledge(await this.tasks.trackTask(this.handleRequest(event, input, socket.data)));
      concurrentCount--;
    });
    socket.on('disconnect', (reason) => {
      if (reason === 'server shutting down') return;
      for (const listener of this.disconnectListeners) {
        listener(socket.data).catch((error: unknown) =>
          this.logger.warn({ err: error }, 'disconnect listener failed'),
        );
      }
    });
  }

  private async joinRooms(socket: DeviceSocket): Promise<void> {
    const { userId, deviceId } = socket.data;
    await socket.join([getUserRoom(userId), getDeviceRoom(deviceId)]);
    // Reading the device again closes the window for a revocation between the handshake and the join above.
    const rows = await this.database
      .selectFrom('devices')
      .leftJoin('logGrants', (join) =>
        join.onRef('logGrants.deviceId', '=', 'devices.id').on('logGrants.throughSeq', 'is', null),
      )
      .select('logGrants.conversationId')
      .where('devices.id', '=', deviceId)
      .where('devices.revokedAt', 'is', null)
      .execute();
    if (rows.length === 0) socket.disconnect(true);
    await socket.join(
      rows.flatMap(({ conversationId }) => (conversationId ? [getGroupRoom(conversationId)] : [])),
    );
  }

  private async handleRequest(event: string, input: unknown, caller: Caller): Promise<Acknowledgement> {
    try {
      const handler = this.handlers.get(event);
      if (!handler) throw new ApiError(ERRORS.notFound);
      return { data: await handler(input, caller) };
    } catch (error) {
      return { error: toErrorBody(error, this.logger) };
    }
  }
}
