import { LIMITS } from '@protocol/limits';
import { createAdapter } from '@socket.io/redis-adapter';
import type { FastifyInstance } from 'fastify';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { ServerServices } from '../services';
import type { SocketServer } from './socket-router';

const MAX_BUFFERED_BYTES = 4 * LIMITS.socketFrameBytes;

type Connection = Socket['conn'];

// The listeners below are shared through `this`: a closure per connection would add to idle memory.
const bufferedByteCounts = new WeakMap<Connection, number>();

/** A device that stops reading is cut off. Everything that it misses is in its stored streams. */
function countBufferedPacket(this: Connection, packet: { data?: string }): void {
  const byteCount = (bufferedByteCounts.get(this) ?? 0) + (packet.data?.length ?? 0);
  bufferedByteCounts.set(this, byteCount);
  if (byteCount > MAX_BUFFERED_BYTES) this.close(true);
}

function resetBufferedBytes(this: Connection): void {
  bufferedByteCounts.set(this, 0);
}

async function shareRoomsThroughRedis(
  io: SocketServer,
  http: FastifyInstance,
  redisUrl: string,
  logger: Logger,
): Promise<void> {
  // Commands wait out an outage: the adapter does not handle their rejection.
  const publisher = new Redis(redisUrl, { lazyConnect: true, maxRetriesPerRequest: null });
  const subscriber = publisher.duplicate();
  for (const client of [publisher, subscriber]) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
    await client.connect();
    http.addHook('onClose', async () => (client.status === 'ready' ? client.quit() : undefined));
  }
  io.adapter(createAdapter(publisher, subscriber));
}

export async function createSocketServer(
  http: FastifyInstance,
  { redisUrl, logger }: ServerServices,
): Promise<SocketServer> {
  const io: SocketServer = new Server(http.server, {
    transports: ['websocket'],
    maxHttpBufferSize: LIMITS.socketFrameBytes,
    serveClient: false,
  });
  io.on('connection', ({ conn }) => {
    conn.on('packetCreate', countBufferedPacket).on('drain', resetBufferedBytes);
    // socket.io keeps the upgrade request for the life of the connection unless it is dropped.
    Object.assign(conn, { request: null });
  });
  if (redisUrl) await shareRoomsThroughRedis(io, http, redisUrl, logger);
  return io;
}
