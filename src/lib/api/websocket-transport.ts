import { NodeWebSocket } from 'engine.io-client';

/**
 * A WebSocket stops being open before its `close` event arrives, and a browser logs an error for each
 * write in between. Outside Node, `NodeWebSocket` resolves to the transport for the built-in WebSocket.
 */
export class WebSocketTransport extends NodeWebSocket {
  override doWrite(...frame: Parameters<NodeWebSocket['doWrite']>): void {
    const webSocket = this.ws as WebSocket;
    if (webSocket.readyState === webSocket.OPEN) super.doWrite(...frame);
  }
}
