import { FEED_ERRORS, FEED_LIMITS, type PostInput } from '@protocol/feed';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { pickFiles } from '@/components/attachments/pick-files';
import { RemoveTileButton } from '@/components/attachments/RemoveTileButton';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { Button } from '@/components/primitives/Button';
import { SIZES } from '@/constants/layout';
import { addDraftMedia, removeDraftMedia, useDraftOperation } from '@/state/feed/post-composer';
import { showToast } from '@/state/toast';

const THUMBNAIL_SIZE = 88;

export function DraftMedia({ kind, media }: Pick<PostInput, 'kind' | 'media'>): ReactNode {
  const operation = useDraftOperation(kind);

  async function pickMedia(): Promise<void> {
    const remainingCount = FEED_LIMITS.mediaPerPost - media.length;
    if (remainingCount === 0) showToast(FEED_ERRORS.tooManyPostMedia.message);
    else await addDraftMedia(kind, await pickFiles('library', remainingCount));
  }

  return (
    <>
      {media.length > 0 && (
        <View style={styles.thumbnails}>
          {media.map((attachment, index) => (
            <View key={attachment.blob.blobId}>
              <View style={styles.thumbnail}>
                <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
              </View>
              <RemoveTileButton
                label={`Remove ${attachment.kind} ${index + 1}`}
                disabled={operation === 'publishing'}
                onPress={() => removeDraftMedia(kind, attachment)}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        label="Photo or video"
        icon={ImagePlus}
        variant="leaf"
        isBusy={operation === 'preparing'}
        disabled={operation !== null}
        onPress={pickMedia}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: { borderRadius: SIZES.popupRadius, overflow: 'hidden' },
  addButton: { alignSelf: 'flex-start' },
});
