import { randomUUID } from 'node:crypto';
import {
  CONVERSATION_ERRORS,
  getRosterEndpoint,
  openDirectConversationEndpoint,
  updateConversationEndpoint,
} from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { USER_ERRORS } from '@protocol/users';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { hasActiveProfile, lockUsers } from '../users/profiles';
import { updateMemberSettings } from './member-settings';
import { loadRoster, requireMembership } from './rosters';

async function openDirectConversation(
  { database, now }: Transaction,
  userId: string,
  peerId: string,
): Promise<string> {
  if (peerId === userId) throw new ApiError(CONVERSATION_ERRORS.selfConversation);
  // A device that is being linked must either see this conversation or be in its first roster.
  await lockUsers(database, [userId, peerId]);
  if (!(await hasActiveProfile(database, peerId))) throw new ApiError(USER_ERRORS.userNotFound);

  const [lowUserId, highUserId] = userId < peerId ? [userId, peerId] : [peerId, userId];
  const { id: conversationId } = await database
    .insertInto('conversations')
    .values({ id: randomUUID(), kind: 'direct', lowUserId, highUserId, createdAt: now })
    .onConflict((conflict) => conflict.columns(['lowUserId', 'highUserId']).doUpdateSet({ kind: 'direct' }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('conversationMembers')
    .values([
      { conversationId, userId, joinedAt: now, hasOpened: true },
      { conversationId, userId: peerId, joinedAt: now, hasOpened: false },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(['conversationId', 'userId'])
        .doUpdateSet({ hasOpened: true })
        .where(sql<boolean>`excluded.has_opened`),
    )
    .execute();
  return conversationId;
}

export function registerConversations({ rest, database, runTransaction }: ServerContext): void {
  rest.addRoute(openDirectConversationEndpoint, async ({ userId: peerId }, { userId }) => ({
    conversationId: await runTransaction((transaction) =>
      openDirectConversation(transaction, userId, peerId),
    ),
  }));

  rest.addRoute(updateConversationEndpoint, async ({ conversationId, ...settings }, { userId }) => {
    await runTransaction((transaction) =>
      updateMemberSettings(transaction, { conversationId, userId }, settings),
    );
    return {};
  });

  rest.addRoute(getRosterEndpoint, async ({ conversationId }, { userId }) => {
    await requireMembership(database, conversationId, userId);
    return loadRoster(database, conversationId);
  });
}
