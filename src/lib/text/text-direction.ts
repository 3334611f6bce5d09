export type TextDirection = 'ltr' | 'rtl';

// A letter, or a left-to-right or right-to-left mark.
const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;
const RTL_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The direction of the first strong character, as in the Unicode bidirectional algorithm. */
export function getTextDirection(text: string): TextDirection {
  const [firstStrongCharacter = ''] = STRONG_CHARACTER.exec(text) ?? [];
  return RTL_CHARACTER.test(firstStrongCharacter) ? 'rtl' : 'ltr';
}
