import { sql, type RawBuilder } from 'kysely';
import { buildIsActiveUser } from '../users/profiles';

// The sources of a user's feed and stories strip. Each subquery yields one `id` column.

/** The user, and the followed people whose profile a follower may see. Blocks need no check: they end follows. */
export function buildFeedAuthorIds(userId: string): RawBuilder<string> {
  return sql<string>`(
    select ${userId}::uuid as id
    union all
    select users.id from follows join users on users.id = followee_id
    where follower_id = ${userId} and profile_visibility <> 'nobody' and ${buildIsActiveUser('users')})`;
}

export function buildFeedGroupIds(userId: string): RawBuilder<string> {
  return sql<string>`(
    select groups.id from conversation_members join groups on groups.id = conversation_id
    where user_id = ${userId} and left_seq is null)`;
}
