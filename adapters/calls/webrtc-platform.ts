import {
  mediaDevices as nativeMediaDevices,
  MediaStream as NativeMediaStream,
  RTCPeerConnection as NativePeerConnection,
  type MediaStreamTrack as NativeMediaStreamTrack,
} from 'react-native-webrtc';

// react-native-webrtc implements the W3C API under its own types. The casts let one transport serve every platform.

export function getMediaDevices(): MediaDevices {
  return nativeMediaDevices as unknown as MediaDevices;
}

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new NativePeerConnection(configuration) as unknown as RTCPeerConnection;
}

export function releaseCapture(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  (stream as unknown as NativeMediaStream).release();
}

/** The native audio device plays every remote audio track without being asked. */
export function openRemoteTrack(track: MediaStreamTrack): { stream: MediaStream; close(): void } {
  const stream = new NativeMediaStream([track as unknown as NativeMediaStreamTrack]);
  return { stream: stream as unknown as MediaStream, close: () => stream.release(false) };
}
