import { createContext } from 'react';
import { MAX_TEXT_SCALE } from '@/constants/typography';

/** Caps the scale of all text inside, for parts that do not scroll and would crowd out the content. */
export const TextScaleLimit = createContext(MAX_TEXT_SCALE);
