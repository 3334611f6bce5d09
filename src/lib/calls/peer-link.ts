import { CALL_LIMITS, getCallRoutingRequest, type Call, type CallParticipant } from '@protocol/calls';
import type { CancelTimer } from '@protocol/clock';
import { ApiError, isTransientError } from '@protocol/errors';
import { SECOND_MS } from '@protocol/limits';
import pLimit from 'p-limit';
import { waitForDelay } from '../async/wait-for-delay';
import { buildControl } from '../delivery/controls';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { callSignalControl, type SignalBody } from './call-signals';
import type { LocalMediaState, PeerState } from './call-state';
import type { MediaSession, PeerConnection, VideoSource } from './call-transport';
import { verifyParticipant } from './verify-participant';

const RETRY_DELAY_MS = SECOND_MS;
/** Longer than a working link takes to connect, and shorter than any timeout that ends a call. */
const STALL_THRESHOLD_MS = 10 * SECOND_MS;

interface PeerLinkOptions {
  call: Call;
  peer: CallParticipant;
  linkVersion: number;
  mediaSession: MediaSession;
  onChange(): void;
}

/** Connects this device to one other participant, with signalling inside their pairwise ratchet. */
export class PeerLink {
  private status: PeerState['status'] = 'connecting';
  private remoteMedia = { isMuted: false, isCameraOn: false };
  private remoteVideo: VideoSource | null = null;
  private connection: PeerConnection | null = null;
  private cancelTimeout: CancelTimer | undefined;
  private readonly createdAt: number;
  private readonly closeController = new AbortController();
  private readonly sendQueue = pLimit(1);
  private readonly receiveQueue = pLimit(1);

  constructor(
    private readonly engine: DeliveryEngine,
    private readonly options: PeerLinkOptions,
  ) {
    this.createdAt = engine.clock.now();
    this.startTimeout();
    // Signals that arrive meanwhile wait behind this.
    this.receiveQueue(() => this.openConnection()).catch((error: unknown) => this.handleRequestError(error));
  }

  get state(): PeerState {
    const { isMuted, isCameraOn } = this.remoteMedia;
    const video = isCameraOn && this.status === 'connected' ? this.remoteVideo : null;
    return { userId: this.options.peer.userId, status: this.status, isMuted, video };
  }

  get isStalled(): boolean {
    return this.status === 'connecting' && this.engine.clock.now() - this.createdAt >= STALL_THRESHOLD_MS;
  }

  sendMediaState({ isMuted, video }: LocalMediaState): void {
    this.sendSignal({ type: 'mediaState', isMuted, isCameraOn: video !== null });
  }

  receiveSignal(body: SignalBody): void {
    if (body.type === 'transport') {
      this.receiveQueue(() => this.connection?.receiveSignal(body.signal)).catch(() => this.markFailed());
    } else {
      this.remoteMedia = body;
      this.options.onChange();
    }
  }

  close(): void {
    this.closeController.abort();
    this.cancelTimeout?.();
    this.connection?.close();
    this.connection = null;
  }

  private get isClosed(): boolean {
    return this.closeController.signal.aborted;
  }

  private async openConnection(): Promise<void> {
    const { call, peer, linkVersion, mediaSession, onChange } = this.options;
    const [isVerified, { turnServer, contactIds }] = await this.runWithRetry(() =>
      Promise.all([
        verifyParticipant(this.engine, call.conversationId, peer),
        this.engine.socket.sendRequest(getCallRoutingRequest, { callId: call.id }),
      ]),
    );
    if (!isVerified) this.markFailed();
    if (this.isClosed) return;
    this.connection = mediaSession.connectPeer({
      isOfferer: peer.joinVersion < linkVersion,
      turnServer,
      isRelayOnly: turnServer !== null && !contactIds.includes(peer.userId),
      sendSignal: (signal) => this.sendSignal({ type: 'transport', signal }),
      onConnectedChange: (isConnected) => this.setConnected(isConnected),
      onRemoteVideo: (video) => {
        this.remoteVideo = video;
        onChange();
      },
    });
  }

  private sendSignal(body: SignalBody): void {
    const { call, peer, linkVersion } = this.options;
    // A retry keeps the control's id, so the peer drops a repeat.
    const control = buildControl(
      callSignalControl,
      { linkVersion, body },
      { conversationId: call.conversationId, callId: call.id, deviceIds: [peer.deviceId] },
    );
    this.sendQueue(() =>
      this.runWithRetry(async () => {
        if (!this.isClosed) await this.engine.controls.sendControl(control);
      }),
    ).catch((error: unknown) => this.handleRequestError(error));
  }

  private async runWithRetry<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        return await sendRequest();
      } catch (error) {
        if (this.isClosed || !isTransientError(error)) throw error;
        await waitForDelay(this.engine.clock, RETRY_DELAY_MS, this.closeController.signal);
      }
    }
  }

  /** A refusal is followed by the end of the call, or else by this link's timeout. */
  private handleRequestError(error: unknown): void {
    if (!(error instanceof ApiError)) this.engine.reportError(error);
  }

  private setConnected(isConnected: boolean): void {
    if (this.isClosed || isConnected === (this.status === 'connected')) return;
    this.status = isConnected ? 'connected' : 'reconnecting';
    this.cancelTimeout?.();
    if (!isConnected) this.startTimeout();
    this.options.onChange();
  }

  private startTimeout(): void {
    this.cancelTimeout = this.engine.clock.setTimer(CALL_LIMITS.connectTimeoutMs, () => this.markFailed());
  }

  private markFailed(): void {
    if (this.isClosed) return;
    this.status = 'failed';
    this.close();
    this.options.onChange();
  }
}
