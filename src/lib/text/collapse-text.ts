import { findLinks } from '../links/find-links';
import { truncateText } from './truncate-text';

const COLLAPSED_SIZE = { graphemeCount: 600, lineCount: 12 };
// Larger than COLLAPSED_SIZE, so that expanding always reveals more than a few words.
const MAX_UNCOLLAPSED_SIZE = { graphemeCount: 800, lineCount: 16 };

/** The length in code units of the longest prefix of `text` that fits `size`. */
function getPrefixLength(text: string, size: typeof COLLAPSED_SIZE): number {
  const firstLines = text.split('\n', size.lineCount).join('\n');
  return truncateText(firstLines, size.graphemeCount, '').length;
}

/** The start of a long message, or `text` itself when it is short enough. */
export function collapseText(text: string): string {
  if (getPrefixLength(text, MAX_UNCOLLAPSED_SIZE) === text.length) return text;
  const prefixLength = getPrefixLength(text, COLLAPSED_SIZE);
  // A truncated URL would open a different address.
  const splitLink = findLinks(text).find(({ start, end }) => start < prefixLength && prefixLength <= end);
  if (splitLink?.end === text.length) return text;
  return splitLink ? `${text.slice(0, splitLink.end)} …` : `${text.slice(0, prefixLength)}…`;
}
