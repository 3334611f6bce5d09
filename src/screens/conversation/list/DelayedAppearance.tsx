import { useEffect, useState, type ReactNode } from 'react';

const APPEARANCE_DELAY_MS = 200;

/** Keeps something that is usually needed only for a frame or two from flashing. */
export function DelayedAppearance({ children }: { children: ReactNode }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
}
