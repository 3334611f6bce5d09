import { createNonceEndpoint, signInEndpoint, signOutEndpoint } from '@protocol/auth';
import { ERRORS } from '@protocol/errors';
import { DAY_MS, HOUR_MS } from '@protocol/limits';
import { getAccountEndpoint } from '@protocol/users';
import { exportPKCS8, generateKeyPair, importPKCS8, jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { RestClient } from '@/lib/api/rest-client';
import { createProductionServices } from '../../server/production-services';
import { parseSettings } from '../../server/settings';
import { startIdentityProvider, type IdentityProviderMock } from '../support/identity-provider';
import { startTestServer, type TestServer } from '../support/test-server';

const REFUSAL = { status: 401, message: 'Sign-in failed, try again' };
const BASE_SETTINGS = {
  DATABASE_URL: 'postgres://unused',
  PUBLIC_URL: 'https://chat.example.org',
  BLOB_DIR: 'unused',
};

let identityProvider: IdentityProviderMock;
let server: TestServer;
let rest: RestClient;

beforeAll(async () => {
  identityProvider = await startIdentityProvider();
  const { identityVerifier } = createProductionServices(
    parseSettings({ ...BASE_SETTINGS, ...identityProvider.environment }),
    null,
  );
  server = await startTestServer({ identityVerifier });
  rest = new RestClient(server.url, null);
});

afterAll(async () => {
  identityProvider.close();
  await server.close();
});

async function createSignInInput(
  provider: 'apple' | 'google',
  claims = {},
  signToken = identityProvider.signToken,
) {
  const { nonce, nonceHash } = await rest.callEndpoint(createNonceEndpoint, {});
  return {
    provider,
    nonce,
    identityToken: await signToken({ aud: `${provider}-client`, nonce: nonceHash, ...claims }),
  };
}

async function signIn(...parameters: Parameters<typeof createSignInInput>) {
  return rest.callEndpoint(signInEndpoint, await createSignInInput(...parameters));
}

describe.for(['apple', 'google'] as const)('%s', (provider) => {
  test('a valid token starts a session', async () => {
    const { token, user } = await signIn(provider);
    expect(await new RestClient(server.url, token).callEndpoint(getAccountEndpoint, {})).toEqual({
      id: user.id,
      profile: null,
    });
  });

  test.for([
    ['issuer', { iss: 'https://other.example.org' }],
    ['audience', { aud: 'other-client' }],
    ['nonce', { nonce: 'other-nonce' }],
    ['expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['missing expiry', { exp: undefined }],
  ] as const)('a token is refused for its %s', async ([, claims]) => {
    await expect(signIn(provider, claims)).rejects.toMatchObject(REFUSAL);
  });

  test('a token signed with another key is refused', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    await expect(
      signIn(provider, {}, (claims) => identityProvider.signToken(claims, 'RS256', privateKey)),
    ).rejects.toMatchObject(REFUSAL);
  });

  test('a token signed with the right key and another algorithm is refused', async () => {
    const key = await importPKCS8(await exportPKCS8(identityProvider.privateKey), 'PS256');
    await expect(
      signIn(provider, {}, (claims) => identityProvider.signToken(claims, 'PS256', key)),
    ).rejects.toMatchObject(REFUSAL);
  });

  test('an unsigned token is refused', async () => {
    const encodeUnsigned = async (claims) =>
      new UnsecuredJWT({ ...claims, iss: identityProvider.url, sub: 'x' }).setExpirationTime('5m').encode();
    await expect(signIn(provider, {}, encodeUnsigned)).rejects.toMatchObject(REFUSAL);
  });
});

test('a nonce works once', async () => {
  const input = await createSignInInput('google');
  await rest.callEndpoint(signInEndpoint, input);
  await expect(rest.callEndpoint(signInEndpoint, input)).rejects.toMatchObject(REFUSAL);
});

test('a nonce expires after an hour', async () => {
  const input = await createSignInInput('google');
  await server.clock.advanceBy(HOUR_MS);
  await expect(rest.callEndpoint(signInEndpoint, input)).rejects.toMatchObject(REFUSAL);
});

test('the same subject gets the same account after its email changes', async () => {
  const first = await signIn('google', { sub: 'stable', email: 'old@example.org', email_verified: true });
  const second = await signIn('google', { sub: 'stable', email: 'new@example.org', email_verified: true });
  expect(second.user.id).toBe(first.user.id);
});

test('a shared email does not join two accounts', async () => {
  const first = await signIn('google', { sub: 'same', email: 'shared@example.org', email_verified: true });
  const second = await signIn('apple', { sub: 'same', email: 'shared@example.org', email_verified: 'true' });
  expect(second.user.id).not.toBe(first.user.id);
});

test('an email whose email_verified is the string "false" is not stored', async () => {
  await signIn('apple', { sub: 'unverified', email: 'unverified@example.org', email_verified: 'false' });
  expect(await server.dumpDatabase()).not.toContain('unverified@example.org');
});

test("Apple's authorization code is redeemed with a signed client secret", async () => {
  await rest.callEndpoint(signInEndpoint, {
    ...(await createSignInInput('apple')),
    authorizationCode: 'code-1',
  });
  const { fields } = identityProvider.formPosts.at(-1);
  const { payload } = await jwtVerify(fields.client_secret, identityProvider.appleClientPublicKey);
  expect({ code: fields.code, ...payload }).toMatchObject({
    code: 'code-1',
    iss: 'team-1',
    sub: 'apple-client',
  });
});

test('a session token is in neither the database nor the log', async () => {
  const { token } = await signIn('google');
  await new RestClient(server.url, token).callEndpoint(getAccountEndpoint, {});
  expect((await server.dumpDatabase()) + server.logLines.join()).not.toContain(token);
});

test('signing out revokes the token', async () => {
  const session = new RestClient(server.url, (await signIn('google')).token);
  await session.callEndpoint(signOutEndpoint, {});
  await expect(session.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('a session that links no device expires after a week', async ({ onTestFinished }) => {
  onTestFinished(() => server.clock.setOffset(0));
  const { token } = await signIn('google');
  await server.clock.advanceBy(7 * DAY_MS);
  await expect(new RestClient(server.url, token).callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject(
    ERRORS.unauthorized,
  );
});
