import type { Attachment } from '@protocol/message-content';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '@/lib/attachments/media-layout';
import { AttachmentImage } from '../media/AttachmentImage';
import { IconButton } from '../primitives/IconButton';
import { useKeyHandlers, useWheelZoom } from './desktop-input';

const LOWEST_MAX_SCALE = 3;
const ZOOM_STEP = 2;
const PAN_STEP = 120;

interface ZoomablePhotoProps {
  attachment: Attachment;
  viewport: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomedChange(isZoomed: boolean): void;
}

/** Enough to show every pixel, and to fill the viewport with a panorama or a long screenshot. */
function getMaxScale(pixelWidth: number, fitted: Size, viewport: Size): number {
  const fillScale = Math.max(viewport.width / fitted.width, viewport.height / fitted.height);
  return Math.max(LOWEST_MAX_SCALE, fillScale, pixelWidth / PixelRatio.get() / fitted.width);
}

export function ZoomablePhoto({
  attachment,
  viewport,
  isCurrent,
  isZoomed,
  onZoomedChange,
}: ZoomablePhotoProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const scale = useSharedValue(1);
  const { width = viewport.width, height = viewport.height } = attachment;
  const fitted = fitContainer(width / height, viewport);
  const maxScale = getMaxScale(width, fitted, viewport);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isEnlarged, wasEnlarged) => {
      if (isEnlarged !== Boolean(wasEnlarged)) scheduleOnRN(onZoomedChange, isEnlarged);
    },
  );
  useEffect(() => {
    if (!isCurrent) zoomRef.current?.reset(false);
  }, [isCurrent]);

  function transformPhoto({ factor = 1, offsetX = 0, offsetY = 0 }): void {
    const state = zoomRef.current?.getState();
    if (!isCurrent || !state) return;
    const nextScale = Math.min(Math.max(state.scale * factor, 1), maxScale);
    // Scaling the translation keeps the same point of the photo at the centre.
    const translateX = (state.translateX * nextScale) / state.scale + offsetX;
    const translateY = (state.translateY * nextScale) / state.scale + offsetY;
    zoomRef.current?.setTransformState({ scale: nextScale, translateX, translateY }, false);
  }
  const zoomIn = (): void => transformPhoto({ factor: ZOOM_STEP });
  const zoomOut = (): void => transformPhoto({ factor: 1 / ZOOM_STEP });

  useWheelZoom((factor) => transformPhoto({ factor }));
  useKeyHandlers({
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    ...(isZoomed && {
      ArrowLeft: () => transformPhoto({ offsetX: PAN_STEP }),
      ArrowRight: () => transformPhoto({ offsetX: -PAN_STEP }),
      ArrowUp: () => transformPhoto({ offsetY: PAN_STEP }),
      ArrowDown: () => transformPhoto({ offsetY: -PAN_STEP }),
    }),
  });

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={maxScale}
        panEnabled={isZoomed}
        onUpdate={(state) => {
          'worklet';
          scale.set(state.scale);
        }}
      >
        <View style={fitted}>
          <AttachmentImage
            attachment={attachment}
            rendition={isCurrent ? 'full' : 'preview'}
            contentFit={attachment.width ? 'cover' : 'contain'}
          />
        </View>
      </ResumableZoom>
      {Platform.OS === 'web' && isCurrent && (
        <View style={styles.zoomButtons}>
          <IconButton label="Zoom out" icon={ZoomOut} color="white" feedback="fade" onPress={zoomOut} />
          <IconButton label="Zoom in" icon={ZoomIn} color="white" feedback="fade" onPress={zoomIn} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  zoomButtons: {
    position: 'absolute',
    top: 8,
    right: 8,
    flexDirection: 'row',
    borderRadius: 22,
    backgroundColor: theme.colors.mediaOverlay,
  },
}));
