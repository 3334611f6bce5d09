import { afterEach, expect, jest, test } from '@jest/globals';
import { BLOB_ERRORS } from '@protocol/blobs';
import type { Attachment } from '@protocol/message-content';
import { act } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { MeasuredView } from '@/components/layout/MeasuredView';
import { localBlobs } from '@/lib/blobs/local-blobs';
import { getClient } from '@/state/session/session-state';
import { readFixture } from '../support/media-fixtures';
import {
  computeSha256,
  createFileAttachment,
  createMediaAttachment,
  sendAttachments,
} from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import {
  createDevice,
  findListText,
  fireEvent,
  navigateTo,
  pressControl,
  pressListText,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

const FILE_NAME = '見積書 #3 100% & more.txt';

const createPhoto = (device: TestDevice) =>
  createMediaAttachment(device, 'photos/order-2.jpg', { description: 'red bike' });
const createVideo = (device: TestDevice) => createMediaAttachment(device, 'video/hevc-hvc1.mov');
const createTextFile = (device: TestDevice) =>
  createFileAttachment(device, 'content', { fileName: FILE_NAME });

afterEach(() => void jest.clearAllMocks());

/** Resolves to the id of the open chat, once it shows the attachment. */
async function receiveAttachment(createAttachment: (device: TestDevice) => Promise<Attachment>) {
  const noor = await createDevice('Noor');
  const chatId = await noor.openChatWith(await renderSignedInApp());
  await sendAttachments(noor, chatId, [await createAttachment(noor)], 'look');
  await pressListText('Noor');
  await screen.findByLabelText('Message');
  await findListText(/^look/);
  // The list ignores touches until its initial scroll has ended.
  await waitFor(() => expect(screen.getByText(/^look/)).toBeVisible());
  return chatId;
}

/** Gives measured views a size until `query` succeeds. */
function findAfterLayout<Result>(query: () => Result) {
  return waitFor(() => {
    for (const view of screen.UNSAFE_queryAllByType(MeasuredView))
      fireEvent(view.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
    return query();
  });
}

async function openVideoPlayer() {
  await receiveAttachment(createVideo);
  await pressControl('Play video');
  return (await findAfterLayout(() => screen.UNSAFE_getByType('VideoView'))).props.player;
}

test("a photo's tile speaks its description", async () => {
  await receiveAttachment(createPhoto);
  expect(await screen.findByRole('button', { name: 'Open photo' })).toHaveAccessibilityValue({
    text: 'red bike',
  });
});

test('the viewer saves a photo to the library, then deletes the decrypted copy', async () => {
  let savedBytes;
  jest
    .mocked(Asset.create)
    .mockImplementationOnce(async (uri) => void (savedBytes = new File(uri).bytesSync()));
  await receiveAttachment(createPhoto);
  await pressControl('Open photo');
  await findAfterLayout(() => screen.UNSAFE_getAllByProps({ rendition: 'full' }));
  await pressControl('Save');

  await screen.findByText('Saved to your photos');
  expect(await computeSha256([savedBytes])).toBe(await computeSha256([readFixture('photos/order-2.jpg')]));
  expect(new File(jest.mocked(Asset.create).mock.calls[0][0]).exists).toBe(false);
});

test('a refused photo permission offers the settings', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await receiveAttachment(createPhoto);
  await pressControl('Open photo');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a tapped video plays', async () => {
  const player = await openVideoPlayer();
  await waitFor(() => expect(player.playing).toBe(true));
});

test('a video whose picture has no decoder says so', async () => {
  const player = await openVideoPlayer();
  await waitFor(() => expect(player.playing).toBe(true));
  act(() => player.emit('sourceLoad', { availableVideoTracks: [{ isSupported: false }] }));
  expect(await screen.findByText(/can't play here/)).toBeOnTheScreen();
});

test('a file is saved under its name in the chosen directory, beside an earlier copy', async () => {
  const directory = await Directory.pickDirectoryAsync();
  new File(directory, FILE_NAME).create({ intermediates: true });
  await receiveAttachment(createTextFile);
  await pressControl('Save');

  await screen.findByText('Saved');
  const savedFile = directory.list().find(({ name }) => name === '見積書 #3 100% & more (2).txt');
  expect(savedFile.textSync()).toBe('content');
});

test('a tap downloads a file, and a second tap shares it', async () => {
  await receiveAttachment(createTextFile);
  await pressControl(/見積書/);
  await waitFor(async () => expect((await getClient().store.listRecords(localBlobs)).size).toBe(1));
  await screen.findByRole('button', { name: 'Save' });
  expect(shareAsync).not.toHaveBeenCalled();

  await pressControl(/見積書/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(new File(jest.mocked(shareAsync).mock.calls[0][0]).name).toBe(FILE_NAME);
});

test('a download on a full disk says so', async () => {
  await receiveAttachment(createTextFile);
  const diskSpace = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  await pressControl(/見積書/);
  expect(await screen.findByText(BLOB_ERRORS.storageFull.message)).toBeOnTheScreen();
  diskSpace.mockRestore();
});

test('Chat media shows each of its sections', async () => {
  navigateTo(`/chat/${await receiveAttachment(createPhoto)}/media`);
  await findAfterLayout(() => screen.getByRole('heading', { name: /^\w+ \d{4}$/ }));
  await pressControl('Files', 'tab');
  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  await pressControl('Links', 'tab');
  expect(await screen.findByText('No links yet')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a video does not take the audio session from a call', async () => {
    await receiveAttachment(createVideo);
    await pressControl('Audio call');
    await screen.findByRole('button', { name: 'Hang up' });
    act(() => router.back());
    await pressControl('Play video');
    expect(await findAfterLayout(() => screen.getByText('Finish your call first.'))).toBeOnTheScreen();
  });
}
