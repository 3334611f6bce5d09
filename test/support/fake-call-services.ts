import { EventChannel } from '@/lib/async/event-channel';
import {
  CaptureError,
  type CallTransport,
  type CameraFacing,
  type CaptureDevice,
  type MediaSession,
  type PeerConnectionOptions,
} from '@/lib/calls/call-transport';
import type {
  CallScreenAccess,
  SystemCall,
  SystemCallAction,
  SystemCallUi,
} from '@/lib/calls/system-call-ui';

/** Carries no media. It reports connected once an offer and an answer have been exchanged. */
export class FakePeerConnection {
  readonly receivedSignals: string[] = [];
  isClosed = false;

  constructor(readonly options: PeerConnectionOptions) {
    if (options.isOfferer) options.sendSignal('fake-offer');
  }

  async receiveSignal(signal: string) {
    this.receivedSignals.push(signal);
    if (signal === 'fake-offer') this.options.sendSignal('fake-answer');
    this.options.onRemoteVideo({});
    this.options.onConnectedChange(true);
  }

  close() {
    this.isClosed = true;
  }
}

export class FakeCallTransport implements CallTransport {
  readonly connections: FakePeerConnection[] = [];
  readonly deniedDevices = new Set<CaptureDevice>();
  isMicrophoneOpen = false;
  isMuted = false;
  cameraFacing: CameraFacing | null = null;

  async openMediaSession(): Promise<MediaSession> {
    this.requirePermission('microphone');
    this.isMicrophoneOpen = true;
    return {
      setMuted: (isMuted) => void (this.isMuted = isMuted),
      countCameras: async () => 2,
      startCamera: async (facing) => {
        this.requirePermission('camera');
        this.cameraFacing = facing;
        return {};
      },
      stopCamera: () => void (this.cameraFacing = null),
      connectPeer: (options) => {
        const connection = new FakePeerConnection(options);
        this.connections.push(connection);
        return connection;
      },
      close: () => {
        this.isMicrophoneOpen = false;
        this.cameraFacing = null;
      },
    };
  }

  private requirePermission(device: CaptureDevice) {
    if (this.deniedDevices.has(device)) throw new CaptureError(device, 'denied');
  }
}

class FakeSystemCallUi implements SystemCallUi {
  readonly hasSpeakerSwitch = true;
  readonly actions = new EventChannel<SystemCallAction>();
  call: SystemCall | null = null;
  access: CallScreenAccess = 'granted';

  setCall(call: SystemCall | null) {
    this.call = call;
  }

  addActionListener(listener: (action: SystemCallAction) => void) {
    return this.actions.addListener(listener);
  }

  async getCallScreenAccess() {
    return this.access;
  }

  async requestCallScreenAccess() {
    this.access = 'granted';
  }
}

export function createFakeCallServices() {
  return { transport: new FakeCallTransport(), systemUi: new FakeSystemCallUi(), VideoView: () => null };
}
