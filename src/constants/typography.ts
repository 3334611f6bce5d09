import { FONTS } from './theme';

/** How far text follows the system's or the browser's text size. */
export const MAX_TEXT_SCALE = 2;
/** For banners, labels and other parts that stay on screen. */
export const MAX_COMPACT_SCALE = 1.4;
/** For headers and shapes of fixed size. */
export const MAX_BAR_SCALE = 1.2;
// Type that starts large grows less, as it does in iOS and Android, so that a word still fits a line.
const MAX_TITLE_SCALE = 1.7;
const MAX_DISPLAY_SCALE = 1;

export interface TypeVariant {
  font: string;
  size: number;
  lineHeight: number;
  maxScale: number;
}

function defineVariant(
  font: string,
  size: number,
  lineHeight: number,
  maxScale = MAX_TEXT_SCALE,
): TypeVariant {
  return { font, size, lineHeight, maxScale };
}

export const TYPE_VARIANTS = {
  poster: defineVariant(FONTS.heading, 42, 52, MAX_DISPLAY_SCALE),
  largeEmoji: defineVariant(FONTS.body, 40, 52, MAX_DISPLAY_SCALE),
  wordmark: defineVariant(FONTS.heading, 27, 34, MAX_DISPLAY_SCALE),
  title: defineVariant(FONTS.headingStrong, 20, 26, MAX_TITLE_SCALE),
  compactTitle: defineVariant(FONTS.headingStrong, 18, 24, MAX_TITLE_SCALE),
  section: defineVariant(FONTS.headingStrong, 16, 22),
  tabLabel: defineVariant(FONTS.heading, 12, 16),
  tabLabelStrong: defineVariant(FONTS.headingStrong, 12, 16),
  body: defineVariant(FONTS.body, 16, 22),
  bodyStrong: defineVariant(FONTS.bodyStrong, 16, 22),
  button: defineVariant(FONTS.bodyStrong, 15, 20),
  small: defineVariant(FONTS.body, 14, 20),
  smallStrong: defineVariant(FONTS.bodyStrong, 14, 20),
  quote: defineVariant(FONTS.body, 13, 19),
  caption: defineVariant(FONTS.body, 12, 16),
  captionStrong: defineVariant(FONTS.bodyStrong, 12, 16),
  timestamp: defineVariant(FONTS.body, 11, 14),
};
export type TypeVariantName = keyof typeof TYPE_VARIANTS;
