import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy that stands for one device's network link. */
export class NetworkProxy {
  url = '';
  /** Bytes that the device has sent. */
  requestByteCount = 0;
  private readonly server = createServer((deviceSocket) => this.forwardConnection(deviceSocket));
  private readonly deviceSockets = new Set<Socket>();
  private mode: 'online' | 'offline' | 'droppingResponses' | 'holdingRequests' = 'online';

  private constructor(public targetPort: number) {}

  static async start(targetPort: number) {
    const proxy = new NetworkProxy(targetPort);
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    return proxy;
  }

  goOffline() {
    this.mode = 'offline';
    for (const socket of this.deviceSockets) socket.destroy();
  }

  goOnline() {
    // A stream that has lost bytes cannot continue.
    if (this.mode === 'droppingResponses') this.goOffline();
    this.mode = 'online';
    for (const socket of this.deviceSockets) socket.resume();
  }

  /** The server keeps receiving, but nothing comes back: a dead link that looks connected. */
  dropResponses() {
    this.mode = 'droppingResponses';
  }

  /** Delays what the device sends until `goOnline`. */
  holdRequests() {
    this.goOnline();
    this.mode = 'holdingRequests';
    for (const socket of this.deviceSockets) socket.pause();
  }

  async close() {
    this.goOffline();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private forwardConnection(deviceSocket: Socket) {
    if (this.mode === 'offline') return void deviceSocket.destroy();
    const serverSocket = connect(this.targetPort, '127.0.0.1');
    this.deviceSockets.add(deviceSocket);
    for (const socket of [deviceSocket, serverSocket])
      socket.setNoDelay().on('error', () => socket.destroy());

    deviceSocket.on('data', (bytes) => {
      this.requestByteCount += bytes.length;
      serverSocket.write(bytes);
    });
    serverSocket.on('data', (bytes) => this.mode !== 'droppingResponses' && deviceSocket.write(bytes));
    serverSocket.on('close', () => deviceSocket.end());
    deviceSocket.on('close', () => {
      this.deviceSockets.delete(deviceSocket);
      serverSocket.destroy();
    });
    if (this.mode === 'holdingRequests') deviceSocket.pause();
  }
}
