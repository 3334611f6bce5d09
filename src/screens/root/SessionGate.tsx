import { useValue } from '@legendapp/state/react';
import { Redirect, usePathname, type Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { LoadingView } from '@/components/layout/StatusView';
import { clearReturnPath, readReturnPath, saveReturnPath } from '@/state/session/return-path';
import { sessionStatus$ } from '@/state/session/session-state';
import { StartupProblem } from './StartupProblem';

const AREA_BY_STATUS = {
  signedOut: 'signIn',
  needsProfile: 'setup',
  needsDevice: 'setup',
  ready: 'app',
} as const;
type Area = (typeof AREA_BY_STATUS)[keyof typeof AREA_BY_STATUS];

function getAreaHref(area: Area): Href {
  if (area === 'app') return (readReturnPath() ?? '/') as Href;
  return area === 'setup' ? '/setup' : '/sign-in';
}

/** Renders `children` only while the session belongs in `area`, and otherwise redirects to where it does. */
export function SessionGate({ area, children }: { area: Area; children: ReactNode }): ReactNode {
  const status = useValue(sessionStatus$);
  const [requestedPath] = useState(usePathname());
  const wasSignedIn = useRef(false);

  useEffect(() => {
    if (area !== 'app') return;
    if (status === 'ready') {
      wasSignedIn.current = true;
      clearReturnPath();
    } else if (status in AREA_BY_STATUS && !wasSignedIn.current && requestedPath !== '/') {
      saveReturnPath(requestedPath);
    }
  }, [area, status, requestedPath]);

  if (status === 'loading') return <LoadingView />;
  if (status === 'openElsewhere' || status === 'startupFailed') return <StartupProblem status={status} />;
  return AREA_BY_STATUS[status] === area ? children : <Redirect href={getAreaHref(AREA_BY_STATUS[status])} />;
}
