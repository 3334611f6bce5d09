import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../../dev/database';
import packageJson from '../../package.json';
import { findFreePort } from '../support/free-port';
import { startIdentityProvider } from '../support/identity-provider';
import { waitUntil } from '../support/wait-until';

/** Runs the output of `npm run build` as `npm start` does, against an identity provider on loopback. */
export async function startProductionServer() {
  const [database, identityProvider, port] = await Promise.all([
    createTemporaryDatabase(),
    startIdentityProvider(),
    findFreePort(),
  ]);
  const blobDirectory = await mkdtemp(join(tmpdir(), 'fernline-test-'));
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    ...identityProvider.environment,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    PORT: String(port),
    BLOB_DIR: blobDirectory,
  };

  const child = spawn('sh', ['-c', packageJson.scripts.start], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  await waitUntil(() => log.includes('server listening'), 'the production server to listen');

  /** Resolves to the exit code. */
  async function stop() {
    child.kill('SIGTERM');
    return (await exit)[0];
  }

  return {
    url,
    identityProvider,
    stop,
    /** Resolves to the output of `npm run moderate`. */
    async runModeration(...commandArguments: string[]) {
      const npmArguments = ['run', '--silent', 'moderate', '--', ...commandArguments];
      return (await promisify(execFile)('npm', npmArguments, { env: { ...process.env, ...settings } }))
        .stdout;
    },
    async close() {
      await stop();
      identityProvider.close();
      await Promise.all([database.drop(), rm(blobDirectory, { recursive: true })]);
    },
  };
}
