import { DEFAULT_RATE_LIMITS, MINUTE_MS, type RateLimits } from '@protocol/limits';
import { createServer } from '../../server/create-server';
import { createDevServerServices } from '../server-services';
import type { ServerProcessOptions } from './start-server-process';

const RAISED_LIMIT = { points: 1e9, durationMs: MINUTE_MS };

async function runServer({ port = 0, ...services }: ServerProcessOptions): Promise<void> {
  const rateLimits = Object.fromEntries(
    Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, RAISED_LIMIT]),
  ) as RateLimits;
  const server = await createServer(createDevServerServices({ ...services, rateLimits }));
  process.send?.(await server.listen({ host: '127.0.0.1', port }));
}

process.on('disconnect', () => process.exit());
void runServer(JSON.parse(process.argv[2] ?? '') as ServerProcessOptions);
