import { join } from 'node:path';
import { discoverGroupsEndpoint } from '@protocol/groups';
import { expect } from 'vitest';
import { joinGroup } from '@/lib/groups/group-actions';
import { SAMPLE_GROUPS } from '../../dev/samples/sample-group-scripts';
import { seedSampleGroups } from '../../dev/samples/sample-groups';
import { startSampleMembers } from '../../dev/samples/sample-members';
import { waitForTexts } from '../support/test-groups';
import { test } from './fixtures';

test('seeding twice gives one copy of each sample group, with history for a newcomer', async ({
  server,
  alice,
  onTestFinished,
}) => {
  const members = await startSampleMembers(server.url, join(server.directory, 'members'));
  onTestFinished(() => Promise.all(Object.values(members).map((client) => client.close())));
  await seedSampleGroups(members);
  await seedSampleGroups(members);

  const { items } = await alice.client.rest.callEndpoint(discoverGroupsEndpoint, {});
  expect(items.map(({ name }) => name).sort()).toEqual(SAMPLE_GROUPS.map(({ name }) => name).sort());
  const [largestGroup] = SAMPLE_GROUPS;
  await joinGroup(alice.client, items[0].id);
  await waitForTexts(
    alice,
    items[0].id,
    largestGroup.lines.map(({ text }) => text),
  );
});
