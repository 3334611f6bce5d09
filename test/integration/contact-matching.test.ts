import { ERRORS } from '@protocol/errors';
import { DEFAULT_RATE_LIMITS } from '@protocol/limits';
import { getProfileDetailsEndpoint } from '@protocol/social';
import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { matchContacts } from '@/lib/feed/contact-matching';
import { setPrivacySettings } from '../support/test-posts';
import { test as baseTest } from './fixtures';

const test = baseTest.extend<{ discoverableEmail: string }>({
  /** The email of `bob`, who has opted in. */
  discoverableEmail: async ({ bob }, provide) => {
    await setPrivacySettings(bob, { isDiscoverableByEmail: true });
    await provide(`${bob.identity.handle}@example.org`);
  },
});

async function matchNames({ client }, emails: string[]) {
  return (await matchContacts(client, emails)).map(({ displayName }) => displayName);
}

function createUnknownEmails(count: number) {
  return Array.from({ length: count }, (_, index) => `unknown${index}@example.net`);
}

test('a member who has not opted in is not matched', async ({ alice, bob }) => {
  expect(await matchNames(alice, [`${bob.identity.handle}@example.org`])).toEqual([]);
});

test('case, spaces and invisible marks do not affect a match', async ({ alice, discoverableEmail }) => {
  expect(await matchNames(alice, [` \u202A${discoverableEmail.toUpperCase()}\u202C `])).toEqual(['Bob']);
});

test('malformed entries are skipped', async ({ alice, discoverableEmail }) => {
  expect(await matchNames(alice, ['', 'call after 5', 'a\0@b', discoverableEmail])).toEqual(['Bob']);
});

test('an address book larger than one request is matched whole', async ({ alice, discoverableEmail }) => {
  expect(await matchNames(alice, [...createUnknownEmails(2500), discoverableEmail])).toEqual(['Bob']);
});

test('someone who blocked the searcher is not matched', async ({ alice, bob, discoverableEmail }) => {
  await setUserBlocked(bob.client, alice.userId, true);
  expect(await matchNames(alice, [discoverableEmail])).toEqual([]);
});

test('a matched person counts as a contact', async ({ alice, bob, discoverableEmail }) => {
  await setPrivacySettings(alice, { messagePolicy: 'contacts' });
  await matchNames(alice, [discoverableEmail]);
  const details = await bob.client.rest.callEndpoint(getProfileDetailsEndpoint, { userId: alice.userId });
  expect(details.canMessage).toBe(true);
});

test('the server neither stores nor logs the emails', async ({ server, alice }) => {
  await matchNames(alice, ['dentist@example.net']);
  expect((await server.dumpDatabase()) + server.logLines.join()).not.toContain('dentist');
});

test('matching is rate-limited by the number of emails', async ({ alice }) => {
  const emails = createUnknownEmails(DEFAULT_RATE_LIMITS.contactMatch.points + 1);
  await expect(matchNames(alice, emails)).rejects.toMatchObject(ERRORS.rateLimited);
});
