import { deleteAccountEndpoint } from '@protocol/accounts';
import { createNonceEndpoint, signInEndpoint } from '@protocol/auth';
import { HOUR_MS } from '@protocol/limits';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RestClient } from '@/lib/api/rest-client';
import { createProductionServices } from '../../server/production-services';
import { parseSettings } from '../../server/settings';
import { startIdentityProvider, type IdentityProviderMock } from '../support/identity-provider';
import { startTestServer, type TestServer } from '../support/test-server';

let identityProvider: IdentityProviderMock;
let server: TestServer;

beforeEach(async () => {
  identityProvider = await startIdentityProvider();
  const settings = parseSettings({
    ...identityProvider.environment,
    DATABASE_URL: 'postgres://unused',
    PUBLIC_URL: 'https://chat.example.org',
    BLOB_DIR: 'unused',
  });
  server = await startTestServer({
    identityVerifier: createProductionServices(settings, null).identityVerifier,
  });
});

afterEach(async () => {
  identityProvider.close();
  await server.close();
});

async function signInAndDeleteAccount() {
  const rest = new RestClient(server.url, null);
  const { nonce, nonceHash } = await rest.callEndpoint(createNonceEndpoint, {});
  const identityToken = await identityProvider.signToken({ aud: 'apple-client', nonce: nonceHash });
  const { token } = await rest.callEndpoint(signInEndpoint, {
    provider: 'apple',
    nonce,
    identityToken,
    authorizationCode: 'code-1',
  });
  await new RestClient(server.url, token).callEndpoint(deleteAccountEndpoint, {});
}

function listRevokedTokens() {
  return identityProvider.formPosts
    .filter(({ pathname }) => pathname === '/auth/revoke')
    .map(({ fields }) => fields.token);
}

test('deleting an account revokes its Apple refresh token', async () => {
  await signInAndDeleteAccount();
  expect(listRevokedTokens()).toEqual(['refresh-token-1']);
});

test('a failed revocation is retried until it has succeeded once', async () => {
  vi.spyOn(server.context.services.identityVerifier, 'revokeAccess').mockRejectedValueOnce(
    new Error('Apple /auth/revoke returned status 503'),
  );
  await signInAndDeleteAccount();
  expect(listRevokedTokens()).toEqual([]);

  await server.clock.advanceBy(HOUR_MS);
  await server.clock.advanceBy(HOUR_MS);
  expect(listRevokedTokens()).toEqual(['refresh-token-1']);
});
