import { LINK_PREVIEW_LIMITS } from '@protocol/link-previews';
import type { ImagePointer } from '@protocol/message-content';
import { Image } from 'expo-image';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getMediaExtension } from '@/lib/attachments/attachment-kind';
import { useBlobUri } from '@/state/blobs/use-blob-uri';
import { Icon } from '../primitives/Icon';

// Sites draw transparent logos for a white page.
const IMAGE_STYLE = { width: '100%', height: '100%', backgroundColor: 'white' } as const;

/** Shows the encrypted copy that the sender made, or a link glyph without one. `style` sets the size. */
export function LinkCardImage({
  image,
  style,
}: {
  image?: ImagePointer;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  // The image downloads without a tap, so a sender must not be able to make it large.
  const pointer = image && image.blob.size <= LINK_PREVIEW_LIMITS.imageBytes ? image.blob : null;
  const mimeType = image?.mimeType ?? '';
  const extension = getMediaExtension(mimeType);
  const { data: uri } = useBlobUri(extension ? pointer : null, {
    fileName: `preview.${extension}`,
    mimeType,
  });
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={IMAGE_STYLE} />
      ) : (
        <Icon glyph={Link} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.hairline,
  },
}));
