import { useEffect } from 'react';

let currentPathname = '';

export function usePathnameTracking(pathname: string): void {
  useEffect(() => {
    currentPathname = pathname;
  }, [pathname]);
}

/**
 * Calls `navigate` once `request` has succeeded, unless the user has moved to another screen meanwhile: text that
 * they are typing could go to the wrong chat. A result of `false` counts as a failure. Resolves to the result.
 */
export async function navigateOnSuccess<Result>(
  request: Promise<Result>,
  navigate: (result: Result) => void,
): Promise<Result> {
  const initialPathname = currentPathname;
  const result = await request;
  if (result !== false && currentPathname === initialPathname) navigate(result);
  return result;
}
