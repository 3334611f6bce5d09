import type { ReactNode } from 'react';
import type { DeviceNotice } from '@/lib/storage/stored-message';
import { useProfile } from '@/state/profiles';
import { getClient } from '@/state/session/session-state';
import { NoticeLine } from './NoticeLine';

export function DeviceNoticeLine({ notice: { actorId } }: { notice: DeviceNotice }): ReactNode {
  const profile = useProfile(actorId);
  const name = actorId === getClient().userId ? 'You' : (profile?.displayName ?? 'This person');
  return <NoticeLine>{`${name} added a device. The safety number has changed.`}</NoticeLine>;
}
