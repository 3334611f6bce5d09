import { ApiError } from '@protocol/errors';
import { acceptInvitationEndpoint } from '@protocol/group-invitations';
import {
  createGroupEndpoint,
  deleteGroupEndpoint,
  joinGroupEndpoint,
  leaveGroupEndpoint,
  updateGroupEndpoint,
  type GroupSettings,
  type NewGroup,
} from '@protocol/groups';
import type { Client } from '../client/client';
import { listRecipientDeviceIds, loadRoster } from '../conversations/rosters';
import { conversations } from '../conversations/stored-conversations';

// Each action is idempotent, and resolves once the local conversation shows its result.

/** Does the handshakes that the first message needs while the user is still reading or typing. */
async function prepareSessions(client: Client, groupId: string): Promise<void> {
  const conversation = await client.store.getRecord(conversations, groupId);
  if (!conversation) return;
  try {
    const roster = await loadRoster(client, conversation);
    await client.pairwise.establishSessions(groupId, listRecipientDeviceIds(client, roster));
  } catch (error) {
    // The first send repeats these requests, and shows their failure.
    if (!(error instanceof ApiError)) throw error;
  }
}

async function completeJoin(client: Client, groupId: string): Promise<void> {
  await client.inbox.refreshState();
  client.runInBackground(prepareSessions(client, groupId));
}

/** Resolves to the ids of the invitees who do not accept invitations from this user. */
export async function createGroup(client: Client, group: NewGroup): Promise<string[]> {
  if (group.avatar) await client.blobs.uploadBlobs([group.avatar.blobId]);
  const { refusedInviteeIds } = await client.rest.callEndpoint(createGroupEndpoint, group);
  await client.inbox.refreshState();
  return refusedInviteeIds;
}

export async function updateGroup(
  client: Client,
  groupId: string,
  changes: Partial<GroupSettings>,
): Promise<void> {
  if (changes.avatar) await client.blobs.uploadBlobs([changes.avatar.blobId]);
  await client.rest.callEndpoint(updateGroupEndpoint, { ...changes, groupId });
  await client.inbox.refreshState();
}

export async function deleteGroup(client: Client, groupId: string): Promise<void> {
  await client.rest.callEndpoint(deleteGroupEndpoint, { groupId });
  await client.inbox.refreshState();
}

export async function joinGroup(client: Client, groupId: string): Promise<void> {
  await client.rest.callEndpoint(joinGroupEndpoint, { groupId });
  await completeJoin(client, groupId);
}

export async function acceptInvitation(client: Client, groupId: string): Promise<void> {
  await client.rest.callEndpoint(acceptInvitationEndpoint, { groupId });
  await completeJoin(client, groupId);
}

export async function leaveGroup(client: Client, groupId: string): Promise<void> {
  await client.rest.callEndpoint(leaveGroupEndpoint, { groupId });
  await client.inbox.refreshState();
}
