export function getMediaDevices(): MediaDevices {
  return navigator.mediaDevices;
}

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new RTCPeerConnection(configuration);
}

export function releaseCapture(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Audio plays from an element outside the document, so that it continues on every screen. */
export function openRemoteTrack(track: MediaStreamTrack): { stream: MediaStream; close(): void } {
  const stream = new MediaStream([track]);
  const player = new Audio();
  player.autoplay = true;
  if (track.kind === 'audio') player.srcObject = stream;
  return {
    stream,
    close() {
      player.srcObject = null;
    },
  };
}
