import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** False until a control has been exposed for longer than a double tap, whose second tap was not aimed at it. */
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
