import { getPrivacySettingsEndpoint } from '@protocol/privacy';
import { followUser, publishTestPost, setPrivacySettings } from '../support/test-posts';
import { auditScreen } from './audit-screen';
import { getPost, openProfileByHandle } from './feed-actions';
import { expect, test } from './fixtures';

test('each privacy control saves its setting', async ({ createUser, createDevice }) => {
  const alice = await createUser('Alice');
  await alice.page.goto('/settings/privacy');
  for (const [groupName, optionName] of [
    ['Profile visibility', 'Followers'],
    ['Who can message me', 'Contacts and followers'],
    ['Who can call me', 'Nobody'],
  ]) {
    await alice.page
      .getByRole('radiogroup', { name: groupName })
      .getByRole('radio', { name: optionName })
      .click();
  }
  await alice.page.getByRole('switch', { name: 'Show last seen' }).click();
  await alice.page.getByRole('switch', { name: 'Find me by email' }).click();

  const { client } = await createDevice(alice);
  await expect
    .poll(() => client.rest.callEndpoint(getPrivacySettingsEndpoint, {}))
    .toEqual({
      profileVisibility: 'followers',
      messagePolicy: 'contacts',
      callPolicy: 'nobody',
      isLastSeenVisible: true,
      isDiscoverableByEmail: true,
    });
  await auditScreen(alice.page, 'privacy-changed');
});

test('a setting takes no further input while it is being saved', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.page.goto('/settings/privacy');
  const lastSeenSwitch = alice.page.getByRole('switch', { name: 'Show last seen' });
  await expect(lastSeenSwitch).toBeVisible();
  alice.network.holdRequests();
  await lastSeenSwitch.click();
  await expect(lastSeenSwitch).toBeDisabled();

  alice.network.goOnline();
  await expect(lastSeenSwitch).toBeChecked();
});

test('a restricted profile hides its posts and its message button', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await publishTestPost(bob);
  await setPrivacySettings(bob, { profileVisibility: 'followers', messagePolicy: 'contacts' });
  await openProfileByHandle(alice, bob);
  await alice.getButton('Follow').click();
  await expect(alice.getButton('Cancel request')).toBeVisible();
  await expect(alice.getText('This profile is private')).toBeVisible();
  await expect(alice.getButton('Message')).toBeHidden();
  await auditScreen(alice.page, 'profile-private');
});

test('a follow request is accepted, and the follower removed', async ({ createUser, createDevice }) => {
  const [alice, bob, carol] = await Promise.all([
    createUser('Alice'),
    createDevice('Bob'),
    createDevice('Carol'),
  ]);
  await setPrivacySettings(await createDevice(alice), { profileVisibility: 'followers' });
  await followUser(bob, alice);
  await followUser(carol, alice);
  await alice.page.goto('/feed');
  await alice.getButton(/Follow requests/).click();
  await alice.getButton('Accept Bob').click();
  await expect(alice.getButton('Remove Bob')).toBeVisible();
  await auditScreen(alice.page, 'followers');

  await alice.getButton('Remove Bob').click();
  await alice.confirmDialog('Remove');
  await expect(alice.getText('No followers yet')).toBeVisible();
});

test('blocking from a profile hides its posts', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await publishTestPost(bob, { text: 'hello' });
  await openProfileByHandle(alice, bob);
  await expect(getPost(alice, 'hello')).toBeVisible();
  await alice.getButton('Profile options').click();
  await alice.chooseMenuItem('Block');
  await alice.confirmDialog('Block');
  await expect(alice.getText('You blocked Bob')).toBeVisible();
  await expect(getPost(alice, 'hello')).toBeHidden();
});

test('the chat header shows last seen where it is allowed', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await setPrivacySettings(bob, { isLastSeenVisible: true });
  await openProfileByHandle(alice, bob);
  await alice.getButton('Message').click();
  await expect(alice.getText('online')).toBeVisible();
  bob.goOffline();
  await alice.page.reload();
  await expect(alice.getText(/^last seen /)).toBeVisible();
});

test('in a browser, handle search still works after Find contacts', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await alice.getButton('New chat').click();
  await alice.getButton('Find contacts').click();
  await expect(alice.getText("A browser can't read your contacts")).toBeVisible();
  await auditScreen(alice.page, 'find-contacts');
  await alice.getField('Search by handle').fill(bob.identity.handle);
  await expect(alice.getButton(/Bob/)).toBeVisible();
});
