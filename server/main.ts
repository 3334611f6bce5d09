import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { createProductionServices } from './production-services';
import { parseSettings, SettingsError } from './settings';

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  // The build writes this file to dist/server and the web app to dist/web.
  const services = createProductionServices(settings, fileURLToPath(new URL('../web', import.meta.url)));
  const server = await createServer(services);
  const port = await server.listen({ host: settings.HOST, port: settings.PORT });
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  services.logger.info({ host: settings.HOST, port }, 'server listening');

  await stopSignal;
  await server.close();
  services.logger.info('server stopped');
  process.exit(0);
}

runServer().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
