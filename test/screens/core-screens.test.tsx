import { expect, test } from '@jest/globals';
import { createTestIdentity } from '../support/test-device';
import {
  createDevice,
  findListText,
  fireEvent,
  navigateTo,
  pressControl,
  renderApp,
  renderSignedInApp,
  screen,
} from './phone-app';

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
  fireEvent.press(await findListText('Bob'));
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

test.each([
  ['/me', 'Theme'],
  ['/settings/profile', 'Save'],
  ['/settings/privacy', 'Who can message me'],
  ['/settings/blocked', "You haven't blocked anyone"],
  ['/nowhere', "There's nothing at this address"],
])('%s renders', async (href, expectedText) => {
  await renderSignedInApp();
  navigateTo(href);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
