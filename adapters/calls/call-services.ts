import type { CallServices } from '@/state/services';
import { createSystemCallUi } from './system-call-ui';
import { webRtcTransport } from './webrtc-transport';
import { WebRtcVideoView } from './WebRtcVideoView';

export function createCallServices(): CallServices {
  return { transport: webRtcTransport, VideoView: WebRtcVideoView, systemUi: createSystemCallUi() };
}
