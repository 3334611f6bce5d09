import type { CancelTimer, Clock } from '@protocol/clock';
import type { Acknowledgement, ServerEvent, SocketRequest } from '@protocol/contract';
import { ApiError, errorBodySchema, ERRORS, isTransientError } from '@protocol/errors';
import { LIMITS, SECOND_MS } from '@protocol/limits';
import { probeRequest } from '@protocol/sync';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { EventChannel, type Unsubscribe } from '../async/event-channel';
import { WebSocketTransport } from './websocket-transport';

export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
export const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5 * SECOND_MS;
// The slowest link on which a large frame still counts as making progress.
const MIN_BYTES_PER_MS = 16;
const FRAME_OVERHEAD_BYTES = 128;

export class SocketConnection {
  readonly onlineChanged = new EventChannel<boolean>();
  /** The server refused the session's token. */
  readonly sessionRefused = new EventChannel<ApiError>();
  private readonly socket: Socket;
  private cancelRetry: CancelTimer | undefined;

  constructor(
    serverUrl: string,
    token: string,
    private readonly clock: Clock,
  ) {
    this.socket = io(serverUrl, {
      auth: { token },
      transportImplementations: [WebSocketTransport],
      autoConnect: false,
      forceNew: true,
      timeout: ACK_TIMEOUT_MS,
      reconnectionDelay: RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    this.socket.on('connect', () => this.onlineChanged.emitEvent(true));
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.on('disconnect', (reason) => {
      this.onlineChanged.emitEvent(false);
      // The next handshake tells whether the device was removed.
      if (reason === 'io server disconnect') this.scheduleReconnect(RECONNECT_DELAY_MS);
    });
  }

  get isOnline(): boolean {
    return this.socket.connected;
  }

  connect(): void {
    this.socket.connect();
  }

  disconnect(): void {
    this.cancelRetry?.();
    this.socket.disconnect();
  }

  addListener<Payload extends z.ZodType>(
    event: ServerEvent<Payload>,
    listener: (payload: z.output<Payload>) => void,
  ): Unsubscribe {
    function handleEvent(rawPayload: unknown): void {
      // Events only speed up stored state, so dropping a malformed one loses nothing.
      const payload = event.payload.safeParse(rawPayload);
      if (payload.success) listener(payload.data);
    }
    this.socket.on(event.event, handleEvent);
    return () => void this.socket.off(event.event, handleEvent);
  }

  /**
   * Rejects with `ERRORS.offline` when the connection is down or dead, and with `ERRORS.timeout` when the
   * acknowledgement is missing on a connection that still answers. `maxResponseBytes` extends the timeout.
   */
  async sendRequest<Input extends z.ZodType, Output extends z.ZodType>(
    request: SocketRequest<Input, Output>,
    input: z.input<Input>,
    maxResponseBytes = 0,
  ): Promise<z.output<Output>> {
    // The server closes the connection on an oversized frame.
    const frameBytes = JSON.stringify(input).length + FRAME_OVERHEAD_BYTES;
    if (frameBytes > LIMITS.socketFrameBytes) throw new ApiError(ERRORS.tooLarge);

    const timeoutMs = ACK_TIMEOUT_MS + (frameBytes + maxResponseBytes) / MIN_BYTES_PER_MS;
    const outcome = await this.emitWithTimeout(request.event, input, timeoutMs);
    if (outcome === 'disconnected') throw new ApiError(ERRORS.offline);
    if (outcome === 'timeout')
      throw new ApiError((await this.probeConnection()) ? ERRORS.timeout : ERRORS.offline);
    if ('error' in outcome) throw new ApiError(outcome.error);
    return request.output.parse(outcome.data);
  }

  /** A dead link looks connected. Returns whether the server answers, and reconnects at once if not. */
  async probeConnection(): Promise<boolean> {
    const wasOnline = this.isOnline;
    const outcome = await this.emitWithTimeout(probeRequest.event, {}, PROBE_TIMEOUT_MS);
    if ((outcome === 'timeout' || !wasOnline) && this.socket.active) this.socket.disconnect().connect();
    return typeof outcome === 'object';
  }

  private emitWithTimeout(
    event: string,
    input: unknown,
    timeoutMs: number,
  ): Promise<Acknowledgement | 'timeout' | 'disconnected'> {
    return new Promise((resolve) => {
      if (!this.isOnline) return resolve('disconnected');
      const connectionId = this.socket.id;
      const cancelTimeout = this.clock.setTimer(timeoutMs, () =>
        resolve(this.socket.id === connectionId ? 'timeout' : 'disconnected'),
      );
      this.socket
        .emitWithAck(event, input)
        .then(resolve, () => resolve('disconnected'))
        .finally(cancelTimeout);
    });
  }

  private handleConnectError(error: Error): void {
    // socket.io retries transport failures by itself, but not a handshake that the server refused.
    if (this.socket.active) return;
    const body = errorBodySchema.safeParse('data' in error ? error.data : null);
    const refusal = new ApiError(body.data ?? ERRORS.internal);
    if (isTransientError(refusal)) this.scheduleReconnect(2 * RECONNECT_DELAY_MS);
    else this.sessionRefused.emitEvent(refusal);
  }

  private scheduleReconnect(delayMs: number): void {
    this.cancelRetry = this.clock.setTimer(delayMs, () => this.connect());
  }
}
