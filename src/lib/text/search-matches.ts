import { foldSearchText } from '@protocol/search-text';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The case-folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const foldedText = foldSearchText(text);
  return terms.every((term) => foldedText.includes(term));
}

/** Splits `text` into alternating segments that do and do not match one of `terms`. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  // Case folding changes lengths, so offsets are mapped back one grapheme cluster at a time.
  const graphemes = [...splitGraphemes(text)].map((original) => ({
    original,
    folded: foldSearchText(original),
  }));
  const foldedText = graphemes.map(({ folded }) => folded).join('');
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + term.length)
    )
      matchFlags.fill(true, start, start + term.length);
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { original, folded } of graphemes) {
    const isMatch = matchFlags.slice(offset, offset + folded.length).includes(true);
    offset += folded.length;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original;
    else segments.push({ text: original, isMatch });
  }
  return segments;
}
