import { expect, test } from 'vitest';
import { parseGroupLink } from './group-links';

const ORIGIN = 'https://fernline.example';
const GROUP_PATH = '/group/0b9f6c1e-5d0a-4c43-9a57-3f1f0c7f2a11';

test.each([
  [`${ORIGIN}${GROUP_PATH}`, GROUP_PATH],
  [`${ORIGIN}${GROUP_PATH}/?utm_source=mail`, GROUP_PATH],
  [`${ORIGIN}${GROUP_PATH}`.toUpperCase(), GROUP_PATH],
  [`${ORIGIN}/invite/00ff00ff#top`, '/invite/00ff00ff'],
])('%s opens in the app', (url, expectedPath) => {
  expect(parseGroupLink(url, ORIGIN)).toBe(expectedPath);
});

test.each([
  `https://other.example${GROUP_PATH}`,
  `${ORIGIN}.other.example${GROUP_PATH}`,
  `${ORIGIN}${GROUP_PATH}/edit`,
  `${ORIGIN}/settings/privacy`,
])('%s is not a group link', (url) => {
  expect(parseGroupLink(url, ORIGIN)).toBeNull();
});
