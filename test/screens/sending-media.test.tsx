import { buffer } from 'node:stream/consumers';
import { expect, jest, test } from '@jest/globals';
import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { containsFixtureLatitude, readFixture } from '../support/media-fixtures';
import {
  createDevice,
  findControl,
  fireEvent,
  PRESS_EVENT,
  pressControl,
  pressListText,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

const OPAQUE_THUMBHASH = '1QcSHQRnh493V4dIh4eXh1h4kJUI';
const { recorder } = jest.requireMock('expo-audio');

function writeCachedFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

/** Every image decodes to 640 x 480 pixels, and encodes to the text "encoded". */
function mockImageCodec() {
  const image = {
    width: 640,
    height: 480,
    saveAsync: async () => ({ uri: writeCachedFile('rendition', Buffer.from('encoded')).uri }),
    release: jest.fn(),
  };
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.spyOn(Image, 'generateThumbhashAsync').mockResolvedValue(OPAQUE_THUMBHASH);
  jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(true);
}

/** Opens a chat with Bob. The result waits for the attachment that Bob receives. */
async function openChat() {
  const bob = await createDevice('Bob');
  const chatId = await bob.openChatWith(await renderSignedInApp());
  await bob.sendText(chatId, 'hi');
  await pressListText('Bob');
  return async function receiveAttachment() {
    await waitFor(async () => expect(await bob.listTexts(chatId)).toHaveLength(2));
    const [attachment] = (await bob.listMessages(chatId)).at(-1).body.content.attachments;
    return { ...attachment, bytes: await buffer(bob.client.blobs.readBlob(attachment.blob)) };
  };
}

async function chooseAttachItem(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Attach' }), PRESS_EVENT);
  await pressControl(name, 'menuitem');
}

async function attachFromLibrary(fixturePath: string, fileName: string) {
  mockImageCodec();
  const file = writeCachedFile(fileName, readFixture(fixturePath));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [{ uri: file.uri, fileName }] });
  await chooseAttachItem('Photo or video');
  return file;
}

async function sendHeldRecording() {
  recorder.uri = writeCachedFile('recording.m4a', Buffer.from('sound')).uri;
  recorder.getStatus.mockReturnValue({ durationMillis: 42_000 });
  const button = await findControl('Record voice note');
  fireEvent(button, 'longPress', PRESS_EVENT);
  await screen.findByText('Slide to cancel');
  fireEvent(button, 'pressOut', PRESS_EVENT);
}

test('a library photo is sent with its description and without its location', async () => {
  const receiveAttachment = await openChat();
  await attachFromLibrary('photos/small-gps-rot6.jpg', 'IMG_1.jpg');
  await pressControl('Describe IMG_1.jpg');
  fireEvent.changeText(await screen.findByLabelText('Description'), 'red bike');
  await pressControl('Save');
  await screen.findByText('Described');
  await pressControl('Send');
  const { kind, description, bytes } = await receiveAttachment();
  expect([kind, description, containsFixtureLatitude(bytes)]).toEqual(['photo', 'red bike', false]);
});

test('a HEIC photo is converted by the image manipulator', async () => {
  const receiveAttachment = await openChat();
  await attachFromLibrary('geotagged/photo.heic', 'IMG_2.HEIC');
  await pressControl('Send');
  const { fileName, bytes } = await receiveAttachment();
  expect([fileName, bytes.toString()]).toEqual(['IMG_2.jpg', 'encoded']);
});

test("removing a tray item deletes the picker's copy", async () => {
  await openChat();
  const file = await attachFromLibrary('photos/order-2.jpg', 'IMG_3.jpg');
  await pressControl('Remove IMG_3.jpg');
  expect(file.exists).toBe(false);
});

test('preparing a photo leaves no copy in the image cache', async () => {
  await openChat();
  await attachFromLibrary('photos/order-2.jpg', 'IMG_4.jpg');
  await screen.findByLabelText('Describe IMG_4.jpg');
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a geotagged file can be sent unchanged', async () => {
  const receiveAttachment = await openChat();
  const original = readFixture('geotagged/photo.jpg');
  const { uri } = writeCachedFile('scan.jpg', original);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ uri, name: 'scan.jpg' }] });
  await chooseAttachItem('File');
  await pressControl('Send unchanged');
  await pressControl('Send');
  expect((await receiveAttachment()).bytes.equals(original)).toBe(true);
});

test('a refused camera links to the settings', async () => {
  await openChat();
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await chooseAttachItem('Camera');
  await pressControl('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a refused microphone is explained', async () => {
  await openChat();
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await pressControl('Record voice note');
  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
});

test('a held recording is sent with its length', async () => {
  const receiveAttachment = await openChat();
  await sendHeldRecording();
  const { kind, durationMs, bytes } = await receiveAttachment();
  expect([kind, durationMs, bytes.toString()]).toEqual(['voice', 42_000, 'sound']);
});

test('playing a voice note opens its decrypted file', async () => {
  await openChat();
  await sendHeldRecording();
  await pressControl('Play voice note');
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  expect(await new File(jest.mocked(createAudioPlayer).mock.lastCall[0]).text()).toBe('sound');
});

if (Platform.OS === 'android') {
  test('a granted microphone permission is not requested again', async () => {
    await openChat();
    jest.mocked(getRecordingPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest.mocked(requestRecordingPermissionsAsync).mockClear();
    await pressControl('Record voice note');
    await screen.findByText('Recording');
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });
}
