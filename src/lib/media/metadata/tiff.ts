import { clearXmp, zeroRange } from './byte-edits';
import {
  encodeLatin1,
  MediaStructureError,
  type ByteOrder,
  type ByteRange,
  type ByteReader,
} from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';

// TIFF is both a file format, on which most raw formats build, and the structure of an EXIF block.

export const EXIF_IDENTIFIER = 'Exif\0\0';

const TAGS = { gpsLatitude: 0x0002, orientation: 0x0112, xmp: 0x02bc, iptc: 0x83bb, gpsDirectory: 0x8825 };
const UPRIGHT_ORIENTATION = 1;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** Indexed by field type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface TiffHeader {
  start: number;
  byteOrder: ByteOrder;
}

interface Directory extends ByteRange {
  valueRanges: Map<number, ByteRange>;
}

/** `pointerOffset` is where the file stores the directory's offset. */
async function readDirectory(
  reader: ByteReader,
  header: TiffHeader,
  pointerOffset: number,
): Promise<Directory> {
  const readUint = (offset: number, byteCount: number): Promise<number> =>
    reader.readUint(offset, byteCount, header.byteOrder);
  const start = header.start + (await readUint(pointerOffset, 4));
  const end = start + 2 + (await readUint(start, 2)) * ENTRY_BYTES;
  const valueRanges = new Map<number, ByteRange>();
  for (let offset = start + 2; offset < end; offset += ENTRY_BYTES) {
    const length = (VALUE_BYTES[await readUint(offset + 2, 2)] ?? 0) * (await readUint(offset + 4, 4));
    const valueStart =
      length > INLINE_VALUE_BYTES ? header.start + (await readUint(offset + 8, 4)) : offset + 8;
    valueRanges.set(await readUint(offset, 2), { start: valueStart, end: valueStart + length });
  }
  return { start, end, valueRanges };
}

async function readDirectories(
  reader: ByteReader,
  start: number,
): Promise<{ byteOrder: ByteOrder; main: Directory; gps?: Directory }> {
  const byteOrder = (await reader.readText(start, 2)) === 'II' ? 'littleEndian' : 'bigEndian';
  const main = await readDirectory(reader, { start, byteOrder }, start + 4);
  const gpsPointer = main.valueRanges.get(TAGS.gpsDirectory);
  const gps = gpsPointer && (await readDirectory(reader, { start, byteOrder }, gpsPointer.start));
  return { byteOrder, main, gps };
}

/** An EXIF block whose only entry is `orientation`. */
export function encodeOrientationExif(orientation = UPRIGHT_ORIENTATION): Uint8Array {
  const header = 'MM\0*\0\0\0\x08';
  const entryCount = '\0\x01';
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  const nextDirectoryOffset = '\0\0\0\0';
  return encodeLatin1(header + entryCount + entry + nextDirectoryOffset);
}

interface ExifSummary {
  hasLocation: boolean;
  /** What must replace the block for the image to stay upright. Null when the block can be deleted. */
  orientationExif: Uint8Array | null;
}

export async function readExif(reader: ByteReader, start: number): Promise<ExifSummary> {
  const hasIdentifier = (await reader.readText(start, EXIF_IDENTIFIER.length)) === EXIF_IDENTIFIER;
  const tiffStart = hasIdentifier ? start + EXIF_IDENTIFIER.length : start;
  try {
    const { byteOrder, main, gps } = await readDirectories(reader, tiffStart);
    const range = main.valueRanges.get(TAGS.orientation);
    const orientation = range ? await reader.readUint(range.start, 2, byteOrder) : UPRIGHT_ORIENTATION;
    return {
      hasLocation: gps?.valueRanges.has(TAGS.gpsLatitude) ?? false,
      orientationExif: orientation >= 2 && orientation <= 8 ? encodeOrientationExif(orientation) : null,
    };
  } catch (error) {
    // A corrupt block may still hold coordinates.
    if (error instanceof MediaStructureError) return { hasLocation: true, orientationExif: null };
    throw error;
  }
}

export async function scanTiff(reader: ByteReader): Promise<MetadataScan> {
  const { main, gps } = await readDirectories(reader, 0);
  const scan: MetadataScan = { edits: [], hasLocation: gps?.valueRanges.has(TAGS.gpsLatitude) ?? false };
  if (gps) {
    const externalValues = [...gps.valueRanges.values()].filter(
      ({ start, end }) => end - start > INLINE_VALUE_BYTES,
    );
    scan.edits.push(...[gps, ...externalValues].map((range) => zeroRange(range)));
  }
  const xmp = main.valueRanges.get(TAGS.xmp);
  if (xmp) await addRemoval(reader, scan, clearXmp(xmp));
  const iptc = main.valueRanges.get(TAGS.iptc);
  if (iptc) await addRemoval(reader, scan, zeroRange(iptc));
  return scan;
}
