import { ApiError, ERRORS } from '@protocol/errors';
import type { Database } from '../database/schema';
import { generateSecretToken, hashSecretToken } from './secret-tokens';

export interface Session {
  tokenHash: string;
  userId: string;
  deviceId: string | null;
}

/** An authenticated user on a linked device. */
export interface Caller {
  userId: string;
  deviceId: string;
}

export function readBearerToken(authorizationHeader: string | undefined): string | null {
  return /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? null;
}

export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = generateSecretToken();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashSecretToken(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function authenticateSession(database: Database, token: string | null): Promise<Session> {
  if (token === null) throw new ApiError(ERRORS.unauthorized);
  const tokenHash = hashSecretToken(token);
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'sessions.deviceId', 'sessions.revokedAt', 'users.suspendedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) throw new ApiError(ERRORS.unauthorized);
  // Only an explicit revocation makes a device wipe itself; an unknown token does not.
  if (row.revokedAt) throw new ApiError(ERRORS.deviceRevoked);
  if (row.suspendedAt) throw new ApiError(ERRORS.accountSuspended);
  return { tokenHash, userId: row.userId, deviceId: row.deviceId };
}

export function requireLinkedDevice({ userId, deviceId }: Session): Caller {
  if (deviceId === null) throw new ApiError(ERRORS.setupIncomplete);
  return { userId, deviceId };
}
