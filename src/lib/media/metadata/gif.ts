import { deleteRange } from './byte-edits';
import type { ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const INTRODUCERS = { extension: 0x21, image: 0x2c };
const GRAPHIC_CONTROL_LABEL = 0xf9;
/** The application extensions that hold the loop count and the colour profile. */
const PLAYBACK_APPLICATIONS = ['NETSCAPE2.0', 'ANIMEXTS1.0', 'ICCRGBG1012'];

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

async function findSubBlocksEnd(reader: ByteReader, start: number): Promise<number> {
  let offset = start;
  while (offset < reader.size) {
    const bytes = await reader.readAvailable(offset, 1);
    let index = 0;
    for (let length = bytes[index]; length !== undefined; length = bytes[index]) {
      index += 1 + length;
      if (length === 0) return offset + index;
    }
    offset += index;
  }
  return reader.size;
}

export async function scanGif(reader: ByteReader): Promise<MetadataScan> {
  const width = await reader.readUint(6, 2, 'littleEndian');
  const height = await reader.readUint(8, 2, 'littleEndian');
  const scan: MetadataScan = { edits: [], hasLocation: false, pixelCount: width * height };
  let frameCount = 0;
  let start = HEADER_BYTES + getColorTableBytes(await reader.readUint(10, 1));
  while (start < reader.size) {
    const introducer = await reader.readUint(start, 1);
    if (introducer === INTRODUCERS.image) {
      frameCount++;
      const colorTableStart = start + IMAGE_DESCRIPTOR_BYTES;
      const codeSizeOffset =
        colorTableStart + getColorTableBytes(await reader.readUint(colorTableStart - 1, 1));
      start = await findSubBlocksEnd(reader, codeSizeOffset + 1);
    } else if (introducer === INTRODUCERS.extension) {
      const affectsPlayback =
        (await reader.readUint(start + 1, 1)) === GRAPHIC_CONTROL_LABEL ||
        PLAYBACK_APPLICATIONS.includes(await reader.readText(start + 3, 11));
      const end = await findSubBlocksEnd(reader, start + 2);
      if (!affectsPlayback) await addRemoval(reader, scan, deleteRange({ start, end }));
      start = end;
    } else {
      // The one-byte trailer ends the image.
      await addRemoval(reader, scan, deleteRange({ start: start + 1, end: reader.size }));
      break;
    }
  }
  return { ...scan, isAnimated: frameCount > 1 };
}
