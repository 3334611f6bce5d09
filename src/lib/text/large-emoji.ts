import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_LARGE_EMOJI_COUNT = 6;
// Digits and "#" have the Emoji property, so they count only as keycaps. ©, ® and ™ need the emoji selector.
const EMOJI_GRAPHEME =
  /^(?![©®™]$)(\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]{2}|[0-9#*]\ufe0f?\u20e3)/u;

/** True when `text` is a few emoji and nothing else but white space. */
export function isLargeEmojiText(text: string): boolean {
  let emojiCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (grapheme.trim() === '') continue;
    emojiCount += 1;
    if (emojiCount > MAX_LARGE_EMOJI_COUNT || !EMOJI_GRAPHEME.test(grapheme)) return false;
  }
  return emojiCount > 0;
}
