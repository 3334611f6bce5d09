import type { Profile } from '@protocol/users';
import type { ReactNode } from 'react';
import { SIZES } from '@/constants/layout';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { ProfileAvatar } from './Avatar';

/** A deleted account has no handle. */
export function formatHandle({ handle }: Profile): string {
  return handle ? `@${handle}` : '';
}

export function ProfileRow({ profile, ...props }: { profile: Profile } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      title={profile.displayName}
      subtitle={formatHandle(profile)}
      leading={<ProfileAvatar profile={profile} size={SIZES.touchTarget} />}
      {...props}
    />
  );
}
