import type { FileInspection } from './inspect-file';
import type { MediaCodec } from './media-codec';
import type { PickedFile } from './picked-file';
import { preparePhoto, type PhotoQuality } from './prepare-photo';
import { prepareVideo } from './prepare-video';
import type { PreparedAttachment } from './prepared-attachment';

/**
 * - `media`: a photo or video where the content is one, and otherwise as `file`.
 * - `file`: the same name and bytes, except that a photo or video with a location loses its metadata.
 * - `unchangedFile`: the same name and bytes.
 */
export type SendMode = 'media' | 'file' | 'unchangedFile';

export async function prepareAttachment(
  codec: MediaCodec,
  file: PickedFile,
  inspection: FileInspection,
  { mode, quality }: { mode: SendMode; quality: PhotoQuality },
): Promise<PreparedAttachment> {
  const unchangedFile: PreparedAttachment = {
    kind: 'file',
    source: file.source,
    mimeType: file.mimeType,
    fileName: file.name,
  };
  if (inspection.type !== 'media' || mode === 'unchangedFile') return unchangedFile;

  if (mode === 'media') {
    if (inspection.format.kind === 'video') return prepareVideo(codec, file, inspection);
    const photo = await preparePhoto(codec, file, inspection, quality);
    if (photo) return photo;
  }
  return inspection.hasLocation ? { ...unchangedFile, source: inspection.strippedSource } : unchangedFile;
}
