import cors from '@fastify/cors';
import { LIMITS } from '@protocol/limits';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';
import type { ServerServices } from '../services';
import { toErrorBody } from './request-errors';

const CORS_MAX_AGE_SECONDS = 7200;
// Resumable uploads and ranged downloads read these response headers.
const EXPOSED_HEADERS = ['location', 'upload-offset', 'upload-length', 'tus-resumable', 'content-range'];

export async function createHttpServer({
  logger,
  allowedOrigins,
  trustedProxies,
}: ServerServices): Promise<FastifyInstance> {
  function sendError(error: unknown, _request: unknown, reply: FastifyReply): void {
    const body = toErrorBody(error, logger);
    reply.status(body.status).send(body);
  }

  const http = fastify({
    trustProxy: trustedProxies ?? false,
    bodyLimit: LIMITS.socketFrameBytes,
    frameworkErrors: sendError,
  });
  http.setErrorHandler(sendError);
  await http.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: EXPOSED_HEADERS,
    maxAge: CORS_MAX_AGE_SECONDS,
  });
  // The route pattern is logged instead of the URL, which would hold ids and search terms.
  http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    logger.info(
      { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
      'request',
    );
  });
  return http;
}
