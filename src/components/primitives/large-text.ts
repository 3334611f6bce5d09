import { MAX_BAR_SCALE } from '@/constants/typography';
import { getTextScale } from '@/platform/text-scale';

/** Whether layouts should stack what normally sits side by side. */
export function isTextLarge(): boolean {
  return getTextScale() > MAX_BAR_SCALE;
}
