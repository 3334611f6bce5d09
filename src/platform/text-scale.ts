import { PixelRatio } from 'react-native';
import { MAX_TEXT_SCALE } from '@/constants/typography';

/** The user's text size, where 1 is the default. A style passes `runtime.fontScale`, so that it follows changes. */
export function getTextScale(fontScale = PixelRatio.getFontScale()): number {
  return Math.min(fontScale, MAX_TEXT_SCALE);
}

/** A font size or line height for a style. Phones scale it themselves, up to `maxFontSizeMultiplier`. */
export function toFontLength(length: number, _maxScale: number): number {
  return length;
}
