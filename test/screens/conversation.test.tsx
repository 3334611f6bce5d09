import { expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { ActionSheetIOS, BackHandler, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { SwipeToReply } from '@/screens/conversation/bubble/SwipeToReply';
import {
  createDevice,
  findControl,
  findListText,
  fireEvent,
  PRESS_EVENT,
  pressControl,
  pressListText,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

/** Opens a chat in which Bob has sent `text`. */
async function openChatWithMessage(text: string) {
  const bob = await createDevice('Bob');
  const chatId = await bob.openChatWith(await renderSignedInApp());
  const messageId = await bob.sendText(chatId, text);
  await pressListText(text);
  await screen.findByLabelText('Message');
  await findListText('1 new message');
  return { bob, chatId, messageId };
}

async function chooseMessageAction(text: string, action: string) {
  fireEvent(await findListText(text), 'longPress', PRESS_EVENT);
  await pressControl(action, 'menuitem');
}

async function submitText(text: string, buttonName = 'Send') {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl(buttonName);
}

test('the second tap on Save does not send the draft', async () => {
  const tapControl = async (name: string, timestamp: number) =>
    fireEvent.press(await findControl(name), {
      nativeEvent: { ...PRESS_EVENT.nativeEvent, timestamp },
      currentTarget: { blur: jest.fn() },
    });
  await openChatWithMessage('Saturday?');
  await submitText('at eight');
  fireEvent.changeText(screen.getByLabelText('Message'), 'unfinished');
  await chooseMessageAction('at eight', 'Edit');

  await tapControl('Save', 1000);
  await tapControl('Send', 1150);
  expect(screen.getByLabelText('Message').props.value).toBe('unfinished');
  await tapControl('Send', 2000);
  expect(screen.getByLabelText('Message').props.value).toBe('');
});

test('a swipe starts a reply', async () => {
  const { bob, chatId, messageId } = await openChatWithMessage('Saturday?');
  await findListText('Saturday?');
  const { gesture } = screen.UNSAFE_getByType(SwipeToReply).findByType(GestureDetector).props;
  fireGestureHandler(gesture, [
    { translationX: 0 },
    { translationX: 20 },
    { translationX: 90 },
    { translationX: 90 },
  ]);
  await screen.findByText('Replying to Bob');
  await submitText('yes');
  await waitFor(async () =>
    expect((await bob.listMessages(chatId)).at(-1).body.content).toEqual({
      text: 'yes',
      replyTo: { messageId },
    }),
  );
});

test('Hebrew is laid out right to left', async () => {
  await openChatWithMessage('שלום Anna');
  expect(await findListText('שלום Anna')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('an edited message is marked', async () => {
  await openChatWithMessage('When?');
  await submitText('at seven');
  await chooseMessageAction('at seven', 'Edit');
  await screen.findByText('Editing message');
  await submitText('at eight', 'Save');
  expect(await findListText('Edited')).toBeOnTheScreen();
});

test('Delete asks through the action sheet', async () => {
  await openChatWithMessage('remove me');
  if (Platform.OS === 'ios') {
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf('Delete for me')));
  }
  await chooseMessageAction('remove me', 'Delete');
  await waitFor(() => {
    // Android's sheet ignores presses until it has slid in.
    for (const option of screen.queryAllByText('Delete for me')) fireEvent.press(option, PRESS_EVENT);
    expect(screen.getByText('Say hello')).toBeOnTheScreen();
  });
});

test('the hardware Back button ends a selection', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openChatWithMessage('one');
  const [, onBackPress] = addBackListener.mock.lastCall;
  await chooseMessageAction('one', 'Select');
  await screen.findByText('1 selected');
  act(() => void onBackPress());
  expect(await screen.findByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
});

test('search counts its matches', async () => {
  await openChatWithMessage('Café at eight');
  await pressControl('Search in chat');
  fireEvent.changeText(await screen.findByPlaceholderText('Search in chat'), 'cafe');
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});
