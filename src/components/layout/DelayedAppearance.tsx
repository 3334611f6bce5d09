import { useEffect, useState, type ReactNode } from 'react';

const DEFAULT_DELAY_MS = 200;

interface DelayedAppearanceProps {
  delayMs?: number;
  children: ReactNode;
}

/** Keeps something that is usually needed only briefly from flashing. */
export function DelayedAppearance({
  delayMs = DEFAULT_DELAY_MS,
  children,
}: DelayedAppearanceProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isVisible ? children : null;
}
