import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { removeMemberEndpoint, type NewGroup } from '@protocol/groups';
import { acceptInvitation, createGroup, joinGroup } from '@/lib/groups/group-actions';
import { lockGroup } from '../../server/groups/group-access';
import { admitMember } from '../../server/groups/membership';
import type { TestDevice } from './test-device';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Creates a group, public by default, that `members` have joined. Resolves to its id once all have caught up. */
export async function createTestGroup(
  owner: TestDevice,
  members: TestDevice[] = [],
  settings: Partial<NewGroup> = {},
) {
  const { groupId = randomUUID(), type = 'public' } = settings;
  await createGroup(owner.client, {
    name: 'Trail Runners',
    description: '',
    avatar: null,
    sharesHistory: true,
    inviteeIds: type === 'public' ? [] : members.map(({ userId }) => userId),
    ...settings,
    groupId,
    type,
  });
  const enterGroup = type === 'public' ? joinGroup : acceptInvitation;
  for (const member of members) await enterGroup(member.client, groupId);
  await Promise.all([owner, ...members].map((device) => device.synchronize()));
  return groupId;
}

/** Admits a user on the server's side, to a group of any type. It suits browser users. */
export function addTestMember(server: TestServer, groupId: string, { userId }: { userId: string }) {
  return server.context.runTransaction(async (transaction) => {
    await lockGroup(transaction.database, groupId, userId);
    await admitMember(transaction, groupId, userId);
  });
}

export function removeTestMember(admin: TestDevice, groupId: string, { userId }: { userId: string }) {
  return admin.client.rest.callEndpoint(removeMemberEndpoint, { groupId, userId });
}

/** Rejects with the difference unless the device comes to show exactly `expectedTexts`. */
export async function waitForTexts(device: TestDevice, groupId: string, expectedTexts: string[]) {
  await waitUntil(
    async () => isDeepStrictEqual(await device.listTexts(groupId), expectedTexts),
    'the expected texts',
  ).catch(async () => deepStrictEqual(await device.listTexts(groupId), expectedTexts));
}

/** Resolves once the server knows that the device has stored the whole log. */
export function waitForLogCursor(server: TestServer, { deviceId }: TestDevice, groupId: string) {
  const query = server.context.database
    .selectFrom('logGrants')
    .innerJoin('conversations', 'id', 'conversationId')
    .select('deviceId')
    .where((where) => where.and({ deviceId, conversationId: groupId }))
    .whereRef('cursorSeq', '=', 'lastSeq');
  return waitUntil(() => query.executeTakeFirst(), 'the log cursor to be reported');
}
