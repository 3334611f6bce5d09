import { randomUUID } from 'node:crypto';
import { getRosterEndpoint, groupTypeSchema, type GroupType } from '@protocol/conversations';
import { claimPrekeyBundlesEndpoint } from '@protocol/devices';
import { sendControlRequest, sendMessageRequest, setReactionRequest } from '@protocol/entries';
import * as invitations from '@protocol/group-invitations';
import * as groups from '@protocol/groups';
import { DEFAULT_RATE_LIMITS, HOUR_MS } from '@protocol/limits';
import { fetchLogRequest } from '@protocol/streams';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SocketConnection } from '@/lib/api/socket-connection';
import { createDeviceFactory, type TestDevice } from '../support/test-device';
import { addTestMember } from '../support/test-groups';
import { startTestServer, type TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const ROLES = ['owner', 'admin', 'member', 'invitee', 'requester', 'former', 'banned', 'stranger'] as const;
type Role = (typeof ROLES)[number];

const ADMINS: Role[] = ['owner', 'admin'];
const MEMBERS: Role[] = [...ADMINS, 'member'];
const UNBANNED = ROLES.filter((role) => role !== 'banned');
const UNLIMITED_RATE = { points: 1_000_000, durationMs: HOUR_MS };

let server: TestServer;
let closeDevices: () => Promise<unknown[]>;
/** `target` is a further ordinary member, on whom the actions are tried. */
const actors = {} as Record<Role | 'target', Actor>;

/** Calls the server directly, past the checks of the client. */
class Actor {
  readonly userId: string;
  readonly socket: SocketConnection;

  constructor(readonly device: TestDevice) {
    this.userId = device.userId;
    device.client.socket.disconnect();
    this.socket = new SocketConnection(server.url, device.client.rest.token, device.clock);
    this.socket.connect();
  }

  callEndpoint(endpoint, input) {
    return this.device.client.rest.callEndpoint(endpoint, input);
  }

  async sendEntry({ groupId, rosterVersion }, kind: string, targetId: string | null = null) {
    const header = { id: randomUUID(), conversationId: groupId, kind, targetId, blobIds: [] };
    await this.socket.sendRequest(kind === 'reaction' ? setReactionRequest : sendMessageRequest, {
      header,
      rosterVersion,
      ciphertext: 'AAAA',
    });
    return header.id;
  }
}

/** A group with one user in each role, and one message from `target`. */
async function createScenario(type: GroupType) {
  const { owner, admin, member, target, invitee, requester, former, banned } = actors;
  const { database } = server.context;
  const groupId = randomUUID();
  await owner.callEndpoint(groups.createGroupEndpoint, {
    groupId,
    type,
    name: 'Group',
    description: '',
    avatar: null,
    sharesHistory: true,
    inviteeIds: [invitee.userId],
  });
  for (const actor of [admin, member, target, former, banned]) await addTestMember(server, groupId, actor);
  await owner.callEndpoint(groups.promoteMemberEndpoint, { groupId, userId: admin.userId });
  await owner.callEndpoint(groups.banMemberEndpoint, { groupId, userId: banned.userId });
  await former.callEndpoint(groups.leaveGroupEndpoint, { groupId });
  const { inviteCode: code } = await owner.callEndpoint(groups.getGroupDetailsEndpoint, { groupId });
  if (code) await requester.callEndpoint(invitations.requestToJoinEndpoint, { code });
  const { rosterVersion } = await database
    .selectFrom('conversations')
    .select('rosterVersion')
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  return {
    groupId,
    code,
    rosterVersion,
    messageId: await target.sendEntry({ groupId, rosterVersion }, 'message'),
  };
}

interface Rule {
  perform(actor: Actor, scenario: Awaited<ReturnType<typeof createScenario>>): Promise<unknown>;
  /** By group type. The action does not exist in a type that is left out. */
  allowedRoles: Partial<Record<GroupType, readonly Role[]>>;
  refusalStatus?: number;
}

const allowInEveryType = (roles: readonly Role[]) => ({ public: roles, private: roles, exclusive: roles });

function callOnGroup(endpoint, subject?: keyof typeof actors): Rule['perform'] {
  return (actor, { groupId }) =>
    actor.callEndpoint(endpoint, { groupId, userId: subject && actors[subject].userId });
}

const RULES: Record<string, Rule> = {
  'REST: see the summary': {
    perform: callOnGroup(groups.getGroupEndpoint),
    allowedRoles: { ...allowInEveryType(MEMBERS), public: ROLES },
  },
  'REST: see the details': {
    perform: callOnGroup(groups.getGroupDetailsEndpoint),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  'REST: join': {
    perform: callOnGroup(groups.joinGroupEndpoint),
    allowedRoles: { ...allowInEveryType(MEMBERS), public: UNBANNED },
  },
  'REST: leave': { perform: callOnGroup(groups.leaveGroupEndpoint), allowedRoles: allowInEveryType(ROLES) },
  'REST: edit': {
    perform: (actor, { groupId }) =>
      actor.callEndpoint(groups.updateGroupEndpoint, { groupId, name: 'Renamed', sharesHistory: false }),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: delete the group': {
    perform: callOnGroup(groups.deleteGroupEndpoint),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: promote': {
    perform: callOnGroup(groups.promoteMemberEndpoint, 'target'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: remove a member': {
    perform: callOnGroup(groups.removeMemberEndpoint, 'target'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: remove the owner': {
    perform: callOnGroup(groups.removeMemberEndpoint, 'owner'),
    allowedRoles: allowInEveryType([]),
  },
  'REST: ban a member': {
    perform: callOnGroup(groups.banMemberEndpoint, 'target'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: ban the owner': {
    perform: callOnGroup(groups.banMemberEndpoint, 'owner'),
    allowedRoles: allowInEveryType([]),
  },
  'REST: unban': {
    perform: callOnGroup(groups.unbanMemberEndpoint, 'banned'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  "REST: delete all of a member's messages": {
    perform: callOnGroup(groups.deleteMemberMessagesEndpoint, 'target'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: invite': {
    perform: callOnGroup(invitations.inviteUserEndpoint, 'stranger'),
    allowedRoles: { ...allowInEveryType(MEMBERS), exclusive: ADMINS },
  },
  "REST: revoke the owner's invitation": {
    perform: callOnGroup(invitations.revokeInvitationEndpoint, 'invitee'),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'REST: accept an invitation': {
    perform: callOnGroup(invitations.acceptInvitationEndpoint),
    allowedRoles: allowInEveryType([...MEMBERS, 'invitee']),
    refusalStatus: 404,
  },
  'REST: decline an invitation': {
    perform: callOnGroup(invitations.declineInvitationEndpoint),
    allowedRoles: allowInEveryType(ROLES),
  },
  'REST: reset the invite link': {
    perform: callOnGroup(invitations.resetInviteLinkEndpoint),
    allowedRoles: { ...allowInEveryType(ADMINS), public: [] },
  },
  'REST: open the invite link': {
    perform: (actor, { code }) => actor.callEndpoint(invitations.getInviteLinkEndpoint, { code }),
    allowedRoles: { private: ROLES, exclusive: ROLES },
  },
  'REST: ask to join': {
    perform: (actor, { code }) => actor.callEndpoint(invitations.requestToJoinEndpoint, { code }),
    allowedRoles: { private: UNBANNED, exclusive: UNBANNED },
  },
  'REST: approve a join request': {
    perform: callOnGroup(invitations.approveJoinRequestEndpoint, 'requester'),
    allowedRoles: { private: ADMINS, exclusive: ADMINS },
  },
  'REST: decline a join request': {
    perform: callOnGroup(invitations.declineJoinRequestEndpoint, 'requester'),
    allowedRoles: { private: ADMINS, exclusive: ADMINS },
  },
  "REST: see who read someone else's message": {
    perform: (actor, { groupId, messageId }) =>
      actor.callEndpoint(groups.listMessageReceiptsEndpoint, { groupId, messageId }),
    allowedRoles: allowInEveryType([]),
  },
  'REST: fetch the roster': {
    perform: (actor, { groupId }) => actor.callEndpoint(getRosterEndpoint, { conversationId: groupId }),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  'REST: claim prekeys': {
    perform: (actor, { groupId }) =>
      actor.callEndpoint(claimPrekeyBundlesEndpoint, {
        conversationId: groupId,
        deviceIds: [actors.target.device.deviceId],
      }),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  'socket: send a message': {
    perform: (actor, scenario) => actor.sendEntry(scenario, 'message'),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  'socket: react': {
    perform: (actor, scenario) => actor.sendEntry(scenario, 'reaction', scenario.messageId),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  "socket: edit someone else's message": {
    perform: (actor, scenario) => actor.sendEntry(scenario, 'edit', scenario.messageId),
    allowedRoles: allowInEveryType([]),
  },
  "socket: delete someone else's message": {
    perform: (actor, scenario) => actor.sendEntry(scenario, 'delete', scenario.messageId),
    allowedRoles: allowInEveryType(ADMINS),
  },
  'socket: send keys': {
    perform: (actor, { groupId }) =>
      actor.socket.sendRequest(sendControlRequest, {
        header: { id: randomUUID(), kind: 'control', scope: 'group', conversationId: groupId, callId: null },
        envelopes: [],
      }),
    allowedRoles: allowInEveryType(MEMBERS),
  },
  'socket: read the own range of the log': {
    perform: (actor, { groupId }) =>
      actor.socket.sendRequest(fetchLogRequest, { conversationId: groupId, afterSeq: 0 }),
    allowedRoles: allowInEveryType([...MEMBERS, 'former', 'banned']),
  },
};

beforeAll(async () => {
  server = await startTestServer({
    rateLimits: Object.fromEntries(Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, UNLIMITED_RATE])),
  });
  const factory = createDeviceFactory(server);
  closeDevices = factory.closeDevices;
  for (const name of [...ROLES, 'target']) actors[name] = new Actor(await factory.createDevice(name));
  await waitUntil(
    () => Object.values(actors).every(({ socket }) => socket.isOnline),
    'the sockets to connect',
  );
});

afterAll(async () => {
  for (const { socket } of Object.values(actors)) socket.disconnect();
  await closeDevices();
  await server.close();
});

describe.each(groupTypeSchema.options)('in a group of type %s', (type) => {
  test.each(Object.entries(RULES).filter(([, rule]) => type in rule.allowedRoles))(
    '%s',
    async (_name, { perform, allowedRoles, refusalStatus = 403 }) => {
      const getStatus = (role: Role, scenario) =>
        perform(actors[role], scenario).then(
          () => 200,
          (error) => error.status,
        );
      const refusedRoles = ROLES.filter((role) => !allowedRoles[type].includes(role));

      // A refusal changes nothing, so the refused roles share one group.
      const sharedScenario = await createScenario(type);
      for (const role of refusedRoles)
        expect(await getStatus(role, sharedScenario), role).toBe(refusalStatus);
      for (const role of allowedRoles[type])
        expect(await getStatus(role, await createScenario(type)), role).toBe(200);
    },
  );

  test.each(MEMBERS)('the details hold only what the role %s may see', async (role) => {
    const { groupId, code } = await createScenario(type);
    const details = await actors[role].callEndpoint(groups.getGroupDetailsEndpoint, { groupId });
    const isAdmin = ADMINS.includes(role);

    expect(details.inviteCode).toBe(type === 'private' || (type === 'exclusive' && isAdmin) ? code : null);
    expect(details.invitees).toHaveLength(isAdmin ? 1 : 0);
    expect(details.bannedUsers).toHaveLength(isAdmin ? 1 : 0);
    expect(details.joinRequesters).toHaveLength(isAdmin && type !== 'public' ? 1 : 0);
  });
});
