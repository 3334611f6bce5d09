import { LIMITS } from '@protocol/limits';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { ServerServices } from '../services';
import type { SocketServer } from './socket-router';

export async function createSocketServer(
  http: FastifyInstance,
  _services: ServerServices,
): Promise<SocketServer> {
  return new Server(http.server, {
    transports: ['websocket'],
    maxHttpBufferSize: LIMITS.socketFrameBytes,
    serveClient: false,
  });
}
