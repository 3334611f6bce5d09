import { thumbHashToRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { toSafeThumbhash } from './thumbhash-placeholder';

const THUMBHASH = '3OcRJYB4d3h/iIeHeEh3eIhw+j2w';

function decodeThumbhash(thumbhash: string) {
  return thumbHashToRGBA(Buffer.from(thumbhash, 'base64'));
}

test('a valid hash decodes to the same picture', () => {
  expect(decodeThumbhash(toSafeThumbhash(THUMBHASH))).toEqual(decodeThumbhash(THUMBHASH));
});

test('a truncated hash is padded', () => {
  expect(Buffer.from(toSafeThumbhash(THUMBHASH.slice(0, 8)), 'base64')).toHaveLength(48);
});

test.each(['', 'AAAA', 'AAAAAAAA', 'not base64'])('%j is rejected', (thumbhash) => {
  expect(toSafeThumbhash(thumbhash)).toBeNull();
});
