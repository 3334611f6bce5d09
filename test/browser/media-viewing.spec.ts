import type { Locator, Page } from '@playwright/test';
import { BLOB_ERRORS } from '@protocol/blobs';
import { changeMessage } from '@/lib/messages/message-actions';
import { invertLastByte } from '../support/blob-faults';
import { readFixture, readUndecodableVideo } from '../support/media-fixtures';
import {
  computeSha256,
  createFileAttachment,
  createMediaAttachment,
  getBlobPath,
} from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import { auditScreen } from './audit-screen';
import { captureSavedFile, expect, getButton, test } from './media-chat';

function createNumberedPhotos(device: TestDevice, numbers: number[]) {
  return Promise.all(
    numbers.map((number) =>
      createMediaAttachment(device, `photos/order-${((number - 1) % 3) + 1}.jpg`, {
        description: `photo ${number}`,
      }),
    ),
  );
}

async function createVideo(device: TestDevice, fileName: string) {
  const thumbnail = await createMediaAttachment(device, 'photos/order-2.jpg');
  return createMediaAttachment(device, `video/${fileName}`, {
    width: 640,
    height: 360,
    durationMs: 3000,
    thumbnail,
    description: fileName,
  });
}

function getImage(scope: Page | Locator, name: string) {
  return scope.getByRole('img', { name, exact: true });
}

async function dragFromCenter(page: Page, distanceX: number, distanceY: number) {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + distanceX, 300 + distanceY, { steps: 8 });
  await page.mouse.up();
}

test(
  'photos download by themselves, and several show as one grid in order',
  { tag: '@large-text' },
  async ({ alice, noor, sendToAlice }) => {
    await sendToAlice(await createNumberedPhotos(noor, [1, 2, 3]), 'The ridge last spring');
    await sendToAlice([await createVideo(noor, 'vp9.webm')]);
    await sendToAlice(await createNumberedPhotos(noor, [4, 5, 6, 7, 8, 9, 10, 11]));

    const tiles = getButton(alice.getMessage('The ridge last spring'), 'Open photo');
    for (const index of [0, 1, 2])
      await expect(tiles.nth(index)).toHaveAccessibleDescription(`photo ${index + 1}`);
    await expect(getImage(alice.page, 'photo 9')).toBeVisible();
    await expect(alice.getText('+2')).toBeVisible();
    await auditScreen(alice.page, 'media-bubbles');
  },
);

test('a bubble has its final, bounded size before its photo arrives', async ({
  alice,
  noor,
  sendToAlice,
}) => {
  await alice.page.route('**/blobs/*', (route) => route.abort());
  await sendToAlice([
    await createMediaAttachment(noor, 'photos/long-screenshot-1080x15000.png', {
      width: 1080,
      height: 15000,
    }),
  ]);
  const bubble = alice.page.getByRole('article');
  await expect(bubble.locator('img[src^="data:"]')).toBeVisible();
  const { height } = await bubble.boundingBox();

  await alice.page.unrouteAll();
  await expect(getImage(bubble, 'Photo')).toHaveJSProperty('naturalHeight', 15000);
  expect(await bubble.boundingBox()).toMatchObject({ height });
  expect(height).toBeLessThan(420);
});

test('a damaged photo says so, and can be retried', async ({ server, alice, noor, sendToAlice }) => {
  const [photo] = await createNumberedPhotos(noor, [2]);
  await noor.client.blobs.uploadBlobs([photo.blob.blobId]);
  await invertLastByte(getBlobPath(server, photo.blob));
  await sendToAlice([photo]);
  await expect(alice.getButton('Retry download')).toHaveAccessibleDescription(
    BLOB_ERRORS.blobCorrupt.message,
  );
  await auditScreen(alice.page, 'damaged-photo');

  await invertLastByte(getBlobPath(server, photo.blob));
  await alice.getButton('Retry download').click();
  await expect(getImage(alice.page, 'photo 2')).toBeVisible();
});

test("the viewer moves through the chat's media by key, button and swipe", async ({
  alice,
  noor,
  chatId,
  sendToAlice,
  viewer,
}) => {
  await sendToAlice(await createNumberedPhotos(noor, [1, 2]), 'The ridge last spring');
  await noor.sendText(chatId, 'between');
  await sendToAlice(await createNumberedPhotos(noor, [3]));
  await expect(getImage(alice.page, 'photo 3')).toBeVisible();
  await getButton(alice.getMessage('The ridge last spring'), 'Open photo').first().click();
  await expect(getImage(viewer, 'photo 1')).toBeInViewport({ ratio: 0.99 });

  await alice.page.keyboard.press('ArrowRight');
  await expect(getImage(viewer, 'photo 2')).toBeInViewport({ ratio: 0.99 });
  await getButton(viewer, 'Next').click();
  await expect(getImage(viewer, 'photo 3')).toBeInViewport({ ratio: 0.99 });
  await dragFromCenter(alice.page, 170, 0);
  await expect(getImage(viewer, 'photo 2')).toBeInViewport({ ratio: 0.99 });
  await auditScreen(alice.page, 'viewer');
});

test('the viewer closes with Esc and with a downward swipe', async ({ alice, noor, sendToAlice, viewer }) => {
  await sendToAlice(await createNumberedPhotos(noor, [2]));
  await alice.getButton('Open photo').click();
  await expect(getImage(viewer, 'photo 2')).toBeVisible();
  await alice.page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();

  await alice.getButton('Open photo').click();
  await expect(getImage(viewer, 'photo 2')).toBeVisible();
  await dragFromCenter(alice.page, 0, 250);
  await expect(viewer).toBeHidden();
});

