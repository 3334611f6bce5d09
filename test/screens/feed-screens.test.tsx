import { expect, jest, test } from '@jest/globals';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { followUser, publishTestPost, setPrivacySettings } from '../support/test-posts';
import {
  createDevice,
  findListText,
  fireEvent,
  navigateTo,
  pressControl,
  renderSignedInApp,
  screen,
} from './phone-app';

test('a published post appears in the feed', async () => {
  await renderSignedInApp();
  await pressControl('Feed', 'tab');
  await findListText('Follow people or join groups to fill your feed');
  await pressControl('New post');
  fireEvent.changeText(await screen.findByLabelText('Text'), 'The ferns are out');
  await pressControl('Publish');
  expect(await findListText('The ferns are out')).toBeOnTheScreen();
});

test('a comment appears under its post', async () => {
  const postId = await publishTestPost(await createDevice('Bob'));
  await renderSignedInApp();
  navigateTo(`/post/${postId}`);
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Count me in');
  await pressControl('Send');
  expect(await findListText('Count me in')).toBeOnTheScreen();
});

test('a profile lists its posts and can be followed', async () => {
  const bob = await createDevice('Bob');
  await publishTestPost(bob, { text: 'hello' });
  await renderSignedInApp();
  navigateTo(`/user/${bob.userId}`);
  await findListText('hello');
  await pressControl('Follow');
  expect(await screen.findByText('Unfollow')).toBeOnTheScreen();
});

test('a tap moves to the next story', async () => {
  const bob = await createDevice('Bob');
  for (const text of ['first', 'second']) await publishTestPost(bob, { kind: 'story', text });
  await renderSignedInApp();
  navigateTo(`/story/${bob.userId}`);
  await pressControl('Pause');
  await pressControl('Next story');
  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('Followers lists a follower', async () => {
  await followUser(await createDevice('Bob'), await renderSignedInApp());
  navigateTo('/settings/followers');
  expect(await screen.findByLabelText('Remove Bob')).toBeOnTheScreen();
});

test('Find contacts lists a member from the address book', async () => {
  const bob = await createDevice('Bob');
  await setPrivacySettings(bob, { isDiscoverableByEmail: true });
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { id: '1', emails: [] },
    { id: '2', emails: [{ id: '3' }, { id: '4', address: `${bob.identity.handle}@Example.org` }] },
  ]);
  await renderSignedInApp();
  await pressControl('New chat');
  await pressControl('Find contacts');
  expect(await screen.findByText('Bob')).toBeOnTheScreen();
});

test('a refused contacts permission is explained, and handle search still works', async () => {
  const bob = await createDevice('Bob');
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
  await renderSignedInApp();
  await pressControl('New chat');
  await pressControl('Find contacts');
  await screen.findByText(/can't find people you know/);
  await pressControl('Not now');
  fireEvent.changeText(await screen.findByLabelText('Search by handle'), bob.identity.handle);
  expect(await screen.findByText('Bob')).toBeOnTheScreen();
});
