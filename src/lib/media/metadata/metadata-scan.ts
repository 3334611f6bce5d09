import type { ByteEdit } from './byte-edits';
import type { ByteRange, ByteReader } from './byte-reader';

const SEARCH_WINDOW_BYTES = 256 * 1024;
/** Longer than any match of `LOCATION_FIELD`. */
const SEARCH_OVERLAP_BYTES = 64;

/** The names under which XMP, IPTC, QuickTime, 3GPP, Matroska and action cameras store a position or an address. */
const LOCATION_FIELD =
  /[Ll]atitude|photoshop:City|Iptc4xmp(Core|Ext):Location|\x1c\x02[\x5a\x5c]\0|ISO6709|\xa9xyz|loci\0|LOCATION|GPS[59 ]?[(l?]/;

export interface MetadataScan {
  /** Applying these removes the metadata. Pixels, sound, orientation and colour profile are unchanged. */
  edits: ByteEdit[];
  hasLocation: boolean;
  isAnimated?: boolean;
  /** From the header, so that an oversized image can be refused without decoding it. */
  pixelCount?: number;
}

export async function containsLocationField(reader: ByteReader, { start, end }: ByteRange): Promise<boolean> {
  for (let offset = start; offset < end; offset += SEARCH_WINDOW_BYTES) {
    const length = Math.min(SEARCH_WINDOW_BYTES + SEARCH_OVERLAP_BYTES, end - offset);
    if (LOCATION_FIELD.test(await reader.readText(offset, length))) return true;
  }
  return false;
}

/** Adds `edit` to `scan`, and sets `scan.hasLocation` if the bytes that it replaces contain a location field. */
export async function addRemoval(reader: ByteReader, scan: MetadataScan, edit: ByteEdit): Promise<void> {
  if (edit.start >= edit.end) return;
  scan.edits.push(edit);
  scan.hasLocation ||= await containsLocationField(reader, edit);
}