test('the viewer closes when its message is deleted', async ({ alice, noor, sendToAlice, viewer }) => {
  const messageId = await sendToAlice(await createNumberedPhotos(noor, [2]));
  await alice.getButton('Open photo').click();
  await expect(viewer).toBeVisible();
  await changeMessage(noor.client, messageId, { kind: 'delete' });
  await expect(viewer).toBeHidden();
});

test('a panorama zooms to its full resolution', async ({ alice, noor, sendToAlice, viewer }) => {
  const [thumbnail] = await createNumberedPhotos(noor, [2]);
  await sendToAlice([
    await createMediaAttachment(noor, 'photos/panorama-12000x1500.jpg', {
      width: 12000,
      height: 1500,
      thumbnail,
    }),
  ]);
  await alice.getButton('Open photo').click();
  const image = getImage(viewer, 'Photo');
  const pollShownWidth = () => expect.poll(async () => Math.round((await image.boundingBox()).width));
  await expect(image).toHaveJSProperty('naturalWidth', 12000);

  await getButton(viewer, 'Zoom in').click();
  await pollShownWidth().toBe(780);
  await alice.page.mouse.wheel(0, -2000);
  await pollShownWidth().toBe(12000);
  await alice.page.keyboard.press('-');
  await pollShownWidth().toBe(6000);
});

test('dragging a zoomed photo pans it, and does not turn the page', async ({
  alice,
  noor,
  sendToAlice,
  viewer,
}) => {
  await sendToAlice(await createNumberedPhotos(noor, [2, 3]));
  await alice.getButton('Open photo').first().click();
  const image = getImage(viewer, 'photo 2');
  await getButton(viewer, 'Zoom in').click();
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: -195, width: 780 });

  await dragFromCenter(alice.page, -170, 0);
  await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(-300);
  await expect(viewer).toContainText('1 of 2');
});

test('the viewer saves the shown photo with its name and bytes', async ({
  alice,
  noor,
  sendToAlice,
  viewer,
}) => {
  await sendToAlice(await createNumberedPhotos(noor, [1, 2]));
  await alice.getButton('Open photo').nth(1).click();
  const saved = await captureSavedFile(alice.page, () => getButton(viewer, 'Save').click());
  expect(saved).toEqual({
    fileName: 'order-2.jpg',
    sha256: await computeSha256([readFixture('photos/order-2.jpg')]),
  });
});

test('a reply from the viewer names the shown photo', async ({
  alice,
  noor,
  chatId,
  sendToAlice,
  viewer,
}) => {
  const messageId = await sendToAlice(await createNumberedPhotos(noor, [1, 2]));
  await alice.getButton('Open photo').nth(1).click();
  await getButton(viewer, 'Reply').click();
  await alice.sendText('this one');

  await expect
    .poll(async () => (await noor.listMessages(chatId)).at(-1).body.content)
    .toMatchObject({ text: 'this one', replyTo: { messageId, attachmentIndex: 1 } });
});

test('videos download on a tap, then play and seek, one at a time', async ({
  alice,
  noor,
  sendToAlice,
  viewer,
}) => {
  const fileNames = ['no-duration.webm', 'h264-index-at-end.mp4', 'vp9.webm'];
  const videos = await Promise.all(fileNames.map((fileName) => createVideo(noor, fileName)));
  const requestUrls: string[] = [];
  alice.page.on('request', (request) => requestUrls.push(request.url()));
  await sendToAlice(videos);
  await expect(alice.getButton('Play video').first()).toHaveAccessibleDescription(/0:03 · 66 KB/);

  for (const [index, { fileName, blob }] of videos.entries()) {
    if (index > 0) await getButton(viewer, 'Next').click();
    const playButton = getButton(index > 0 ? viewer : alice.page.getByRole('article'), 'Play video').first();
    await expect(playButton).toBeInViewport();
    await expect(alice.page.locator('video')).toHaveCount(0);
    expect(requestUrls.join()).not.toContain(blob.blobId);

    await playButton.click();
    const player = viewer.locator('video');
    await expect
      .poll(() => player.evaluate((video) => video.played.length), { message: fileName })
      .toBeGreaterThan(0);
    expect(await player.evaluate((video) => video.duration), fileName).toBeCloseTo(3, 0);
    await player.evaluate((video) => {
      video.pause();
      video.currentTime = 2;
    });
    await expect(player).toHaveJSProperty('seeking', false);
    await expect(player).toHaveJSProperty('currentTime', 2);
  }
});

test('a video that the browser cannot decode keeps its poster and offers Save', async ({
  alice,
  noor,
  sendToAlice,
  viewer,
}) => {
  const { blob } = await createFileAttachment(noor, readUndecodableVideo());
  await sendToAlice([{ ...(await createVideo(noor, 'hevc-hvc1.mov')), blob }]);
  await alice.getButton('Play video').click();

  await expect(viewer).toContainText("This video can't play here");
  await expect(viewer.locator('video')).toHaveCount(0);
  await expect(getImage(viewer, 'hevc-hvc1.mov')).toBeVisible();
  const { fileName } = await captureSavedFile(alice.page, () => getButton(viewer, 'Save').first().click());
  expect(fileName).toBe('hevc-hvc1.mov');
  await auditScreen(alice.page, 'unplayable-video');
});
