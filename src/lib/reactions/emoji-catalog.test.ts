import { entryPayloadSchema } from '@protocol/message-content';
import { expect, test } from 'vitest';
import { getEmojiVariant, loadEmojiCatalog, searchEmoji } from './emoji-catalog';

const catalog = await loadEmojiCatalog();

test.for([
  ['thumbs up', '👍'],
  ['  FIRE ', '🔥'],
  [':red_heart:', '❤️'],
  ['pinata', '🪅'],
  ['brazil', '🇧🇷'],
  ['🦊', '🦊'],
])('the first result for %j is %s', ([query, expectedEmoji]) => {
  expect(searchEmoji(catalog, query)[0].variants[0]).toBe(expectedEmoji);
});

test.for([
  ['thumbs up', '👍🏽'],
  ['fire', '🔥'],
])('%s in the medium skin tone is %s', ([query, expectedEmoji]) => {
  expect(getEmojiVariant(searchEmoji(catalog, query)[0], 3)).toBe(expectedEmoji);
});

test('every emoji is a valid reaction', () => {
  const invalidEmoji = catalog
    .flatMap(({ variants }) => variants)
    .filter((emoji) => !entryPayloadSchema.safeParse({ kind: 'reaction', emoji }).success);
  expect(invalidEmoji).toEqual([]);
});
