import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

export type IdentityProviderMock = Awaited<ReturnType<typeof startIdentityProvider>>;

/** A loopback server with the key, authorization and token endpoints of both Apple and Google. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const appleClientKeys = await generateKeyPair('ES256', { extractable: true });
  const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid: 'key-1' }] });

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', url);
    if (pathname === '/auth/keys') return response.end(keySet);
    if (request.method === 'POST') {
      provider.formPosts.push({
        pathname,
        fields: Object.fromEntries(new URLSearchParams(await readText(request))),
      });
      return response.end(JSON.stringify({ refresh_token: 'refresh-token-1' }));
    }

    const {
      client_id: aud,
      nonce,
      state = '',
      redirect_uri: redirectUri,
      response_mode: responseMode,
    } = Object.fromEntries(searchParams);
    if (!redirectUri) return response.writeHead(404).end();
    const fields = { state, id_token: await provider.signToken({ aud, nonce }), code: 'code-1' };
    if (responseMode !== 'form_post')
      return response.writeHead(302, { location: `${redirectUri}#${new URLSearchParams(fields)}` }).end();
    const inputs = Object.entries(fields).map(([name, value]) => `<input name="${name}" value="${value}">`);
    return response
      .writeHead(200, { 'content-type': 'text/html' })
      .end(
        `<form method="post" action="${redirectUri}">${inputs.join('')}</form><script>document.forms[0].submit()</script>`,
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const provider = {
    url,
    privateKey,
    appleClientPublicKey: appleClientKeys.publicKey,
    /** The account that the authorization endpoints sign in. */
    subject: 'subject-1',
    formPosts: [] as { pathname: string; fields: Record<string, string> }[],
    /** The production settings that point a server at this provider. */
    environment: {
      GOOGLE_WEB_CLIENT_ID: 'google-client',
      GOOGLE_ISSUER: url,
      GOOGLE_KEYS_URL: `${url}/auth/keys`,
      APPLE_ISSUER: url,
      APPLE_BUNDLE_ID: 'apple-client',
      APPLE_SERVICES_ID: 'apple-web-client',
      APPLE_TEAM_ID: 'team-1',
      APPLE_KEY_ID: 'client-key-1',
      APPLE_PRIVATE_KEY: await exportPKCS8(appleClientKeys.privateKey),
    },
    signToken: (claims: JWTPayload, alg = 'RS256', key: CryptoKey | Uint8Array = privateKey) =>
      new SignJWT({ iss: url, sub: provider.subject, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
        .setProtectedHeader({ alg, kid: 'key-1' })
        .sign(key),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return provider;
}
