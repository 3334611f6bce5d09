import { RecordingPresets, type RecordingOptions } from 'expo-audio';

/** Mono AAC in MP4, which every phone and browser plays. */
export const VOICE_NOTE_FILE = { fileName: 'Voice note.m4a', mimeType: 'audio/mp4' };

export const VOICE_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** What the recorder left behind when it stopped. */
export interface RawRecording {
  uri: string;
  durationMs: number;
}
