import { getDescendantBox, listBoxes, scanTopLevelBoxes, VERSION_AND_FLAGS_BYTES, type Box } from './boxes';
import { clearXmp, zeroRange } from './byte-edits';
import { encodeUint32, MediaStructureError, type ByteRange, type ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';
import { encodeOrientationExif, readExif } from './tiff';

const FILE_BOX_TYPES = ['ftyp', 'meta', 'mdat', 'moov'];
const ITEM_DATA_CONSTRUCTION_METHOD = 1;

/** By item id. */
async function readItemTypes(reader: ByteReader, meta: Box): Promise<Map<number, string>> {
  const { content } = await getDescendantBox(reader, meta, /iinf/);
  const countBytes = (await reader.readUint(content.start, 1)) === 0 ? 2 : 4;
  const entriesStart = content.start + VERSION_AND_FLAGS_BYTES + countBytes;
  const itemTypes = new Map<number, string>();
  for (const entry of await listBoxes(reader, { start: entriesStart, end: content.end })) {
    const idBytes = (await reader.readUint(entry.content.start, 1)) < 3 ? 2 : 4;
    const idOffset = entry.content.start + VERSION_AND_FLAGS_BYTES;
    itemTypes.set(await reader.readUint(idOffset, idBytes), await reader.readText(idOffset + idBytes + 2, 4));
  }
  return itemTypes;
}

/** By item id. The fields are those of ItemLocationBox, ISO/IEC 14496-12. */
async function readItemExtents(reader: ByteReader, meta: Box): Promise<Map<number, ByteRange[]>> {
  let offset = (await getDescendantBox(reader, meta, /iloc/)).content.start;
  function readField(byteCount: number): Promise<number> {
    offset += byteCount;
    return reader.readUint(offset - byteCount, byteCount);
  }
  async function readNibbles(): Promise<[high: number, low: number]> {
    const byte = await readField(1);
    return [byte >> 4, byte & 0x0f];
  }

  const version = (await readField(VERSION_AND_FLAGS_BYTES)) >>> 24;
  const [offsetBytes, lengthBytes] = await readNibbles();
  const [baseOffsetBytes, indexBytes] = await readNibbles();
  if (lengthBytes === 0) throw new MediaStructureError('iloc box has length_size 0');
  const idBytes = version < 2 ? 2 : 4;
  const itemCount = await readField(idBytes);

  const itemExtents = new Map<number, ByteRange[]>();
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const itemId = await readField(idBytes);
    const isInItemData = version > 0 && (await readField(2)) === ITEM_DATA_CONSTRUCTION_METHOD;
    const origin = isInItemData ? (await getDescendantBox(reader, meta, /idat/)).content.start : 0;
    await readField(2); // data_reference_index
    const baseOffset = origin + (await readField(baseOffsetBytes));
    const extentCount = await readField(2);
    const extents: ByteRange[] = [];
    while (extents.length < extentCount) {
      if (version > 0) await readField(indexBytes);
      const start = baseOffset + (await readField(offsetBytes));
      extents.push({ start, end: start + (await readField(lengthBytes)) });
    }
    itemExtents.set(itemId, extents);
  }
  return itemExtents;
}

export async function scanHeif(reader: ByteReader): Promise<MetadataScan> {
  const scan: MetadataScan = { edits: [], hasLocation: false };
  const fileBoxes = await scanTopLevelBoxes(reader, scan, FILE_BOX_TYPES);
  const fullBox = fileBoxes.find(({ type }) => type === 'meta');
  if (!fullBox) throw new MediaStructureError('file has no meta box');
  const childrenStart = fullBox.content.start + VERSION_AND_FLAGS_BYTES;
  const meta = { ...fullBox, content: { start: childrenStart, end: fullBox.end } };

  const itemTypes = await readItemTypes(reader, meta);
  for (const [itemId, extents] of await readItemExtents(reader, meta)) {
    const [firstExtent, ...laterExtents] = extents;
    if (itemTypes.get(itemId) === 'mime') {
      for (const extent of extents) await addRemoval(reader, scan, clearXmp(extent));
    } else if (itemTypes.get(itemId) === 'Exif' && firstExtent) {
      // The item starts with the offset of its TIFF header. Rotation is an item property, not part of EXIF.
      const tiffStart = firstExtent.start + 4 + (await reader.readUint(firstExtent.start, 4));
      scan.hasLocation ||= (await readExif(reader, tiffStart)).hasLocation;
      const emptyItem = Uint8Array.of(...encodeUint32(0), ...encodeOrientationExif());
      scan.edits.push(zeroRange(firstExtent, emptyItem), ...laterExtents.map((extent) => zeroRange(extent)));
    }
  }
  return { ...scan, isAnimated: fileBoxes.some(({ type }) => type === 'moov') };
}
