import { readFileSync } from 'node:fs';
import { runInThisContext } from 'node:vm';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { openBrowserAsync } from 'expo-web-browser';
import { getReactionOfUser } from '@/lib/reactions/reactions';
import { TestSite } from '../support/test-site';
import {
  createDevice,
  findListText,
  fireEvent,
  navigateTo,
  PRESS_EVENT,
  pressControl,
  pressListText,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

// Loaded without Node's Buffer, as on Hermes. With it, the library assumes that TextDecoder supports every encoding.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  let encoding;
  globalThis.Buffer = undefined;
  jest.isolateModules(() => (encoding = jest.requireActual('@exodus/bytes/encoding.js')));
  globalThis.Buffer = nodeBuffer;
  return encoding;
});

let site: TestSite;
beforeAll(async () => {
  site = await TestSite.start();
  // Node's fetch in place of Expo's, which needs native code.
  globalThis.fetch = runInThisContext('fetch');
});
afterAll(() => site.close());

async function openChatWithMessage(text: string) {
  const bob = await createDevice('Bob');
  const alice = await renderSignedInApp();
  const chatId = await bob.openChatWith(alice);
  const messageId = await bob.sendText(chatId, text);
  await pressListText('Bob');
  await screen.findByLabelText('Message');
  return { alice, bob, chatId, messageId };
}

async function openMessageMenu(text: RegExp) {
  fireEvent(await findListText(text), 'longPress', PRESS_EVENT);
}

test('a typed link gets a card that is sent with it', async () => {
  await openChatWithMessage('Where to?');
  fireEvent.changeText(screen.getByLabelText('Message'), site.addPage('/lake', { title: 'Lake Loop' }));
  await screen.findByText('Lake Loop');
  await pressControl('Send');
  expect(await screen.findByRole('link', { name: /Lake Loop/ })).toBeOnTheScreen();
});

test('a Shift JIS page is decoded', async () => {
  await openChatWithMessage('Where to?');
  const url = site.addResource('/weather', 'text/html', readFileSync('test/fixtures/pages/shift_jis.html'));
  fireEvent.changeText(screen.getByLabelText('Message'), url);
  expect(await screen.findByText('明日の天気')).toBeOnTheScreen();
});

test('a link with an accented host opens in the system browser', async () => {
  await openChatWithMessage('see https://bücher.example.org/größe.');
  // Not fireEvent: the message list ignores touches until its initial scroll has finished.
  (await findListText('https://bücher.example.org/größe')).props.onPress();
  expect(openBrowserAsync).toHaveBeenCalledWith('https://xn--bcher-kva.example.org/gr%C3%B6%C3%9Fe');
});

test('the forward picker sends a message and a comment', async () => {
  const { bob, chatId } = await openChatWithMessage('I quit');
  await openMessageMenu(/^I quit/);
  await pressControl('Forward', 'menuitem');
  await findListText('Recent');
  await pressControl(/Bob/, 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'really?');
  await pressControl('Send');
  await waitFor(async () => expect(await bob.listTexts(chatId)).toEqual(['I quit', 'I quit', 'really?']));
});

test('the emoji picker sets a reaction', async () => {
  const { alice, bob, messageId } = await openChatWithMessage('I quit');
  await openMessageMenu(/^I quit/);
  await pressControl('More reactions');
  fireEvent.changeText(await screen.findByLabelText('Search emoji'), 'fox');
  await pressListText('🦊');
  await waitFor(async () =>
    expect(getReactionOfUser(await bob.getMessage(messageId), alice.userId)).toBe('🦊'),
  );
});

test('the reaction chips open the list of who reacted', async () => {
  await openChatWithMessage('I quit');
  await openMessageMenu(/^I quit/);
  await pressControl('React with 👍');
  await pressControl('Reactions: 👍 1');
  expect(await screen.findByText('Remove my reaction')).toBeOnTheScreen();
});

test('Privacy offers no relay on a phone', async () => {
  await renderSignedInApp();
  navigateTo('/settings/privacy');
  expect(await screen.findByRole('switch', { name: 'Link previews' })).toBeChecked();
  expect(screen.queryByText('Load previews without asking')).toBeNull();
});
