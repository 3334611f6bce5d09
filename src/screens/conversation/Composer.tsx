import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/primitives/IconButton';
import { TextInput } from '@/components/primitives/TextInput';
import { SIZES } from '@/constants/layout';
import { sendMessage } from '@/lib/messages/message-actions';
import { playLightHaptic } from '@/platform/haptics';
import { getClient } from '@/state/session/session-state';
import { showErrorToast } from '@/state/toast';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function submitMessage(): void {
    if (isEmpty) return;
    setText('');
    playLightHaptic();
    sendMessage(getClient(), conversationId, { text: text.trim() }).catch((error: unknown) => {
      setText((laterText) => text + laterText);
      showErrorToast(error);
    });
  }

  return (
    <View style={styles.composer}>
      <TextInput
        aria-label="Message"
        placeholder="Message"
        value={text}
        onChangeText={setText}
        blurOnSubmit={false}
        onSubmitEditing={submitMessage}
        style={styles.input}
      />
      <IconButton label="Send" icon={SendHorizontal} isFilled disabled={isEmpty} onPress={submitMessage} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.conversationGutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.composerMinHeight,
    paddingHorizontal: 16,
    borderRadius: SIZES.composerMinHeight / 2,
    backgroundColor: theme.colors.incomingBubble,
  },
}));
