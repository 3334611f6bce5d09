import type { CallNotice } from '@protocol/notices';
import type { ReactNode } from 'react';
import { describeCall } from '@/lib/calls/describe-call';
import { getClient } from '@/state/session/session-state';
import { NoticeLine } from '../conversation/NoticeLine';

export function CallNoticeLine({ notice }: { notice: CallNotice }): ReactNode {
  const direction = notice.actorId === getClient().userId ? 'outgoing' : 'incoming';
  return <NoticeLine>{describeCall({ ...notice, direction })}</NoticeLine>;
}
