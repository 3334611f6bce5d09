import pLimit from 'p-limit';
import type { PeerConnection, PeerConnectionOptions } from '@/lib/calls/call-transport';
import { createPeerConnection, openRemoteTrack } from './webrtc-platform';

type TrackKind = 'audio' | 'video';
type LocalTracks = Record<TrackKind, MediaStreamTrack | null>;
type Signal = { description: RTCSessionDescriptionInit } | { candidate: RTCIceCandidateInit };

/** Always negotiates audio and video in both directions, so that turning a camera on needs no new offer. */
export class WebRtcPeer implements PeerConnection {
  private readonly connection: RTCPeerConnection;
  private readonly remoteTracks: { close(): void }[] = [];
  private readonly operationQueue = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly options: PeerConnectionOptions,
    private readonly getLocalTracks: () => LocalTracks,
  ) {
    this.connection = createPeerConnection({
      iceServers: options.turnServer ? [options.turnServer] : [],
      iceTransportPolicy: options.isRelayOnly ? 'relay' : 'all',
      bundlePolicy: 'max-bundle',
    });
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) this.sendSignal({ candidate: candidate.toJSON() });
    });
    this.connection.addEventListener('track', ({ track }) => {
      const remoteTrack = openRemoteTrack(track);
      this.remoteTracks.push(remoteTrack);
      if (track.kind === 'video') options.onRemoteVideo(remoteTrack.stream);
    });
    this.connection.addEventListener('connectionstatechange', () => this.handleStateChange());

    if (options.isOfferer) {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      this.sendOffer({ iceRestart: false });
    }
  }

  receiveSignal(encodedSignal: string): Promise<void> {
    return this.enqueueOperation(async () => {
      const signal = JSON.parse(encodedSignal) as Signal;
      // One unusable candidate, such as one from before an ICE restart, does not rule out the others.
      if ('candidate' in signal)
        return this.connection.addIceCandidate(signal.candidate).catch(() => undefined);

      await this.connection.setRemoteDescription(signal.description);
      if (signal.description.type !== 'offer') return;
      await this.attachLocalTracks();
      await this.publishDescription(await this.connection.createAnswer());
    });
  }

  updateLocalTracks(): void {
    this.enqueueOperation(() => this.attachLocalTracks()).catch(console.error);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    for (const remoteTrack of this.remoteTracks) remoteTrack.close();
    this.connection.close();
  }

  private handleStateChange(): void {
    const { connectionState } = this.connection;
    this.options.onConnectedChange(connectionState === 'connected');
    if (this.options.isOfferer && (connectionState === 'disconnected' || connectionState === 'failed'))
      this.sendOffer({ iceRestart: true });
  }

  private sendOffer(offerOptions: RTCOfferOptions): void {
    this.enqueueOperation(async () => {
      if (this.connection.signalingState !== 'stable') return;
      await this.attachLocalTracks();
      await this.publishDescription(await this.connection.createOffer(offerOptions));
    }).catch(console.error);
  }

  private async attachLocalTracks(): Promise<void> {
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(
        this.getLocalTracks()[transceiver.receiver.track.kind as TrackKind],
      );
    }
  }

  /** Sends first: applying the description starts ICE gathering, and no candidate may precede it. */
  private publishDescription(description: RTCSessionDescriptionInit): Promise<void> {
    this.sendSignal({ description });
    return this.connection.setLocalDescription(description);
  }

  private sendSignal(signal: Signal): void {
    this.options.sendSignal(JSON.stringify(signal));
  }

  private async enqueueOperation(operation: () => Promise<void>): Promise<void> {
    try {
      await this.operationQueue(() => (this.isClosed ? undefined : operation()));
    } catch (error) {
      // Closing the connection aborts whatever was in progress.
      if (!this.isClosed) throw error;
    }
  }
}
