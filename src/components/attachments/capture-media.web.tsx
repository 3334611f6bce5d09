import { ApiError } from '@protocol/errors';
import { MEDIA_ERRORS } from '@protocol/media';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { SIZES } from '@/constants/layout';
import type { PickedFile } from '@/lib/media/picked-file';
import { openBrowserFile } from '@/platform/media/browser-file.web';
import { showPopup, type ClosePopup } from '@/state/popups';
import { Dialog } from '../popups/Dialog';

const CAMERA_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } };
const CAPTURE_FORMAT = { type: 'image/jpeg', quality: 0.92 };
const VIEWFINDER_STYLE = {
  width: '100%',
  maxHeight: '50vh',
  borderRadius: SIZES.popupRadius,
  background: 'black',
};

function CameraDialog({
  stream,
  close,
}: {
  stream: MediaStream;
  close: ClosePopup<OffscreenCanvas>;
}): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  function captureFrame(): void {
    const video = videoRef.current;
    if (!video) return;
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    close(canvas);
  }

  return (
    <Dialog
      title="Camera"
      confirmButton={{ label: 'Take photo', icon: Camera, disabled: !isReady, onPress: captureFrame }}
      onDismiss={() => close(null)}
    >
      <video
        ref={videoRef}
        aria-label="Camera preview"
        autoPlay
        muted
        playsInline
        onPlaying={() => setIsReady(true)}
        style={VIEWFINDER_STYLE}
      />
    </Dialog>
  );
}

/** Desktop browsers have no camera screen to launch, so the app shows its own, for photos. */
export async function captureMedia(): Promise<PickedFile[] | 'permissionDenied'> {
  let stream: MediaStream;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ video: CAMERA_CONSTRAINTS });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'permissionDenied';
    throw new ApiError(MEDIA_ERRORS.cameraUnavailable);
  }
  const canvas = await showPopup<OffscreenCanvas>('Camera', (close) => (
    <CameraDialog stream={stream} close={close} />
  ));
  for (const track of stream.getTracks()) track.stop();
  if (!canvas) return [];
  const blob = await canvas.convertToBlob(CAPTURE_FORMAT);
  return [openBrowserFile(new File([blob], 'Photo.jpg', { type: blob.type }))];
}
