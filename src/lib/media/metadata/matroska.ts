import { zeroRange, type ByteEdit } from './byte-edits';
import { encodeUint32, MediaStructureError, type ByteRange, type ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';

const ELEMENT_IDS = { segment: 0x18538067, tags: 0x1254c367, attachments: 0x1941a469, void: 0xec };
/** Marks a variable-length integer of five bytes. */
const FIVE_BYTE_LENGTH_MARKER = 0x08;
const VOID_HEADER_BYTES = 6;

interface ElementHeader {
  id: number;
  contentStart: number;
  /** Null for an element that was written as a live stream. */
  contentLength: number | null;
}

/** The leading zero bits of a variable-length integer count its further bytes. */
function getIntegerLength(firstByte: number): number {
  if (firstByte === 0) throw new MediaStructureError('variable-length integer is longer than 8 bytes');
  return Math.clz32(firstByte) - 23;
}

async function readElementHeader(reader: ByteReader, start: number): Promise<ElementHeader> {
  const idLength = getIntegerLength(await reader.readUint(start, 1));
  const id = await reader.readUint(start, idLength);
  const sizeOffset = start + idLength;
  const firstSizeByte = await reader.readUint(sizeOffset, 1);
  const sizeLength = getIntegerLength(firstSizeByte);
  const highBits = firstSizeByte & (0xff >> sizeLength);
  const size = highBits * 256 ** (sizeLength - 1) + (await reader.readUint(sizeOffset + 1, sizeLength - 1));
  const isSizeUnknown = size >= 2 ** (7 * sizeLength) - 1;
  return { id, contentStart: sizeOffset + sizeLength, contentLength: isSizeUnknown ? null : size };
}

function fillWithVoidElement(range: ByteRange): ByteEdit {
  const contentLength = range.end - range.start - VOID_HEADER_BYTES;
  return zeroRange(
    range,
    Uint8Array.of(ELEMENT_IDS.void, FIVE_BYTE_LENGTH_MARKER, ...encodeUint32(contentLength)),
  );
}

export async function scanMatroska(reader: ByteReader): Promise<MetadataScan> {
  const scan: MetadataScan = { edits: [], hasLocation: false };
  let offset = 0;
  while (offset < reader.size) {
    const { id, contentStart, contentLength } = await readElementHeader(reader, offset);
    if (id === ELEMENT_IDS.segment || contentLength === null) {
      // Continue with the element's children.
      offset = contentStart;
      continue;
    }
    const content = { start: contentStart, end: contentStart + contentLength };
    const isMetadata = id === ELEMENT_IDS.tags || id === ELEMENT_IDS.attachments;
    if (isMetadata && contentLength >= VOID_HEADER_BYTES)
      await addRemoval(reader, scan, fillWithVoidElement(content));
    offset = content.end;
  }
  return scan;
}
