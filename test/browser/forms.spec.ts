import { getGroupEndpoint } from '@protocol/groups';
import { updateGroup } from '@/lib/groups/group-actions';
import { pressBrowserBack } from '../support/browser-controls';
import { DESKTOP_VIEWPORT, type BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { expect, test } from './fixtures';

async function typeNewGroup(user: BrowserUser) {
  await user.openTab('Groups');
  await user.getButton('Create group').click();
  await user.getField('Name').fill('Committee');
  await user.page.getByRole('radio', { name: 'Exclusive' }).click();
}

async function openGroupEditor(user: BrowserUser) {
  await user.getChatRow('Trail Runners').click();
  await user.getButton('Chat info').click();
  await user.getButton('Edit').click();
}

function pollGroup({ client }: TestDevice, groupId: string) {
  return expect.poll(() => client.rest.callEndpoint(getGroupEndpoint, { groupId }));
}

test('the sidebar leaves a changed form only after Discard', async ({ createUser }) => {
  const alice = await createUser('Alice', { viewport: DESKTOP_VIEWPORT });
  await typeNewGroup(alice);
  await alice.openTab('Feed');
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Name')).toHaveValue('Committee');

  await alice.openTab('Feed');
  await alice.confirmDialog('Discard');
  await expect(alice.getText('Follow people or join groups to fill your feed')).toBeVisible();
  await expect(alice.page.getByRole('dialog')).toHaveCount(0);
});

test("the browser's Back leaves a changed form only after Discard", async ({ createUser }) => {
  const alice = await createUser('Alice');
  await typeNewGroup(alice);
  await pressBrowserBack(alice);
  await alice.confirmDialog('Discard');
  await expect(alice.getText('No groups yet')).toBeVisible();
  await expect(alice.page).toHaveURL('/groups');
});

test('a save that fails after the form was left is reported', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await typeNewGroup(alice);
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
  await openGroupEditor(alice);
  await alice.getField('Name').fill('Fell Runners');
  await updateGroup(laptop.client, groupId, { sharesHistory: false });
  await alice.getButton('Save').click();
  await pollGroup(laptop, groupId).toMatchObject({ name: 'Fell Runners', sharesHistory: false });
});

test('a setting that is reverted after a failed save is saved', async ({ createUser, createDevice }) => {
  const laptop = await createDevice('Alice');
  const groupId = await createTestGroup(laptop, [], { sharesHistory: false });
  const alice = await createUser(laptop);
  await openGroupEditor(alice);
  await alice.page.getByRole('switch').click();
  alice.network.goOffline();
  await alice.getButton('Save').click();
  await expect(alice.page.getByRole('alert')).toBeVisible();
  // As if only the response had been lost.
  await updateGroup(laptop.client, groupId, { sharesHistory: true });

  alice.network.goOnline();
  await alice.page.getByRole('switch').click();
  await alice.getButton('Save').click();
  await pollGroup(laptop, groupId).toMatchObject({ sharesHistory: false });
});
