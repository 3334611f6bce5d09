import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const VALID = {
  DATABASE_URL: 'postgres://localhost/fernline',
  PUBLIC_URL: 'https://chat.example.org',
  BLOB_DIR: 'blobs',
  GOOGLE_WEB_CLIENT_ID: 'client',
};

test('optional settings get their defaults', () => {
  expect(parseSettings(VALID)).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

test.for([
  [{ DATABASE_URL: ' ' }, 'DATABASE_URL is required'],
  [{ GOOGLE_WEB_CLIENT_ID: undefined }, 'GOOGLE_WEB_CLIENT_ID or the APPLE_* settings are required'],
  [{ GOOGLE_KEYS_URL: 'http://keys.example.org' }, 'GOOGLE_KEYS_URL must be an https:// address'],
  [{ APPLE_BUNDLE_ID: 'app' }, 'APPLE_TEAM_ID is required when APPLE_BUNDLE_ID is set'],
] as const)('%j is refused by name', ([overrides, expectedMessage]) => {
  expect(() => parseSettings({ ...VALID, ...overrides })).toThrow(expectedMessage);
});
