import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../support/free-port';
import { waitUntil } from '../support/wait-until';

const runProgram = promisify(execFile);

async function runPostgresProgram(name: string, parameters: string[]) {
  const program = join((await runProgram('pg_config', ['--bindir'])).stdout.trim(), name);
  // PostgreSQL refuses to run as root.
  const [command, ...prefix] =
    process.getuid() === 0 ? ['runuser', '--user', 'postgres', '--', program] : [program];
  await runProgram(command, [...prefix, ...parameters], { cwd: '/' });
}

export async function startPostgres() {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'fernline-postgres-'));
  await chmod(parentDirectory, 0o777);
  const dataDirectory = join(parentDirectory, 'data');
  const dataOption = `--pgdata=${dataDirectory}`;
  const port = await findFreePort();
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;

  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () =>
      runPostgresProgram('pg_ctl', [
        dataOption,
        '--wait',
        `--log=${parentDirectory}/log`,
        '--options',
        serverOptions,
        'start',
      ]),
    /** Stops without a checkpoint, so the next start runs crash recovery. */
    crash: () => runPostgresProgram('pg_ctl', [dataOption, '--mode=immediate', 'stop']),
    /** Resolves to a function that restores the dump in place. */
    async createDump() {
      const dumpPath = join(parentDirectory, 'dump');
      const databaseOption = `--dbname=${postgres.url}`;
      await runPostgresProgram('pg_dump', [databaseOption, '--format=custom', `--file=${dumpPath}`]);
      return () => runPostgresProgram('pg_restore', [databaseOption, '--clean', '--exit-on-error', dumpPath]);
    },
    /** Resolves to a function that replaces the primary with the replica, which has received nothing since. */
    async createReplica() {
      const replicaDirectory = join(parentDirectory, 'replica');
      await runPostgresProgram('pg_basebackup', [
        `--dbname=${postgres.url}`,
        `--pgdata=${replicaDirectory}`,
        '--write-recovery-conf',
        '--checkpoint=fast',
        '--no-sync',
      ]);
      return async () => {
        await postgres.crash();
        await rm(dataDirectory, { recursive: true });
        await rename(replicaDirectory, dataDirectory);
        await postgres.start();
        await runPostgresProgram('pg_ctl', [dataOption, '--wait', 'promote']);
      };
    },
    async close() {
      await postgres.crash();
      await rm(parentDirectory, { recursive: true });
    },
  };
  await runPostgresProgram('initdb', [
    dataOption,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  await postgres.start();
  return postgres;
}

export async function startRedis() {
  const port = await findFreePort();
  const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', '']);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('Ready to accept connections'), 'Redis to start');
  return {
    url: `redis://127.0.0.1:${port}`,
    async close() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
