import { FEED_LIMITS, postTextSchema, type PostKind } from '@protocol/feed';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TextField } from '@/components/forms/TextField';
import { navigateBack } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionNote } from '@/components/layout/SectionHeading';
import { confirmAction } from '@/components/popups/confirm-action';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { playLightHaptic } from '@/platform/haptics';
import { discardPostDraft, publishPostDraft, useDraftOperation } from '@/state/feed/post-composer';
import { updatePostDraft, usePostDraft } from '@/state/feed/post-drafts';
import { describeError, showToast } from '@/state/toast';
import { AudiencePicker } from './AudiencePicker';
import { DraftMedia } from './DraftMedia';

const NOTES: Record<PostKind, string> = {
  post: "Unlike chats, posts aren't end-to-end encrypted.",
  story: "A story disappears after 24 hours. Unlike chats, stories aren't end-to-end encrypted.",
};

async function confirmAndDiscardDraft(kind: PostKind): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard this draft?',
    message: 'Its text, photos and videos will be removed from the draft.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) discardPostDraft(kind);
}

export function ComposeScreen(): ReactNode {
  const kind: PostKind = useLocalSearchParams<{ kind?: string }>().kind === 'story' ? 'story' : 'post';
  const navigation = useNavigation();
  const { text, media, audience } = usePostDraft(kind);
  const operation = useDraftOperation(kind);
  const isPublishing = operation === 'publishing';
  const isEmpty = text.trim() === '' && media.length === 0;
  const textError = postTextSchema.safeParse(text).error?.issues[0]?.message;
  const [failure, setFailure] = useState<string | null>(null);

  async function publishDraft(): Promise<void> {
    setFailure(null);
    try {
      await publishPostDraft(kind);
      playLightHaptic();
      showToast(`Your ${kind} is published`);
      if (navigation.isFocused()) navigateBack('/feed');
    } catch (error) {
      const message = `Not published, but your draft is kept. ${describeError(error)}`;
      if (navigation.isFocused()) setFailure(message);
      else showToast(message);
    }
  }

  return (
    <ScrollScreen
      title={`New ${kind}`}
      backHref="/feed"
      actions={
        <>
          {!isEmpty && operation === null && (
            <IconButton
              label="Discard draft"
              icon={Trash}
              color="secondaryText"
              onPress={() => confirmAndDiscardDraft(kind)}
            />
          )}
          <Button
            label="Publish"
            isBusy={isPublishing}
            disabled={isEmpty || textError !== undefined || operation !== null}
            onPress={publishDraft}
          />
        </>
      }
    >
      <View style={styles.content}>
        {failure !== null && (
          <Text role="alert" color="danger">
            {failure}
          </Text>
        )}
        <TextField
          label="Text"
          placeholder="What would you like to share?"
          hint={`${countGraphemes(text).toLocaleString('en')} / ${FEED_LIMITS.postTextLength.toLocaleString('en')}`}
          error={textError}
          multiline
          readOnly={isPublishing}
          value={text}
          onChangeText={(newText) => updatePostDraft(kind, { text: newText })}
          style={styles.textField}
        />
        <DraftMedia kind={kind} media={media} />
      </View>
      <AudiencePicker
        audience={audience}
        onChange={(newAudience) => !isPublishing && updatePostDraft(kind, { audience: newAudience })}
      />
      <SectionNote>{NOTES[kind]}</SectionNote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SIZES.gutter, paddingTop: 8 },
  textField: { minHeight: 160 },
});
