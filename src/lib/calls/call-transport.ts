import type { TurnServer } from '@protocol/calls';

/** A video that only the transport's own view can display. */
export type VideoSource = object;
export type CameraFacing = 'user' | 'environment';
export type CaptureDevice = 'microphone' | 'camera';

export class CaptureError extends Error {
  override name = 'CaptureError';

  constructor(
    readonly device: CaptureDevice,
    readonly reason: 'denied' | 'unavailable',
  ) {
    super(`${device} capture failed: ${reason}`);
  }
}

export interface PeerConnectionOptions {
  /** True on exactly one side of a connection. */
  isOfferer: boolean;
  turnServer: TurnServer | null;
  /** Keeps this device's network addresses from the peer. */
  isRelayOnly: boolean;
  /** Delivers `signal` to the peer's `receiveSignal`, authenticated, in order and at most once. */
  sendSignal(signal: string): void;
  onConnectedChange(isConnected: boolean): void;
  onRemoteVideo(video: VideoSource): void;
}

/** A media connection to one other device. It plays the peer's audio by itself. */
export interface PeerConnection {
  receiveSignal(signal: string): Promise<void>;
  close(): void;
}

/** This device's side of one call. */
export interface MediaSession {
  setMuted(isMuted: boolean): void;
  countCameras(): Promise<number>;
  /** Requires that no camera is running. Rejects with a CaptureError. */
  startCamera(facing: CameraFacing): Promise<VideoSource>;
  stopCamera(): void;
  connectPeer(options: PeerConnectionOptions): PeerConnection;
  /** Releases the microphone and the camera. */
  close(): void;
}

export interface CallTransport {
  /** Opens the microphone. Rejects with a CaptureError. */
  openMediaSession(): Promise<MediaSession>;
}
