import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS, type GroupSummary } from '@protocol/groups';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';

/** Evaluates to null for an unknown or deleted group. */
export function buildGroupSummaryJson(
  groupId: string | Expression<string>,
  viewerId: string,
): RawBuilder<GroupSummary> {
  return sql<GroupSummary>`(
    select json_build_object(
      'id', groups.id, 'name', name, 'description', description, 'type', type, 'avatar', groups.avatar,
      'memberCount', member_count, 'sharesHistory', shares_history,
      'lastMessageAt', (extract(epoch from last_message_at) * 1000)::bigint,
      'viewerStatus', case
        when exists (
          select from conversation_members where conversation_id = groups.id and user_id = ${viewerId} and left_seq is null
        ) then 'member'
        when exists (select from group_bans where group_id = groups.id and user_id = ${viewerId}) then 'banned'
        when exists (select from group_join_requests where group_id = groups.id and user_id = ${viewerId}) then 'requested'
        else 'none'
      end)
    from groups join conversations on conversations.id = groups.id
    where groups.id = ${groupId} and groups.deleted_at is null)`;
}

/** The caller has checked that `viewerId` may see the group. */
export async function loadGroupSummary(
  database: Database,
  groupId: string,
  viewerId: string,
): Promise<GroupSummary> {
  const row = await database
    .selectNoFrom(buildGroupSummaryJson(groupId, viewerId).as('summary'))
    .executeTakeFirst();
  if (!row?.summary) throw new ApiError(GROUP_ERRORS.groupNotFound);
  return row.summary;
}

/** Anyone sees a public group; only its members see another type. */
export async function loadVisibleGroupSummary(
  database: Database,
  groupId: string,
  viewerId: string,
): Promise<GroupSummary> {
  const summary = await loadGroupSummary(database, groupId, viewerId);
  if (summary.type !== 'public' && summary.viewerStatus !== 'member')
    throw new ApiError(GROUP_ERRORS.inviteOnly);
  return summary;
}
