import type { Endpoint } from '@protocol/contract';
import { fetchHistoryRequest, pollHistoryRequest, reportHistoryRequest } from '@protocol/group-history';
import {
  acceptInvitationEndpoint,
  approveJoinRequestEndpoint,
  declineInvitationEndpoint,
  declineJoinRequestEndpoint,
  getInviteLinkEndpoint,
  inviteUserEndpoint,
  listInvitationsEndpoint,
  requestToJoinEndpoint,
  resetInviteLinkEndpoint,
  revokeInvitationEndpoint,
} from '@protocol/group-invitations';
import {
  banMemberEndpoint,
  createGroupEndpoint,
  deleteGroupEndpoint,
  deleteMemberMessagesEndpoint,
  discoverGroupsEndpoint,
  getGroupDetailsEndpoint,
  getGroupEndpoint,
  joinGroupEndpoint,
  leaveGroupEndpoint,
  listMessageReceiptsEndpoint,
  promoteMemberEndpoint,
  removeMemberEndpoint,
  unbanMemberEndpoint,
  updateGroupEndpoint,
} from '@protocol/groups';
import { HOUR_MS, MINUTE_MS, type RateLimitName } from '@protocol/limits';
import type { emptySchema } from '@protocol/primitives';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { createGroup } from './create-group';
import { leaveGroup, removeUserFromGroups } from './departures';
import { refreshLiveliness } from './directory';
import { discoverGroups } from './discover';
import { listMessageReceipts, loadGroupDetails } from './group-details';
import { deleteGroup, updateGroup } from './group-lifecycle';
import { loadGroupSummary, loadVisibleGroupSummary } from './group-summaries';
import {
  claimHistoryOffers,
  listAwaitedGroupIds,
  readHistoryPage,
  recordHistoryProgress,
} from './history-requests';
import {
  acceptInvitation,
  declineInvitation,
  inviteUser,
  listInvitations,
  revokeInvitation,
} from './invitations';
import {
  approveJoinRequest,
  declineJoinRequest,
  requestToJoin,
  resetInviteLink,
  resolveInviteCode,
} from './invite-links';
import { pruneGroupLogs } from './log-pruning';
import { joinGroup, promoteMember } from './membership';
import { banMember, deleteMemberMessages, removeMember, unbanMember } from './moderation';

const LIVELINESS_INTERVAL_MS = 5 * MINUTE_MS;
const PRUNING_INTERVAL_MS = HOUR_MS;

function registerQueries({ rest, database, rateLimiter }: ServerContext): void {
  rest.addRoute(discoverGroupsEndpoint, async (input, { userId }) => {
    await rateLimiter.consumePoints('search', userId);
    return discoverGroups(database, userId, input);
  });
  rest.addRoute(getGroupEndpoint, ({ groupId }, { userId }) =>
    loadVisibleGroupSummary(database, groupId, userId),
  );
  rest.addRoute(getInviteLinkEndpoint, async ({ code }, { userId }) =>
    loadGroupSummary(database, await resolveInviteCode(database, code), userId),
  );
  rest.addRoute(getGroupDetailsEndpoint, ({ groupId }, { userId }) =>
    loadGroupDetails(database, { groupId, actorId: userId }),
  );
  rest.addRoute(listMessageReceiptsEndpoint, ({ groupId, messageId }, { userId }) =>
    listMessageReceipts(database, { groupId, actorId: userId }, messageId),
  );
  rest.addRoute(listInvitationsEndpoint, (_input, { userId }) => listInvitations(database, userId));
}

function registerMutations({ rest, rateLimiter, runTransaction, hooks }: ServerContext): void {
  /** Runs `mutate` in a transaction, with the caller as the actor. */
  function addMutation<Input extends z.ZodObject>(
    endpoint: Endpoint<Input, typeof emptySchema>,
    mutate: (transaction: Transaction, action: z.output<Input> & { actorId: string }) => Promise<void>,
    rateLimitName?: RateLimitName,
  ): void {
    rest.addRoute(endpoint, async (input, { userId }) => {
      if (rateLimitName) await rateLimiter.consumePoints(rateLimitName, userId);
      await runTransaction((transaction) => mutate(transaction, { ...input, actorId: userId }));
      return {};
    });
  }

  rest.addRoute(createGroupEndpoint, async (input, { userId }) => {
    await rateLimiter.consumePoints('join', userId);
    await rateLimiter.consumePoints('invite', userId, input.inviteeIds.length);
    return {
      refusedInviteeIds: await runTransaction((transaction) =>
        createGroup(transaction, { ...input, actorId: userId }),
      ),
    };
  });
  addMutation(updateGroupEndpoint, updateGroup, 'publish');
  addMutation(deleteGroupEndpoint, (transaction, action) => deleteGroup(transaction, action, hooks));

  addMutation(joinGroupEndpoint, joinGroup, 'join');
  addMutation(leaveGroupEndpoint, (transaction, action) => leaveGroup(transaction, action, hooks));
  addMutation(promoteMemberEndpoint, promoteMember);
  addMutation(removeMemberEndpoint, removeMember);
  addMutation(banMemberEndpoint, banMember);
  addMutation(unbanMemberEndpoint, unbanMember);
  addMutation(deleteMemberMessagesEndpoint, deleteMemberMessages);

  addMutation(inviteUserEndpoint, inviteUser, 'invite');
  addMutation(revokeInvitationEndpoint, revokeInvitation);
  addMutation(acceptInvitationEndpoint, acceptInvitation, 'join');
  addMutation(declineInvitationEndpoint, declineInvitation);
  addMutation(resetInviteLinkEndpoint, resetInviteLink);
  addMutation(requestToJoinEndpoint, requestToJoin, 'join');
  addMutation(approveJoinRequestEndpoint, approveJoinRequest);
  addMutation(declineJoinRequestEndpoint, declineJoinRequest);
}

function registerHistory({ sockets, database, clock }: ServerContext): void {
  sockets.addHandler(pollHistoryRequest, async ({ heldRanges }, caller) => ({
    offers: await claimHistoryOffers(database, caller, heldRanges, clock.now()),
    awaitedGroupIds: await listAwaitedGroupIds(database, caller.deviceId),
  }));
  sockets.addHandler(fetchHistoryRequest, ({ groupId, afterSeq }, { deviceId }) =>
    readHistoryPage(database, { groupId, deviceId }, afterSeq),
  );
  sockets.addHandler(reportHistoryRequest, async ({ groupId, lastMissingSeq }, { deviceId }) => {
    await recordHistoryProgress(database, { groupId, deviceId }, lastMissingSeq);
    return {};
  });
}

export function registerGroups(context: ServerContext): void {
  const { database, jobs, hooks } = context;
  registerQueries(context);
  registerMutations(context);
  registerHistory(context);
  jobs.addJob('refreshGroupLiveliness', LIVELINESS_INTERVAL_MS, () => refreshLiveliness(database));
  jobs.addJob('pruneGroupLogs', PRUNING_INTERVAL_MS, () => pruneGroupLogs(database));
  hooks.accountDeletion.push((transaction, userId) => removeUserFromGroups(transaction, userId, hooks));
}
