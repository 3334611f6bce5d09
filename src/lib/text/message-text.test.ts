import { describe, expect, test } from 'vitest';
import { collapseText } from './collapse-text';
import { isLargeEmojiText } from './large-emoji';
import { containsAllTerms, parseSearchTerms, splitByMatches } from './search-matches';
import { getTextDirection } from './text-direction';
import { truncateText } from './truncate-text';

describe('getTextDirection', () => {
  test.each(['שלום Anna, מה נשמע?', 'مرحبا', '12:30 👍 (שלום)', '\u200fAnna'])(
    '%s is right-to-left',
    (text) => {
      expect(getTextDirection(text)).toBe('rtl');
    },
  );

  test.each(['Anna, שלום', 'привет', 'にほん', '123', ''])('"%s" is left-to-right', (text) => {
    expect(getTextDirection(text)).toBe('ltr');
  });
});

describe('isLargeEmojiText', () => {
  test.each(['❤️', '❤', '👍🏽', '🇧🇷', '👩🏽‍💻', '#️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🎉 🎉\n🎉'])('accepts %j', (text) => {
    expect(isLargeEmojiText(text)).toBe(true);
  });

  test.each(['123', '#', '*', '©', 'ok 👍', '', ' ', '🎉'.repeat(7)])('rejects %j', (text) => {
    expect(isLargeEmojiText(text)).toBe(false);
  });
});

describe('truncateText', () => {
  test('keeps a joined emoji that ends at the limit whole', () => {
    expect(truncateText('ab👩🏽‍💻cd', 3)).toBe('ab👩🏽‍💻…');
  });

  test('drops all of a joined emoji that starts past the limit', () => {
    expect(truncateText('ab👩🏽‍💻cd', 2)).toBe('ab…');
  });
});

describe('collapseText', () => {
  test('leaves text that is only slightly long', () => {
    expect(collapseText('я'.repeat(800))).toBe('я'.repeat(800));
  });

  test('truncates by length', () => {
    expect(collapseText(`${'я'.repeat(10_000)}END`)).toBe(`${'я'.repeat(600)}…`);
  });

  test('truncates by line count', () => {
    expect(collapseText('line\n'.repeat(40)).split('\n')).toHaveLength(12);
  });

  test('does not truncate inside a link', () => {
    const prefix = `${'a'.repeat(580)} https://example.org/a/long/path`;
    expect(collapseText(`${prefix} ${'b'.repeat(500)}`)).toBe(`${prefix} …`);
  });
});

describe('search matches', () => {
  test.each([
    ['Meet at the Café Crème', 'CAFE'],
    ['Meet at the cafe', 'café'],
    ['Große Straße', 'strasse'],
    ['Шахматы в субботу', 'ШАХ'],
    ['north gate at eight', '  eight   north '],
    ['100% sure (really)', '% (really'],
  ])('"%s" matches "%s"', (text, query) => {
    expect(containsAllTerms(text, parseSearchTerms(query))).toBe(true);
  });

  test('every term must match', () => {
    expect(containsAllTerms('north gate', parseSearchTerms('north door'))).toBe(false);
  });

  test('matches map back to the original characters', () => {
    expect(splitByMatches('Große Cafe\u0301s', ['cafe'])).toEqual([
      { text: 'Große ', isMatch: false },
      { text: 'Cafe\u0301', isMatch: true },
      { text: 's', isMatch: false },
    ]);
  });
});
