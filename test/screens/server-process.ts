import { startTestServer } from '../support/test-server';

void startTestServer().then((server) => {
  process.on('disconnect', () => void server.close());
  process.send({ url: server.url, port: server.port, directory: server.directory });
});
