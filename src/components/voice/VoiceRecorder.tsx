import { useValue } from '@legendapp/state/react';
import type { Attachment } from '@protocol/message-content';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { playLightHaptic } from '@/platform/haptics';
import type { VoiceNoteDraft } from '@/state/attachments/voice-note-draft';
import { hasOpenPopups } from '@/state/popups';
import { showErrorToast } from '@/state/toast';
import { showPermissionRefusal } from '../popups/show-permission-refusal';
import { IconButton } from '../primitives/IconButton';
import { useIsArmed } from '../primitives/use-is-armed';
import { RecordingBar } from './RecordingBar';

const HOLD_DELAY_MS = 250;
const CANCEL_DISTANCE = 80;
/** Larger than any screen, so that a hold ends only when the finger lifts. */
const PRESS_RETENTION_OFFSET = 5000;

interface VoiceRecorderProps {
  draft: VoiceNoteDraft;
  /** Hides the button while there is no recording. Unlike unmounting, it never discards one. */
  isButtonHidden?: boolean;
  onRecorded(attachment: Attachment): Promise<unknown>;
}

/** Hold to record, slide left to cancel and lift to send. A tap, click or key press records until the next one. */
export function VoiceRecorder({ draft, isButtonHidden = false, onRecorded }: VoiceRecorderProps): ReactNode {
  const phase = useValue(draft.phase$);
  const [holdOriginX, setHoldOriginX] = useState<number | null>(null);
  const isHeld = holdOriginX !== null;
  const isCovered = useValue(hasOpenPopups);
  // The button appears where Send has just been pressed.
  const isArmed = useIsArmed(phase === 'idle' && !isButtonHidden && !isCovered);

  async function startRecording(): Promise<void> {
    playLightHaptic();
    if ((await draft.startRecording().catch(showErrorToast)) === 'permissionDenied')
      await showPermissionRefusal('microphone', "Without the microphone you can't record voice notes.");
  }

  function sendRecording(): void {
    setHoldOriginX(null);
    draft.sendRecording(onRecorded).catch(showErrorToast);
  }

  function discardRecording(): void {
    setHoldOriginX(null);
    playLightHaptic();
    draft.discardRecording().catch(showErrorToast);
  }

  function handlePress(): void {
    if (phase !== 'idle') return sendRecording();
    Keyboard.dismiss();
    void startRecording();
  }

  function handleLongPress({ nativeEvent }: GestureResponderEvent): void {
    if (phase !== 'idle') return sendRecording();
    setHoldOriginX(nativeEvent.pageX);
    void startRecording();
  }

  function handlePressMove({ nativeEvent }: GestureResponderEvent): void {
    if (isHeld && holdOriginX - nativeEvent.pageX > CANCEL_DISTANCE) discardRecording();
  }

  function handlePressOut(): void {
    if (!isHeld) return;
    // A recording that was interrupted, for example by a call, waits for a press on Send.
    if (phase === 'stopped') setHoldOriginX(null);
    else sendRecording();
  }

  if (isButtonHidden && phase === 'idle') return null;
  const showsSend = phase !== 'idle' && !isHeld;
  return (
    <>
      {phase !== 'idle' && <RecordingBar draft={draft} isHeld={isHeld} onDiscard={discardRecording} />}
      <IconButton
        label={showsSend ? 'Send voice note' : 'Record voice note'}
        icon={showsSend ? SendHorizontal : Mic}
        isFilled
        aria-busy={phase === 'sending'}
        cancelable={false}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onPressMove={handlePressMove}
        onPressOut={handlePressOut}
        style={[styles.button, isHeld && styles.heldButton, phase === 'idle' && !isArmed && styles.disarmed]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A mobile browser would otherwise take the slide for a scroll.
  button: { _web: { touchAction: 'none', userSelect: 'none' } },
  heldButton: { transform: [{ scale: 1.2 }] },
  disarmed: { pointerEvents: 'none' },
});
