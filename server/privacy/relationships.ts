import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';

// SQL predicates for the relationships between two users. Every domain builds its checks from these.

/** A user id, as a value or as a column reference. */
export type UserIdOperand = string | Expression<string | null>;
export type ContactChannel = 'message' | 'call';

export function buildHasBlocked(blockerId: UserIdOperand, blockedId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`exists (select from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;
}

export function buildIsBlockedEitherWay(userId: UserIdOperand, otherId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`(${buildHasBlocked(userId, otherId)} or ${buildHasBlocked(otherId, userId)})`;
}

export function buildIsFollowing(followerId: UserIdOperand, followeeId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`exists (select from follows where follower_id = ${followerId} and followee_id = ${followeeId})`;
}

/** A contact is someone that the owner follows, has written to, or has matched from an address book. */
export function buildIsContact(ownerId: UserIdOperand, otherId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from contacts where owner_id = ${ownerId} and contact_id = ${otherId})
    or ${buildIsFollowing(ownerId, otherId)})`;
}

export function buildAcceptsContact(
  recipientId: UserIdOperand,
  senderId: UserIdOperand,
  channel: ContactChannel,
): RawBuilder<boolean> {
  return sql<boolean>`(
    not ${buildIsBlockedEitherWay(recipientId, senderId)}
    and coalesce((
      select case ${sql.raw(`recipient.${channel}_policy`)}
        when 'everyone' then true
        when 'contacts' then ${buildIsContact(recipientId, senderId)} or ${buildIsFollowing(senderId, recipientId)}
      end
      from users recipient
      where recipient.id = ${recipientId} and recipient.deleted_at is null
    ), false))`;
}

/** `ownerAlias` names a `users` row of the enclosing query. */
export function buildIsProfileVisible(ownerAlias: string, viewerId: UserIdOperand): RawBuilder<boolean> {
  const ownerId = sql.ref<string>(`${ownerAlias}.id`);
  return sql<boolean>`(${ownerId} = ${viewerId} or (
    not ${buildIsBlockedEitherWay(ownerId, viewerId)}
    and case ${sql.ref(`${ownerAlias}.profileVisibility`)}
      when 'everyone' then true
      when 'followers' then ${buildIsFollowing(viewerId, ownerId)}
      else false
    end))`;
}

export async function evaluatePredicate(
  database: Database,
  predicate: RawBuilder<boolean>,
): Promise<boolean> {
  const { result } = await database.selectNoFrom(predicate.as('result')).executeTakeFirstOrThrow();
  return result;
}
