import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { REQUEST_HAS_ENTRIES } from './history-requests';
import { buildHistoryAfterSeq } from './history-window';

/** Erases the ciphertext that every entitled device has stored and that no newcomer may be given. Headers stay. */
export async function pruneGroupLogs(database: Database): Promise<void> {
  await sql`delete from log_grants where cursor_seq >= through_seq`.execute(database);
  await sql`
    delete from group_history_requests request using devices
    where devices.id = request.device_id and (devices.revoked_at is not null or not ${REQUEST_HAS_ENTRIES})`.execute(
    database,
  );

  // `least` ignores nulls. Skipping locked rows lets several server processes run this at once.
  await sql`
    with prunable as materialized (
      select group_id, pruned_seq, least(
        conversations.last_seq,
        (select min(cursor_seq) from log_grants where conversation_id = groups.id),
        case when shares_history then ${buildHistoryAfterSeq(sql.ref('groups.id'))} end) as through_seq
      from group_logs join groups on groups.id = group_id join conversations on conversations.id = group_id
      where pruned_seq < conversations.last_seq
    ), locked as materialized (
      select prunable.* from prunable join group_logs using (group_id)
      where through_seq > group_logs.pruned_seq for no key update of group_logs skip locked
    ), erased as (
      update entries set envelope = null from locked
      where conversation_id = group_id and seq > pruned_seq and seq <= through_seq and envelope is not null
    )
    update group_logs set pruned_seq = through_seq from locked where group_logs.group_id = locked.group_id`.execute(
    database,
  );
}
