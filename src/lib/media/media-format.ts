import type { ByteSource } from '../storage/file-store';
import { decodeLatin1 } from './metadata/byte-reader';

const HEADER_BYTES = 400;

export type Container = 'jpeg' | 'png' | 'gif' | 'webp' | 'bmp' | 'tiff' | 'heif' | 'mp4' | 'matroska';

export interface MediaFormat {
  kind: 'photo' | 'video';
  container: Container;
  mimeType: string;
}

/** Photos and videos with no metadata scanner: AVI, ASF, MPEG transport streams, JPEG XL and some raw formats. */
const UNSUPPORTED_SIGNATURES = [
  /^RIFF....AVI /s,
  /^\x30\x26\xb2\x75\x8e\x66/,
  /^G\x40[\0\x11].{185}G/s,
  /^....G\x40[\0\x11].{189}G/s,
  /^\0\0\0\x0cJXL /,
  /^(FUJIFILMCCD-RAW|IIRO\x08\0|IIU\0|....ftypcrx )/s,
];

/** The first match applies. */
const SIGNATURES: [signature: RegExp, format: MediaFormat][] = [
  [/^\xff\xd8\xff/, { kind: 'photo', container: 'jpeg', mimeType: 'image/jpeg' }],
  [/^\x89PNG\r\n/, { kind: 'photo', container: 'png', mimeType: 'image/png' }],
  [/^GIF8[79]a/, { kind: 'photo', container: 'gif', mimeType: 'image/gif' }],
  [/^RIFF....WEBP/s, { kind: 'photo', container: 'webp', mimeType: 'image/webp' }],
  [/^BM....\0\0\0\0/s, { kind: 'photo', container: 'bmp', mimeType: 'image/bmp' }],
  [/^(II\*\0|MM\0\*)/, { kind: 'photo', container: 'tiff', mimeType: 'image/tiff' }],
  [/^\0...ftypavi[fs]/s, { kind: 'photo', container: 'heif', mimeType: 'image/avif' }],
  [/^\0...ftyp(he[iv][cxms]|m[is]f1)/s, { kind: 'photo', container: 'heif', mimeType: 'image/heic' }],
  [/^[\0-\x06]...(ftypqt|moov|mdat|wide)/s, { kind: 'video', container: 'mp4', mimeType: 'video/quicktime' }],
  [/^\0...ftyp(?!M4[ABP])/s, { kind: 'video', container: 'mp4', mimeType: 'video/mp4' }],
  [/^\x1a\x45\xdf\xa3.{0,40}webm/s, { kind: 'video', container: 'matroska', mimeType: 'video/webm' }],
  [/^\x1a\x45\xdf\xa3/, { kind: 'video', container: 'matroska', mimeType: 'video/x-matroska' }],
];

/** Identifies a photo or video by its first bytes. Null for any other content. */
export async function detectMediaFormat(source: ByteSource): Promise<MediaFormat | 'unsupported' | null> {
  const header = decodeLatin1(await source.readBytes(0, Math.min(HEADER_BYTES, source.size)));
  if (UNSUPPORTED_SIGNATURES.some((signature) => signature.test(header))) return 'unsupported';
  return SIGNATURES.find(([signature]) => signature.test(header))?.[1] ?? null;
}
