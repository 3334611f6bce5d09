import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from './video-surface-props';

const PROGRESS_INTERVAL_SECONDS = 0.25;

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
  const player = useVideoPlayer({ uri, contentType: 'progressive' }, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  });
  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) onPlay();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.duration > 0) onProgress?.(currentTime / player.duration);
  });
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onUnsupported();
  });
  // Without a decoder for the picture, Android plays the sound alone and reports no error.
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks: tracks }) => {
    if (tracks.length > 0 && tracks.every(({ isSupported }) => isSupported === false)) onUnsupported();
  });

  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls={hasControls}
      fullscreenOptions={{ enable: false }}
      // A SurfaceView ignores the transform of a page that is being swiped.
      surfaceType="textureView"
      style={[StyleSheet.absoluteFill, { pointerEvents: hasControls ? 'auto' : 'none' }]}
    />
  );
}
