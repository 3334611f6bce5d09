import { commentTextSchema } from '@protocol/feed';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MessageInput } from '@/components/messages/MessageInput';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { playLightHaptic } from '@/platform/haptics';
import { sendCommentDraft, setCommentDraftText, useCommentDraftText } from '@/state/feed/comment-drafts';
import { describeError } from '@/state/toast';

interface CommentComposerProps {
  postId: string;
  inputRef: RefObject<TextInput | null>;
  onSent(): void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps): ReactNode {
  const text = useCommentDraftText(postId);
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const validationError = commentTextSchema.safeParse(text).error?.issues[0]?.message;
  const shownError = text.trim() === '' ? undefined : (validationError ?? failure);
  const canSend = validationError === undefined && !isSending;

  async function sendComment(): Promise<void> {
    if (!canSend) return;
    playLightHaptic();
    setIsSending(true);
    setFailure(undefined);
    try {
      await sendCommentDraft(postId);
      onSent();
    } catch (error) {
      setFailure(`Not sent. ${describeError(error)}`);
    }
    setIsSending(false);
  }

  return (
    <View style={styles.composer}>
      {shownError !== undefined && (
        <Text role="alert" variant="small" color="danger" style={styles.error}>
          {shownError}
        </Text>
      )}
      <View style={styles.row}>
        <MessageInput
          ref={inputRef}
          label="Comment"
          value={text}
          onChangeText={(newText) => setCommentDraftText(postId, newText)}
          onSubmit={sendComment}
        />
        <IconButton label="Send" icon={SendHorizontal} isFilled disabled={!canSend} onPress={sendComment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: {
    gap: 8,
    paddingHorizontal: SIZES.conversationGutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
  error: { paddingHorizontal: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
}));
