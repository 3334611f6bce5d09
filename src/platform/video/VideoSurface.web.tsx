import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { VideoSurfaceProps } from './video-surface-props';

// A plain element, because expo-video's web player reports neither a missing picture nor a refused play().

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A recorded WebM states no duration. Seeking past its end makes the browser measure it. */
function measureDuration(video: HTMLVideoElement, onMeasured: () => void): void {
  const seekTo = (time: number, onSeeked: () => void): void => {
    video.addEventListener('seeked', onSeeked, { once: true });
    video.currentTime = time;
  };
  seekTo(Number.MAX_SAFE_INTEGER, () => seekTo(0, onMeasured));
}

export function VideoSurface({
  uri,
  label,
  isPaused,
  hasControls,
  onPlay,
  onProgress,
  onEnd,
  onUnsupported,
}: VideoSurfaceProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isReady, setIsReady] = useState(false);
  const [isAutoplayBlocked, setIsAutoplayBlocked] = useState(false);
  const showsControls = hasControls || isAutoplayBlocked;
  useEffect(() => {
    if (!isReady) return;
    if (isPaused) videoRef.current?.pause();
    else
      videoRef.current
        ?.play()
        .catch(({ name }: DOMException) => setIsAutoplayBlocked(name === 'NotAllowedError'));
  }, [isReady, isPaused]);

  function handleLoadedMetadata(video: HTMLVideoElement): void {
    // Without a decoder for the picture, browsers play the sound alone and report no error.
    if (video.videoWidth === 0) onUnsupported();
    else if (video.duration === Infinity) measureDuration(video, () => setIsReady(true));
    else setIsReady(true);
  }

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={label}
      controls={showsControls}
      // The browser's own download would lose the file name.
      controlsList="nodownload"
      playsInline
      onLoadedMetadata={({ currentTarget }) => handleLoadedMetadata(currentTarget)}
      onPlay={onPlay}
      onTimeUpdate={({ currentTarget: video }) => isReady && onProgress?.(video.currentTime / video.duration)}
      onEnded={() => isReady && onEnd?.()}
      onError={onUnsupported}
      style={{ ...VIDEO_STYLE, opacity: isReady ? 1 : 0, pointerEvents: showsControls ? 'auto' : 'none' }}
    />
  );
}
