import { FEED_ERRORS, FEED_LIMITS, type PostInput } from '@protocol/feed';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { pickFiles } from '@/components/attachments/pick-files';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { Button } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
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
              <Touchable
                aria-label={`Remove ${attachment.kind} ${index + 1}`}
                feedback="fade"
                disabled={operation === 'publishing'}
                onPress={() => removeDraftMedia(kind, attachment)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon glyph={X} size={16} color="white" />
                </View>
              </Touchable>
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

const styles = StyleSheet.create((theme) => ({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: { borderRadius: SIZES.popupRadius, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { padding: 4, borderRadius: 12, backgroundColor: theme.colors.scrim },
  addButton: { alignSelf: 'flex-start' },
}));
