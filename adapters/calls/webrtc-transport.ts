import {
  CaptureError,
  type CallTransport,
  type CameraFacing,
  type CaptureDevice,
  type MediaSession,
  type PeerConnection,
  type PeerConnectionOptions,
  type VideoSource,
} from '@/lib/calls/call-transport';
import { WebRtcPeer } from './webrtc-peer';
import { getMediaDevices, releaseCapture } from './webrtc-platform';

// A full mesh encodes the camera once per peer.
const VIDEO_FORMAT = { width: 960, height: 540, frameRate: 24 };
// Browsers use the first name, and react-native-webrtc the second.
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

async function captureStream(
  device: CaptureDevice,
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  try {
    return await getMediaDevices().getUserMedia(constraints);
  } catch (error) {
    throw new CaptureError(
      device,
      PERMISSION_ERROR_NAMES.includes((error as Error).name) ? 'denied' : 'unavailable',
    );
  }
}

class WebRtcMediaSession implements MediaSession {
  private camera: MediaStream | null = null;
  private readonly peers: WebRtcPeer[] = [];

  constructor(private readonly microphone: MediaStream) {}

  setMuted(isMuted: boolean): void {
    for (const track of this.microphone.getAudioTracks()) track.enabled = !isMuted;
  }

  async countCameras(): Promise<number> {
    const devices = await getMediaDevices().enumerateDevices();
    return devices.filter(({ kind }) => kind === 'videoinput').length;
  }

  async startCamera(facingMode: CameraFacing): Promise<VideoSource> {
    this.camera = await captureStream('camera', { video: { ...VIDEO_FORMAT, facingMode } });
    for (const peer of this.peers) peer.updateLocalTracks();
    return this.camera;
  }

  stopCamera(): void {
    if (!this.camera) return;
    releaseCapture(this.camera);
    this.camera = null;
    for (const peer of this.peers) peer.updateLocalTracks();
  }

  connectPeer(options: PeerConnectionOptions): PeerConnection {
    const peer = new WebRtcPeer(options, () => ({
      audio: this.microphone.getAudioTracks()[0] ?? null,
      video: this.camera?.getVideoTracks()[0] ?? null,
    }));
    this.peers.push(peer);
    return peer;
  }

  close(): void {
    this.stopCamera();
    releaseCapture(this.microphone);
  }
}

export const webRtcTransport: CallTransport = {
  openMediaSession: async () => new WebRtcMediaSession(await captureStream('microphone', { audio: true })),
};
