import type { Attachment, ImagePointer } from '@protocol/message-content';

// Types that cannot run scripts or fetch anything, with the extension by which phones choose a decoder.
const MEDIA_EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/apng', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/avif', 'avif'],
  ['video/mp4', 'mp4'],
  ['video/x-m4v', 'm4v'],
  ['video/quicktime', 'mov'],
  ['video/3gpp', '3gp'],
  ['video/webm', 'webm'],
  ['video/x-matroska', 'mkv'],
]);

export type MediaPointer = Pick<ImagePointer, 'blob' | 'mimeType'>;

/** Undefined for a type that the app never renders. */
export function getMediaExtension(mimeType: string): string | undefined {
  return MEDIA_EXTENSIONS.get(mimeType);
}

function isRenderedType(mimeType: string, topLevelType: 'image' | 'video'): boolean {
  return MEDIA_EXTENSIONS.has(mimeType) && mimeType.startsWith(topLevelType);
}

/** The sender chooses `kind`, so a photo or video of any other type, such as SVG, shows as a file. */
export function getDisplayKind({ kind, mimeType }: Attachment): Attachment['kind'] {
  if (kind !== 'photo' && kind !== 'video') return kind;
  return isRenderedType(mimeType, kind === 'photo' ? 'image' : 'video') ? kind : 'file';
}

export function isVisualMedia(attachment: Attachment): boolean {
  const kind = getDisplayKind(attachment);
  return kind === 'photo' || kind === 'video';
}

/** What a bubble or a grid shows: the thumbnail or poster, or else the photo itself. */
export function getPreviewImage(attachment: Attachment): MediaPointer | null {
  const { thumbnail } = attachment;
  if (!isVisualMedia(attachment)) return null;
  if (thumbnail && isRenderedType(thumbnail.mimeType, 'image')) return thumbnail;
  return attachment.kind === 'photo' ? attachment : null;
}
