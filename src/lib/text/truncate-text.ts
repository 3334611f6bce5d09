import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Cuts between grapheme clusters, so that a joined emoji is never split, and marks the cut with an ellipsis. */
export function truncateText(text: string, maxGraphemes: number): string {
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (++graphemeCount > maxGraphemes) return `${text.slice(0, index)}…`;
  }
  return text;
}
