import type { Attachment } from '@protocol/message-content';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { formatDuration } from '@/lib/text/quantity-labels';
import { useVoicePlayback } from '@/state/attachments/use-voice-playback';
import { describeError } from '@/state/toast';
import { Icon } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { KeepAwake } from './KeepAwake';
import { SeekBar } from './SeekBar';

interface VoiceNotePlayerProps {
  attachment: Attachment;
  isOutgoing: boolean;
}

export function VoiceNotePlayer({ attachment, isOutgoing }: VoiceNotePlayerProps): ReactNode {
  const { status, positionMs, error, togglePlayback, seekTo } = useVoicePlayback(attachment);
  const durationMs = attachment.durationMs ?? 0;
  const textColor = isOutgoing ? 'onOutgoingBubble' : 'text';
  return (
    <View style={styles.player}>
      {status === 'playing' && <KeepAwake />}
      <View style={styles.controls}>
        <Touchable
          aria-label={status === 'paused' ? 'Play voice note' : 'Pause voice note'}
          feedback="fade"
          onPress={togglePlayback}
          style={styles.button}
        >
          {status === 'loading' ? (
            <Spinner color="onAccent" />
          ) : (
            <Icon glyph={status === 'paused' ? Play : Pause} size={20} color="onAccent" />
          )}
        </Touchable>
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          color={isOutgoing ? 'onOutgoingBubble' : 'accentText'}
          onSeek={seekTo}
        />
        <Text variant="smallStrong" color={textColor} style={styles.duration}>
          {formatDuration(status === 'playing' || positionMs > 0 ? positionMs : durationMs)}
        </Text>
      </View>
      {error && (
        <Text role="alert" variant="caption" color={textColor}>
          {describeError(error)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  player: { width: 250, maxWidth: '100%', gap: 4, paddingTop: 4, paddingLeft: 4, paddingRight: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: theme.colors.accent,
  },
  duration: { minWidth: 30, textAlign: 'right' },
}));
