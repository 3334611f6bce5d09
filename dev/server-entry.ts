import { join } from 'node:path';
import { createServer } from '../server/create-server';
import { ensureDatabaseExists, getDatabaseName, getDevDatabaseUrl } from './database';
import { DEV_SERVER_PORT } from './ports';
import { startAutoReply } from './samples/auto-reply';
import { seedSampleGroups } from './samples/sample-groups';
import { startSampleMembers } from './samples/sample-members';
import { seedSamplePosts } from './samples/sample-posts';
import { createDevServerServices } from './server-services';

/** Starts the server with test logins and sample members. Resolves to the function that stops them. */
export async function startDevServer(): Promise<() => Promise<void>> {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const dataDirectory = join(__dirname, '.data', databaseName);
  await ensureDatabaseExists(databaseName);

  const server = await createServer(
    createDevServerServices({ databaseUrl, blobDirectory: join(dataDirectory, 'blobs') }),
  );
  // Every interface, like the bundler, so that a phone on the same network can connect.
  await server.listen({ host: '0.0.0.0', port: DEV_SERVER_PORT });

  const members = await startSampleMembers(
    `http://127.0.0.1:${DEV_SERVER_PORT}`,
    join(dataDirectory, 'members'),
  );
  startAutoReply(members.noor);
  await seedSampleGroups(members);
  await seedSamplePosts(members);

  return async () => {
    await Promise.all(Object.values(members).map((client) => client.close()));
    await server.close();
  };
}
