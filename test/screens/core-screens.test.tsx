import { expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { confirmAction } from '@/components/popups/confirm-action';
import { createTestIdentity } from '../support/test-device';
import {
  createDevice,
  findListText,
  fireEvent,
  pressControl,
  pressListText,
  renderApp,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

async function renderAppWithDialog() {
  await renderSignedInApp();
  act(
    () => void confirmAction({ title: 'Leave?', message: 'Your draft will be lost.', confirmLabel: 'Leave' }),
  );
  await screen.findByText('Leave?');
}

test('sign-in and profile setup lead to an empty chat list', async () => {
  const identity = createTestIdentity('Alice');
  await renderApp(identity);
  await pressControl('Continue with Apple');
  fireEvent.changeText(await screen.findByLabelText('Display name'), identity.displayName);
  fireEvent.changeText(screen.getByLabelText('Handle'), identity.handle);
  await pressControl('Save');
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a message written in a new chat is delivered', async () => {
  const bob = await createDevice('Bob');
  await renderSignedInApp();
  await pressControl('New chat');
  fireEvent.changeText(await screen.findByLabelText('Search by handle'), bob.identity.handle);
  await pressControl(/Bob/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'hi');
  await pressControl('Send');
  await findListText('hi');
  expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
});

test('Chat info shows the safety number', async () => {
  const bob = await createDevice('Bob');
  await bob.sendText(await bob.openChatWith(await renderSignedInApp()), 'hi');
  await pressListText('Bob');
  await pressControl('Chat info');
  expect(await screen.findAllByText(/^\d{5}$/)).toHaveLength(12);
});

test('a long-press menu archives a chat', async () => {
  const bob = await createDevice('Bob');
  await bob.sendText(await bob.openChatWith(await renderSignedInApp()), 'hi');
  fireEvent(await findListText('Bob'), 'longPress', { nativeEvent: { pageX: 10, pageY: 10 } });
  await pressControl('Archive', 'menuitem');
  await pressControl(/Archived/);
  expect(await findListText('Bob')).toBeOnTheScreen();
});

test("a field's error is announced to screen readers", async () => {
  await renderApp(createTestIdentity('Alice'));
  await pressControl('Continue with Apple');
  await pressControl('Save');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Display name can't be empty"),
  );
});

test('a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderAppWithDialog();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a dialog is modal for VoiceOver', async () => {
  await renderAppWithDialog();
  expect(screen.getByLabelText('Leave?')).toHaveProp('accessibilityViewIsModal', true);
});

test('the hardware Back button closes a dialog', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderAppWithDialog();
  const [, onBackPress] = addBackListener.mock.lastCall;
  act(() => void onBackPress());
  expect(screen.queryByText('Leave?')).toBeNull();
});
