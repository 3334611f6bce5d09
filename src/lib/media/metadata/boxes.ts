import { deleteRange, zeroRange, type ByteEdit } from './byte-edits';
import {
  encodeLatin1,
  encodeUint32,
  MediaStructureError,
  type ByteRange,
  type ByteReader,
} from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';

// The box structure of ISO/IEC 14496-12, which MP4, QuickTime, HEIC and AVIF share.

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const SIZE_CODES = { untilEnd: 0, large: 1 };
/** The version and flags with which the content of a "full box" starts. */
export const VERSION_AND_FLAGS_BYTES = 4;

export interface Box extends ByteRange {
  type: string;
  content: ByteRange;
}

/** Stops at bytes that are not a box. A truncated box ends where `range` ends. */
export async function listBoxes(reader: ByteReader, range: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = range.start;
  while (start + BOX_HEADER_BYTES <= range.end) {
    const sizeField = await reader.readUint(start, 4);
    const isLarge = sizeField === SIZE_CODES.large;
    const size = isLarge ? await reader.readUint(start + BOX_HEADER_BYTES, 8) : sizeField;
    const contentStart = start + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
    const end = sizeField === SIZE_CODES.untilEnd ? range.end : Math.min(start + size, range.end);
    if (end < contentStart) break;
    boxes.push({
      type: await reader.readText(start + 4, 4),
      start,
      end,
      content: { start: contentStart, end },
    });
    start = end;
  }
  return boxes;
}

/** Each element of `path` matches the type of a box one level deeper. */
export async function getDescendantBox(reader: ByteReader, ancestor: Box, ...path: RegExp[]): Promise<Box> {
  let box = ancestor;
  for (const typePattern of path) {
    const child = (await listBoxes(reader, box.content)).find(({ type }) => typePattern.test(type));
    if (!child) throw new MediaStructureError(`box ${box.type} has no child of type ${typePattern.source}`);
    box = child;
  }
  return box;
}

/** Turns a box into padding of the same size. */
export function eraseBox(box: Box): ByteEdit {
  return zeroRange(box, Uint8Array.of(...encodeUint32(box.end - box.start), ...encodeLatin1('free')));
}

export async function eraseBoxesExcept(
  reader: ByteReader,
  scan: MetadataScan,
  boxes: Box[],
  retainedTypes: string[],
): Promise<void> {
  for (const box of boxes) {
    if (!retainedTypes.includes(box.type)) await addRemoval(reader, scan, eraseBox(box));
  }
}

/** Erases every top-level box except `retainedTypes`, and any bytes after the last box. Returns all the boxes. */
export async function scanTopLevelBoxes(
  reader: ByteReader,
  scan: MetadataScan,
  retainedTypes: string[],
): Promise<Box[]> {
  const boxes = await listBoxes(reader, { start: 0, end: reader.size });
  await eraseBoxesExcept(reader, scan, boxes, retainedTypes);
  await addRemoval(reader, scan, deleteRange({ start: boxes.at(-1)?.end ?? 0, end: reader.size }));
  return boxes;
}
