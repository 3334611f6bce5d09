import { GROUP_LIMITS } from '@protocol/groups';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** The sequence number after which a group's recent history starts. It only rises. */
export function buildHistoryAfterSeq(groupId: string | Expression<string>): RawBuilder<number> {
  return sql<number>`greatest(
    (select history_log.history_after_seq from group_logs history_log where history_log.group_id = ${groupId}),
    (select recent.seq - 1 from entries recent where recent.conversation_id = ${groupId} and recent.kind = 'message'
      order by recent.seq desc offset ${GROUP_LIMITS.historyMessages - 1} limit 1))`;
}

/**
 * A query for the `entries` rows, up to `throughSeq`, that a newcomer may be given: the undeleted
 * messages of the recent history, with their edits and reactions.
 */
export function buildHistoryEntries(
  groupId: string | Expression<string>,
  throughSeq: number | Expression<number>,
): RawBuilder<unknown> {
  return sql`(
    select entry.* from entries entry
    join entries message on message.id = coalesce(entry.target_id, entry.id)
    where entry.conversation_id = ${groupId} and entry.seq <= ${throughSeq}
      and message.kind = 'message' and not message.is_deleted
      and entry.seq > ${buildHistoryAfterSeq(groupId)} and message.seq > ${buildHistoryAfterSeq(groupId)})`;
}
