import { foldSearchText } from '@protocol/search-text';

// Apostrophes, invisible format characters and emoji variation selectors.
const IGNORED_CHARACTER = /['\p{Cf}\p{Variation_Selector}]/gu;
const WORD = /[\p{L}\p{M}\p{N}\p{S}%_#&]+/gu;
// Symbols, for which pg_trgm makes no trigrams, and scripts in which one character can be a whole word.
const ENCODED_CHARACTER = /[\p{S}%_#&\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/gu;
const CORRECTABLE_WORD = /^[\p{Ll}\p{Lo}\p{M}]{4,30}$/u;
const TRIGRAM_LENGTH = 3;

/**
 * Writes the code point in upper-case letters, which folded text never contains. Each such character
 * then has trigrams of its own, and `%` and `_` cannot reach a LIKE pattern.
 */
function encodeCharacter(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `X${hexDigits.replace(/\d/g, (digit) => 'GHIJKLMNOP'.charAt(Number(digit)))}Y`;
}

/** The words of a name, description or query, in the form that the directory indexes. */
export function splitSearchWords(text: string): string[] {
  const words = foldSearchText(text).replace(IGNORED_CHARACTER, '').match(WORD) ?? [];
  return words.map((word) => word.replace(ENCODED_CHARACTER, encodeCharacter));
}

/** The outer spaces let a pattern anchor at any word. */
export function joinSearchWords(words: string[]): string {
  return ` ${words.join(' ')} `;
}

/** A word too short for a trigram matches at the start of a word only, where the index can find it. */
export function toLikePattern(word: string): string {
  return word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`;
}

/**
 * The word, and the word without each of its letters. Two words that differ by one missing, extra,
 * wrong or transposed letter share a variant. Empty for a word that is not worth correcting.
 */
export function listSpellingVariants(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  const letters = [...word];
  const deletions = letters.map((_letter, index) => letters.toSpliced(index, 1).join(''));
  return [...new Set([word, ...deletions])];
}
