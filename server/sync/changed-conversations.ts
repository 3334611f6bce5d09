import type { Conversation, ConversationSnapshot, GroupConversation, Roster } from '@protocol/conversations';
import type { Profile } from '@protocol/users';
import { sql, type Selectable } from 'kysely';
import { buildRosterJson } from '../conversations/rosters';
import type { Database, DatabaseSchema } from '../database/schema';
import { buildProfileJson } from '../users/profiles';

interface ConversationRow extends Selectable<DatabaseSchema['conversationMembers']> {
  lastSeq: number;
  rosterVersion: number;
  othersDeliveredSeq: number;
  othersReadSeq: number;
  subject: { kind: 'direct'; peer: Profile } | Pick<GroupConversation, 'kind' | 'group'>;
  roster: Roster | null;
}

// A restore advances last_seq even in a conversation without entries. offset 0 keeps the planner from hashing all entries.
const IS_EMPTY_DIRECT_CHAT = sql`(conversations.kind = 'direct' and conversations.last_message_at is null
  and not exists (select from entries where conversation_id = conversations.id offset 0))`;

function toConversation(row: ConversationRow): Conversation {
  // A former member learns nothing about the entries after their leaving.
  const lastSeq = row.leftSeq ?? row.lastSeq;
  return {
    ...row.subject,
    id: row.conversationId,
    lastSeq,
    rosterVersion: row.rosterVersion,
    isMember: row.leftSeq === null,
    role: row.role,
    joinedSeq: row.joinedSeq,
    joinedAt: row.joinedAt.getTime(),
    pinnedAt: row.pinnedAt?.getTime() ?? null,
    isArchived: row.isArchived,
    mutedUntil: row.mutedUntil?.getTime() ?? null,
    clearedSeq: row.clearedSeq,
    readSeq: row.readSeq,
    othersDeliveredSeq: Math.min(row.othersDeliveredSeq, lastSeq),
    othersReadSeq: Math.min(row.othersReadSeq, lastSeq),
  };
}

/** The user's conversations with a row written by transaction `sinceXid` or a later one. */
export async function loadChangedConversations(
  database: Database,
  userId: string,
  sinceXid: string,
): Promise<ConversationSnapshot[]> {
  const { rows } = await sql<ConversationRow>`
    select member.*, conversations.roster_version,
      case when ${IS_EMPTY_DIRECT_CHAT} then 0 else conversations.last_seq end as last_seq,
      coalesce(others.delivered_seq, 0) as others_delivered_seq,
      coalesce(others.read_seq, 0) as others_read_seq,
      case conversations.kind
        when 'direct' then json_build_object('kind', 'direct', 'peer', ${buildProfileJson('peer', userId)})
        else json_build_object('kind', 'group', 'group', jsonb_build_object(
          'name', groups.name, 'type', groups.type, 'memberCount', groups.member_count,
          'avatar', case when member.left_seq is null then groups.avatar end,
          'sharesHistory', groups.shares_history, 'isDeleted', groups.deleted_at is not null
        ) || coalesce(case when groups.deleted_at is null then former_group else former_group - 'memberCount' end, '{}'))
      end as subject,
      case when conversations.kind = 'direct' then ${buildRosterJson()} end as roster
    from conversation_members member
    join conversations on conversations.id = member.conversation_id
    left join groups on groups.id = conversations.id
    left join users peer on peer.id = case when low_user_id = member.user_id then high_user_id else low_user_id end
    cross join lateral (
      select min(delivered_seq) as delivered_seq, min(read_seq) as read_seq, bool_or(changed_xid >= ${sinceXid}) as has_changed
      from conversation_members other
      where other.conversation_id = member.conversation_id and other.user_id <> member.user_id and other.left_seq is null
    ) others
    where member.user_id = ${userId}
      and (member.has_opened or not ${IS_EMPTY_DIRECT_CHAT})
      and (member.changed_xid >= ${sinceXid} or (member.left_seq is null and (
        others.has_changed or conversations.changed_xid >= ${sinceXid}
        or groups.changed_xid >= ${sinceXid} or peer.changed_xid >= ${sinceXid})))`.execute(database);
  return rows.map((row) => ({ conversation: toConversation(row), roster: row.roster }));
}
