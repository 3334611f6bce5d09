import type { ReactNode } from 'react';
import { RTCView, type MediaStream } from 'react-native-webrtc';
import type { CallVideoViewProps } from '@/state/services';

const FILL_STYLE = { flex: 1 };

export function WebRtcVideoView({ video, isMirrored, isOverlay }: CallVideoViewProps): ReactNode {
  return (
    <RTCView
      streamURL={(video as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={FILL_STYLE}
    />
  );
}
