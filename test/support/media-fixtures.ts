import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every encoding of the latitude that the geotagged fixtures share: ISO 6709, XMP, and EXIF in both byte orders. */
const LATITUDE_ENCODINGS = [
  Buffer.from('48.8584'),
  Buffer.from('48,51.504'),
  Buffer.from('000002f400000019', 'hex'),
  Buffer.from('f402000019000000', 'hex'),
];

export function getFixturePath(relativePath: string) {
  return join(__dirname, '../fixtures', relativePath);
}

export function readFixture(relativePath: string) {
  return readFileSync(getFixturePath(relativePath));
}

export function containsFixtureLatitude(bytes: Uint8Array) {
  return LATITUDE_ENCODINGS.some((encoding) => Buffer.from(bytes).includes(encoding));
}

/** No browser has a decoder for this sample format, whereas some have one for HEVC. */
export function readUndecodableVideo() {
  const bytes = readFixture('video/hevc-hev1.mp4');
  bytes.write('zzzz', bytes.lastIndexOf('hev1'));
  return bytes;
}
