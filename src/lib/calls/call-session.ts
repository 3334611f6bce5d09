import type { Call } from '@protocol/calls';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import type { CallEndReason, CallState, PeerState } from './call-state';
import type { CallTransport } from './call-transport';
import { LocalMedia } from './local-media';
import { PeerMesh } from './peer-mesh';

/** `joining` lasts from the user's tap until the server has answered the request to start or accept. */
type SessionStage = 'incoming' | 'joining' | 'joined' | 'ended';

export type CallTarget = Pick<Call, 'conversationId' | 'media'>;

/** This device's part in one call, from the first ring to the release of its microphone. */
export class CallSession {
  readonly localMedia: LocalMedia;
  readonly mesh: PeerMesh;
  /** The latest snapshot from the server. */
  call: Call | null = null;
  stage: SessionStage = 'joining';
  private exposesAddress = false;
  private endReason: CallEndReason | null = null;

  constructor(
    private readonly engine: DeliveryEngine,
    transport: CallTransport,
    readonly target: CallTarget,
    private readonly onChange: () => void,
  ) {
    this.localMedia = new LocalMedia(transport, () => {
      this.mesh.broadcastMediaState();
      onChange();
    });
    this.mesh = new PeerMesh(engine, this.localMedia, () => this.handlePeerChange());
  }

  get hasEnded(): boolean {
    return this.stage === 'ended';
  }

  get state(): CallState {
    const { peers } = this.mesh;
    return {
      callId: this.call?.id ?? null,
      conversationId: this.target.conversationId,
      media: this.target.media,
      phase: this.getPhase(peers),
      endReason: this.endReason,
      answeredAt: this.call?.answeredAt ?? null,
      exposesAddress: this.exposesAddress,
      local: this.localMedia.state,
      peers,
    };
  }

  setStage(stage: Exclude<SessionStage, 'ended'>): void {
    if (this.hasEnded) return;
    this.stage = stage;
    this.onChange();
  }

  setExposesAddress(exposesAddress: boolean): void {
    this.exposesAddress = exposesAddress;
    this.onChange();
  }

  applySnapshot(call: Call): void {
    if (this.hasEnded) return;
    this.call = call;
    if (this.stage === 'incoming' && !call.ringingUserIds.includes(this.engine.userId))
      this.endSession('dismissed');
    if (this.stage !== 'joined') return;

    const self = call.participants.find(({ deviceId }) => deviceId === this.engine.device.id);
    if (!self) return this.endSession(this.getRemoteEndReason(call));
    this.mesh.updateLinks(call, self);
    this.handlePeerChange();
  }

  endSession(reason: CallEndReason): void {
    if (this.hasEnded) return;
    this.stage = 'ended';
    this.endReason = reason;
    this.mesh.close();
    this.engine.runInBackground(this.localMedia.close());
    this.onChange();
  }

  private handlePeerChange(): void {
    const { peers } = this.mesh;
    if (peers.length > 0 && peers.every(({ status }) => status === 'failed')) this.endSession('failed');
    else this.onChange();
  }

  private getRemoteEndReason({ state }: Call): CallEndReason {
    if (state === 'missed' || state === 'declined') return state;
    // The peer's connection timeout can fire just before this device's. An earlier end is a hang-up.
    return this.getPhase(this.mesh.peers) === 'connecting' && this.mesh.hasStalledLink ? 'failed' : 'ended';
  }

  private getPhase(peers: PeerState[]): CallState['phase'] {
    if (this.stage === 'incoming' || this.stage === 'ended') return this.stage;
    if (!this.call) return 'starting';
    if (this.call.state === 'ringing' && this.call.callerId === this.engine.userId) return 'ringing';
    if (peers.some(({ status }) => status === 'connected')) return 'active';
    return peers.some(({ status }) => status === 'reconnecting') ? 'reconnecting' : 'connecting';
  }
}
