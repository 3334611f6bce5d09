import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

export async function findFreePort() {
  const server = createServer((socket) => socket.end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  // A connection in TIME_WAIT keeps Linux from assigning `port` to a listener that asks for any port.
  await once(connect(port, '127.0.0.1').resume(), 'close');
  await once(server.close(), 'close');
  return port;
}
