import { expect, test } from 'vitest';
import { getAppRoute } from './app-links';

const APP_URLS = ['https://chat.example.org'];

test.for(['/group/0a1b', '/invite/aB_c-9', '/user/0a1b', '/post/0a1b'])('%s opens in the app', (path) => {
  expect(getAppRoute(`https://chat.example.org${path}?ref=1`, APP_URLS)).toBe(path);
});

test.for([
  'https://example.org/group/0a1b',
  'https://chat.example.org.example.com/group/0a1b',
  'https://chat.example.org:8443/group/0a1b',
  'https://chat.example.org/call',
])('%s does not open in the app', (url) => {
  expect(getAppRoute(url, APP_URLS)).toBeNull();
});
