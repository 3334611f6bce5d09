import { useValue } from '@legendapp/state/react';
import { useAudioRecorder } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { VOICE_RECORDING_OPTIONS } from '@/platform/media/voice-note-format';
import { VoiceNoteDraft } from '@/state/attachments/voice-note-draft';
import { showErrorToast } from '@/state/toast';
import { useDiscardConfirmation } from '../forms/use-discard-confirmation';

/** A draft that records only while its screen is in front, and ends with that screen. */
export function useVoiceNoteDraft(): VoiceNoteDraft {
  const recorder = useAudioRecorder(VOICE_RECORDING_OPTIONS);
  const draft = useMemo(() => new VoiceNoteDraft(recorder), [recorder]);
  const phase = useValue(draft.phase$);
  useDiscardConfirmation(phase === 'recording' || phase === 'stopped');

  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) draft.stopRecording().catch(showErrorToast);
  }, [draft, isScreenFocused]);
  // A layout effect, so that it runs before useAudioRecorder releases the recorder.
  useLayoutEffect(() => () => void draft.dispose().catch(showErrorToast), [draft]);
  return draft;
}
