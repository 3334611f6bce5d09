import type { ByteSource } from '../storage/file-store';
import { detectMediaFormat, type Container, type MediaFormat } from './media-format';
import { applyEdits } from './metadata/byte-edits';
import { ByteReader, MediaStructureError } from './metadata/byte-reader';
import { scanGif } from './metadata/gif';
import { scanHeif } from './metadata/heif';
import { scanJpeg } from './metadata/jpeg';
import { scanMatroska } from './metadata/matroska';
import type { MetadataScan } from './metadata/metadata-scan';
import { scanMp4 } from './metadata/mp4';
import { scanPng } from './metadata/png';
import { scanTiff } from './metadata/tiff';
import { scanWebp } from './metadata/webp';

const SCANNERS: Record<Container, (reader: ByteReader) => Promise<MetadataScan>> = {
  jpeg: scanJpeg,
  png: scanPng,
  gif: scanGif,
  webp: scanWebp,
  // The format has no metadata.
  bmp: async () => ({ edits: [], hasLocation: false }),
  tiff: scanTiff,
  heif: scanHeif,
  mp4: scanMp4,
  matroska: scanMatroska,
};

export interface MediaInspection extends Omit<MetadataScan, 'edits'> {
  type: 'media';
  format: MediaFormat;
  /** The same picture and sound without metadata. Never larger than the original. */
  strippedSource: ByteSource;
}

export type FileInspection =
  | MediaInspection
  /** A photo or video that may hold a location which cannot be removed. */
  | { type: 'unparsedMedia' }
  | { type: 'other' };

export async function inspectFile(source: ByteSource): Promise<FileInspection> {
  const format = await detectMediaFormat(source);
  if (format === null) return { type: 'other' };
  if (format === 'unsupported') return { type: 'unparsedMedia' };
  try {
    const { edits, ...findings } = await SCANNERS[format.container](new ByteReader(source));
    return { type: 'media', format, strippedSource: applyEdits(source, edits), ...findings };
  } catch (error) {
    if (error instanceof MediaStructureError) return { type: 'unparsedMedia' };
    throw error;
  }
}
