import { expect, test } from 'vitest';
import { getDisplayHost } from './display-host';

test.for([
  ['https://www.example.org/a', 'example.org'],
  ['https://bank.example.com@example.org/', 'example.org'],
  ['https://xn--bcher-kva.example.org/', 'bücher.example.org'],
  ['https://пример.example/', 'пример.example'],
  ['https://例え.example/', '例え.example'],
])('the host of %s is shown as %s', ([url, expectedHost]) => {
  expect(getDisplayHost(url)).toBe(expectedHost);
});

test.for([
  ['mixes Latin and Cyrillic', 'ex\u0430mple'],
  ['is Cyrillic but reads as Latin', '\u0441\u043e\u0440\u0443'],
  ['has a dotless i', 'ma\u0131l'],
])('a label that %s stays in Punycode', ([, label]) => {
  expect(getDisplayHost(`https://${label}.example/`)).toMatch(/^xn--[a-z\d-]+\.example$/);
});

test.for(['javascript:alert(1)', 'https://', 'not a URL'])('%s has no host', (url) => {
  expect(getDisplayHost(url)).toBe('');
});
