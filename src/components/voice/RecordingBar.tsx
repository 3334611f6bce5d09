import { useValue } from '@legendapp/state/react';
import { useAudioRecorderState, type AudioRecorder } from 'expo-audio';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { formatDuration } from '@/lib/text/quantity-labels';
import type { VoiceNoteDraft } from '@/state/attachments/voice-note-draft';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { KeepAwake } from './KeepAwake';

const STATUS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

function LiveStatus({ recorder }: { recorder: AudioRecorder }): ReactNode {
  const { durationMillis, metering = SILENCE_DECIBELS } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  const inputLevel = Math.max(0, 1 - metering / SILENCE_DECIBELS);
  return (
    <>
      <KeepAwake />
      <View style={[styles.dot, { transform: [{ scale: 1 + inputLevel * 0.7 }] }]} />
      <Text role="timer" variant="bodyStrong" style={styles.duration}>
        {formatDuration(durationMillis)}
      </Text>
    </>
  );
}

interface RecordingBarProps {
  draft: VoiceNoteDraft;
  isHeld: boolean;
  onDiscard(): void;
}

/** Covers the composer's row, and leaves room for the record button at its right end. */
export function RecordingBar({ draft, isHeld, onDiscard }: RecordingBarProps): ReactNode {
  const phase = useValue(draft.phase$);
  const finalDurationMs = useValue(draft.finalDurationMs$);
  const statusLabels = { idle: '', recording: 'Recording', stopped: 'Ready to send', sending: 'Sending…' };
  return (
    <View style={styles.bar}>
      <IconButton
        label="Discard voice note"
        icon={Trash}
        color="danger"
        disabled={phase === 'sending'}
        onPress={onDiscard}
      />
      <View style={styles.status}>
        {phase === 'recording' ? (
          <LiveStatus recorder={draft.recorder} />
        ) : (
          <Text role="timer" variant="bodyStrong" style={styles.duration}>
            {formatDuration(finalDurationMs)}
          </Text>
        )}
        <View style={styles.hint}>
          {isHeld && <Icon glyph={ChevronLeft} size={16} color="secondaryText" />}
          <Text variant="caption" color="secondaryText" numberOfLines={1} aria-live="polite">
            {isHeld ? 'Slide to cancel' : statusLabels[phase]}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 6,
    paddingRight: SIZES.conversationGutter + SIZES.touchTarget + 8,
    backgroundColor: theme.colors.page,
    userSelect: 'none',
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.composerMinHeight,
    paddingHorizontal: 14,
    borderRadius: SIZES.composerMinHeight / 2,
    backgroundColor: theme.colors.incomingBubble,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: theme.colors.danger },
  duration: { fontVariant: ['tabular-nums'] },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
}));
