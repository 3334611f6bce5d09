import { getGroupEndpoint } from '@protocol/groups';
import { updateGroup } from '@/lib/groups/group-actions';
import { DESKTOP_VIEWPORT } from '../support/browser-user';
import { createTestGroup } from '../support/test-groups';
import { expect, test } from './fixtures';

test('the sidebar leaves a changed form only after Discard', async ({ createUser }) => {
  const alice = await createUser('Alice', { viewport: DESKTOP_VIEWPORT });
  await alice.openTab('Groups');
  await alice.getButton('Create group').click();
  await alice.getField('Name').fill('Committee');

  await alice.openTab('Feed');
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Name')).toHaveValue('Committee');
  await alice.openTab('Feed');
  await alice.confirmDialog('Discard');
  await expect(alice.getText('Follow people or join groups to fill your feed')).toBeVisible();
  await expect(alice.page.getByRole('dialog')).toHaveCount(0);
});

test('a save that fails after the form was left is reported', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Groups');
  await alice.getButton('Create group').click();
  await alice.getField('Name').fill('Committee');
  alice.network.holdRequests();
  await alice.getButton('Create').click();
  await alice.getButton('Back').click();
  alice.network.goOffline();
  await expect(alice.getText(/^The group wasn't saved/)).toBeVisible();
});

test('renaming a group keeps a setting that another device has changed meanwhile', async ({
  createUser,
  createDevice,
}) => {
  const laptop = await createDevice('Alice');
  const groupId = await createTestGroup(laptop);
  const alice = await createUser(laptop);
  await alice.getChatRow('Trail Runners').click();
  await alice.getButton('Chat info').click();
  await alice.getButton('Edit').click();
  await alice.getField('Name').fill('Fell Runners');
  await updateGroup(laptop.client, groupId, { sharesHistory: false });
  await alice.getButton('Save').click();
  await expect
    .poll(() => laptop.client.rest.callEndpoint(getGroupEndpoint, { groupId }))
    .toMatchObject({ name: 'Fell Runners', sharesHistory: false });
});
