import { expect } from 'vitest';
import { leaveGroup } from '@/lib/groups/group-actions';
import { createTestGroup } from '../support/test-groups';
import { test } from './fixtures';

test.for(['public', 'private', 'exclusive'] as const)(
  'members of a %s group read each other',
  async (type, { alice, bob }) => {
    const groupId = await createTestGroup(alice, [bob], { type });
    await alice.sendText(groupId, 'one');
    await bob.sendText(groupId, 'two');
    await Promise.all([alice.synchronize(), bob.synchronize()]);

    expect(await alice.listTexts(groupId)).toEqual(['one', 'two']);
    expect(await bob.listTexts(groupId)).toEqual(['one', 'two']);
    await leaveGroup(bob.client, groupId);
    await leaveGroup(alice.client, groupId);
  },
);
