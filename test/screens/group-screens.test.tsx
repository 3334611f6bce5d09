import { expect, jest, test } from '@jest/globals';
import { getGroupDetailsEndpoint } from '@protocol/groups';
import { Share } from 'react-native';
import { createTestIdentity } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import {
  createDevice,
  findListText,
  fireEvent,
  navigateTo,
  pressControl,
  pressListText,
  renderSignedInApp,
  screen,
} from './phone-app';

test('joining from Discover shows the history', async () => {
  const ivo = await createDevice('Ivo');
  // The server is shared between test files, so the name must be unique.
  const name = createTestIdentity('Runners').handle;
  await ivo.sendText(await createTestGroup(ivo, [], { name }), 'Route is up');
  await renderSignedInApp();
  await pressControl('Groups', 'tab');
  await pressControl('Discover', 'tab');
  fireEvent.changeText(await screen.findByLabelText('Search public groups'), name);
  await pressListText(name);
  await screen.findByText('Who can read you');
  await pressControl('Join');

  expect(await findListText('You joined')).toBeOnTheScreen();
  expect(await findListText(/^Route is up/)).toBeOnTheScreen();
});

test('a group is created and renamed', async () => {
  await renderSignedInApp();
  navigateTo('/group/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Committee');
  await pressControl('Create');
  await pressControl('Chat info');
  await pressControl('Edit');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Board');
  await pressControl('Save');

  expect(await screen.findByText('Owner')).toBeOnTheScreen();
  expect(screen.getByText('Board')).toBeOnTheScreen();
});

test('an invitation is accepted', async () => {
  const ivo = await createDevice('Ivo');
  const { userId } = await renderSignedInApp();
  await createTestGroup(ivo, [], { type: 'private', inviteeIds: [userId] });
  navigateTo('/invitations');
  await pressControl('Accept');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an invite link files a request', async () => {
  const ivo = await createDevice('Ivo');
  const groupId = await createTestGroup(ivo, [], { type: 'exclusive' });
  const { inviteCode } = await ivo.client.rest.callEndpoint(getGroupDetailsEndpoint, { groupId });
  await renderSignedInApp();
  navigateTo(`/invite/${inviteCode}`);
  await pressControl('Ask to join');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test("a group's link goes to the system share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const groupId = await createTestGroup(await createDevice('Ivo'));
  const { client } = await renderSignedInApp();
  navigateTo(`/group/${groupId}`);
  await pressControl('Share link');

  expect(share).toHaveBeenCalledWith({ message: `${client.rest.serverUrl}/group/${groupId}` });
});
