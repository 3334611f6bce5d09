import type { ByteSource } from '@/lib/storage/file-store';
import { openCachedFile } from './cached-file';
import type { RawRecording } from './voice-note-format';

/** Phones record straight into the voice note format. */
export async function encodeVoiceNote({
  uri,
  durationMs,
}: RawRecording): Promise<{ source: ByteSource; durationMs: number }> {
  return { source: openCachedFile(uri).source, durationMs: Math.round(durationMs) };
}

export function deleteRawRecording({ uri }: RawRecording): void {
  openCachedFile(uri).release();
}
