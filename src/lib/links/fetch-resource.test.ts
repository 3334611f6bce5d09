import { expect, test, vi } from 'vitest';
import { createRelayFetcher, resolveReference } from './fetch-resource';

test('an https page leads only to https', () => {
  expect(resolveReference('http://example.com/a.png', 'https://example.org/')).toBe(
    'https://example.com/a.png',
  );
});

test.for(['', 'file:///a.png', 'data:image/png;base64,AAAA'])(
  'the reference %j is not followed',
  (reference) => {
    expect(resolveReference(reference, 'https://example.org/')).toBeNull();
  },
);

test("a URL's fragment is not sent to the relay", async () => {
  const callEndpoint = vi.fn().mockResolvedValue({ finalUrl: '', contentType: '', bodyBase64: '' });
  await createRelayFetcher({ callEndpoint })(
    'https://example.org/file#secret-key',
    new AbortController().signal,
  );
  expect(callEndpoint.mock.calls[0][1]).toEqual({ url: 'https://example.org/file' });
});
