import { randomUUID } from 'node:crypto';
import type { IdentityProvider } from '@protocol/auth';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction';
import type { VerifiedIdentity } from './identity-verifier';

/** Returns the id of the user with this provider and subject, creating the user on first sign-in. */
export async function upsertIdentity(
  { database, now }: Transaction,
  provider: IdentityProvider,
  { subject, verifiedEmail, revocationToken }: VerifiedIdentity,
): Promise<string> {
  // Two concurrent first sign-ins must not create two users.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${provider}:${subject}`}, 0))`.execute(database);
  const existing = await database
    .updateTable('identities')
    .set({ verifiedEmail, revocationToken: revocationToken ?? undefined })
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .returning('userId')
    .executeTakeFirst();
  if (existing) return existing.userId;

  const userId = randomUUID();
  await database.insertInto('users').values({ id: userId, createdAt: now, lastSeenAt: now }).execute();
  await database
    .insertInto('identities')
    .values({ provider, subject, userId, verifiedEmail, revocationToken })
    .execute();
  return userId;
}
