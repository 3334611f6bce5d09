import { defineErrors } from './errors';
import { MIB } from './limits';

export const MEDIA_LIMITS = {
  /** Avatars download without a tap, so someone else's must not be able to cost much. */
  avatarBytes: 2 * MIB,
  /** A larger image is not decoded, and is sent as a file. */
  photoPixelCount: 210_000_000,
  /** Lower, because a web page chooses this image. */
  linkPreviewPixelCount: 25_000_000,
} as const;

export const MEDIA_ERRORS = defineErrors({
  notAnImage: [422, "That file isn't a photo that Fernline can open. Choose another."],
  attachmentsRemoved: [422, 'Nothing was sent, because no attachment is left.'],
  callInProgress: [422, 'Finish your call first.'],
  cameraUnavailable: [422, "No camera is available. Check that it's connected and not in use."],
  microphoneUnavailable: [422, "No microphone is available. Check that it's connected and not in use."],
});
