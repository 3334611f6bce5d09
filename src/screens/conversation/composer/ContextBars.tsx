import type { ReplyTarget } from '@protocol/message-content';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { QuoteFrame } from '@/components/messages/QuoteFrame';
import { IconButton } from '@/components/primitives/IconButton';
import { SIZES } from '@/constants/layout';
import { describeMessage } from '@/lib/messages/describe-message';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { updateDraft } from '@/state/conversation/drafts';
import { useQuote } from '@/state/conversation/use-quote';
import { Quote } from '../Quote';

interface ContextBarProps {
  cancelLabel: string;
  children: ReactNode;
  onCancel(): void;
}

function ContextBar({ cancelLabel, children, onCancel }: ContextBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.content}>
        {children}
      </View>
      <IconButton label={cancelLabel} icon={X} onPress={onCancel} />
    </View>
  );
}

export function ReplyBar({ replyTo }: { replyTo: ReplyTarget }): ReactNode {
  const { conversationId } = useConversationState();
  const quote = useQuote(replyTo.messageId);
  return (
    <ContextBar
      cancelLabel="Cancel reply"
      onCancel={() => updateDraft(conversationId, { replyTo: undefined })}
    >
      <Quote quote={quote} attachmentIndex={replyTo.attachmentIndex} surface="page" />
    </ContextBar>
  );
}

export function EditBar({ message }: { message: Message }): ReactNode {
  const { edit$ } = useConversationState();
  return (
    <ContextBar cancelLabel="Cancel edit" onCancel={() => edit$.set(null)}>
      <QuoteFrame title="Editing message" snippet={describeMessage(message)} />
    </ContextBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingLeft: 16,
    paddingRight: SIZES.conversationGutter,
  },
  content: { flex: 1 },
});
