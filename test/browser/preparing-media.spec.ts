import { attachFromPicker } from '../support/browser-attachments';
import { containsFixtureLatitude, readFixture, readUndecodableVideo } from '../support/media-fixtures';
import { decodeImage, expect, test, UPRIGHT_QUADRANT_COLORS } from './sending-fixtures';

test('all eight EXIF orientations arrive upright', async ({ chat }) => {
  const photos = await chat.sendFixtures(
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((index) => `orientation/${index}.jpg`),
  );
  expect(photos).toHaveLength(8);
  for (const { fileName, width, height, bytes } of photos) {
    expect({ width, height }, fileName).toEqual({ width: 64, height: 96 });
    expect((await decodeImage(chat.sender.page, bytes)).quadrantColors, fileName).toEqual(
      UPRIGHT_QUADRANT_COLORS,
    );
  }
});

test('a large mirrored photo shrinks to 5 megapixels, upright like its thumbnail', async ({ chat }) => {
  const [photo] = await chat.sendFixtures('orientation/7-large.jpg');
  const quadrantColors = UPRIGHT_QUADRANT_COLORS;
  const { page } = chat.sender;
  expect(await decodeImage(page, photo.bytes)).toMatchObject({ width: 1826, height: 2739, quadrantColors });
  expect(await decodeImage(page, photo.thumbnailBytes)).toMatchObject({
    width: 516,
    height: 775,
    quadrantColors,
  });
});

test('original quality keeps every pixel but not the location', async ({ chat }) => {
  await chat.attachFixtures('orientation/7-large.jpg');
  await chat.sender.page.getByRole('checkbox', { name: 'Original quality' }).click();
  const [photo] = await chat.sendTray();
  expect(photo).toMatchObject({ width: 2800, height: 4200 });
  expect(readFixture('orientation/7-large.jpg').includes(photo.bytes.subarray(-100_000))).toBe(true);
  expect(containsFixtureLatitude(photo.bytes)).toBe(false);
});

test('photos of every format arrive as photos without their location', async ({ chat }) => {
  const photos = await chat.sendFixtures(
    'photos/small-gps-rot6.jpg',
    ...['png', 'webp', 'gif', 'heic', 'avif'].map((extension) => `geotagged/photo.${extension}`),
  );
  expect(photos.map(({ kind, bytes }) => [kind, containsFixtureLatitude(bytes)])).toEqual(
    Array(6).fill(['photo', false]),
  );
});

test('a HEIC photo arrives as a JPEG', async ({ chat }) => {
  const [photo] = await chat.sendFixtures('geotagged/photo.heic');
  expect(photo).toMatchObject({ mimeType: 'image/jpeg', fileName: 'photo.jpg', width: 64, height: 96 });
  expect((await decodeImage(chat.sender.page, photo.bytes)).quadrantColors).toEqual(UPRIGHT_QUADRANT_COLORS);
});

test('a large PNG and its thumbnail stay transparent', async ({ chat }) => {
  const [photo] = await chat.sendFixtures('photos/black-on-transparent.png');
  expect((await decodeImage(chat.sender.page, photo.bytes)).cornerAlpha).toBe(0);
  expect((await decodeImage(chat.sender.page, photo.thumbnailBytes)).cornerAlpha).toBe(0);
});

test('an animation keeps its frames and gets no still thumbnail', async ({ chat }) => {
  const [photo] = await chat.sendFixtures('photos/animated.webp');
  expect(photo.bytes.equals(readFixture('photos/animated.webp'))).toBe(true);
  expect(photo.thumbnail).toBeUndefined();
});

test('a panorama and a long screenshot keep their dimensions', async ({ chat }) => {
  const photos = await chat.sendFixtures(
    'photos/panorama-12000x1500.jpg',
    'photos/long-screenshot-1080x15000.png',
  );
  expect(photos.map(({ width, height }) => [width, height])).toEqual([
    [12_000, 1500],
    [1080, 15_000],
  ]);
});

test('no photo grows', async ({ chat }) => {
  const fixturePaths = ['photos/black-on-transparent.png', 'photos/order-1.jpg', 'photos/small-gps-rot6.jpg'];
  const photos = await chat.sendFixtures(...fixturePaths);
  for (const [index, fixturePath] of fixturePaths.entries())
    expect(photos[index].bytes.length, fixturePath).toBeLessThanOrEqual(readFixture(fixturePath).length);
});

test('a rotated video gets a portrait poster', async ({ chat }) => {
  const [video] = await chat.sendFixtures('video/portrait-rot90-gps.mov');
  expect(video).toMatchObject({ kind: 'video', width: 360, height: 640, thumbhash: expect.any(String) });
  expect(await decodeImage(chat.sender.page, video.thumbnailBytes)).toMatchObject({
    width: 360,
    height: 640,
  });
});

test('a video that starts black gets a later frame as its poster', async ({ chat }) => {
  const [video] = await chat.sendFixtures('video/black-first-second-silent.mp4');
  const { quadrantColors } = await decodeImage(chat.sender.page, video.thumbnailBytes);
  expect(quadrantColors).not.toEqual(Array(4).fill('black'));
});

test('a video that declares no duration gets a measured one', async ({ chat }) => {
  const [video] = await chat.sendFixtures('video/no-duration.webm');
  expect(Math.round(video.durationMs / 1000)).toBe(3);
});

test('a video that the browser cannot decode is still sent as a video', async ({ chat }) => {
  const buffer = readUndecodableVideo();
  await attachFromPicker(chat.sender, 'Photo or video', { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
  await chat.attachFixtures('video/hevc-hev1.mp4');
  const videos = await chat.sendTray();
  expect(videos.map(({ kind }) => kind)).toEqual(['video', 'video']);
  expect(videos[0].thumbnail).toBeUndefined();
});

test('text named photo.jpg is sent as a file', async ({ chat }) => {
  const buffer = Buffer.from('not a picture');
  await attachFromPicker(chat.sender, 'Photo or video', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  expect(await chat.sendTray()).toMatchObject([{ kind: 'file', fileName: 'photo.jpg', bytes: buffer }]);
});
