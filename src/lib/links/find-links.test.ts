import { MAX_LINKS_PER_TEXT } from '@protocol/link-previews';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import linkCases from '../../../test/fixtures/link-cases.json';
import { findLinks } from './find-links';

function listTypedLinks(text: string) {
  return findLinks(text).map(({ start, end }) => text.slice(start, end));
}

test.for(linkCases)('finds the links in $text', ({ text, links }) => {
  expect(listTypedLinks(text)).toEqual(links);
});

test.for([
  ['https://example.org/a: nice', 'https://example.org/a'],
  ['"https://example.org/a."', 'https://example.org/a'],
  ['really https://example.org/a?!', 'https://example.org/a'],
  ['*https://example.org/a*', 'https://example.org/a'],
  ['`https://example.org/a`', 'https://example.org/a'],
  ['[map](https://example.org/a)', 'https://example.org/a'],
  ['👉🏽https://example.org/a🇧🇷', 'https://example.org/a'],
  ['first line\nexample.org\nlast line', 'example.org'],
  ['\u200ehttps://example.org/a\u200f', 'https://example.org/a'],
  ['请看example.org/a', 'example.org/a'],
  ['https://example.org谢谢', 'https://example.org'],
  ['https://example.org/2020/https://example.com/a', 'https://example.org/2020/https://example.com/a'],
  ['EXAMPLE.ORG', 'EXAMPLE.ORG'],
  ['example.co.uk', 'example.co.uk'],
  ['example.md/notes', 'example.md/notes'],
  ['www.example.photography', 'www.example.photography'],
  ['http://localhost:8081/group/1', 'http://localhost:8081/group/1'],
])('finds one link in %j', ([text, expectedLink]) => {
  expect(listTypedLinks(text)).toEqual([expectedLink]);
});

test.for([
  'javascript:alert(1)',
  'data:text/html,hello',
  'file:///notes/todo.txt',
  'ftp://example.org/a',
  'fernline://group/1',
  'write to first.me@example.org',
  'I went home.It was late',
  'all done.now we wait',
  '\u202ehttps://example.org/gpj.exe',
])('finds no link in %j', (text) => {
  expect(findLinks(text)).toEqual([]);
});

test.for([
  ['www.example.org/a', 'https://www.example.org/a'],
  ['Https://Example.org/Path', 'https://example.org/Path'],
  ['https://bücher.example.org/größe', 'https://xn--bcher-kva.example.org/gr%C3%B6%C3%9Fe'],
])('%s opens %s', ([text, expectedUrl]) => {
  expect(findLinks(text)[0].url).toBe(expectedUrl);
});

test('an accented host is shown as typed', () => {
  expect(findLinks('https://bücher.example.org/größe')[0].label).toBe('https://bücher.example.org/größe');
});

test('a host that mixes scripts is shown in Punycode', () => {
  expect(findLinks('https://ex\u0430mple.org/größe')[0].label).toBe('https://xn--exmple-4nf.org/größe');
});

test('links past the limit stay plain text', () => {
  expect(findLinks('example.org '.repeat(MAX_LINKS_PER_TEXT + 1))).toHaveLength(MAX_LINKS_PER_TEXT);
});

test('links are ordered, disjoint and always http or https', () => {
  const fragments = [
    'https://',
    'http://',
    'ftp://',
    'www.',
    'example',
    '.org',
    'xn--',
    ...'/.:@()[] ?#%看😀',
  ];
  const texts = fc.array(fc.constantFrom(...fragments), { size: 'medium' }).map((parts) => parts.join(''));
  const property = fc.property(texts, (text) =>
    findLinks(text).every(
      ({ start, end, url }, index, links) =>
        start >= (links[index - 1]?.end ?? 0) &&
        end > start &&
        end <= text.length &&
        /^https?:\/\//.test(url),
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
