import { deleteRange, replaceRange } from './byte-edits';
import { encodeLatin1, encodeUint32, type ByteReader } from './byte-reader';
import { addRemoval, type MetadataScan } from './metadata-scan';
import { readExif } from './tiff';

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CHECKSUM_BYTES = 4;
const CRC32_POLYNOMIAL = 0xedb88320;
const IMAGE_CHUNK_TYPE =
  /^(IHDR|PLTE|IDAT|IEND|CgBI|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|bKGD|pHYs|acTL|fcTL|fdAT)$/;
/** ImageMagick stores EXIF, XMP and IPTC as hexadecimal text, in which no field name can be found. */
const HEXADECIMAL_PROFILE_KEYWORD = 'Raw profile type';

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ CRC32_POLYNOMIAL : crc >>> 1;
  }
  return ~crc >>> 0;
}

function encodeExifChunk(exif: Uint8Array): Uint8Array {
  const typeAndData = Uint8Array.of(...encodeLatin1('eXIf'), ...exif);
  return Uint8Array.of(
    ...encodeUint32(exif.length),
    ...typeAndData,
    ...encodeUint32(computeCrc32(typeAndData)),
  );
}

export async function scanPng(reader: ByteReader): Promise<MetadataScan> {
  const scan: MetadataScan = { edits: [], hasLocation: false };
  let start = SIGNATURE_BYTES;
  let type = '';
  while (type !== 'IEND' && start + CHUNK_HEADER_BYTES <= reader.size) {
    const dataStart = start + CHUNK_HEADER_BYTES;
    const end = Math.min(dataStart + (await reader.readUint(start, 4)) + CHECKSUM_BYTES, reader.size);
    const chunk = { start, end };
    type = await reader.readText(start + 4, 4);
    if (type === 'IHDR') {
      scan.pixelCount ??= (await reader.readUint(dataStart, 4)) * (await reader.readUint(dataStart + 4, 4));
    } else if (type === 'acTL') {
      scan.isAnimated = true;
    } else if (type === 'eXIf') {
      const { hasLocation, orientationExif } = await readExif(reader, dataStart);
      scan.hasLocation ||= hasLocation;
      scan.edits.push(
        orientationExif ? replaceRange(chunk, encodeExifChunk(orientationExif)) : deleteRange(chunk),
      );
    } else if (!IMAGE_CHUNK_TYPE.test(type)) {
      const keyword = await reader.readText(dataStart, HEXADECIMAL_PROFILE_KEYWORD.length);
      scan.hasLocation ||= keyword === HEXADECIMAL_PROFILE_KEYWORD;
      await addRemoval(reader, scan, deleteRange(chunk));
    }
    start = end;
  }
  await addRemoval(reader, scan, deleteRange({ start, end: reader.size }));
  return scan;
}
