import { sql } from 'kysely';
import type { ServerContext } from '../context';

export function registerHealth({ http, database, logger }: ServerContext): void {
  http.get('/health/live', async () => ({ status: 'ok' }));

  http.get('/health/ready', async (_request, reply) => {
    try {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      logger.warn({ err: error }, 'readiness check failed');
      return reply.status(503).send({ status: 'database unavailable' });
    }
  });
}
