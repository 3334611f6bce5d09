import { DAY_MS } from '@protocol/limits';
import type { ServerContext } from '../context';

const RETRY_PERIOD_MS = 30 * DAY_MS;

/** Revokes the provider tokens of a deleted account. A token whose revocation fails stays pending. */
export async function revokeProviderTokens(
  { database, services, logger }: ServerContext,
  userId: string,
): Promise<void> {
  const revocations = await database
    .selectFrom('pendingRevocations')
    .select(['id', 'revocationToken'])
    .where('userId', '=', userId)
    .execute();
  for (const { id, revocationToken } of revocations) {
    try {
      await services.identityVerifier.revokeAccess(revocationToken);
      await database.deleteFrom('pendingRevocations').where('id', '=', id).execute();
    } catch (error) {
      logger.warn({ err: error }, 'provider token revocation failed and will be retried');
    }
  }
}

export async function retryPendingRevocations(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const accounts = await database.selectFrom('pendingRevocations').select('userId').distinct().execute();
  for (const { userId } of accounts) await revokeProviderTokens(context, userId);
  await database
    .deleteFrom('pendingRevocations')
    .where('createdAt', '<', new Date(clock.now() - RETRY_PERIOD_MS))
    .execute();
}
