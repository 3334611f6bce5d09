import { CONVERSATION_ERRORS, type MemberRole, type Roster } from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';

/** The roster of the `conversations` row of the enclosing query. */
export function buildRosterJson(): RawBuilder<Roster> {
  return sql<Roster>`json_build_object(
    'version', conversations.roster_version,
    'snapshotSeq', conversations.last_seq,
    'devices', (
      select coalesce(json_agg(json_build_object('id', devices.id, 'userId', devices.user_id, 'identity', identity)), '[]')
      from conversation_members roster_member
      join devices on devices.user_id = roster_member.user_id and devices.revoked_at is null
      where roster_member.conversation_id = conversations.id and roster_member.left_seq is null))`;
}

export async function loadRoster(database: Database, conversationId: string): Promise<Roster> {
  const { roster } = await database
    .selectFrom('conversations')
    .select(buildRosterJson().as('roster'))
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
  return roster;
}

export async function listMemberIds(database: Database, conversationId: string): Promise<string[]> {
  const members = await database
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('leftSeq', 'is', null)
    .execute();
  return members.map(({ userId }) => userId);
}

export interface Membership {
  role: MemberRole;
  /** The other person of a direct conversation; null in a group. */
  peerId: string | null;
}

export async function requireMembership(
  database: Database,
  conversationId: string,
  userId: string,
): Promise<Membership> {
  const row = await database
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['role', 'lowUserId', 'highUserId'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where('leftSeq', 'is', null)
    .executeTakeFirst();
  if (!row) throw new ApiError(CONVERSATION_ERRORS.notMember);
  return { role: row.role, peerId: row.lowUserId === userId ? row.highUserId : row.lowUserId };
}
