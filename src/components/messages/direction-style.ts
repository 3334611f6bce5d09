import type { TextStyle } from 'react-native';
import { getTextDirection, type TextDirection } from '@/lib/text/text-direction';

const DIRECTION_STYLES: Record<TextDirection, TextStyle> = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
};

/** Phones align text by the language of the interface, so the direction of the content is set explicitly. */
export function getDirectionStyle(text: string): TextStyle {
  return DIRECTION_STYLES[getTextDirection(text)];
}
