import { createMemoryByteSource } from '../../storage/byte-source';
import type { ByteSource } from '../../storage/file-store';
import { encodeLatin1, MediaStructureError, type ByteRange } from './byte-reader';

const EMPTY_XMP =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"/></x:xmpmeta>';
const SPACE_BYTE = 0x20;

export interface ByteEdit extends ByteRange {
  replacement: ByteSource;
}

export function replaceRange({ start, end }: ByteRange, bytes: Uint8Array): ByteEdit {
  return { start, end, replacement: createMemoryByteSource(bytes) };
}

export function deleteRange(range: ByteRange): ByteEdit {
  return replaceRange(range, new Uint8Array(0));
}

function fillRange({ start, end }: ByteRange, header: Uint8Array, fillByte: number): ByteEdit {
  const size = end - start;
  async function readBytes(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.min(length, size - offset)).fill(fillByte);
    bytes.set(header.subarray(offset, offset + bytes.length));
    return bytes;
  }
  return { start, end, replacement: { size, readBytes } };
}

/** Overwrites a range with `header` and then zeros, so that offsets stored elsewhere in the file stay valid. */
export function zeroRange(range: ByteRange, header: Uint8Array = new Uint8Array(0)): ByteEdit {
  return fillRange(range, header, 0);
}

/** Overwrites an XMP packet with an empty one of the same length. */
export function clearXmp(range: ByteRange): ByteEdit {
  return fillRange(range, encodeLatin1(EMPTY_XMP), SPACE_BYTE);
}

/** A view of `source` with `edits` applied. Nothing is copied until it is read. */
export function applyEdits(source: ByteSource, edits: ByteEdit[]): ByteSource {
  if (edits.length === 0) return source;
  const segments: { source: ByteSource; sourceOffset: number; outputRange: ByteRange }[] = [];
  let size = 0;
  function appendSegment(segmentSource: ByteSource, start: number, end: number): void {
    if (end < start) throw new MediaStructureError(`an edit ends at offset ${start}, past offset ${end}`);
    const outputRange = { start: size, end: size + end - start };
    segments.push({ source: segmentSource, sourceOffset: start, outputRange });
    size = outputRange.end;
  }

  let previousEditEnd = 0;
  for (const edit of [...edits].sort((first, second) => first.start - second.start)) {
    appendSegment(source, previousEditEnd, edit.start);
    appendSegment(edit.replacement, 0, edit.replacement.size);
    previousEditEnd = edit.end;
  }
  appendSegment(source, previousEditEnd, source.size);

  async function readBytes(offset: number, length: number): Promise<Uint8Array> {
    const output = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (const segment of segments) {
      const start = Math.max(offset, segment.outputRange.start);
      const end = Math.min(offset + length, segment.outputRange.end);
      if (start >= end) continue;
      const sourceOffset = segment.sourceOffset + start - segment.outputRange.start;
      output.set(await segment.source.readBytes(sourceOffset, end - start), start - offset);
    }
    return output;
  }
  return { size, readBytes };
}
