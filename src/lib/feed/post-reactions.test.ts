import { expect, test } from 'vitest';
import { applyOwnReaction } from './post-reactions';

const OWN_THUMB = { emoji: '👍', count: 1, isOwn: true };
const OTHERS_HEARTS = { emoji: '❤️', count: 2, isOwn: false };

test('a first reaction adds its emoji', () => {
  expect(applyOwnReaction([OTHERS_HEARTS], '👍')).toEqual([OTHERS_HEARTS, OWN_THUMB]);
});

test('a changed reaction moves its count', () => {
  expect(applyOwnReaction([OTHERS_HEARTS, OWN_THUMB], '❤️')).toEqual([
    { emoji: '❤️', count: 3, isOwn: true },
  ]);
});

test('null withdraws the reaction', () => {
  expect(applyOwnReaction([OTHERS_HEARTS, OWN_THUMB], null)).toEqual([OTHERS_HEARTS]);
});

test('counts that already include the reaction stay unchanged', () => {
  expect(applyOwnReaction([OWN_THUMB], '👍')).toEqual([OWN_THUMB]);
});
