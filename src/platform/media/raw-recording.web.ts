import { ApiError, ERRORS } from '@protocol/errors';
import { SECOND_MS } from '@protocol/limits';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import type { ByteSource } from '@/lib/storage/file-store';
import { VOICE_RECORDING_OPTIONS, type RawRecording } from './voice-note-format';

/** Browsers record WebM with Opus, which an iPhone cannot play, so the sound is encoded again. */
export async function encodeVoiceNote({
  uri,
}: RawRecording): Promise<{ source: ByteSource; durationMs: number }> {
  const { encodeAac } = await import('./encode-aac.web').catch(() => {
    throw new ApiError(ERRORS.offline);
  });
  const { sampleRate, bitRate } = VOICE_RECORDING_OPTIONS;
  const recordedBytes = await (await fetch(uri)).arrayBuffer();
  const audio = await new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(recordedBytes);
  return {
    source: createMemoryByteSource(await encodeAac(audio, bitRate)),
    durationMs: Math.round(audio.duration * SECOND_MS),
  };
}

export function deleteRawRecording({ uri }: RawRecording): void {
  URL.revokeObjectURL(uri);
}
