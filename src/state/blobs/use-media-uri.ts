import type { Attachment } from '@protocol/message-content';
import type { UseQueryResult } from '@tanstack/react-query';
import { getMediaExtension, getPreviewImage, type MediaPointer } from '@/lib/attachments/attachment-kind';
import { canAutoDownload } from '@/lib/attachments/auto-download';
import { useBlobUri } from './use-blob-uri';

/** The file is named by its type, never by the sender: a player would fetch the addresses in "clip.m3u8". */
export function useMediaUri(media: MediaPointer | null): UseQueryResult<string> {
  const mimeType = media?.mimeType ?? '';
  return useBlobUri(media?.blob, { fileName: `media.${getMediaExtension(mimeType) ?? 'bin'}`, mimeType });
}

/** The image for a bubble or a grid. It stays empty for one that is too large to download without a tap. */
export function usePreviewUri(attachment: Attachment): UseQueryResult<string> {
  const image = getPreviewImage(attachment);
  return useMediaUri(image && canAutoDownload(image.blob) ? image : null);
}
