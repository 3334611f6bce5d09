import { signOutEndpoint } from '@protocol/auth';
import { BLOBS_PATH } from '@protocol/blobs';
import { LIMITS } from '@protocol/limits';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createInputArbitrary, hostileValueArbitrary } from '../support/schema-arbitraries';
import { createTestGroup } from '../support/test-groups';
import { test as baseTest } from './fixtures';

const SAMPLING = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: 30 };

const protocolExports = Object.values(
  import.meta.glob(['../../protocol/*.ts', '!**/*.test.ts'], { eager: true }),
).flatMap(Object.values);
const ENDPOINTS = protocolExports.filter((value) => value?.method && value.path);
const SOCKET_REQUESTS = protocolExports.filter((value) => value?.event && value.input);

const test = baseTest.extend({
  knownIds: async ({ alice, bob, chatId }, provide) => {
    const groupId = await createTestGroup(alice, [bob]);
    await provide([
      groupId,
      groupId,
      chatId,
      alice.userId,
      bob.userId,
      bob.deviceId,
      await alice.sendText(chatId, 'hi'),
    ]);
  },
});

function buildRequest({ method, path }, input, token: string) {
  const encodeField = (value) =>
    new URLSearchParams({ value: typeof value === 'string' ? value : JSON.stringify(value) })
      .toString()
      .slice(6);
  const url = path.replace(/:(\w+)/g, (_match, name) => encodeField(input?.[name]));
  const headers = { authorization: `Bearer ${token}` };
  if (method !== 'GET' && method !== 'DELETE')
    return {
      method,
      url,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(input),
    };
  const query = Object.entries(input ?? {}).map(
    ([name, value]) => `${encodeField(name)}=${encodeField(value)}`,
  );
  return { method, url: `${url}?${query.join('&')}`, headers };
}

function sampleInputs(schema, knownIds: string[]) {
  return fc.sample(
    fc.oneof({ weight: 8, arbitrary: createInputArbitrary(schema, knownIds) }, hostileValueArbitrary),
    SAMPLING,
  );
}

test.for(ENDPOINTS)(
  '$method $path answers malformed input with a result or a clear refusal',
  async (endpoint, { server, alice, knownIds }) => {
    for (const input of sampleInputs(endpoint.input, knownIds)) {
      const response = await server.context.http.inject(
        buildRequest(endpoint, input, alice.client.rest.token),
      );
      expect(response.statusCode, JSON.stringify(input)).toBeLessThan(500);
      if (response.statusCode >= 400)
        expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }
  },
);

test.for(SOCKET_REQUESTS)(
  '$event answers malformed input, and delivery continues',
  async (request, { alice, bob, chatId, knownIds }) => {
    const results = sampleInputs(request.input, knownIds).map(async (input) => {
      const status = await alice.client.socket.sendRequest(request, input ?? null).then(
        () => 200,
        (error) => error.status,
      );
      expect(String(status), JSON.stringify(input)).toMatch(/^[24]\d\d$/);
    });
    await Promise.all(results);
    await alice.sendText(chatId, 'afterwards');
    await expect.poll(() => bob.listTexts(chatId)).toContain('afterwards');
  },
);

test('every endpoint outside sign-in refuses an unknown token', async ({ server }) => {
  const protectedEndpoints = ENDPOINTS.filter(
    (endpoint) => endpoint === signOutEndpoint || !endpoint.path.startsWith('/auth/'),
  );
  const blobRoutes = [
    { method: 'POST', path: BLOBS_PATH },
    ...['GET', 'PATCH'].map((method) => ({ method, path: `${BLOBS_PATH}/:blobId` })),
  ];
  for (const endpoint of [...protectedEndpoints, ...blobRoutes]) {
    expect(
      (await server.context.http.inject(buildRequest(endpoint, {}, 'unknown'))).statusCode,
      endpoint.path,
    ).toBe(401);
  }
});

test('every endpoint with a body refuses an oversized one with 413', async ({ server, alice }) => {
  const body = JSON.stringify({ text: 'x'.repeat(LIMITS.socketFrameBytes) });
  for (const endpoint of ENDPOINTS.filter(({ method }) => method !== 'GET' && method !== 'DELETE')) {
    const response = await server.context.http.inject({
      ...buildRequest(endpoint, {}, alice.client.rest.token),
      body,
    });
    expect(response.statusCode, endpoint.path).toBe(413);
  }
});
