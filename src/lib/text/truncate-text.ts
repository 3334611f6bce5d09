import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Cuts between grapheme clusters, so that a joined emoji is never split, and marks the cut with `suffix`. */
export function truncateText(text: string, maxGraphemes: number, suffix = '…'): string {
  if (text.length <= maxGraphemes) return text;
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (++graphemeCount > maxGraphemes) return text.slice(0, index) + suffix;
  }
  return text;
}
