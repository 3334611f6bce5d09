import { deleteRange, replaceRange } from './byte-edits';
import { encodeLatin1, encodeUint32, type ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';
import { readExif } from './tiff';

const RIFF_SIZE_RANGE = { start: 4, end: 8 };
const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTES = 8;
const FIRST_DATA_OFFSET = FIRST_CHUNK_OFFSET + CHUNK_HEADER_BYTES;
const FLAGS = { animation: 0x02, xmp: 0x04, exif: 0x08 };
const IMAGE_CHUNK_TYPES = ['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
const DIMENSION_MASK = 0x3fff;

async function readPixelCount(reader: ByteReader, firstChunkType: string): Promise<number> {
  const readField = (offset: number, byteCount: number): Promise<number> =>
    reader.readUint(FIRST_DATA_OFFSET + offset, byteCount, 'littleEndian');
  if (firstChunkType === 'VP8X') return ((await readField(4, 3)) + 1) * ((await readField(7, 3)) + 1);
  if (firstChunkType === 'VP8 ')
    return ((await readField(6, 2)) & DIMENSION_MASK) * ((await readField(8, 2)) & DIMENSION_MASK);
  const packedSize = await readField(1, 4);
  return ((packedSize & DIMENSION_MASK) + 1) * (((packedSize >>> 14) & DIMENSION_MASK) + 1);
}

function encodeExifChunk(exif: Uint8Array): Uint8Array {
  return Uint8Array.of(...encodeLatin1('EXIF'), ...encodeUint32(exif.length, 'littleEndian'), ...exif);
}

export async function scanWebp(reader: ByteReader): Promise<MetadataScan> {
  const firstChunkType = await reader.readText(FIRST_CHUNK_OFFSET, 4);
  const pixelCount = await readPixelCount(reader, firstChunkType);
  const scan: MetadataScan = { edits: [], hasLocation: false, pixelCount };
  let removedFlags = FLAGS.xmp | FLAGS.exif;
  let start = FIRST_CHUNK_OFFSET;
  while (start + CHUNK_HEADER_BYTES <= reader.size) {
    const type = await reader.readText(start, 4);
    const dataLength = await reader.readUint(start + 4, 4, 'littleEndian');
    const paddedLength = dataLength + (dataLength % 2);
    const chunk = { start, end: Math.min(start + CHUNK_HEADER_BYTES + paddedLength, reader.size) };
    if (type === 'EXIF') {
      const { hasLocation, orientationExif } = await readExif(reader, start + CHUNK_HEADER_BYTES);
      scan.hasLocation ||= hasLocation;
      scan.edits.push(
        orientationExif ? replaceRange(chunk, encodeExifChunk(orientationExif)) : deleteRange(chunk),
      );
      if (orientationExif) removedFlags = FLAGS.xmp;
    } else if (!IMAGE_CHUNK_TYPES.includes(type)) {
      await addRemoval(reader, scan, deleteRange(chunk));
    }
    start = chunk.end;
  }

  const removedBytes = scan.edits.reduce(
    (sum, edit) => sum + edit.end - edit.start - edit.replacement.size,
    0,
  );
  const riffSize = reader.size - RIFF_SIZE_RANGE.end - removedBytes;
  scan.edits.push(replaceRange(RIFF_SIZE_RANGE, encodeUint32(riffSize, 'littleEndian')));
  if (firstChunkType === 'VP8X') {
    const flags = await reader.readUint(FIRST_DATA_OFFSET, 1);
    const flagsRange = { start: FIRST_DATA_OFFSET, end: FIRST_DATA_OFFSET + 1 };
    scan.isAnimated = (flags & FLAGS.animation) !== 0;
    scan.edits.push(replaceRange(flagsRange, Uint8Array.of(flags & ~removedFlags)));
  }
  return scan;
}
