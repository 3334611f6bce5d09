import { zodResolver } from '@hookform/resolvers/zod';
import { attachmentSchema } from '@protocol/message-content';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import type { PreparedAttachment } from '@/lib/media/prepared-attachment';
import { formatByteSize } from '@/lib/text/quantity-labels';
import { updateTrayItem, type TrayItem } from '@/state/attachments/tray-store';
import { useIsVideoBlocked } from '@/state/calls/use-is-video-blocked';
import { showPopup, type ClosePopup } from '@/state/popups';
import { FormTextField } from '../forms/FormTextField';
import { confirmAction } from '../popups/confirm-action';
import { Dialog } from '../popups/Dialog';
import { Text } from '../primitives/Text';

const FILL_STYLE = { width: '100%', height: '100%' } as const;
const descriptionFormSchema = attachmentSchema.pick({ description: true });

function describeOutput({ width, height, source }: PreparedAttachment): string {
  const dimensions = width && height ? [`${width} × ${height}`] : [];
  return [...dimensions, formatByteSize(source.size), 'No location'].join(' · ');
}

function VideoPreview({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} nativeControls playsInline style={FILL_STYLE} />;
}

interface ReviewDialogProps {
  title: string;
  item: TrayItem;
  close: ClosePopup<string>;
}

function ReviewDialog({ title, item, close }: ReviewDialogProps): ReactNode {
  const { file, prepared, preview } = item;
  const isVideoBlocked = useIsVideoBlocked();
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(descriptionFormSchema),
    defaultValues: { description: item.description },
  });
  const saveDescription = handleSubmit(({ description }) => close(description ?? ''));

  async function dismissDialog(): Promise<void> {
    const canClose =
      getValues('description') === item.description ||
      (await confirmAction({
        title: 'Discard description?',
        message: 'What you typed will be lost.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) close(null);
  }

  return (
    <Dialog
      title={title}
      confirmButton={{ label: 'Save', onPress: () => saveDescription() }}
      onDismiss={dismissDialog}
    >
      {preview && (
        <View style={styles.preview}>
          {prepared?.kind === 'video' && !isVideoBlocked ? (
            <VideoPreview uri={file.uri} />
          ) : (
            <Image
              source={{ uri: preview.uri }}
              contentFit="contain"
              cachePolicy="none"
              accessibilityLabel={file.name}
              style={FILL_STYLE}
            />
          )}
        </View>
      )}
      <Text variant="caption" color="secondaryText">
        {prepared && describeOutput(prepared)}
      </Text>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        hint="Read aloud to people who use a screen reader."
        multiline
        style={styles.field}
      />
    </Dialog>
  );
}

/** Shows a photo or video of the tray at a larger size, with a field for its description. */
export async function reviewTrayItem(item: TrayItem): Promise<void> {
  const title = item.prepared?.kind === 'video' ? 'Describe video' : 'Describe photo';
  const description = await showPopup<string>(title, (close) => (
    <ReviewDialog title={title} item={item} close={close} />
  ));
  if (description !== null) updateTrayItem(item.id, { description });
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    height: 240,
    overflow: 'hidden',
    borderRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.mediaBackdrop,
  },
  field: { minHeight: 72 },
}));
