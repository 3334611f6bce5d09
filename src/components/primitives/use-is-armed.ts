import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';

/**
 * False until a control has been exposed for longer than a double tap. For what `usePressFilter` cannot guard: a view
 * that is not a `Touchable`, or one that a pop-up has uncovered.
 */
export function useIsArmed(isExposed = true): boolean {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    if (!isExposed) return undefined;
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setIsArmed(false);
    };
  }, [isExposed]);
  return isArmed;
}
