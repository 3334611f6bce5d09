import { SECOND_MS } from '@protocol/limits';
import { MEDIA_ERRORS } from '@protocol/media';
import type { Attachment } from '@protocol/message-content';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { VOICE_NOTE_FILE } from '@/platform/media/voice-note-format';
import { useBlobUri } from '../blobs/use-blob-uri';
import { call$, isCallOpen } from '../calls/call-store';
import { showErrorToast, showToast } from '../toast';
import { claimAudioSession } from './audio-session';

const STATUS_INTERVAL_MS = 100;

export interface VoicePlayback {
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  /** Why the download failed. */
  error: Error | null;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
}

/** The decrypted file and the native player exist only while the voice note plays. */
export function useVoicePlayback({ blob }: Attachment): VoicePlayback {
  const [isActive, setIsActive] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const { data: uri, error, refetch } = useBlobUri(isActive ? blob : null, VOICE_NOTE_FILE);
  const playerRef = useRef<AudioPlayer | null>(null);

  const startPlayer = useEffectEvent(async (player: AudioPlayer) => {
    await Promise.all([
      setAudioModeAsync({ playsInSilentMode: true }),
      player.seekTo(positionMs / SECOND_MS),
    ]);
    if (playerRef.current === player) player.play();
  });

  useEffect(() => {
    if (!uri) return undefined;
    const player = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    playerRef.current = player;
    let hasStarted = false;

    function handleStatus(status: AudioStatus): void {
      if (status.error || status.didJustFinish) {
        if (status.error) showToast("This voice note can't be played on this device.");
        setIsActive(false);
        setPositionMs(0);
      } else if (status.playing) {
        setPositionMs(status.currentTime * SECOND_MS);
      } else if (status.isLoaded && !hasStarted) {
        hasStarted = true;
        startPlayer(player).catch(showErrorToast);
      }
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    const releaseAudioSession = claimAudioSession(() => setIsActive(false));
    return () => {
      releaseAudioSession();
      subscription.remove();
      playerRef.current = null;
      player.pause();
      player.release();
    };
  }, [uri]);

  const activeStatus = uri ? 'playing' : 'loading';
  return {
    status: isActive && !error ? activeStatus : 'paused',
    positionMs,
    error,
    togglePlayback() {
      if (isCallOpen(call$.peek())) showToast(MEDIA_ERRORS.callInProgress.message);
      else if (error) void refetch();
      else setIsActive(!isActive);
    },
    seekTo(targetMs) {
      setPositionMs(targetMs);
      playerRef.current?.seekTo(targetMs / SECOND_MS).catch(showErrorToast);
    },
  };
}
