import { useValue } from '@legendapp/state/react';
import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AttachButton } from '@/components/attachments/AttachButton';
import { AttachmentTray } from '@/components/attachments/AttachmentTray';
import { ComposerLinkCard } from '@/components/links/ComposerLinkCard';
import { MessageInput } from '@/components/messages/MessageInput';
import { IconButton } from '@/components/primitives/IconButton';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { useVoiceNoteDraft } from '@/components/voice/use-voice-note-draft';
import { VoiceRecorder } from '@/components/voice/VoiceRecorder';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { getLeadAttachment } from '@/lib/messages/describe-message';
import { hasMouse } from '@/platform/input-devices';
import { useUnsentItemCount } from '@/state/attachments/tray-store';
import { useConversationState } from '@/state/conversation/conversation-state';
import { updateDraft, useDraft } from '@/state/conversation/drafts';
import { showErrorToast } from '@/state/toast';
import { saveEdit, sendDraft, sendVoiceNote } from './composer-flows';
import { EditBar, ReplyBar } from './ContextBars';

export function Composer(): ReactNode {
  const state = useConversationState();
  const { conversationId, edit$ } = state;
  const inputRef = useRef<TextInput>(null);
  const { text: draftText, replyTo } = useDraft(conversationId);
  const edit = useValue(edit$);
  const voiceNoteDraft = useVoiceNoteDraft();
  const trayItemCount = useUnsentItemCount(conversationId);
  const hasTrayItems = trayItemCount > 0;

  const text = edit ? edit.text : draftText;
  const hasAttachments = edit ? getLeadAttachment(edit.message) !== undefined : hasTrayItems;
  const canSubmit = hasAttachments || text.trim() !== '';

  const editedId = edit?.message.id;
  useEffect(() => {
    // The recording bar covers the field.
    const isFieldVisible = voiceNoteDraft.phase$.peek() === 'idle';
    if ((editedId || replyTo) && isFieldVisible) inputRef.current?.focus();
  }, [editedId, replyTo, voiceNoteDraft]);
  useEffect(() => {
    if (trayItemCount > 0 && hasMouse()) inputRef.current?.focus();
  }, [trayItemCount]);

  function changeText(newText: string): void {
    if (edit) edit$.set({ ...edit, text: newText });
    else updateDraft(conversationId, { text: newText });
  }

  function submitText(): void {
    if (!canSubmit) return;
    (edit ? saveEdit(state, edit) : sendDraft(state, hasTrayItems)).catch(showErrorToast);
    // A browser moves the focus to the pressed button.
    if (Platform.OS === 'web') inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      <TextScaleLimit value={MAX_COMPACT_SCALE}>
        {edit && <EditBar message={edit.message} />}
        {!edit && replyTo && <ReplyBar key={replyTo.messageId} replyTo={replyTo} />}
        {!edit && !hasTrayItems && <ComposerLinkCard conversationId={conversationId} text={text} />}
        {!edit && <AttachmentTray conversationId={conversationId} />}
      </TextScaleLimit>
      <View style={[styles.row, edit && styles.editRow]}>
        {!edit && <AttachButton conversationId={conversationId} />}
        <MessageInput
          ref={inputRef}
          label="Message"
          placeholder={hasAttachments ? 'Add a caption' : 'Message'}
          autoFocus={hasMouse()}
          value={text}
          onChangeText={changeText}
          onSubmit={submitText}
        />
        {edit && <IconButton label="Save" icon={Check} isFilled disabled={!canSubmit} onPress={submitText} />}
        {!edit && canSubmit && (
          <IconButton label="Send" icon={SendHorizontal} isFilled onPress={submitText} />
        )}
        <VoiceRecorder
          draft={voiceNoteDraft}
          isButtonHidden={edit !== null || canSubmit}
          onRecorded={(attachment) => sendVoiceNote(state, attachment)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { borderTopWidth: 1, borderColor: theme.colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: 6,
    paddingRight: SIZES.conversationGutter,
  },
  editRow: { paddingLeft: SIZES.conversationGutter },
}));
