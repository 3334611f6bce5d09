import type { Attachment } from '@protocol/message-content';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getDisplayKind } from '@/lib/attachments/attachment-kind';
import { toSafeThumbhash } from '@/lib/attachments/thumbhash-placeholder';
import { useMediaUri, usePreviewUri } from '@/state/blobs/use-media-uri';
import { Icon } from '../primitives/Icon';

const LAYER_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface AttachmentImageProps {
  /** A photo, or a video, whose poster it shows. */
  attachment: Attachment;
  contentFit?: 'cover' | 'contain';
  rendition?: 'preview' | 'full';
  /** Called once the requested rendition is on screen. */
  onLoad?(): void;
}

/** Fills its parent with the blurred placeholder, then the preview, then the full photo if that is requested. */
export function AttachmentImage({
  attachment,
  contentFit = 'cover',
  rendition = 'preview',
  onLoad,
}: AttachmentImageProps): ReactNode {
  const isPhoto = getDisplayKind(attachment) === 'photo';
  const needsFullPhoto = rendition === 'full' && isPhoto;
  const previewUri = usePreviewUri(attachment).data;
  const fullUri = useMediaUri(needsFullPhoto ? attachment : null).data;
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);

  const bestUri = fullUri ?? previewUri;
  // A layer stays until the next has loaded, and no longer: it would show through transparent pixels.
  const layerUris = new Set(loadedUri === bestUri ? [bestUri] : [previewUri, fullUri]);
  const hasLoadedLayer = loadedUri !== null && layerUris.has(loadedUri);
  const thumbhash = attachment.thumbhash && toSafeThumbhash(attachment.thumbhash);
  // No cache: the decrypted file is the only plaintext copy, and goes when nothing shows it.
  const layerProps = { contentFit, cachePolicy: 'none', draggable: false, style: LAYER_STYLE } as const;
  const label = attachment.description || (isPhoto ? 'Photo' : 'Video');

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.backdrop]}>
      {thumbhash && !hasLoadedLayer ? (
        <Image {...layerProps} source={{ thumbhash }} accessibilityLabel="" />
      ) : null}
      {[...layerUris].map((uri) =>
        uri && uri !== undecodableUri ? (
          <Image
            key={uri}
            {...layerProps}
            source={{ uri }}
            loading="eager"
            allowDownscaling={uri !== fullUri}
            accessible={uri === bestUri}
            accessibilityLabel={uri === bestUri ? label : ''}
            onLoad={() => {
              if (uri === bestUri) setLoadedUri(uri);
              if (uri === (needsFullPhoto ? fullUri : previewUri)) onLoad?.();
            }}
            onError={() => setUndecodableUri(uri)}
          />
        ) : null,
      )}
      {undecodableUri === bestUri && (
        <View style={styles.undecodableMark}>
          <Icon glyph={ImageOff} color="white" label="This picture can't be shown" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { ...LAYER_STYLE, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  backdrop: { backgroundColor: theme.colors.mediaBackdrop },
  undecodableMark: { padding: 10, borderRadius: 22, backgroundColor: theme.colors.mediaOverlay },
}));
