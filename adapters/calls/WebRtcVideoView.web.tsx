import { useEffect, useRef, type ReactNode } from 'react';
import type { CallVideoViewProps } from '@/state/services';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export function WebRtcVideoView({ video, isMirrored }: CallVideoViewProps): ReactNode {
  const elementRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (elementRef.current) elementRef.current.srcObject = video as MediaStream;
  }, [video]);
  return (
    <video
      ref={elementRef}
      autoPlay
      muted
      playsInline
      style={{ ...FILL_STYLE, transform: isMirrored ? 'scaleX(-1)' : undefined }}
    />
  );
}
