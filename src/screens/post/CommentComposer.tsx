import { commentTextSchema } from '@protocol/feed';
import { useState, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { CommentBar } from '@/components/messages/CommentBar';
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
  const [failure, setFailure] = useState<string | null>(null);
  const validationError = commentTextSchema.safeParse(text).error?.issues[0]?.message;
  const shownError = text.trim() === '' ? null : (validationError ?? failure);
  const canSend = validationError === undefined && !isSending;

  async function sendComment(): Promise<void> {
    if (!canSend) return;
    playLightHaptic();
    setIsSending(true);
    setFailure(null);
    try {
      await sendCommentDraft(postId);
      onSent();
    } catch (error) {
      setFailure(`Not sent. ${describeError(error)}`);
    }
    setIsSending(false);
  }

  return (
    <CommentBar
      ref={inputRef}
      label="Comment"
      value={text}
      error={shownError}
      canSubmit={canSend}
      onChangeText={(newText) => setCommentDraftText(postId, newText)}
      onSubmit={sendComment}
    />
  );
}
