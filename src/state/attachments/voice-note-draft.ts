import { observable } from '@legendapp/state';
import { ApiError } from '@protocol/errors';
import { LIMITS, MINUTE_MS } from '@protocol/limits';
import { MEDIA_ERRORS } from '@protocol/media';
import type { Attachment } from '@protocol/message-content';
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';
import { storeAttachment } from '@/lib/media/prepared-attachment';
import { deleteRawRecording, encodeVoiceNote } from '@/platform/media/raw-recording';
import { VOICE_NOTE_FILE, type RawRecording } from '@/platform/media/voice-note-format';
import { call$, isCallOpen } from '../calls/call-store';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';
import { showErrorToast, showToast } from '../toast';
import { claimAudioSession } from './audio-session';

/** A shorter recording is a slip of the finger, or a hold that the permission prompt interrupted. */
const MIN_DURATION_MS = 500;

/** `stopped` keeps a recording until the user sends or discards it. */
export type VoiceNotePhase = 'idle' | 'recording' | 'stopped' | 'sending';

/** On Android, even a request for a granted permission pauses the activity, which cancels a press in progress. */
async function ensureMicrophonePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && (await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

/** One voice note at a time, from recording to sending. Calls take effect in the order in which they are made. */
export class VoiceNoteDraft {
  readonly phase$ = observable<VoiceNotePhase>('idle');
  /** Valid from the `stopped` phase on. */
  readonly finalDurationMs$ = observable(0);
  private readonly enqueueTask = pLimit(1);
  private recording: RawRecording | null = null;
  private cancelAutomaticStop: Unsubscribe | undefined;

  constructor(readonly recorder: AudioRecorder) {}

  startRecording(): Promise<'started' | 'permissionDenied'> {
    return this.enqueueTask(async () => {
      if (this.phase$.peek() !== 'idle') return 'started';
      if (isCallOpen(call$.peek())) throw new ApiError(MEDIA_ERRORS.callInProgress);
      if (!(await ensureMicrophonePermission())) return 'permissionDenied';
      try {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await this.recorder.prepareToRecordAsync();
        this.recorder.record();
      } catch {
        throw new ApiError(MEDIA_ERRORS.microphoneUnavailable);
      }
      this.cancelAutomaticStop = this.scheduleAutomaticStop();
      this.phase$.set('recording');
      return 'started';
    });
  }

  stopRecording(): Promise<void> {
    return this.enqueueTask(() => this.stopRecorder());
  }

  discardRecording(): Promise<void> {
    return this.enqueueTask(() => this.stopRecorder().finally(() => this.deleteRecording()));
  }

  /** Like `discardRecording`, but stops the recorder synchronously, since it is about to be released. */
  dispose(): Promise<void> {
    return this.stopRecorder().finally(() => this.discardRecording());
  }

  /** A failure keeps the recording, so that the user can try again. */
  sendRecording(sendAttachment: (attachment: Attachment) => Promise<unknown>): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.phase$.peek() === 'idle') return;
      await this.stopRecorder();
      if (!this.recording || this.recording.durationMs < MIN_DURATION_MS) {
        this.deleteRecording();
        showToast('That was too short to send. Hold the microphone button while you speak, or tap it once.');
        return;
      }
      this.phase$.set('sending');
      try {
        const voiceNote = await encodeVoiceNote(this.recording);
        await sendAttachment(
          await storeAttachment(getClient().blobs, { kind: 'voice', ...VOICE_NOTE_FILE, ...voiceNote }),
        );
      } catch (error) {
        this.phase$.set('stopped');
        throw error;
      }
      this.deleteRecording();
    });
  }

  /** Stops at the duration limit, and when a call or other playback starts. */
  private scheduleAutomaticStop(): Unsubscribe {
    const stopRecording = (): void => void this.stopRecording().catch(showErrorToast);
    const timer = setTimeout(() => {
      stopRecording();
      showToast(
        `Recording stopped. A voice note can be ${LIMITS.voiceNoteDurationMs / MINUTE_MS} minutes at most.`,
      );
    }, LIMITS.voiceNoteDurationMs);
    return combineCleanups(claimAudioSession(stopRecording), () => clearTimeout(timer));
  }

  private async stopRecorder(): Promise<void> {
    if (this.phase$.peek() !== 'recording') return;
    this.cancelAutomaticStop?.();
    const durationMs = Math.min(this.recorder.getStatus().durationMillis, LIMITS.voiceNoteDurationMs);
    this.finalDurationMs$.set(durationMs);
    this.phase$.set('stopped');
    // A phone knows the URI from the start, and releases the recorder on unmount. A browser knows it only after stopping.
    const uriBeforeStop = Platform.OS === 'web' ? null : this.recorder.uri;
    await this.recorder.stop();
    const uri = uriBeforeStop ?? this.recorder.uri;
    this.recording = uri ? { uri, durationMs } : null;
    // iOS plays through the earpiece for as long as recording is allowed, which only a call needs.
    if (!isCallOpen(call$.peek()))
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  private deleteRecording(): void {
    if (this.recording) deleteRawRecording(this.recording);
    this.recording = null;
    this.phase$.set('idle');
  }
}
