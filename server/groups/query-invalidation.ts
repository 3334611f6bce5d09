import { getInviteLinkEndpoint, listInvitationsEndpoint } from '@protocol/group-invitations';
import { getGroupDetailsEndpoint, getGroupEndpoint } from '@protocol/groups';
import type { Transaction } from '../database/transaction';
import { getGroupRoom, getUserRoom } from '../infrastructure/realtime';

/** `affectedUserIds` are the users whose membership, ban, invitation or join request changed. */
export function invalidateGroupQueries(
  { afterCommit }: Transaction,
  groupId: string,
  affectedUserIds: string[] = [],
): void {
  afterCommit((realtime) => {
    realtime.invalidateQueries(getGroupRoom(groupId), [getGroupDetailsEndpoint]);
    realtime.invalidateQueries(affectedUserIds.map(getUserRoom), [
      getGroupEndpoint,
      getInviteLinkEndpoint,
      listInvitationsEndpoint,
    ]);
  });
}
