import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DatabaseUnavailableError } from './database';
import { DEV_SERVER_PORT } from './ports';
import { startDevServer } from './server-entry';

async function runDevelopmentStack(): Promise<number> {
  const stopServer = await startDevServer();
  console.log(`Fernline server: http://localhost:${DEV_SERVER_PORT}. Write to @noor, who answers.`);

  // The bundler gets the terminal, for its QR code and its keyboard commands.
  const bundlerArguments = [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--dev-client'];
  const bundler = spawn(process.execPath, bundlerArguments, {
    stdio: 'inherit',
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', ...process.env },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => bundler.kill(signal));

  await once(bundler, 'exit');
  await stopServer();
  return bundler.exitCode ?? 0;
}

runDevelopmentStack().then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error instanceof DatabaseUnavailableError ? error.message : error);
    process.exit(1);
  },
);
