import { deleteRange, replaceRange } from './byte-edits';
import { encodeLatin1, type ByteRange, type ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';
import { EXIF_IDENTIFIER, readExif } from './tiff';

const MARKER_PREFIX = 0xff;
const MARKERS = { endOfImage: 0xd9, app0: 0xe0, app1: 0xe1, app15: 0xef, comment: 0xfe };
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
const SEGMENT_HEADER_BYTES = 4;
/** The application segments that affect how colours are decoded. */
const DECODING_SEGMENT_IDENTIFIER = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;

/** False for a stuffed zero, a fill byte, a restart marker and the start-of-image marker. */
function isSegmentMarker(code: number): boolean {
  return code >= 0xc0 && code !== MARKER_PREFIX && !(code >= 0xd0 && code <= 0xd8);
}

/** Skips entropy-coded data. Null when the file ends first. */
async function findNextMarker(reader: ByteReader, startOffset: number): Promise<number | null> {
  let offset = startOffset;
  while (offset + 2 <= reader.size) {
    const bytes = await reader.readAvailable(offset, 2);
    let index = bytes.indexOf(MARKER_PREFIX);
    while (index !== -1) {
      if (isSegmentMarker(bytes[index + 1] ?? 0)) return offset + index;
      index = bytes.indexOf(MARKER_PREFIX, index + 1);
    }
    // The last byte may be the prefix of a marker.
    offset += bytes.length - 1;
  }
  return null;
}

function encodeExifSegment(exif: Uint8Array): Uint8Array {
  const payload = [...encodeLatin1(EXIF_IDENTIFIER), ...exif];
  return Uint8Array.of(MARKER_PREFIX, MARKERS.app1, 0, payload.length + 2, ...payload);
}

async function scanMetadataSegment(
  reader: ByteReader,
  scan: MetadataScan,
  segment: ByteRange,
): Promise<void> {
  const payloadStart = segment.start + SEGMENT_HEADER_BYTES;
  const identifier = await reader.readText(payloadStart, 12);
  if (identifier.startsWith(EXIF_IDENTIFIER)) {
    const { hasLocation, orientationExif } = await readExif(reader, payloadStart);
    scan.hasLocation ||= hasLocation;
    scan.edits.push(
      orientationExif ? replaceRange(segment, encodeExifSegment(orientationExif)) : deleteRange(segment),
    );
  } else if (!DECODING_SEGMENT_IDENTIFIER.test(identifier)) {
    await addRemoval(reader, scan, deleteRange(segment));
  }
}

export async function scanJpeg(reader: ByteReader): Promise<MetadataScan> {
  const scan: MetadataScan = { edits: [], hasLocation: false };
  let start = await findNextMarker(reader, 0);
  while (start !== null) {
    const marker = await reader.readUint(start + 1, 1);
    if (marker === MARKERS.endOfImage) {
      // Motion photos append a video, and depth or gain maps append images, each with its own metadata.
      await addRemoval(reader, scan, deleteRange({ start: start + 2, end: reader.size }));
      break;
    }
    const end = start + 2 + (await reader.readUint(start + 2, 2));
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      scan.pixelCount ??= (await reader.readUint(start + 5, 2)) * (await reader.readUint(start + 7, 2));
    } else if ((marker >= MARKERS.app0 && marker <= MARKERS.app15) || marker === MARKERS.comment) {
      await scanMetadataSegment(reader, scan, { start, end });
    }
    start = await findNextMarker(reader, end);
  }
  return scan;
}
