// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Marks of other scripts spell the word.
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]/g;

/** Maps text to a form in which case, accents and character width make no difference. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter);
}
