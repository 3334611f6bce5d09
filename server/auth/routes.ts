import {
  createNonceEndpoint,
  getSignInConfigurationEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@protocol/auth';
import { ApiError, ERRORS } from '@protocol/errors';
import { DAY_MS, HOUR_MS } from '@protocol/limits';
import type { ServerContext } from '../context';
import { revokeDevice } from '../devices/device-lifecycle';
import { loadAccount } from '../users/profiles';
import { registerAppleCallback } from './apple-callback';
import { upsertIdentity } from './identities';
import { generateSecretToken, hashSecretToken } from './secret-tokens';
import { authenticateSession, createSession } from './sessions';

const NONCE_LIFETIME_MS = HOUR_MS;
const UNLINKED_SESSION_LIFETIME_MS = 7 * DAY_MS;

export async function registerAuth(context: ServerContext): Promise<void> {
  const { rest, database, clock, logger, services, runTransaction } = context;
  await context.http.register(registerAppleCallback);

  rest.addPublicRoute(getSignInConfigurationEndpoint, async () => services.signInConfiguration);

  rest.addPublicRoute(createNonceEndpoint, async () => {
    const nonce = generateSecretToken();
    const nonceHash = hashSecretToken(nonce);
    const expiresAt = new Date(clock.now() + NONCE_LIFETIME_MS);
    await database.insertInto('signInNonces').values({ nonceHash, expiresAt }).execute();
    return { nonce, nonceHash };
  });

  rest.addPublicRoute(signInEndpoint, async ({ nonce, ...claim }) => {
    const nonceHash = hashSecretToken(nonce);
    const { numDeletedRows } = await database
      .deleteFrom('signInNonces')
      .where('nonceHash', '=', nonceHash)
      .where('expiresAt', '>', new Date(clock.now()))
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw new ApiError(ERRORS.signInFailed);

    const identity = await services.identityVerifier
      .verifyIdentity({ ...claim, nonceHash })
      .catch((error: unknown) => {
        logger.info({ err: error, provider: claim.provider }, 'identity token refused');
        throw new ApiError(ERRORS.signInFailed);
      });

    return runTransaction(async (transaction) => {
      const userId = await upsertIdentity(transaction, claim.provider, identity);
      const token = await createSession(transaction.database, userId, transaction.now);
      // Refuses a suspended account.
      await authenticateSession(transaction.database, token);
      return { token, user: await loadAccount(transaction.database, userId) };
    });
  });

  rest.addSetupRoute(signOutEndpoint, (_input, { tokenHash, userId, deviceId }) =>
    runTransaction(async (transaction) => {
      if (deviceId) await revokeDevice(transaction, userId, deviceId);
      await transaction.database
        .updateTable('sessions')
        .set({ revokedAt: transaction.now })
        .where('tokenHash', '=', tokenHash)
        .execute();
      return {};
    }),
  );

  // A session without a device is not listed under Devices, so its user has no other way to end it.
  context.jobs.addJob('delete expired unlinked sessions', HOUR_MS, () =>
    database
      .deleteFrom('sessions')
      .where((where) => where.and({ deviceId: null, revokedAt: null }))
      .where('createdAt', '<=', new Date(clock.now() - UNLINKED_SESSION_LIFETIME_MS))
      .execute(),
  );
  context.jobs.addJob('delete expired nonces', NONCE_LIFETIME_MS, () =>
    database.deleteFrom('signInNonces').where('expiresAt', '<=', new Date(clock.now())).execute(),
  );
}
