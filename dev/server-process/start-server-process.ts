import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { bundleServerEntries } from '../../scripts/bundle-server';

const OUTPUT_DIRECTORY = 'dist/server-process';

export interface ServerProcessOptions {
  databaseUrl: string;
  blobDirectory: string;
  redisUrl?: string;
  port?: number;
}

export interface ServerProcess {
  pid: number;
  port: number;
  url: string;
  /** SIGKILL. */
  kill(): Promise<void>;
  stop(): Promise<void>;
}

let bundling: Promise<void> | undefined;

/** Runs the server, bundled as for a release, in a process of its own, with test logins and raised rate limits. */
export async function startServerProcess(
  options: ServerProcessOptions,
  nodeArguments: string[] = [],
): Promise<ServerProcess> {
  await (bundling ??= bundleServerEntries(['dev/server-process/entry.ts'], OUTPUT_DIRECTORY));
  const child = fork(join(OUTPUT_DIRECTORY, 'entry.mjs'), [JSON.stringify(options)], {
    execArgv: nodeArguments,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const [port] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
  if (typeof port !== 'number' || child.pid === undefined)
    throw new Error('the server process exited before it was listening');
  return {
    pid: child.pid,
    port,
    url: `http://127.0.0.1:${port}`,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}
