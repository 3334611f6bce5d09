import { MAX_TEXT_SCALE } from '@/constants/typography';

const DEFAULT_ROOT_FONT_SIZE = 16;
// Read once: a browser has no event for this setting, and each read forces a style recalculation.
const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

export function getTextScale(): number {
  return Math.min(browserTextScale, MAX_TEXT_SCALE);
}

export function toFontLength(length: number, maxScale: number): number {
  return length * Math.min(browserTextScale, maxScale);
}
