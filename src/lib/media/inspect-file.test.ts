import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { describe, expect, test } from 'vitest';
import { containsFixtureLatitude, readFixture } from '../../../test/support/media-fixtures';
import { createMemoryByteSource } from '../storage/byte-source';
import { inspectFile } from './inspect-file';
import { ByteReader } from './metadata/byte-reader';
import { encodeOrientationExif, readExif } from './metadata/tiff';

const GEOTAGGED_VIDEOS = [
  'video/portrait-rot90-gps.mov',
  'video/portrait-rot90-gps.mp4',
  'geotagged/xmp.mp4',
  'geotagged/location-track.mp4',
  'geotagged/video.webm',
];
const GEOTAGGED_PHOTOS = [
  'photos/small-gps-rot6.jpg',
  ...['jpg', 'png', 'webp', 'gif', 'tiff', 'heic', 'avif'].map((extension) => `geotagged/photo.${extension}`),
];

function inspectBytes(bytes: Uint8Array) {
  return inspectFile(createMemoryByteSource(bytes));
}

async function inspectMedia(bytes: Uint8Array) {
  const inspection = await inspectBytes(bytes);
  if (inspection.type !== 'media') throw new Error(`expected type media, got ${inspection.type}`);
  const { strippedSource } = inspection;
  return {
    ...inspection,
    strippedBytes: Buffer.from(await strippedSource.readBytes(0, strippedSource.size)),
  };
}

/** Read by an independent demuxer. */
async function readVideoTrack(bytes: Uint8Array) {
  const track = await new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  }).getPrimaryVideoTrack();
  const packets = [];
  for await (const { data, timestamp } of new EncodedPacketSink(track).packets())
    packets.push({ timestamp, data: Buffer.from(data).toString('base64') });
  return { rotation: track.rotation, packets };
}

describe.each([...GEOTAGGED_PHOTOS, ...GEOTAGGED_VIDEOS])('%s', (fixturePath) => {
  const original = readFixture(fixturePath);

  test('is reported to have a location', async () => {
    expect((await inspectMedia(original)).hasLocation).toBe(true);
  });

  test('loses every copy of its coordinates', async () => {
    const { strippedBytes } = await inspectMedia(original);
    expect([original, strippedBytes].map(containsFixtureLatitude)).toEqual([true, false]);
  });

  test('parses again after stripping, with no location', async () => {
    const { strippedBytes, format } = await inspectMedia(original);
    expect(await inspectMedia(strippedBytes)).toMatchObject({ format, hasLocation: false });
  });

  test('never grows or throws when corrupt', async () => {
    const corruption = fc.record({
      changes: fc.array(fc.tuple(fc.nat(Math.min(original.length, 4096) - 1), fc.nat(255)), { maxLength: 8 }),
      length: fc.oneof(fc.constant(original.length), fc.nat(original.length)),
    });
    const property = fc.asyncProperty(corruption, async ({ changes, length }) => {
      const bytes = Uint8Array.from(original);
      for (const [offset, value] of changes) bytes[offset] = value;
      const inspection = await inspectBytes(bytes.subarray(0, length));
      expect(inspection.strippedSource?.size ?? 0).toBeLessThanOrEqual(length);
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

test.each(GEOTAGGED_VIDEOS)('stripping %s keeps its frames and rotation', async (fixturePath) => {
  const original = readFixture(fixturePath);
  const { strippedBytes } = await inspectMedia(original);
  expect(await readVideoTrack(strippedBytes)).toEqual(await readVideoTrack(original));
});

test('stripping a JPEG keeps its orientation', async () => {
  const { strippedBytes, strippedSource } = await inspectMedia(readFixture('photos/small-gps-rot6.jpg'));
  const exif = await readExif(new ByteReader(strippedSource), strippedBytes.indexOf('Exif'));
  expect(exif.orientationExif).toEqual(encodeOrientationExif(6));
});

test('stripping a JPEG removes the camera model', async () => {
  const { strippedBytes } = await inspectMedia(readFixture('photos/small-gps-rot6.jpg'));
  expect(strippedBytes.includes('TestPhone')).toBe(false);
});

test('the geotagged video inside a motion photo is removed', async () => {
  const still = readFixture('photos/order-1.jpg');
  const motionPhoto = await inspectMedia(Buffer.concat([still, readFixture('video/portrait-rot90-gps.mp4')]));
  expect(motionPhoto.hasLocation).toBe(true);
  expect(motionPhoto.strippedBytes.equals((await inspectMedia(still)).strippedBytes)).toBe(true);
});

test.each([
  ['photos/order-1.jpg', 'image/jpeg'],
  ['photos/black-on-transparent.png', 'image/png'],
  ['photos/animated.webp', 'image/webp'],
  ['video/h264-index-at-end.mp4', 'video/mp4'],
  ['video/hevc-hvc1.mov', 'video/quicktime'],
  ['video/no-duration.webm', 'video/webm'],
])('%s is %s without a location', async (fixturePath, mimeType) => {
  expect(await inspectBytes(readFixture(fixturePath))).toMatchObject({
    format: { mimeType },
    hasLocation: false,
  });
});

test.each(['jpg', 'png', 'webp', 'gif'])(
  'the pixel count of a %s comes from its header',
  async (extension) => {
    expect((await inspectMedia(readFixture(`geotagged/photo.${extension}`))).pixelCount).toBe(64 * 96);
  },
);

test.each([
  ['photos/animated.webp', true],
  ['geotagged/photo.webp', false],
  ['geotagged/photo.gif', false],
])('isAnimated of %s is %s', async (fixturePath, expected) => {
  expect((await inspectMedia(readFixture(fixturePath))).isAnimated).toBe(expected);
});

test.each([
  '',
  'just text',
  'The wide world',
  'BMW service record',
  '<svg xmlns="http://www.w3.org/2000/svg"/>',
])('the text "%s" is not media', async (text) => {
  expect(await inspectBytes(Buffer.from(text))).toEqual({ type: 'other' });
});

test('a video format with no scanner is reported as unparsed', async () => {
  expect(await inspectBytes(Buffer.from('RIFF\0\0\0\0AVI LIST'))).toEqual({ type: 'unparsedMedia' });
});

test('a video that was cut off before its index is reported as unparsed', async () => {
  const truncatedVideo = readFixture('video/h264-index-at-end.mp4').subarray(0, 20_000);
  expect(await inspectBytes(truncatedVideo)).toEqual({ type: 'unparsedMedia' });
});
