import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { fastify } from 'fastify';

/** Serves the output of `npm run export:dev`, apart from the API so that tests can stop that. */
export async function startWebAppServer(): Promise<{ url: string; close(): Promise<void> }> {
  const http = fastify({ forceCloseConnections: true });
  await http.register(staticFiles, { root: join(__dirname, '../../dev/dist'), maxAge: '1h' });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), close: () => http.close() };
}
